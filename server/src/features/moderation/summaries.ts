import {sql} from 'kysely';
import {jsonObjectFrom} from 'kysely/helpers/postgres';
import {ageOn, warsawDate} from '#contract/common/calendar';
import type {MemberSummary} from '#contract/moderation/views';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {isShownPhoto} from '../members/index.ts';
import {presentPrivatePhoto} from '../photos/index.ts';

const standing = sql<MemberSummary['standing']>`case
  when users.status = 'deleted' and exists (
    select from former_members where user_id = users.id and suspended_for is not null) then 'suspended'
  when users.status <> 'active' then users.status
  when profiles.user_id is null then 'no_profile'
  when profiles.taken_down_at is not null then 'taken_down'
  when profiles.approved_revision_id is null then 'unapproved'
  else 'approved' end`;

export const summaries = (db: Db) =>
  db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .leftJoin('profileRevisions', 'profileRevisions.id', 'profiles.latestRevisionId')
    .select(['users.id as userId', 'displayName', 'city', 'birthDate', 'users.createdAt'])
    .select(({selectFrom}) => [
      standing.as('standing'),
      jsonObjectFrom(
        selectFrom('photos')
          .select(['photos.id', 'blurhash'])
          .whereRef('photos.userId', '=', 'users.id')
          .where('position', 'is not', null)
          .orderBy(isShownPhoto, 'desc')
          .orderBy('position')
          .limit(1),
      ).as('photo'),
    ]);

type Row = Awaited<ReturnType<ReturnType<typeof summaries>['executeTakeFirstOrThrow']>>;

export function presentSummary(deps: Deps, row: Row): MemberSummary {
  const {birthDate, createdAt, photo, ...plain} = row;
  return {
    ...plain,
    age: birthDate ? ageOn(birthDate, warsawDate(deps.clock.now())) : null,
    photo: photo && presentPrivatePhoto(deps, photo),
    joinedAt: createdAt.toISOString(),
  };
}
