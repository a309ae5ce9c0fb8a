import {messageAdded} from '#contract/chat/events';
import {publication} from '../../../services/events.ts';
import {presentMessage} from '../present.ts';
import type {Delivery} from './port.ts';

// Sockets need no queue, close with their session and hold no account.
const nothing = () => Promise.resolve();

export const socketDelivery: Delivery = {
  announcements(message, recipientId) {
    const tell = (userId: string, partnerId: string) =>
      publication([userId], messageAdded, {partnerId, message: presentMessage(message, userId)});
    const {senderId} = message;
    return [tell(recipientId, senderId), tell(senderId, recipientId)];
  },
  dispatch: nothing,
  describe: () => Promise.resolve({tencent: null}),
  disconnect: nothing,
  forget: nothing,
};
