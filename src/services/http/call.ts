import {HEADERS, type Endpoint, type OutputOf} from '#contract/common/endpoint';
import {commonErrors} from '#contract/common/errors';
import {isOnline} from '../connectivity';
import {say} from '../i18n';
import {applyChange} from './cache';
import {requestOf, send} from './client';
import {appInstance, openReceipt} from './receipts';
import type {ApiError, CallOptions, InputArgs, Result} from './types';

const {in_progress, internal, service_unavailable, unauthorized} = commonErrors;

const UNKNOWN_OUTCOMES = ['offline', internal.code, service_unavailable.code, in_progress.code];
const ENDED_SESSION = ['cancelled', unauthorized.code];
/** These may mean that what is on screen is out of date. */
const TELLING_STATUSES = [403, 404, 409];
const ASK_AGAIN_MS = 1_000;
const TRIES_WHILE_RUNNING = 10;

const isUnknown = (error: ApiError | undefined) => UNKNOWN_OUTCOMES.includes(error?.code ?? '');

/** The contract makes every write safe to send again, and the second answer tells of the first. */
async function findOut<Data>(attempt: () => Promise<Result<Data>>): Promise<Result<Data>> {
  let result = await attempt();
  for (let n = 1; n < TRIES_WHILE_RUNNING && result.error?.code === in_progress.code; n++) {
    await new Promise<void>(resolve => setTimeout(resolve, ASK_AGAIN_MS));
    result = await attempt();
  }
  return result;
}

/**
 * Calls an endpoint outside the cache. After a write it reloads what that `changes`, and if the
 * answer is lost, finds out what happened.
 */
export async function call<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: InputArgs<E, [options?: CallOptions]>
): Promise<Result<OutputOf<E>>> {
  const request = requestOf(endpoint, input);
  const {ifLost, changes = [], hidesMember} = endpoint;
  if (!ifLost) return send(request, options);

  const runsOnce = ifLost === 'receipt';
  const receipt =
    ifLost === 'background' ? undefined : openReceipt(request, {file: options?.file, runsOnce});
  const headers = {
    [HEADERS.origin]: appInstance(),
    ...(receipt && {[HEADERS.receiptKey]: receipt.key}),
  };
  const attempt = () => send<OutputOf<E>>(request, {...options, headers});
  const wasOnline = isOnline();
  const first = await attempt();
  const mayHaveArrived = wasOnline || first.error?.code !== 'offline';
  // A file is too big to send twice unasked. Its next try has the same key.
  const inDoubt = isUnknown(first.error) && mayHaveArrived && !options?.file;
  const result = inDoubt ? await findOut(attempt) : first;
  const {error} = result;

  // The write may itself have ended the session, and with it the right to send it again.
  const signedOut = ENDED_SESSION.includes(error?.code ?? '') && !options?.signal?.aborted;
  if (signedOut && runsOnce && !endpoint.response && (await receipt?.tookEffect()))
    return {data: undefined as OutputOf<E>};
  if (error && (signedOut || isUnknown(error))) {
    // Our own server's failure may have come after the change, and leaves no receipt to go by.
    receipt?.leaveOpen({askLater: (inDoubt || runsOnce) && error.code !== internal.code});
  } else {
    receipt?.close();
  }

  // An answer that this release cannot show still means that the write took effect.
  if (!error || error.code === 'not_understood') {
    const {params} = (input ?? {}) as {params?: {userId?: string}};
    applyChange(changes, hidesMember && params?.userId);
  } else if (error.status >= 500 || TELLING_STATUSES.includes(error.status)) {
    applyChange(changes);
  }
  if (!error || !inDoubt || !isUnknown(error)) return result;
  const message = say('common:lostAnswer.unconfirmed');
  return {error: {...error, unconfirmed: true, writeKey: receipt?.key, message}};
}
