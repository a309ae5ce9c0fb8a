import type {FastifyReply, FastifyRequest} from 'fastify';
import type {SessionView} from '#contract/auth/endpoints';
import {API_PREFIX} from '#contract/common/endpoint';
import type {Deps} from '../../services/deps.ts';
import {refreshTokenNamed, SESSION_IDLE_MS, type Tokens} from './sessions.ts';

const NAME = 'refresh_token';
const SCOPE = {path: `${API_PREFIX}/auth`, httpOnly: true, sameSite: 'strict'} as const;

/** The token without its signature. */
const nameOf = (token: string) => token.slice(0, token.lastIndexOf('.'));

/**
 * Gives a browser its refresh token where scripts cannot read it, and a phone its own as JSON.
 * Scripts cannot erase the cookie either, so it is made to work only with a key that they can.
 */
export function presentSession(
  {settings, signer}: Deps,
  reply: FastifyReply,
  tokens: Tokens,
  {useCookie, cookieKey}: {useCookie?: boolean; cookieKey?: string},
): SessionView {
  if (!useCookie) return tokens;
  const name = nameOf(tokens.refreshToken);
  const cookie = cookieKey
    ? `${name}.${signer.sign('refresh-cookie', `${name} ${cookieKey}`)}`
    : tokens.refreshToken;
  const secure = settings.publicUrl.startsWith('https:');
  const options = {...SCOPE, secure, maxAge: SESSION_IDLE_MS / 1000};
  // `setCookie` would add the header only on sending, too late for a receipt to keep it.
  reply.header('set-cookie', reply.server.serializeCookie(NAME, cookie, options));
  return {...tokens, refreshToken: null};
}

/** The refresh token that the cookie stands for. One that was set without a key is the token. */
export function refreshCookieOf(deps: Deps, request: FastifyRequest, cookieKey = ''): string {
  const cookie = request.cookies[NAME] ?? '';
  const name = nameOf(cookie);
  const signature = cookie.slice(name.length + 1);
  const unlocked = deps.signer.verify('refresh-cookie', `${name} ${cookieKey}`, signature);
  return unlocked ? refreshTokenNamed(deps, name) : cookie;
}

export function clearRefreshCookie(reply: FastifyReply): void {
  reply.clearCookie(NAME, SCOPE);
}
