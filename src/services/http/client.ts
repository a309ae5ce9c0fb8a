import {getMe} from '#contract/account/me';
import {refreshSession, type SessionView} from '#contract/auth/endpoints';
import {pathOf, type Endpoint} from '#contract/common/endpoint';
import {commonErrors} from '#contract/common/errors';
import {
  adoptSession,
  endSession,
  freshAccessToken,
  markReinstated,
  markSuspended,
  session,
} from '../session';
import {tokenVault} from '../tokens';
import {expectAnswers, localError, transmit} from './transport';
import type {ApiRequest, CallOptions, Result} from './types';

const {unauthorized, suspended} = commonErrors;

export function routeOf({method, path}: Endpoint): string {
  return `${method} ${path}`;
}

export function requestOf(endpoint: Endpoint, input: object = {}): ApiRequest {
  const {params, query, body} = input as Partial<Record<string, Record<string, unknown>>>;
  expectAnswers(routeOf(endpoint), endpoint);
  return {
    route: routeOf(endpoint),
    method: endpoint.method,
    url: pathOf(endpoint, params),
    signed: endpoint.access !== 'public',
    about: endpoint.about,
    query,
    body,
  };
}

/** A suspension ends the session too, but its notice stays on screen until the member moves on. */
async function expireSession(): Promise<void> {
  if (!session.get().suspended) await endSession('expired');
}

async function rotateTokens(): Promise<Result<string>> {
  const {userId} = session.get();
  if (!userId) return {error: localError('cancelled')};
  const body = {refreshToken: await tokenVault.read(), cookieKey: tokenVault.cookieKey?.()};
  const {data, error} = await transmit<SessionView>(requestOf(refreshSession, {body}), null);
  if (session.get().userId !== userId) return {error: localError('cancelled')};

  if (error) {
    // Only a refusal ends the session. After a lost response the same token is tried again.
    if (error.status === unauthorized.status) await expireSession();
    if (error.status === suspended.status) markSuspended();
    return {error};
  }
  await adoptSession(data);
  return {data: data.accessToken};
}

let rotation: Promise<Result<string>> | null = null;

/** A usable access token, other than the one `refused`. Simultaneous callers share one refresh. */
export async function accessToken(refused?: string): Promise<Result<string>> {
  const token = freshAccessToken();
  if (token && token !== refused) return {data: token};
  rotation ??= rotateTokens().finally(() => (rotation = null));
  return rotation;
}

export async function send<Data>(
  request: ApiRequest,
  options?: CallOptions,
): Promise<Result<Data>> {
  if (!request.signed) return transmit(request, null, options);

  const {userId} = session.get();
  const accountChanged = () => session.get().userId !== userId;
  async function attempt(refused?: string): Promise<Result<Data>> {
    const token = await accessToken(refused);
    if (token.error) return token;
    if (accountChanged()) return {error: localError('cancelled')};

    const result = await transmit<Data>(request, token.data, options);
    // A late answer must not land in the next account's state.
    if (accountChanged()) return {error: localError('cancelled')};
    if (result.error?.status === suspended.status) markSuspended();
    if (!result.error && request.route === routeOf(getMe)) markReinstated();
    if (result.error?.status === unauthorized.status) {
      if (!refused) return attempt(token.data);
      await expireSession();
    }
    return result;
  }
  return attempt();
}
