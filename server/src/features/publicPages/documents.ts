import {TRIAL_DAYS, UNLINKED_PURCHASE_DAYS} from '#contract/billing/rules';
import type {Language} from '#contract/common/wording';
import {SCORE_WEIGHTS} from '#contract/members/score';
import {RETENTION_DAYS} from '#contract/moderation/retention';
import {APPEAL_DAYS} from '#contract/moderationNotices/endpoints';
import {UNUSED_PHOTO_DAYS} from '#contract/photos/limits';
import {AGE} from '#contract/profile/limits';
import {html, type Html} from '../../services/pages/html.ts';
import {saySections} from '../../services/say.ts';
import type {Operator} from './operator.ts';

export type DocumentName = 'privacy' | 'terms' | 'safety' | 'ranking' | 'contact';

/** The documents quote the figures that the code uses, so the two cannot drift apart. */
const FIGURES = {
  ...Object.fromEntries(
    Object.entries(RETENTION_DAYS).map(([kept, days]) => [`${kept}Days`, days]),
  ),
  unusedPhotoDays: UNUSED_PHOTO_DAYS,
  unlinkedPurchaseDays: UNLINKED_PURCHASE_DAYS,
  appealDays: APPEAL_DAYS,
  trialDays: TRIAL_DAYS,
  ageMin: AGE.min,
  pointsValues: SCORE_WEIGHTS.values,
  pointsInterests: SCORE_WEIGHTS.interests,
  pointsGoal: SCORE_WEIGHTS.goal,
  pointsViews: SCORE_WEIGHTS.views,
};

export function renderDocument(name: DocumentName, operator: Operator, language: Language): Html {
  return html`${saySections(`server/legal:${name}`, language, {...FIGURES, ...operator}).map(
    ({heading, paragraphs}) =>
      html`<h2>${heading}</h2>
        ${paragraphs.map(paragraph => html`<p>${paragraph}</p>`)}`,
  )}`;
}
