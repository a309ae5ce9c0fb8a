import {sql} from 'kysely';
import type {MemberRef} from '#contract/members/views';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {presentPhoto} from '../photos/signedUrls.ts';
import {mainPhoto} from './mainPhoto.ts';
import {stateSeenBy, type Sight} from './visibility.ts';

const ANONYMOUS = {displayName: null, gender: null, photo: null};

/** Loads these members as the viewer may see them, and returns a look-up by id. */
export async function loadMemberRefs(
  db: Db,
  deps: Deps,
  viewerId: string,
  memberIds: string[],
  sight?: Sight,
): Promise<(memberId: string) => MemberRef> {
  const rows = await db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .leftJoin('profileRevisions', 'profileRevisions.id', 'profiles.approvedRevisionId')
    .select([
      'users.id',
      'displayName',
      'gender',
      mainPhoto.as('photo'),
      stateSeenBy(viewerId, sight).as('state'),
    ])
    .where(sql<boolean>`users.id = any(${memberIds})`)
    .execute();
  const byId = new Map(rows.map(row => [row.id, row]));

  return userId => {
    const row = byId.get(userId);
    if (row?.state !== 'visible') return {userId, state: row?.state ?? 'unavailable', ...ANONYMOUS};
    const {state, displayName, gender, photo} = row;
    return {userId, state, displayName, gender, photo: photo && presentPhoto(deps, photo)};
  };
}
