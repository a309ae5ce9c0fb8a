import {randomUUID} from 'node:crypto';
import {initializeApp, type AppOptions} from 'firebase-admin/app';
import {FirebaseMessagingError, getMessaging, type Message} from 'firebase-admin/messaging';
import type {Push, PushSender} from './types.ts';

const DEAD_TOKEN = ['registration-token-not-registered', 'invalid-registration-token'];
// `invalid-argument` may be the payload's fault, so it is no reason to drop a token.
const NOT_WORTH_RETRYING = ['invalid-argument', 'mismatched-credential', 'third-party-auth-error'];

function messageOf({token, body, data, topic, expiresAt}: Push, now: Date): Message {
  return {
    token,
    data,
    notification: {body},
    android: {
      priority: 'high',
      ttl: expiresAt.getTime() - now.getTime(),
      notification: {tag: topic, visibility: 'private'},
    },
    apns: {
      headers: {
        'apns-collapse-id': topic,
        'apns-expiration': String(Math.floor(expiresAt.getTime() / 1000)),
      },
      payload: {aps: {sound: 'default'}},
    },
  };
}

export function createFirebaseSender(options: AppOptions): PushSender {
  // Firebase keeps apps in one registry for the process, by name.
  const messaging = getMessaging(initializeApp(options, randomUUID()));

  return async (push, now) => {
    try {
      await messaging.send(messageOf(push, now));
      return {status: 'sent'};
    } catch (error) {
      if (!(error instanceof FirebaseMessagingError)) throw error;
      if (DEAD_TOKEN.some(code => error.hasCode(code))) return {status: 'dead_token'};
      if (!NOT_WORTH_RETRYING.some(code => error.hasCode(code))) throw error;
      return {status: 'refused', code: error.code};
    }
  };
}
