import type {DeliveryView} from '#contract/chat/views';
import type {Tx} from '../../../services/database/database.ts';
import type {StoredMessage} from '../tables.ts';

/** How apps learn of a new message. The database holds it either way, so this may be late. */
export interface Delivery {
  /** Runs once the message is stored, in the same transaction. */
  dispatch(tx: Tx, message: StoredMessage, recipientId: string): Promise<void>;
  /** What the member's app needs in order to listen. */
  describe(userId: string): Promise<DeliveryView>;
  disconnect(tx: Tx, userId: string): Promise<void>;
  forget(tx: Tx, userId: string): Promise<void>;
}
