import {messageAdded} from '#contract/chat/events';
import type {Deps} from '../../../services/deps.ts';
import {presentMessage} from '../present.ts';
import type {Delivery} from './port.ts';

// Sockets need no queue, close with their session and hold no account.
const nothing = () => Promise.resolve();

export function socketDelivery({events}: Deps): Delivery {
  return {
    dispatch(tx, message, recipientId) {
      const tell = (userId: string, partnerId: string) => ({
        to: [userId],
        data: {partnerId, message: presentMessage(message, userId)},
      });
      const {senderId} = message;
      return events.publishEach(tx, messageAdded, [
        tell(recipientId, senderId),
        tell(senderId, recipientId),
      ]);
    },
    describe: () => Promise.resolve({tencent: null}),
    disconnect: nothing,
    forget: nothing,
  };
}
