import {DAY_MS} from '#contract/common/calendar';
import type {ReportReason} from '#contract/moderation/reasons';
import {REPORTS_PER_DAY, type NewReport} from '#contract/reports/endpoints';
import type {Deps} from '../../services/deps.ts';
import {limitRate} from '../../services/rateLimit.ts';
import {notFound} from '../../services/refusal.ts';
import {openCase} from '../cases/index.ts';
import {holdPhotos} from '../photos/index.ts';
import {freezeConversation, freezeProfile} from './evidence.ts';

const REPORTS = {name: 'reports', max: REPORTS_PER_DAY, windowMs: DAY_MS};

export function isUrgent(reason: ReportReason): boolean {
  return reason === 'underage' || reason === 'scam';
}

/** Works after a block in either direction, and after the reported member has left. */
export async function fileReport(
  deps: Deps,
  reporterId: string,
  report: NewReport,
): Promise<{id: string}> {
  const {userId, conversationId, clientId, reason, text} = report;
  await limitRate(deps, REPORTS, reporterId);

  return deps.db.transaction().execute(async tx => {
    // The lock keeps the member from changing or deleting what is being frozen.
    await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .where('id', '<>', reporterId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    const earlier =
      clientId &&
      (await tx
        .selectFrom('reports')
        .select('id')
        .where('reporterId', '=', reporterId)
        .where('clientId', '=', clientId)
        .executeTakeFirst());
    if (earlier) return earlier;

    const {profile, photos} = await freezeProfile(tx, userId);
    const messages = conversationId
      ? await freezeConversation(tx, {reporterId, userId, conversationId})
      : [];
    const caseId = await openCase(tx, deps, {kind: 'report', userId, urgent: isUrgent(reason)});
    await holdPhotos(
      tx,
      photos.map(photo => photo.id),
      caseId,
    );
    return tx
      .insertInto('reports')
      .values({
        caseId,
        reporterId,
        clientId,
        reason,
        text: text || null,
        createdAt: deps.clock.now(),
        profile: profile && JSON.stringify(profile),
        photos: JSON.stringify(photos),
        messages: JSON.stringify(messages),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}
