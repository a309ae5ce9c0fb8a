import {VALUES} from '#contract/catalogue/ids';
import {approveCase, getQueue, rejectCase} from '#contract/moderation/queue';
import {registerDevice} from '#contract/notifications/endpoints';
import {uploadPhoto} from '#contract/photos/endpoints';
import {submitProfile, updateProfile} from '#contract/profile/endpoints';
import {seededRandom, weighted, type Random} from '../../../bench/support/random.ts';
import {picture} from '../support/moderation.ts';
import {submissionOf} from '../support/people.ts';
import {expecting, signInByMail, type Device} from './device.ts';
import {count, type Run} from './run.ts';

const ANY_VALUE = weighted(VALUES, () => 1);

/** What the servers acknowledged to one member. The invariants hold the servers to it. */
interface Receipts {
  approvedBio: string | null;
  decisions: ('profile_approved' | 'profile_rejected')[];
  photoIds: string[];
  removedPhotoIds: string[];
  /** Texts in the order sent, by recipient. */
  sent: Map<string, string[]>;
  ledger: {reason: string; delta: number}[];
  isSubscribed: boolean;
  /** For each purchase on Google Play, whether the store has been told that we delivered it. */
  settledWithGoogle: (() => boolean)[];
  /** The status of each date that the member proposed, by its id. */
  dates: Map<string, string>;
  blocked: Set<string>;
}

export interface Member extends Device, Receipts {
  name: string;
  /** Each member has their own, so that their choices do not depend on anyone's timing. */
  random: Random;
  moderator: Device;
}

async function upload(run: Run, {call, random}: Member): Promise<string> {
  const file = await picture(random.fraction()).toBuffer();
  const {id} = await call(uploadPhoto, {file});
  count(run.figures.acknowledged, 'uploads');
  return id;
}

async function review(run: Run, member: Member, approve: boolean) {
  const {moderator, decisions} = member;
  const {items} = await moderator.call(getQueue, {query: {kind: 'profile'}});
  const item = items.find(({userId}) => userId === member.id);
  if (!item) throw new Error(`${member.name}'s acknowledged revision is not in the queue.`);

  const params = {id: item.id};
  const deciding = approve
    ? moderator.call(approveCase, {params, body: {}})
    : moderator.call(rejectCase, {params, body: {reason: 'advertising'}});
  // Nobody else decides this item, so the refusal answers a repeat of this very decision.
  await deciding.catch(expecting('already_decided'));
  decisions.push(approve ? 'profile_approved' : 'profile_rejected');
  count(run.figures.acknowledged, 'decisions');
}

/** Signs in by mail, uploads a photo, submits a profile and is approved. */
export async function join(run: Run, moderator: Device, name: string, seed: number) {
  const email = `member${seed}@example.test`;
  const member: Member = {
    ...(await signInByMail(run, email)),
    name,
    random: seededRandom(seed),
    moderator,
    approvedBio: null,
    decisions: [],
    photoIds: [],
    removedPhotoIds: [],
    sent: new Map(),
    ledger: [],
    isSubscribed: false,
    settledWithGoogle: [],
    dates: new Map(),
    blocked: new Set(),
  };
  const {id, call, photoIds} = member;
  await call(registerDevice, {body: {installationId: id, platform: 'android', pushToken: id}});
  photoIds.push(await upload(run, member));
  await call(submitProfile, {body: submissionOf(name, {photoIds})}).catch(
    expecting('profile_exists'),
  );
  await review(run, member, true);
  return member;
}

/** Changes what the ranking reads. An edit that is to be approved also replaces the photo. */
export async function editProfile(run: Run, member: Member): Promise<void> {
  const {call, random, decisions} = member;
  const approve = random.chance(0.7);
  const bio = `Draft ${decisions.length} of my story.`;
  const values = random.distinct(ANY_VALUE, 3);
  const photoIds = approve ? [await upload(run, member)] : member.photoIds;
  await call(updateProfile, {body: {bio, values, photoIds}});
  await review(run, member, approve);
  if (!approve) return;
  member.removedPhotoIds.push(...member.photoIds);
  Object.assign(member, {photoIds, approvedBio: bio});
}
