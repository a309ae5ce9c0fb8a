import {sql, type Expression, type RawBuilder} from 'kysely';
import {jsonBuildObject} from 'kysely/helpers/postgres';
import type {MemberRef} from '#contract/members/views';
import type {Deps} from '../../services/deps.ts';
import {presentPhoto} from '../photos/index.ts';
import {mainPhoto} from './shownPhotos.ts';
import {stateSeenBy, type Sight} from './visibility.ts';

const ANONYMOUS = {displayName: null, gender: null, photo: null};

/** Null for an unknown id. It names even a member who is out of sight, so always present it. */
export type SeenMember =
  | (Pick<MemberRef, 'state' | 'displayName' | 'gender'> & {
      photo: {id: string; blurhash: string} | null;
    })
  | null;

/** A member as a column of any query, so that a list and its members take one round trip. */
export function seenMember(
  viewerId: string,
  memberId: string | Expression<string>,
  sight?: Sight,
): RawBuilder<SeenMember> {
  const seen = jsonBuildObject({
    state: stateSeenBy(viewerId, sight),
    displayName: sql.ref('displayName'),
    gender: sql.ref('gender'),
    photo: mainPhoto,
  });
  return sql`(
    select ${seen} from users
    left join profiles on profiles.user_id = users.id
    left join profile_revisions on profile_revisions.id = profiles.approved_revision_id
    where users.id = ${memberId})`;
}

export function presentMemberRef(deps: Deps, userId: string, seen: SeenMember): MemberRef {
  if (seen?.state !== 'visible') return {userId, state: seen?.state ?? 'unavailable', ...ANONYMOUS};
  const {state, displayName, gender, photo} = seen;
  return {userId, state, displayName, gender, photo: photo && presentPhoto(deps, photo)};
}

export async function loadMemberRef(
  deps: Deps,
  viewerId: string,
  memberId: string,
  sight?: Sight,
): Promise<MemberRef> {
  const {seen} = await deps.db
    .selectNoFrom(seenMember(viewerId, memberId, sight).as('seen'))
    .executeTakeFirstOrThrow();
  return presentMemberRef(deps, memberId, seen);
}
