import {DAY_MS} from '#contract/common/calendar';
import type {ReportReason} from '#contract/moderation/reasons';
import {
  NEWCOMER_REPORTS_PER_DAY,
  REPORTS_PER_DAY,
  type NewReport,
} from '#contract/reports/endpoints';
import type {Db, Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {limitRate} from '../../services/rateLimit.ts';
import {notFound} from '../../services/refusal.ts';
import {openCase} from '../cases/index.ts';
import {presentMemberRef, seenMember} from '../members/index.ts';
import {lockMembers} from '../users/index.ts';
import {freezeConversation, storeReport} from './evidence.ts';

const REPORTS = {name: 'reports', max: REPORTS_PER_DAY, windowMs: DAY_MS};
const NEWCOMER_REPORTS = {
  name: 'newcomer-reports',
  max: NEWCOMER_REPORTS_PER_DAY,
  windowMs: DAY_MS,
};

export function isUrgent(reason: ReportReason): boolean {
  return reason === 'underage' || reason === 'scam';
}

async function isNewcomer(db: Db, userId: string): Promise<boolean> {
  const profile = await db
    .selectFrom('profiles')
    .select('firstApprovedAt')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return !profile?.firstApprovedAt;
}

async function hasUrgentReport(tx: Tx, reporterId: string): Promise<boolean> {
  const waiting = await tx
    .selectFrom('reports')
    .innerJoin('cases', 'cases.id', 'reports.caseId')
    .select('reason')
    .where('reporterId', '=', reporterId)
    .where('closedAt', 'is', null)
    .where('priority', '=', 0)
    .execute();
  return waiting.some(({reason}) => isUrgent(reason));
}

async function alreadyFiled(
  db: Db,
  reporterId: string,
  clientId?: string,
): Promise<{id: string} | undefined> {
  if (!clientId) return undefined;
  return db
    .selectFrom('reports')
    .select('id')
    .where('reporterId', '=', reporterId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
}

/** Works after a block in either direction, and after the reported member has left. */
export async function fileReport(
  deps: Deps,
  reporterId: string,
  report: NewReport,
): Promise<{id: string}> {
  const {userId, conversationId, clientId, reason, text} = report;
  // Once so that a retry uses up no allowance, and again under the lock.
  const retried = await alreadyFiled(deps.db, reporterId, clientId);
  if (retried) return retried;
  const newcomer = await isNewcomer(deps.db, reporterId);
  await limitRate(deps, newcomer ? NEWCOMER_REPORTS : REPORTS, reporterId);

  return deps.db.transaction().execute(async tx => {
    // The lock keeps the member from changing or deleting what is being frozen.
    await lockMembers(tx, reporterId, userId);
    const {seen} = await tx
      .selectNoFrom(seenMember(reporterId, userId, {despiteOwnBlock: true}).as('seen'))
      .executeTakeFirstOrThrow();
    if (!seen || userId === reporterId) throw notFound();
    const earlier = await alreadyFiled(tx, reporterId, clientId);
    if (earlier) return earlier;

    const messages = conversationId
      ? await freezeConversation(tx, {reporterId, userId, conversationId})
      : [];
    // Anyone can open an account, so one that nobody has checked gets a single place at the head.
    const urgent = isUrgent(reason) && !(newcomer && (await hasUrgentReport(tx, reporterId)));
    const caseId = await openCase(tx, deps, {kind: 'report', userId, urgent});
    const knownAs = presentMemberRef(deps, userId, seen).displayName;
    return storeReport(
      tx,
      deps,
      userId,
      {caseId, reporterId, clientId, reason, text: text || null, knownAs},
      messages,
    );
  });
}
