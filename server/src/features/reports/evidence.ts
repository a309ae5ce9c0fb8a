import {sql, type Insertable} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import {NO_CONSENTED_ANSWERS} from '#contract/profile/content';
import {revisionContent, type RevisionContent} from '#contract/profile/views';
import {EVIDENCE_MESSAGES} from '#contract/reports/evidence';
import {anyId} from '../../services/database/anyId.ts';
import type {Tables, Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {notFound} from '../../services/refusal.ts';
import {conversationAsEvidence} from '../chat/index.ts';
import {isShownPhoto} from '../members/index.ts';
import {holdPhotos} from '../photos/index.ts';
import {sealedAnswersBetween} from '../questions/index.ts';

type FrozenMessage = Omit<Tables['evidenceMessages'], 'reportId' | 'position'>;

interface FrozenProfile {
  profile: RevisionContent | null;
  photos: {id: string; blurhash: string}[];
}

/** What others see of the member or, where they see nothing, what the member last submitted. */
async function freezeProfile(tx: Tx, userId: string): Promise<FrozenProfile> {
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
): Promise<FrozenMessage[]> {
  const conversation = await conversationAsEvidence(tx, reporterId, userId, EVIDENCE_MESSAGES);
  if (conversation?.conversationId !== conversationId) throw notFound();

  const dateIds = conversation.messages.flatMap(({dateId}) => dateId ?? []);
  const dates = await tx
    .selectFrom('dates')
    .select(['id', 'place', 'note'])
    .where(sql<boolean>`id = ${anyId(dateIds)}`)
    .execute();
  const sealed = await sealedAnswersBetween(tx, reporterId, userId);

  return conversation.messages.map(({senderId, kind, text, dateId, questionId, sentAt}) => {
    // A date's words and a sealed answer are kept outside the line that stands for them.
    const date = dates.find(({id}) => id === dateId);
    const answer = sealed.find(one => one.questionId === questionId);
    const words = [text, date?.place, date?.note, answer?.sealedText].filter(Boolean).join('\n');
    return {fromReported: senderId === userId, kind, text: words || null, sentAt};
  });
}

type NewEvidence = Omit<Insertable<Tables['reports']>, 'profile' | 'photos' | 'createdAt'>;

/** Stores a report with the member's profile as it is now. The caller has locked the member. */
export async function storeReport(
  tx: Tx,
  {clock}: Deps,
  userId: string,
  report: NewEvidence,
  messages: FrozenMessage[] = [],
): Promise<{id: string}> {
  const {profile, photos} = await freezeProfile(tx, userId);
  await holdPhotos(
    tx,
    photos.map(photo => photo.id),
    report.caseId,
  );
  const {id} = await tx
    .insertInto('reports')
    .values({
      ...report,
      createdAt: clock.now(),
      profile: profile && JSON.stringify(profile),
      photos: JSON.stringify(photos),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (messages.length > 0) {
    await tx
      .insertInto('evidenceMessages')
      .values(messages.map((message, position) => ({...message, reportId: id, position})))
      .execute();
  }
  return {id};
}

/** Does nothing for a report from outside that is tied to nobody, or has its evidence already. */
export async function freezeForPublicReport(tx: Tx, deps: Deps, caseId: string): Promise<void> {
  const tied = await tx
    .selectFrom('publicReports')
    .innerJoin('cases', 'cases.id', 'publicReports.caseId')
    .select(['userId', 'reason'])
    .where('caseId', '=', caseId)
    .where(sql<boolean>`not exists (select from reports where case_id = ${caseId})`)
    .executeTakeFirst();
  if (tied?.userId) await storeReport(tx, deps, tied.userId, {caseId, reason: tied.reason});
}
