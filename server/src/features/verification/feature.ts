import {on, type Job} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {lockMembers} from '../users/index.ts';
import {retentionCutoff} from '../cases/index.ts';
import {memberSuspended, profileTakenDown} from '../signals.ts';
import {discardSelfie} from './review.ts';

export const forgetSelfies: Job = {
  name: 'selfies.forget',
  cron: '40 3 * * *',
  async run(deps) {
    await deps.db
      .deleteFrom('selfieHashes')
      .where('sentAt', '<', retentionCutoff(deps, 'selfieHashes'))
      .execute();
    const stale = await deps.db
      .selectFrom('verifications')
      .select('userId')
      .where('expiresAt', '<', retentionCutoff(deps, 'undecidedSelfie'))
      .execute();
    for (const attempt of stale) {
      await deps.db.transaction().execute(async tx => {
        await lockMembers(tx, attempt.userId);
        await discardSelfie(tx, deps, attempt);
      });
    }
  },
};

export const feature: Feature = {
  jobs: [forgetSelfies],
  reactions: [memberSuspended, profileTakenDown].map(signal => on(signal, discardSelfie)),

  async exportData({db}, userId) {
    const attempt = await db
      .selectFrom('verifications')
      .select(['pose', 'sentAt', 'refusedFor'])
      .where('userId', '=', userId)
      .executeTakeFirst();
    const selfieHashes = await db
      .selectFrom('selfieHashes')
      .select(['perceptualHash', 'sentAt'])
      .where('userId', '=', userId)
      .orderBy('sentAt')
      .execute();
    return {verification: attempt ?? null, selfieHashes};
  },

  async exportFiles({db}, userId) {
    const attempt = await db
      .selectFrom('verifications')
      .select('selfie')
      .where('userId', '=', userId)
      .executeTakeFirst();
    return attempt?.selfie ? [{name: 'selfie.webp', bytes: attempt.selfie}] : [];
  },
};
