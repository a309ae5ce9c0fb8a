import type {LikedPart} from '#contract/likes/views';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {isShownPhoto} from '../members/index.ts';
import {presentPhoto} from '../photos/index.ts';

export interface Pointer {
  aboutKind: LikedPart['kind'] | null;
  aboutId: string | null;
}

/** Finds what likes point at on a member's profile as others see it now; null if it is gone. */
export async function partFinder(
  db: Db,
  deps: Deps,
  memberId: string,
): Promise<(pointer: Pointer) => LikedPart | null> {
  const content = await db
    .selectFrom('profiles')
    .innerJoin('profileRevisions', 'profileRevisions.id', 'profiles.approvedRevisionId')
    .select(['prompts', 'values'])
    .where('profiles.userId', '=', memberId)
    .executeTakeFirst();
  const photos = await db
    .selectFrom('photos')
    .select(['id', 'blurhash', 'crop'])
    .where('userId', '=', memberId)
    .where(isShownPhoto)
    .execute();

  return ({aboutKind: kind, aboutId}) => {
    switch (kind) {
      case 'photo': {
        const photo = photos.find(({id}) => id === aboutId);
        return photo ? {kind, photo: presentPhoto(deps, photo)} : null;
      }
      case 'prompt': {
        const answer = content?.prompts.find(({prompt}) => prompt === aboutId);
        return answer ? {kind, ...answer} : null;
      }
      case 'value': {
        const value = content?.values.find(id => id === aboutId);
        return value ? {kind, value} : null;
      }
      case null:
        return null;
    }
  };
}
