import type {MemberCard} from '#contract/members/views';
import {useSay, useTexts} from '../../hooks';
import {useProfile} from '../auth';
import {midSentence} from './wording';

const INTERESTS_NAMED = 3;

/** What the viewer and a member have in common, as a friend would put it. */
export function useSharedSentence(card: MemberCard): string {
  const t = useTexts('members');
  const say = useSay();
  const {goal} = useProfile();
  const {sharedValues, sharedInterests = [], bothWantChildren} = card;

  // The Polish sentences take the nominative, which is the case that the labels are in.
  const values = sharedValues.map(id => midSentence(say(`catalogue:value.${id}`)));
  const interests = sharedInterests
    .slice(0, INTERESTS_NAMED)
    .map(id => midSentence(say(`catalogue:interest.${id}`)));
  const hopes = goal === card.goal ? [t(`shared.hope.${goal}`)] : [];
  // Between people who came for friendship, this would read as a proposal.
  if (bothWantChildren && goal !== 'friendship' && card.goal !== 'friendship')
    hopes.push(t('shared.hope.children'));

  // Hermes has no Intl.ListFormat.
  const listed = (items: string[]) => {
    const [first, last] = [items.slice(0, -1).join(', '), items[items.length - 1]!];
    return {count: items.length, list: first ? t('shared.list', {first, last}) : last};
  };
  const sentences = [
    values.length > 0 && t('shared.values', listed(values)),
    interests.length > 0 && t('shared.interests', listed(interests)),
    hopes.length > 0 && t('shared.hopes', {list: listed(hopes).list}),
  ];
  return sentences.filter(Boolean).join(' ') || t('shared.little');
}
