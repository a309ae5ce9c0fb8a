import type {Feature} from '../../services/feature.ts';
import {loadRequestSettings} from './settings.ts';

export const feature: Feature = {
  exportData: async ({db}, userId) => ({requestSettings: await loadRequestSettings(db, userId)}),
};
