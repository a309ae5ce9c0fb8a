import {sql} from 'kysely';
import {commonErrors} from '#contract/common/errors';
import type {OwnPhoto, OwnProfile} from '#contract/profile/views';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {presentPhoto} from '../photos/index.ts';

const placedPhotos = sql<Pick<OwnPhoto, 'id' | 'blurhash' | 'reviewStatus' | 'rejectReason'>[]>`(
  select coalesce(json_agg(json_build_object('id', id, 'blurhash', blurhash,
    'reviewStatus', review_status, 'rejectReason', reject_reason) order by position), '[]')
  from photos where user_id = profiles.user_id and position is not null)`;

/** The profile's row under its latest revision, whose `id` and `createdAt` win, and the approved one. */
export async function findProfile(db: Db, userId: string) {
  const rows = await db
    .selectFrom('profiles')
    .innerJoin('profileRevisions', 'profileRevisions.userId', 'profiles.userId')
    .selectAll(['profiles', 'profileRevisions'])
    .select(placedPhotos.as('photos'))
    .where('profiles.userId', '=', userId)
    .execute();
  const latest = rows.find(row => row.id === row.latestRevisionId);
  if (!latest) return null;
  return {...latest, approved: rows.find(row => row.id === row.approvedRevisionId) ?? null};
}

export type StoredProfile = NonNullable<Awaited<ReturnType<typeof findProfile>>>;

export async function loadOwnProfile(
  db: Db,
  deps: Deps,
  userId: string,
): Promise<OwnProfile | null> {
  const profile = await findProfile(db, userId);
  return (
    profile && {
      ...profile,
      photos: profile.photos.map(photo => ({...photo, ...presentPhoto(deps, photo)})),
      consentedAt: profile.consentedAt?.toISOString() ?? null,
      verified: profile.verifiedAt !== null,
      boostedUntil: profile.boostedUntil?.toISOString() ?? null,
    }
  );
}

export function required<Profile>(profile: Profile | null): Profile {
  if (!profile) throw new Refusal(commonErrors.profile_required);
  return profile;
}
