import type {DealBreakers} from '#contract/dealBreakers/endpoints';
import type {PublicContent} from '#contract/profile/views';

const accepting = <const Answer>(...accepted: Answer[]) => ({accepted, acceptUnanswered: true});

/** What a member's own answers hint at. None hides someone who is undecided or has not answered. */
export function suggestionsFor({
  childrenWanted,
  goal,
  religion,
  smoking,
}: PublicContent): DealBreakers {
  return {
    ...((childrenWanted === 'yes' || childrenWanted === 'no') && {
      childrenWanted: accepting(childrenWanted, 'maybe'),
    }),
    ...(goal !== 'friendship' && {goal: accepting('marriage', 'relationship')}),
    ...(religion && {religion: accepting(religion)}),
    ...(smoking === 'never' && {smoking: accepting('never')}),
  };
}
