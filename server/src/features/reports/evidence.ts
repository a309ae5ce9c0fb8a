import {sql} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {EvidenceMessage, ReportView} from '#contract/moderation/views';
import {NO_CONSENTED_ANSWERS} from '#contract/profile/content';
import {revisionContent, type RevisionContent} from '#contract/profile/views';
import {anyId} from '../../services/database/anyId.ts';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {notFound} from '../../services/refusal.ts';
import {conversationAsEvidence} from '../chat/index.ts';
import {isShownPhoto} from '../members/index.ts';
import {presentPrivatePhoto} from '../photos/index.ts';

interface FrozenProfile {
  profile: RevisionContent | null;
  photos: {id: string; blurhash: string}[];
}

/** What others see of the member or, where they see nothing, what the member last submitted. */
export async function freezeProfile(tx: Tx, userId: string): Promise<FrozenProfile> {
  const row = await tx
    .selectFrom('profiles')
    .innerJoin('profileRevisions', join =>
      join.on(
        sql<boolean>`profile_revisions.id = coalesce(approved_revision_id, latest_revision_id)`,
      ),
    )
    .selectAll('profileRevisions')
    .select(({selectFrom, or, eb}) =>
      jsonArrayFrom(
        selectFrom('photos')
          .select(['photos.id', 'blurhash'])
          .whereRef('photos.userId', '=', 'profiles.userId')
          .where('position', 'is not', null)
          .where(or([isShownPhoto, eb('approvedRevisionId', 'is', null)]))
          .orderBy('position'),
      ).as('photos'),
    )
    .where('profiles.userId', '=', userId)
    .executeTakeFirst();
  if (!row) return {profile: null, photos: []};
  // Evidence outlives consent, so it never holds the answers that need it.
  return {profile: revisionContent.parse({...row, ...NO_CONSENTED_ANSWERS}), photos: row.photos};
}

/** The only way in which a message ever reaches a moderator. */
export async function freezeConversation(
  tx: Tx,
  {
    reporterId,
    userId,
    conversationId,
  }: {reporterId: string; userId: string; conversationId: string},
): Promise<EvidenceMessage[]> {
  const conversation = await conversationAsEvidence(tx, reporterId, userId);
  if (conversation?.conversationId !== conversationId) throw notFound();

  const dateIds = conversation.messages.flatMap(({dateId}) => dateId ?? []);
  const dates = await tx
    .selectFrom('dates')
    .select(['id', 'place', 'note'])
    .where(sql<boolean>`id = ${anyId(dateIds)}`)
    .execute();
  const wordsOfDate = new Map(
    dates.map(({id, place, note}) => [id, [place, note].filter(Boolean).join('\n')]),
  );

  return conversation.messages.map(({senderId, kind, text, dateId, sentAt}) => ({
    fromReported: senderId === userId,
    kind,
    text: dateId ? (wordsOfDate.get(dateId) ?? null) : text,
    sentAt: new Date(sentAt).toISOString(),
  }));
}

/** The reports of these cases, oldest first, without their authors. */
export async function reportsIn(deps: Deps, caseIds: string[]): Promise<ReportView[]> {
  const rows = await deps.db
    .selectFrom('reports')
    .select(['id', 'reason', 'text', 'createdAt', 'profile', 'photos', 'messages'])
    .where(sql<boolean>`case_id = ${anyId(caseIds)}`)
    .orderBy('createdAt')
    .execute();
  return rows.map(row => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    photos: row.photos.map(photo => presentPrivatePhoto(deps, photo)),
  }));
}
