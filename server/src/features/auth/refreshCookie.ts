import type {FastifyReply, FastifyRequest} from 'fastify';
import type {SessionView} from '#contract/auth/endpoints';
import {API_PREFIX} from '#contract/common/endpoint';
import type {Deps} from '../../services/deps.ts';
import {SESSION_IDLE_MS, type Tokens} from './sessions.ts';

const NAME = 'refresh_token';
const SCOPE = {path: `${API_PREFIX}/auth`, httpOnly: true, sameSite: 'strict'} as const;

/** Gives a browser its refresh token where scripts cannot read it, and a phone its own as JSON. */
export function presentSession(
  {settings}: Deps,
  reply: FastifyReply,
  tokens: Tokens,
  useCookie = false,
): SessionView {
  if (!useCookie) return tokens;
  const secure = settings.publicUrl.startsWith('https:');
  reply.setCookie(NAME, tokens.refreshToken, {...SCOPE, secure, maxAge: SESSION_IDLE_MS / 1000});
  return {...tokens, refreshToken: null};
}

export function refreshCookieOf(request: FastifyRequest): string {
  return request.cookies[NAME] ?? '';
}

export function clearRefreshCookie(reply: FastifyReply): void {
  reply.clearCookie(NAME, SCOPE);
}
