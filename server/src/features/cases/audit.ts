import type {AuditAction} from '#contract/moderation/views';
import type {Reason} from '#contract/moderation/reasons';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';

interface Act {
  action: AuditAction;
  moderatorId: string | null;
  userId: string | null;
  reason?: Reason;
}

export async function audit(
  tx: Tx,
  {clock}: Deps,
  {action, moderatorId, userId, reason}: Act,
): Promise<void> {
  await tx
    .insertInto('auditLog')
    .values({at: clock.now(), action, moderatorId, userId, reason})
    .execute();
}
