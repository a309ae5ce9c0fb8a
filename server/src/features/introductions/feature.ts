import type {Feature} from '../../services/feature.ts';
import {makeIntroductions} from './dailyJob.ts';
import {forgetAnswers, seenBy} from './introductions.ts';

export const feature: Feature = {
  jobs: [makeIntroductions, forgetAnswers],

  async exportData({db}, userId) {
    const introductions = await seenBy(db, userId)
      .select(['day', 'memberId', 'answer', 'mutual'])
      .orderBy('day')
      .execute();
    return {introductions};
  },
};
