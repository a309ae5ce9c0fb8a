import {sql} from 'kysely';
import {CONSENTED_CHOICES} from '#contract/discovery/choices';
import {on} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {consentWithdrawn} from '../signals.ts';
import {loadDealBreakers} from './dealBreakers.ts';

export const feature: Feature = {
  reactions: [
    on(consentWithdrawn, (tx, _deps, {userId}) =>
      tx
        .updateTable('dealBreakers')
        .set({rules: sql`rules - ${CONSENTED_CHOICES}::text[]`})
        .where('userId', '=', userId)
        .execute(),
    ),
  ],

  exportData: async ({db}, userId) => ({dealBreakers: await loadDealBreakers(db, userId)}),
};
