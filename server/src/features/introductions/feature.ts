import type {Feature} from '../../services/feature.ts';
import {forgetAnswers} from './answers.ts';
import {catchUpOnToday, makeIntroductions} from './dailyJob.ts';
import {seenBy} from './introductions.ts';

export const feature: Feature = {
  jobs: [makeIntroductions, forgetAnswers],
  start: catchUpOnToday,

  async exportData({db}, userId) {
    const introductions = await seenBy(db, userId)
      .select(['day', 'memberId', 'answer', 'mutual'])
      // In the order of storage, a row would move when the other member answers.
      .orderBy('day')
      .orderBy('memberId')
      .execute();
    return {introductions};
  },
};
