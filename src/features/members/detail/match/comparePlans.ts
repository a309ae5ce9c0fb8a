import {ANSWER_FIELD_LABELS, answerLabel} from '#contract/catalogue/answerLabels';
import type {Answers, Goal} from '#contract/catalogue/ids';
import {GOAL_LABELS, type Label} from '#contract/catalogue/labels';

type Plans = Answers & {goal: Goal};

export interface Difference {
  topic: Label;
  mine: Label;
  theirs: Label;
}

// Weightiest first. Marital status and having children are facts, not plans to agree on.
// prettier-ignore
const COMPARED = [
  'childrenWanted', 'marriageTiming', 'religion', 'faithPractice', 'relocation', 'smoking',
] as const;

const GOAL_TOPIC: Label = {en: 'Hoping for', pl: 'Cel'};

/** Only what both have answered can differ. `unanswered` is what the viewer alone left open. */
export function comparePlans(
  me: Plans,
  them: Plans,
): {differences: Difference[]; unanswered: Label[]} {
  const differences: Difference[] = [];
  const unanswered: Label[] = [];
  if (me.goal !== them.goal) {
    differences.push({
      topic: GOAL_TOPIC,
      mine: GOAL_LABELS[me.goal],
      theirs: GOAL_LABELS[them.goal],
    });
  }
  for (const field of COMPARED) {
    const [topic, mine, theirs] = [ANSWER_FIELD_LABELS[field], me[field], them[field]];
    if (!theirs || mine === theirs) continue;
    if (mine)
      differences.push({topic, mine: answerLabel(field, mine), theirs: answerLabel(field, theirs)});
    else unanswered.push(topic);
  }
  return {differences, unanswered};
}
