import {errors, jwtVerify, SignJWT} from 'jose';
import {LRUCache} from 'lru-cache';
import {MINUTE_MS} from '#contract/common/calendar';
import {later} from '../../services/clock.ts';
import type {Deps} from '../../services/deps.ts';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const TOKENS_REMEMBERED = 10_000;

export interface AccessClaims {
  userId: string;
  sessionId: string;
  tokenExpiresAt: Date;
}

function signingKey({signer}: Deps) {
  const algorithm = {name: 'HMAC', hash: 'SHA-256'};
  const key = new Uint8Array(signer.keyFor('access-token'));
  return crypto.subtle.importKey('raw', key, algorithm, false, ['sign', 'verify']);
}

export async function issueAccessToken(
  deps: Deps,
  userId: string,
  sessionId: string,
): Promise<string> {
  const now = deps.clock.now();
  return new SignJWT({sid: sessionId})
    .setProtectedHeader({alg: 'HS256'})
    .setSubject(userId)
    .setIssuedAt(now)
    .setExpirationTime(later(now, ACCESS_TOKEN_LIFETIME_MS))
    .sign(await deps.use(signingKey));
}

/** Checking a signature is a trip to the thread pool, and an app sends one token many times. */
const verifiedTokens = () => new LRUCache<string, AccessClaims>({max: TOKENS_REMEMBERED});

export async function readAccessToken(deps: Deps, token: string): Promise<AccessClaims | null> {
  const verified = deps.use(verifiedTokens);
  const known = verified.get(token);
  if (known) return known.tokenExpiresAt > deps.clock.now() ? known : null;
  const claims = await verify(deps, token);
  if (claims) verified.set(token, claims);
  return claims;
}

async function verify(deps: Deps, token: string): Promise<AccessClaims | null> {
  try {
    const {payload} = await jwtVerify<{sub: string; sid: string; exp: number}>(
      token,
      await deps.use(signingKey),
      {
        algorithms: ['HS256'],
        currentDate: deps.clock.now(),
      },
    );
    return {
      userId: payload.sub,
      sessionId: payload.sid,
      tokenExpiresAt: new Date(payload.exp * 1000),
    };
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
