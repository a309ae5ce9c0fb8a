import * as api from '#contract/auth/endpoints';
import {
  clearRefreshCookie,
  presentSession,
  refreshCookieOf,
  refreshSession,
  sendCode,
  signInByCode,
  signOutDevice,
} from '../features/auth/index.ts';
import {handle} from '../services/http/route.ts';
import {visitorAddress} from '../services/http/visitorAddress.ts';

export const routes = [
  handle(api.requestCode, ({deps, body, language, request}) =>
    sendCode(deps, {...body, purpose: 'signIn', language}, visitorAddress(request)),
  ),

  handle(api.signIn, async ({deps, body, language, request, reply}) => {
    const tokens = await signInByCode(deps, body, {language, ip: visitorAddress(request)});
    return presentSession(deps, reply, tokens, body.useCookie);
  }),

  handle(api.refreshSession, async ({deps, body, request, reply}) => {
    const tokens = await refreshSession(deps, body.refreshToken ?? refreshCookieOf(request));
    return presentSession(deps, reply, tokens, body.refreshToken === undefined);
  }),

  handle(api.signOut, async ({deps, caller, reply}) => {
    await signOutDevice(deps, caller.userId, caller.sessionId);
    clearRefreshCookie(reply);
  }),
];
