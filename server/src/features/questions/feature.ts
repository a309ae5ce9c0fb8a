import {needsConsent, QUESTION_IDS} from '#contract/questions/catalogue';
import {on} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {consentWithdrawn} from '../signals.ts';
import {eraseAnswers, loadAnswers} from './answers.ts';
import {sealedAnswersOf} from './forTwo.ts';

export const feature: Feature = {
  reactions: [
    on(consentWithdrawn, (tx, _deps, {userId}) =>
      eraseAnswers(tx, userId, QUESTION_IDS.filter(needsConsent)),
    ),
  ],

  exportData: async ({db}, userId) => ({
    questionAnswers: await loadAnswers(db, userId),
    sealedAnswers: await sealedAnswersOf(db, userId),
  }),
};
