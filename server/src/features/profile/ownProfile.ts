import {expressionBuilder} from 'kysely';
import {jsonBuildObject} from 'kysely/helpers/postgres';
import {commonErrors} from '#contract/common/errors';
import type {OwnProfile} from '#contract/profile/views';
import type {Db, Tables} from '../../services/database/database.ts';
import {columnRefs} from '../../services/database/json.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {isPublishedPhoto, isShownPhoto} from '../members/index.ts';
import {presentPhoto, presentPrivatePhoto} from '../photos/index.ts';

const eb = expressionBuilder<Tables, 'photos' | 'profiles'>();

const placedPhoto = jsonBuildObject({
  ...columnRefs(eb, ['id', 'blurhash', 'crop', 'reviewStatus', 'rejectReason', 'vouchedFor']),
  shown: isShownPhoto,
  published: isPublishedPhoto,
});

const placedPhotos = eb
  .selectFrom('photos')
  .select(eb.fn.jsonAgg(placedPhoto).orderBy('position').as('photos'))
  .whereRef('photos.userId', '=', 'profiles.userId')
  .where('position', 'is not', null);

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
  const approved = rows.find(row => row.id === row.approvedRevisionId) ?? null;
  return {...latest, photos: latest.photos ?? [], approved};
}

export type StoredProfile = NonNullable<Awaited<ReturnType<typeof findProfile>>>;

async function moderatorsNote(db: Db, userId: string): Promise<string | undefined> {
  const notice = await db
    .selectFrom('notices')
    .select('note')
    .where('userId', '=', userId)
    .where('kind', 'in', ['profile_rejected', 'taken_down'])
    .orderBy('arrival', 'desc')
    .limit(1)
    .executeTakeFirst();
  return notice?.note ?? undefined;
}

export async function loadOwnProfile(
  db: Db,
  deps: Deps,
  userId: string,
): Promise<OwnProfile | null> {
  const profile = await findProfile(db, userId);
  return (
    profile && {
      ...profile,
      rejectNote:
        profile.reviewStatus === 'rejected' ? await moderatorsNote(db, userId) : undefined,
      photos: profile.photos.map(({reviewStatus, rejectReason, vouchedFor, ...photo}) => ({
        ...(photo.published ? presentPhoto : presentPrivatePhoto)(deps, photo),
        reviewStatus,
        rejectReason,
        vouchedFor,
      })),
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
