import type {Feature} from '../../services/feature.ts';
import {foldWaitingRequests} from './changeSettings.ts';
import {loadRequestSettings} from './settings.ts';

export const feature: Feature = {
  jobs: [foldWaitingRequests],
  exportData: async ({db}, userId) => ({requestSettings: await loadRequestSettings(db, userId)}),
};
