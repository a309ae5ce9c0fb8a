import {answerLabel} from '#contract/catalogue/labels';
import type {Answers, Goal} from '#contract/catalogue/ids';
import type {TextKey} from '#contract/common/wording';

type Plans = Answers & {goal: Goal};

export interface Difference {
  topic: TextKey;
  mine: TextKey;
  theirs: TextKey;
}

// Weightiest first. Marital status and having children are facts, not plans to agree on.
// prettier-ignore
const COMPARED = [
  'childrenWanted', 'marriageTiming', 'religion', 'faithPractice', 'relocation', 'smoking',
] as const;

/** Only what both have answered can differ. `unanswered` is what the viewer alone left open. */
export function comparePlans(
  me: Plans,
  them: Plans,
): {differences: Difference[]; unanswered: TextKey[]} {
  const differences: Difference[] = [];
  const unanswered: TextKey[] = [];
  if (me.goal !== them.goal) {
    differences.push({
      topic: 'starters:goalTopic',
      mine: `catalogue:goal.${me.goal}`,
      theirs: `catalogue:goal.${them.goal}`,
    });
  }
  for (const field of COMPARED) {
    const [topic, mine, theirs] = [
      `catalogue:answerField.${field}` as const,
      me[field],
      them[field],
    ];
    if (!theirs || mine === theirs) continue;
    if (mine)
      differences.push({topic, mine: answerLabel(field, mine), theirs: answerLabel(field, theirs)});
    else unanswered.push(topic);
  }
  return {differences, unanswered};
}
