import {sql} from 'kysely';
import {messageAdded} from '#contract/chat/events';
import {publication} from '../../../services/events.ts';
import {presentMessage} from '../present.ts';
import type {Delivery} from './port.ts';

// Sockets close with their session and hold no account, so there is nothing to end or erase.
const nothing = () => Promise.resolve();

export const socketDelivery: Delivery = {
  async deliver(tx, message, recipientId) {
    const tell = (userId: string, partnerId: string) =>
      publication([userId], messageAdded, {partnerId, message: presentMessage(message, userId)});
    const {senderId} = message;
    await sql`select ${tell(recipientId, senderId)}, ${tell(senderId, recipientId)}`.execute(tx);
  },
  describe: () => Promise.resolve({tencent: null}),
  disconnect: nothing,
  forget: nothing,
};
