import {sql} from 'kysely';
import {moderationErrors} from '#contract/moderation/errors';
import type {MemberFile} from '#contract/moderation/views';
import type {OwnProfile} from '#contract/profile/views';
import type {Deps} from '../../services/deps.ts';
import {notFound, Refusal} from '../../services/refusal.ts';
import {REPORT_KINDS} from '../cases/index.ts';
import {loadOwnProfile} from '../profile/index.ts';
import {accountsSql} from '../sanctions/index.ts';
import {signsInConduct, signsInProfile} from '../warningSigns/index.ts';
import {auditEntries} from './auditLog.ts';
import {presentSummary, summaries} from './summaries.ts';

const HISTORY_LIMIT = 10;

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
    ...presentSummary(deps, summary),
    timesReported: summary.timesReported,
    verified: latest?.verified ?? false,
    profile: latest?.approved ?? latest,
    photos: latest?.photos ?? [],
    signals,
    history,
  };
  return {file, latest};
}
