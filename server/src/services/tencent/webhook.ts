import {createHash, timingSafeEqual} from 'node:crypto';

const FRESH_SECONDS = 60;

/** The ways in which an SDK user could reach another member without passing our checks. */
const BYPASSES = [
  'C2C.CallbackBeforeSendMsg',
  'Group.CallbackBeforeCreateGroup',
  'Group.CallbackBeforeSendMsg',
  'Sns.CallbackPrevFriendAdd',
];

export interface WebhookQuery {
  SdkAppid: string;
  CallbackCommand: string;
  Sign: string;
  RequestTime: string;
}

export interface WebhookAnswer {
  ActionStatus: 'OK';
  ErrorCode: number;
  ErrorInfo: string;
}

/** The signature does not cover the body, so nothing in the body is believed. */
export function isAuthenticWebhook(
  {SdkAppid, Sign, RequestTime}: WebhookQuery,
  {sdkAppId, token, now}: {sdkAppId: number; token: string; now: Date},
): boolean {
  const expected = createHash('sha256').update(`${token}${RequestTime}`).digest();
  const given = Buffer.from(Sign, 'hex');
  return (
    given.length === expected.length &&
    timingSafeEqual(given, expected) &&
    SdkAppid === String(sdkAppId) &&
    Math.abs(now.getTime() / 1000 - Number(RequestTime)) <= FRESH_SECONDS
  );
}

/** The server's own sends skip the hook, so whatever reaches it went around the server. */
export function answerWebhook({CallbackCommand}: WebhookQuery): WebhookAnswer {
  return BYPASSES.includes(CallbackCommand)
    ? {ActionStatus: 'OK', ErrorCode: 1, ErrorInfo: 'Messages are sent through the service.'}
    : {ActionStatus: 'OK', ErrorCode: 0, ErrorInfo: ''};
}
