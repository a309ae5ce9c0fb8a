import {useCallback} from 'react';
import type {Introduction} from '#contract/introductions/endpoints';
import {useSay, useTexts} from '../../hooks';

const SENTENCES = 2;
const INTERESTS_NAMED = 3;

/**
 * Why these two. It says nothing of what the other member sees, which a pass, a pause or incognito
 * would make untrue. Values come last, because the card lists them anyway.
 */
export function useReason(): (introduction: Introduction) => string {
  const t = useTexts('introductions');
  const say = useSay();
  return useCallback(
    ({member, reason}) => {
      const interests = reason.interests
        .slice(0, INTERESTS_NAMED)
        .map(interest => say(`catalogue:interest.${interest}`));
      const values = member.sharedValues.map(value => say(`catalogue:value.${value}`));
      const sentences = [
        reason.goal && t(`goal.${reason.goal}`),
        reason.wantChildren && t('wantChildren'),
        interests.length > 0 && t('interests', {list: interests.join(', ')}),
        reason.sameTown && t('sameTown'),
        values.length > 0 && t('values', {list: values.join(', ')}),
      ].filter(Boolean);
      return sentences.slice(0, SENTENCES).join(' ') || t('fits');
    },
    [say, t],
  );
}
