import {messageAdded} from '#contract/chat/events';
import type {Deps} from '../../../services/deps.ts';
import {presentPreview} from '../present.ts';
import type {Delivery} from './port.ts';

// Sockets need no queue, close with their session and hold no account.
const nothing = () => Promise.resolve();

export function socketDelivery({events}: Deps): Delivery {
  return {
    async dispatch(tx, message, recipientId) {
      const tell = async (userId: string, partnerId: string) => ({
        to: [userId],
        data: {partnerId, message: await presentPreview(tx, message, userId)},
      });
      const {senderId} = message;
      return events.publishEach(tx, messageAdded, [
        await tell(recipientId, senderId),
        await tell(senderId, recipientId),
      ]);
    },
    describe: () => Promise.resolve({tencent: null}),
    disconnect: nothing,
    forget: nothing,
  };
}
