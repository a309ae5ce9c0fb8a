import {randomInt} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import * as z from 'zod';
import {signUser} from './userSig.ts';

export interface TencentAccess {
  origin: string;
  sdkAppId: number;
  secretKey: string;
  adminId: string;
}

const TIMEOUT_MS = 8_000;
const RATE_LIMITED = [60007, 60011];
const TRANSIENT = [20004, 20005, 70169, 70500, 91000];
/** Brief trouble is outwaited here, since the queue's own retry is much slower. */
const PAUSES_MS = [250, 1_000];

/** Tencent's `ErrorInfo` may quote the request, so only the code is kept. */
export class TencentError extends Error {
  readonly code: number;

  constructor(path: string, code: number) {
    super(`Tencent Cloud Chat answered ${path} with error ${code}`);
    this.code = code;
  }
}

// The mute call answers without an `ActionStatus`.
const outcome = z.looseObject({
  ActionStatus: z.enum(['OK', 'FAIL']).optional(),
  ErrorCode: z.number(),
});

export function randomUint32(): number {
  return randomInt(2 ** 32);
}

async function post(access: TencentAccess, path: string, body: object) {
  const {origin, sdkAppId, secretKey, adminId} = access;
  const query = new URLSearchParams({
    sdkappid: String(sdkAppId),
    identifier: adminId,
    usersig: signUser(sdkAppId, secretKey, adminId),
    random: String(randomUint32()),
    contenttype: 'json',
  });
  const response = await fetch(new URL(`/v4/${path}?${query}`, origin), {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const text = await response.text();
  if (!response.ok) throw new TencentError(path, response.status);
  return outcome.parse(JSON.parse(text));
}

/** Failures arrive inside HTTP 200, so the body decides. */
export async function callTencent(
  access: TencentAccess,
  path: string,
  body: object,
): Promise<unknown> {
  for (let attempt = 0; ; attempt++) {
    const answer = await post(access, path, body);
    const {ActionStatus, ErrorCode} = answer;
    if (ActionStatus !== 'FAIL' && ErrorCode === 0) return answer;

    const pauseMs = PAUSES_MS[attempt];
    const mayPass = RATE_LIMITED.includes(ErrorCode) || TRANSIENT.includes(ErrorCode);
    if (!mayPass || pauseMs === undefined) throw new TencentError(path, ErrorCode);
    await pause(pauseMs);
  }
}
