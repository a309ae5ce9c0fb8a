import * as api from '#contract/auth/endpoints';
import {
  presentSession,
  refreshCookieOf,
  refreshSession,
  sendCode,
  setDeviceLanguage,
  signInByCode,
  signOutByToken,
} from '../features/auth/index.ts';
import {handle} from '../services/http/route.ts';
import {visitorAddress} from '../services/http/visitorAddress.ts';

export const routes = [
  handle(api.requestCode, ({deps, body, language, request}) =>
    sendCode(deps, {...body, purpose: 'signIn', language}, visitorAddress(request)),
  ),

  handle(api.signIn, async ({deps, body, language, request, reply}) => {
    const tokens = await signInByCode(deps, body, {language, ip: visitorAddress(request)});
    return presentSession(deps, reply, tokens, body);
  }),

  handle(api.refreshSession, async ({deps, body, request, reply}) => {
    const {refreshToken, cookieKey} = body;
    const tokens = await refreshSession(
      deps,
      refreshToken ?? refreshCookieOf(deps, request, cookieKey),
    );
    return presentSession(deps, reply, tokens, {useCookie: refreshToken === undefined, cookieKey});
  }),

  handle(api.setDeviceLanguage, ({deps, caller, body}) =>
    setDeviceLanguage(deps, caller.sessionId, body.language),
  ),

  // The cookie is left alone: it dies with its session, and by now may be the next person's.
  handle(api.signOut, ({deps, body}) => signOutByToken(deps, body.signOutToken)),
];
