import type {FastifyReply, FastifyRequest} from 'fastify';
import * as z from 'zod';
import {commonErrors} from '#contract/common/errors';
import {
  APP_STORE_HEADER,
  APP_VERSION_HEADER,
  isOlder,
  RELEASE,
  RELEASE_PATTERN,
} from '#contract/system/release';
import {defineSettings, type Deps} from '../deps.ts';
import {Refusal} from '../refusal.ts';

export const appVersionSettings = defineSettings(
  z.object({
    MIN_APP_VERSION: z
      .string()
      .trim()
      .regex(RELEASE_PATTERN, {error: 'must be a release such as 0.2.0', abort: true})
      // The web app that this server hands out would be too old as well, for good.
      .refine(minimum => !isOlder(RELEASE, minimum), `must not be above this release, ${RELEASE}`)
      .default('0.0.0'),
    APPLE_APP_ID: z.string().optional(),
  }),
);

/** Programs other than the app name no release, and are always served. */
export function isAppTooOld(deps: Deps, release: unknown): boolean {
  if (typeof release !== 'string' || !RELEASE_PATTERN.test(release)) return false;
  return isOlder(release, deps.use(appVersionSettings).MIN_APP_VERSION);
}

export function refuseOldApp(deps: Deps, request: FastifyRequest, reply: FastifyReply): void {
  const release = request.headers[APP_VERSION_HEADER];
  const {APPLE_APP_ID} = deps.use(appVersionSettings);
  // An app that is served may still meet an answer that it cannot show.
  if (release && APPLE_APP_ID)
    reply.header(APP_STORE_HEADER, `https://apps.apple.com/app/id${APPLE_APP_ID}`);
  if (isAppTooOld(deps, release)) throw new Refusal(commonErrors.update_required);
}
