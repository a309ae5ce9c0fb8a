import {sql} from 'kysely';
import {moderationErrors} from '#contract/moderation/errors';
import type {MemberFile, MemberSummary} from '#contract/moderation/views';
import type {OwnProfile} from '#contract/profile/views';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {notFound, Refusal} from '../../services/refusal.ts';
import {memberIdIn, REPORT_KINDS} from '../cases/index.ts';
import {loadOwnProfile} from '../profile/index.ts';
import {accountsSql} from '../sanctions/index.ts';
import {signsInConduct, signsInProfile} from '../warningSigns/index.ts';
import {auditEntries} from './auditLog.ts';

const LOOKUP_LIMIT = 20;
const HISTORY_LIMIT = 10;

const standing = sql<MemberSummary['standing']>`case
  when users.status = 'deleted' and exists (
    select from former_members where user_id = users.id and suspended_for is not null) then 'suspended'
  when users.status <> 'active' then users.status
  when profiles.user_id is null then 'no_profile'
  when profiles.taken_down_at is not null then 'taken_down'
  when profiles.approved_revision_id is null then 'unapproved'
  else 'approved' end`;

const summaries = (db: Db) =>
  db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .leftJoin('profileRevisions', 'profileRevisions.id', 'profiles.latestRevisionId')
    .select([
      'users.id as userId',
      'displayName',
      'city',
      'users.createdAt',
      standing.as('standing'),
    ]);

export async function lookUp(
  {db}: Deps,
  moderatorId: string,
  query: string,
): Promise<MemberSummary[]> {
  const id = memberIdIn(query);
  const byName = sql<boolean>`users.id = any(array(
    select user_id from profile_revisions
    where name_key(display_name) ~>=~ name_key(${query}) and name_key(display_name) ~<~ (name_key(${query}) || chr(1114111))
    order by name_key(display_name) using ~<~ limit ${LOOKUP_LIMIT}))`;
  const byAddress = sql<boolean>`email = ${query.toLowerCase()}`;
  const rows = await summaries(db)
    .where(query.includes('@') ? byAddress : id ? sql<boolean>`users.id = ${id}` : byName)
    .where('users.id', '<>', moderatorId)
    .orderBy('displayName')
    .execute();
  return rows.map(row => ({...row, joinedAt: row.createdAt.toISOString()}));
}

const timesReported = (userId: string) => sql<number>`(
  select count(*) from cases left join reports on reports.case_id = cases.id
  where cases.user_id = any(${accountsSql(userId)}) and kind = any(${REPORT_KINDS}))`;

/** The file, and beside it the profile as its owner has it, with whatever awaits review. */
export async function loadMemberFile(
  deps: Deps,
  moderatorId: string,
  userId: string,
): Promise<{file: MemberFile; latest: OwnProfile | null}> {
  if (userId === moderatorId) throw new Refusal(moderationErrors.own_case);
  const {db} = deps;
  const [conduct, {accounts, ...summary}, latest, history] = await Promise.all([
    signsInConduct(deps, userId),
    summaries(db)
      .select([accountsSql(userId).as('accounts'), timesReported(userId).as('timesReported')])
      .where('users.id', '=', userId)
      .executeTakeFirstOrThrow(notFound),
    loadOwnProfile(db, deps, userId),
    auditEntries(db, {about: userId, limit: HISTORY_LIMIT}),
  ]);
  const signals = [...conduct, ...(latest ? signsInProfile(latest) : [])];
  if (accounts.length > 1) signals.push({kind: 'rejoined'});

  const file = {
    ...summary,
    joinedAt: summary.createdAt.toISOString(),
    verified: latest?.verified ?? false,
    profile: latest?.approved ?? latest,
    photos: latest?.photos ?? [],
    signals,
    history,
  };
  return {file, latest};
}
