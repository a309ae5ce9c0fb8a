import type {OwnProfile} from '#contract/profile/views';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {presentPhoto} from '../photos/signedUrls.ts';

export async function loadOwnProfile(
  db: Db,
  deps: Deps,
  userId: string,
): Promise<OwnProfile | null> {
  const profile = await db
    .selectFrom('profiles')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!profile) return null;
  const revisions = await db
    .selectFrom('profileRevisions')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  const photos = await db
    .selectFrom('photos')
    .select(['id', 'blurhash', 'reviewStatus', 'rejectReason'])
    .where('userId', '=', userId)
    .where('position', 'is not', null)
    .orderBy('position')
    .execute();

  return {
    ...revisions.find(({id}) => id === profile.latestRevisionId)!,
    ...profile,
    approved: revisions.find(({id}) => id === profile.approvedRevisionId) ?? null,
    photos: photos.map(photo => ({...photo, ...presentPhoto(deps, photo)})),
    verified: profile.verifiedAt !== null,
    boostedUntil: profile.boostedUntil?.toISOString() ?? null,
  };
}
