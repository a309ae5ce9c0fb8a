import {sql} from 'kysely';
import {CONSENTED_CHOICES} from '#contract/discovery/choices';
import {on} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {consentWithdrawn} from '../signals.ts';
import {mailAlert} from './savedSearches/alertMail.ts';
import {sendSearchAlerts} from './savedSearches/alerts.ts';
import {loadSavedSearches} from './savedSearches/savedSearches.ts';

export const feature: Feature = {
  jobs: [sendSearchAlerts, mailAlert],

  reactions: [
    on(consentWithdrawn, (tx, _deps, {userId}) =>
      tx
        .updateTable('savedSearches')
        .set({filters: sql`filters - ${CONSENTED_CHOICES}::text[]`})
        .where('userId', '=', userId)
        .execute(),
    ),
  ],

  exportData: async ({db}, userId) => ({savedSearches: await loadSavedSearches(db, userId)}),
};
