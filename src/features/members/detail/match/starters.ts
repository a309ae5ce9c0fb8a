import type {Goal, Interest, Value} from '#contract/catalogue/ids';
import type {Wording} from '#contract/common/wording';
import {sharedItems} from '#contract/members/score';
import {midSentence} from '../../wording';

interface Person {
  values: Value[];
  interests: Interest[];
  goal: Goal;
}

const STARTERS_MAX = 3;
const STARTERS_MIN = 2;

// The Polish leads all take the nominative, which is the case that the labels are in.
type Lead = 'sharedValue' | 'sharedInterest' | 'anotherInterest' | 'theirs';

/**
 * Two or three openers about what the pair really shares. Where they share too little for two,
 * the rest ask about the other's own choices and claim nothing in common.
 */
export function startersFor(me: Person, them: Person, say: (wording: Wording) => string): string[] {
  const starter = (topic: Wording, question: Wording, lead: Lead) =>
    `${say({key: `starters:lead.${lead}`, values: {topic: midSentence(say(topic))}})} ${say(question)}`;
  const aboutValue = (lead: Lead) => (id: Value) =>
    starter(`catalogue:value.${id}`, `starters:valueQuestions.${id}`, lead);
  const aboutInterest = (lead: Lead) => (id: Interest) =>
    starter(`catalogue:interest.${id}`, `starters:interestQuestions.${id}`, lead);
  const values = sharedItems(me.values, them.values).map(aboutValue('sharedValue'));
  const interests = sharedItems(me.interests, them.interests).map((id, index) =>
    aboutInterest(index === 0 ? 'sharedInterest' : 'anotherInterest')(id),
  );

  const shared = [
    ...interests.slice(0, 1),
    ...values.slice(0, 1),
    ...interests.slice(1),
    ...values.slice(1),
    ...(me.goal === them.goal ? [say(`starters:sameGoal.${me.goal}`)] : []),
  ];
  if (shared.length >= STARTERS_MIN) return shared.slice(0, STARTERS_MAX);

  const theirsAlone = [
    ...them.interests.filter(id => !me.interests.includes(id)).map(aboutInterest('theirs')),
    ...them.values.filter(id => !me.values.includes(id)).map(aboutValue('theirs')),
  ];
  return [...shared, ...theirsAlone].slice(0, STARTERS_MIN);
}
