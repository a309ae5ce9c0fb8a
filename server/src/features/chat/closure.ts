import {chatErrors} from '#contract/chat/errors';
import {DAY_MS} from '#contract/common/calendar';
import {commonErrors} from '#contract/common/errors';
import type {Deps} from '../../services/deps.ts';
import {limitRate, type RateLimit} from '../../services/rateLimit.ts';
import {Refusal} from '../../services/refusal.ts';
import {pass, undo} from '../likes/index.ts';
import {openRequest} from './acceptance.ts';
import {lockConversation} from './lockConversation.ts';
import {canBeReached} from './pair.ts';
import {writeMessage} from './writeMessage.ts';

// Each change moves the conversation to the top of the partner's list.
const REOPENINGS: RateLimit = {name: 'reopenings', max: 5, windowMs: DAY_MS};

/** Free for everyone, and also a pass. It is an event in the conversation, so it is neither unread nor pushed. */
export async function changeClosure(
  deps: Deps,
  userId: string,
  id: string,
  kind: 'closed' | 'reopened',
): Promise<void> {
  if (kind === 'reopened') await limitRate(deps, REOPENINGS, `${userId} ${id}`);
  await deps.db.transaction().execute(async tx => {
    const conversation = await lockConversation(tx, userId, id);
    const {partner, partnerId, closedBy, profileStatus} = conversation;
    if (!canBeReached(partner, true)) throw new Refusal(commonErrors.unavailable);
    if (profileStatus === 'taken_down') throw new Refusal(chatErrors.profile_taken_down);
    if ((closedBy !== null) === (kind === 'closed')) return;
    if (closedBy === partnerId) throw new Refusal(chatErrors.closed_by_partner);

    const pair = {ownerId: userId, targetId: partnerId};
    // Said aloud, it is a reply like any other.
    if (conversation.requestedOf === userId) await openRequest(tx, deps, userId, partnerId);
    await (kind === 'closed' ? pass(tx, deps, pair) : undo(tx, deps, pair, 'pass'));
    await writeMessage(tx, deps, conversation, {
      senderId: userId,
      recipientId: partnerId,
      content: {kind},
    });
  });
}
