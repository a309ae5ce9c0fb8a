import type {Criteria} from './memory/criteria.ts';
import {idString, idWords} from './memory/ids.ts';
import type {Viewer} from './memory/viewer.ts';
import type {MemberIndex} from './memory/memberIndex.ts';
import {Selection} from './memory/selection.ts';

/** Which of a few members a list with these criteria would hold. Visibility is left to their cards. */
export function meetingCriteria(
  index: MemberIndex,
  viewer: Viewer,
  criteria: Criteria,
  userIds: string[],
): string[] {
  const slots = userIds.map(userId => index.slotOf(idWords(userId))).filter(slot => slot >= 0);
  const meeting: string[] = [];
  new Selection(index, viewer, criteria).visit(new Set(slots), (segment, batch, selection) => {
    selection.narrow(segment, batch);
    batch.forEachRow(row => meeting.push(idString(segment.table.id(row))));
  });
  return meeting;
}
