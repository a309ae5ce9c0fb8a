import {sql} from 'kysely';
import type {Page} from '#contract/common/endpoint';
import type {AuditEntry} from '#contract/moderation/views';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {readCursor, toPage} from '../../services/paging.ts';
import {accountsSql} from '../sanctions/index.ts';
import {latestNameOf} from './queue.ts';

const PAGE_SIZE = 30;

interface Selection {
  /** A member, with their earlier accounts. */
  about?: string;
  exceptAbout?: string;
  before?: string;
  limit: number;
}

export async function auditEntries(
  db: Db,
  {about, exceptAbout, before, limit}: Selection,
): Promise<AuditEntry[]> {
  let query = db
    .selectFrom('auditLog')
    .selectAll()
    .select([
      sql<string | null>`(select email from users where id = audit_log.moderator_id)`.as(
        'moderatorEmail',
      ),
      latestNameOf('auditLog.userId').as('displayName'),
    ])
    .orderBy('id', 'desc')
    .limit(limit);
  if (about) query = query.where(sql<boolean>`user_id = any(${accountsSql(about)})`);
  if (exceptAbout) query = query.where('userId', 'is distinct from', exceptAbout);
  if (before) query = query.where('id', '<', Number(before));
  return (await query.execute()).map(row => ({
    ...row,
    id: String(row.id),
    at: row.at.toISOString(),
  }));
}

export async function readAuditLog(
  {db, signer}: Deps,
  moderatorId: string,
  {userId, cursor}: {userId?: string; cursor?: string},
): Promise<Page<AuditEntry>> {
  const list = `audit:${moderatorId}:${userId}`;
  const entries = await auditEntries(db, {
    about: userId,
    exceptAbout: moderatorId,
    before: readCursor<string>(signer, list, cursor),
    limit: PAGE_SIZE + 1,
  });
  return toPage(signer, list, entries, PAGE_SIZE, entry => entry.id);
}
