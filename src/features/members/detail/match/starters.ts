import type {Goal, Interest, Value} from '#contract/catalogue/ids';
import {INTEREST_LABELS} from '#contract/catalogue/interestLabels';
import {VALUE_LABELS} from '#contract/catalogue/labels';
import type {Wording} from '#contract/common/wording';
import {sharedItems} from '#contract/members/score';
import {INTEREST_QUESTIONS} from './interestQuestions';
import {VALUE_QUESTIONS} from './valueQuestions';

interface Person {
  values: Value[];
  interests: Interest[];
  goal: Goal;
}

const STARTERS_MAX = 3;
const STARTERS_MIN = 2;

const SAME_GOAL: Record<Goal, Wording> = {
  marriage: {
    en: 'We are both hoping for marriage. What does a good one look like to you, day to day?',
    pl: 'Ja też myślę o małżeństwie. Jak według Ciebie wygląda dobre małżeństwo na co dzień?',
  },
  relationship: {
    en: 'We are both after something lasting. What do you think makes it last?',
    pl: 'Ja też szukam czegoś na stałe. Co według Ciebie sprawia, że związek trwa?',
  },
  friendship: {
    en: 'We are both here for friendship. What do you most enjoy doing with friends?',
    pl: 'Ja też szukam tu przyjaźni. Co najbardziej lubisz robić z przyjaciółmi?',
  },
};

/** Lower case for the middle of a sentence, leaving "DIY" and "TV series" as they are. */
function midSentence(label: string): string {
  return label.charAt(1) === label.charAt(1).toLowerCase() ? label.toLowerCase() : label;
}

function starter(topic: Wording, question: Wording, lead: (topic: Wording) => Wording): Wording {
  const {en, pl} = lead({en: midSentence(topic.en), pl: midSentence(topic.pl)});
  return {en: `${en} ${question.en}`, pl: `${pl} ${question.pl}`};
}

// The Polish leads all take the nominative, which is the case that the labels are in.
const sharedValue = ({en, pl}: Wording) => ({
  en: `I chose ${en} too.`,
  pl: `Dla mnie też liczy się ${pl}.`,
});
const sharedInterest = ({en, pl}: Wording) => ({
  en: `Something we have in common: ${en}.`,
  pl: `Mamy wspólny temat: ${pl}.`,
});
const anotherInterest = ({en, pl}: Wording) => ({
  en: `I see we both chose ${en}.`,
  pl: `Widzę coś, co nas łączy: ${pl}.`,
});
const theirs = ({en, pl}: Wording) => ({
  en: `I noticed ${en} on your profile.`,
  pl: `Widzę w Twoim profilu: ${pl}.`,
});

/**
 * Two or three openers about what the pair really shares. Where they share too little for two,
 * the rest ask about the other's own choices and claim nothing in common.
 */
export function startersFor(me: Person, them: Person): Wording[] {
  const aboutValue = (lead: typeof theirs) => (id: Value) =>
    starter(VALUE_LABELS[id], VALUE_QUESTIONS[id], lead);
  const aboutInterest = (lead: typeof theirs) => (id: Interest) =>
    starter(INTEREST_LABELS[id], INTEREST_QUESTIONS[id], lead);
  const values = sharedItems(me.values, them.values).map(aboutValue(sharedValue));
  const interests = sharedItems(me.interests, them.interests).map((id, index) =>
    aboutInterest(index === 0 ? sharedInterest : anotherInterest)(id),
  );

  const shared = [
    ...interests.slice(0, 1),
    ...values.slice(0, 1),
    ...interests.slice(1),
    ...values.slice(1),
    ...(me.goal === them.goal ? [SAME_GOAL[me.goal]] : []),
  ];
  if (shared.length >= STARTERS_MIN) return shared.slice(0, STARTERS_MAX);

  const theirsAlone = [
    ...them.interests.filter(id => !me.interests.includes(id)).map(aboutInterest(theirs)),
    ...them.values.filter(id => !me.values.includes(id)).map(aboutValue(theirs)),
  ];
  return [...shared, ...theirsAlone].slice(0, STARTERS_MIN);
}
