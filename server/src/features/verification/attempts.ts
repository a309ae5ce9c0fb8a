import {randomInt, randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {DAY_MS, MINUTE_MS} from '#contract/common/calendar';
import {
  FACE_POSES,
  HAND_POSES,
  POSE_MINUTES,
  POSES_PER_DAY,
  verificationErrors,
  type VerificationView,
} from '#contract/verification/endpoints';
import {later} from '../../services/clock.ts';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {limitRate} from '../../services/rateLimit.ts';
import {notFound, Refusal} from '../../services/refusal.ts';
import {lockMembers} from '../users/index.ts';
import {openCase} from '../cases/index.ts';
import {hasShownPhoto} from '../members/index.ts';
import {acceptImage, hashAsBits} from '../photos/index.ts';

// Without a limit, one could draw until the pose fits a photo of somebody else.
const DRAWS = {name: 'poses', max: POSES_PER_DAY, windowMs: DAY_MS};

export const hasApprovedPhoto = sql<boolean>`profiles.approved_revision_id is not null and ${hasShownPhoto}`;

export async function verificationOf(
  db: Db,
  {clock}: Deps,
  userId: string,
): Promise<VerificationView> {
  const row = await db
    .selectFrom('profiles')
    .leftJoin('verifications', 'verifications.userId', 'profiles.userId')
    .select(['verifiedAt', 'id', 'pose', 'expiresAt', 'sentAt', 'refusedFor'])
    .select([hasApprovedPhoto.as('hasPhoto'), sql<boolean>`selfie is not null`.as('waiting')])
    .where('profiles.userId', '=', userId)
    .executeTakeFirstOrThrow(notFound);
  const {id, pose, expiresAt} = row;

  if (row.verifiedAt) return {status: 'verified'};
  if (row.waiting) return {status: 'pending'};
  if (!row.hasPhoto) return {status: 'needs_photo'};
  if (id && pose && expiresAt && !row.sentAt && expiresAt > clock.now()) {
    return {status: 'posing', id, pose, expiresAt: expiresAt.toISOString()};
  }
  return {status: 'open', lastRefusal: row.refusedFor};
}

export async function drawPoseFor(
  deps: Deps,
  userId: string,
  faceOnly = false,
): Promise<VerificationView> {
  await limitRate(deps, DRAWS, userId);
  const poses = faceOnly ? FACE_POSES : HAND_POSES;
  const drawn = {
    id: randomUUID(),
    pose: poses[randomInt(poses.length)]!,
    expiresAt: later(deps.clock.now(), POSE_MINUTES * MINUTE_MS),
  };

  return deps.db.transaction().execute(async tx => {
    await lockMembers(tx, userId);
    const {status} = await verificationOf(tx, deps, userId);
    if (status !== 'open' && status !== 'posing')
      throw new Refusal(verificationErrors.verification_not_open);
    await tx
      .insertInto('verifications')
      .values({userId, ...drawn})
      .onConflict(conflict =>
        conflict.column('userId').doUpdateSet({...drawn, sentAt: null, refusedFor: null}),
      )
      .execute();
    return {status: 'posing', ...drawn, expiresAt: drawn.expiresAt.toISOString()};
  });
}

async function requireUnusedPose(
  db: Db,
  {clock}: Deps,
  userId: string,
  poseId: string,
): Promise<void> {
  const {expiresAt, sentAt} = await db
    .selectFrom('verifications')
    .select(['expiresAt', 'sentAt'])
    .where('userId', '=', userId)
    .where('id', '=', poseId)
    .executeTakeFirstOrThrow(notFound);
  if (sentAt || expiresAt <= clock.now()) throw new Refusal(verificationErrors.pose_expired);
}

export async function receiveSelfie(
  deps: Deps,
  userId: string,
  poseId: string,
  bytes: Uint8Array,
): Promise<VerificationView> {
  // Once before the costly decoding, and again under the lock.
  await requireUnusedPose(deps.db, deps, userId, poseId);
  const {files, perceptualHash} = await acceptImage(bytes);

  return deps.db.transaction().execute(async tx => {
    await lockMembers(tx, userId);
    await requireUnusedPose(tx, deps, userId, poseId);
    await tx
      .updateTable('verifications')
      .set({selfie: Buffer.from(files.full), sentAt: deps.clock.now()})
      .where('userId', '=', userId)
      .execute();
    await tx
      .insertInto('selfieHashes')
      .values({userId, perceptualHash: hashAsBits(perceptualHash), sentAt: deps.clock.now()})
      .execute();
    await openCase(tx, deps, {kind: 'verification', userId});
    return {status: 'pending'};
  });
}
