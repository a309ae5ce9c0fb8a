import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import * as z from 'zod';
import {MINUTE_MS} from '#contract/common/calendar';
import {commonErrors} from '#contract/common/errors';
import {later} from '../clock.ts';
import {defineSettings, type Deps} from '../deps.ts';
import {Refusal} from '../refusal.ts';
import {visitorAddress} from './visitorAddress.ts';

export const floodSettings = defineSettings(
  z.object({REQUESTS_PER_MINUTE: z.coerce.number().int().min(60).default(6000)}),
);

// Many people can share one IP address, and photos are fetched without a token.
const PEOPLE_PER_ADDRESS = 10;

/**
 * Protects this one server from a runaway client, so it counts in memory. The limits that are
 * rules of the product are counted in the database, across servers.
 */
export async function floodGuard(
  http: FastifyInstance,
  deps: Deps,
  accountOf: (request: FastifyRequest) => string | undefined,
): Promise<(request: FastifyRequest) => Promise<void>> {
  const {REQUESTS_PER_MINUTE} = deps.use(floodSettings);
  await http.register(rateLimit, {global: false});
  const count = http.createRateLimit({
    timeWindow: MINUTE_MS,
    keyGenerator: request => accountOf(request) ?? visitorAddress(request),
    max: request => REQUESTS_PER_MINUTE * (accountOf(request) ? 1 : PEOPLE_PER_ADDRESS),
  });

  return async request => {
    const verdict = await count(request);
    if (verdict.isAllowed || !verdict.isExceeded) return;
    throw new Refusal(commonErrors.rate_limited, {retryAt: later(deps.clock.now(), verdict.ttl)});
  };
}
