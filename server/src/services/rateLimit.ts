import {sql} from 'kysely';
import {commonErrors} from '#contract/common/errors';
import {later} from './clock.ts';
import type {Deps, Job} from './deps.ts';
import {Refusal} from './refusal.ts';

declare module './database/database.ts' {
  interface Tables {
    rateLimits: {key: string; count: number; resetsAt: Date};
  }
}

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

/**
 * Counts one attempt by `subject` across all servers, and refuses it past the limit.
 * Call it before the transaction, so that a refused attempt still counts.
 */
export async function limitRate(deps: Deps, limit: RateLimit, subject: string): Promise<void> {
  const {count, resetsAt} = await countAttempt(deps, limit, subject);
  if (count > limit.max) throw new Refusal(commonErrors.rate_limited, {retryAt: resetsAt});
}

/** Counts in the same way, for a caller that does less past the limit instead of refusing. */
export async function isWithinRate(
  deps: Deps,
  limit: RateLimit,
  subject: string,
): Promise<boolean> {
  return (await countAttempt(deps, limit, subject)).count <= limit.max;
}

function countAttempt({db, clock, signer}: Deps, limit: RateLimit, subject: string) {
  const now = clock.now();
  const windowOver = sql`rate_limits.resets_at <= ${now}`;
  return db
    .insertInto('rateLimits')
    .values({
      key: signer.sign('rate-limit', `${limit.name}:${subject}`),
      count: 1,
      resetsAt: later(now, limit.windowMs),
    })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${windowOver} then 1 else rate_limits.count + 1 end`,
        resetsAt: sql`case when ${windowOver} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
}

export const forgetRateLimits: Job = {
  name: 'rate-limits.forget',
  cron: '7 * * * *',
  async run({db, clock}) {
    await db.deleteFrom('rateLimits').where('resetsAt', '<=', clock.now()).execute();
  },
};
