import {sql} from 'kysely';
import type {AuditAction} from '#contract/moderation/views';
import type {Db} from '../../services/database/database.ts';
import type {Job} from '../../services/deps.ts';

const ROUTINE_REVIEW: AuditAction[] = [
  'profile_approved',
  'profile_rejected',
  'photo_rejected',
  'selfie_approved',
  'selfie_rejected',
];

/**
 * Takes deleted members out of the audit log. It goes on naming one only in sanctions and the
 * outcomes of reports, and only while a report about them or their ban is kept.
 */
export function unlinkDecisions(db: Db) {
  return db
    .updateTable('auditLog')
    .from('users as leaver')
    .set({userId: null})
    .whereRef('leaver.id', '=', 'auditLog.userId')
    .where('leaver.status', '=', 'deleted')
    .where(
      sql<boolean>`(action = any(${ROUTINE_REVIEW}) or not (
        exists (select from cases where user_id = leaver.id)
        or exists (select from former_members
          where user_id = leaver.id and suspended_for is not null)))`,
    );
}

/** Scheduled after the jobs that erase old reports and bans. */
export const unlinkForgottenLeavers: Job = {
  name: 'leavers.unlink',
  cron: '50 3 * * *',
  run: async ({db}) => void (await unlinkDecisions(db).execute()),
};
