import {once} from 'node:events';
import {createServer} from 'node:http';
import {Agent} from 'node:https';
import {connect, type AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import type {Extension} from '../../src/server.ts';
import {override} from '../../src/services/deps.ts';
import {pushSender} from '../../src/services/firebase/index.ts';
import {createFirebaseSender} from '../../src/services/firebase/sender.ts';

const PROJECT = 'dating-service-test';
const ACCESS_TOKEN = 'test-access-token';
const PAYLOAD_MAX_BYTES = 4096;

/** Each of Cloud Messaging's codes, with the HTTP and RPC statuses that carry it. */
const ERRORS = {
  INVALID_ARGUMENT: {code: 400, status: 'INVALID_ARGUMENT'},
  THIRD_PARTY_AUTH_ERROR: {code: 401, status: 'UNAUTHENTICATED'},
  SENDER_ID_MISMATCH: {code: 403, status: 'PERMISSION_DENIED'},
  UNREGISTERED: {code: 404, status: 'NOT_FOUND'},
  QUOTA_EXCEEDED: {code: 429, status: 'RESOURCE_EXHAUSTED'},
  INTERNAL: {code: 500, status: 'INTERNAL'},
};
type ErrorCode = keyof typeof ERRORS;

/** A message of Cloud Messaging's HTTP v1 API, as far as we use it. */
interface WireMessage {
  token: string;
  notification: {body: string};
  data: Record<string, string>;
  android: {ttl: string; notification: {tag: string}};
  apns: {headers: Record<string, string>};
}

export interface FirebaseStandIn {
  /** Points a server's firebase-admin at this stand-in. */
  extension: Extension;
  port: number;
  delivered: WireMessage[];
  /** Tokens that are answered with an error. `*` stands for all of them. */
  failures: Map<string, ErrorCode>;
  sentencesFor(token: string): string[];
  close(): Promise<void>;
}

/** Points a server's firebase-admin at a stand-in, which may be in another process. */
export function firebaseOn(port: number): Extension {
  // The library's host is fixed, so its connections are made for it.
  const httpAgent = new Agent();
  httpAgent.createConnection = () => connect(port, '127.0.0.1');
  const credential = {getAccessToken: async () => ({access_token: ACCESS_TOKEN, expires_in: 3600})};
  const sender = createFirebaseSender({projectId: PROJECT, credential, httpAgent});
  return {overrides: [override(pushSender, () => sender)]};
}

/** Cloud Messaging has no emulator. This answers the real firebase-admin on the loopback. */
export async function startFirebase(): Promise<FirebaseStandIn> {
  const delivered: WireMessage[] = [];
  const failures = new Map<string, ErrorCode>();

  const server = createServer(async (request, response) => {
    // A server that is killed may leave its request unfinished.
    const body = await text(request).catch(() => null);
    if (body === null) return;
    const {message} = JSON.parse(body) as {message: WireMessage};
    const wellFormed =
      request.url === `/v1/projects/${PROJECT}/messages:send` &&
      request.headers.authorization === `Bearer ${ACCESS_TOKEN}` &&
      Object.values(message.data).every(value => typeof value === 'string') &&
      /^\d+(\.\d{1,9})?s$/.test(message.android.ttl) &&
      Buffer.byteLength(body) <= PAYLOAD_MAX_BYTES &&
      Buffer.byteLength(message.apns.headers['apns-collapse-id'] ?? '') <= 64;
    const errorCode = wellFormed
      ? (failures.get(message.token) ?? failures.get('*'))
      : 'INVALID_ARGUMENT';

    const code = errorCode ? ERRORS[errorCode].code : 200;
    response.writeHead(code, {'content-type': 'application/json'});
    if (errorCode) {
      const details = [{'@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode}];
      response.end(JSON.stringify({error: {...ERRORS[errorCode], message: errorCode, details}}));
    } else {
      response.end(
        JSON.stringify({name: `projects/${PROJECT}/messages/${delivered.push(message)}`}),
      );
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const {port} = server.address() as AddressInfo;
  return {
    port,
    extension: firebaseOn(port),
    delivered,
    failures,
    sentencesFor: token =>
      delivered.filter(push => push.token === token).map(push => push.notification.body),
    close: () => server[Symbol.asyncDispose](),
  };
}
