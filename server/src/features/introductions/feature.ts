import {on} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {revisionDecided} from '../signals.ts';
import {catchUpOnToday, makeIntroductions} from './dailyJob.ts';
import {introductionsOf} from './introductions.ts';
import {welcomeIfNew, welcomeNewcomer} from './welcome.ts';

export const feature: Feature = {
  jobs: [makeIntroductions, welcomeNewcomer],
  start: catchUpOnToday,
  reactions: [
    on(revisionDecided, async (tx, deps, {userId, approved}) => {
      if (approved) await welcomeIfNew(tx, deps, userId);
    }),
  ],

  async exportData({db}, userId) {
    const introductions = await introductionsOf(db, userId)
      .select(['day', 'memberId'])
      .orderBy('day')
      .orderBy('memberId')
      .execute();
    return {introductions};
  },
};
