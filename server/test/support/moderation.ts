import sharp, {type Sharp} from 'sharp';
import {suspendMember, takeDownMember} from '#contract/moderation/members';
import {getCase, getQueue} from '#contract/moderation/queue';
import type {CaseDetails, CaseKind, CaseView} from '#contract/moderation/views';
import {listNotices, type Notice} from '#contract/moderationNotices/endpoints';
import type {SuspensionReason} from '#contract/moderation/reasons';
import {drawPose, sendSelfie} from '#contract/verification/endpoints';
import type {Actor} from '../../inProcess/actor.ts';
import type {Client} from '../../inProcess/client.ts';
import type {World} from './world.ts';

/** The `params` that name a member's open item of this kind. */
export async function itemOf(
  world: World,
  kind: CaseKind,
  member: {id: string} | null,
): Promise<{id: string}> {
  return world.db
    .selectFrom('cases')
    .select('id')
    .where('kind', '=', kind)
    .where('userId', member ? '=' : 'is', member?.id ?? null)
    .where('closedAt', 'is', null)
    .orderBy('arrival', 'desc')
    .executeTakeFirstOrThrow();
}

export async function readCase<Kind extends CaseKind>(
  moderator: Client,
  params: {id: string},
  kind: Kind,
): Promise<CaseView & {details: Extract<CaseDetails, {kind: Kind}>}> {
  const view = await moderator.call(getCase, {params});
  if (view.details.kind !== kind) throw new Error(`This item is of the kind ${view.details.kind}.`);
  return view as never;
}

export async function queueOf(moderator: Client): Promise<string[]> {
  const {items} = await moderator.call(getQueue);
  return items.map(({kind, displayName}) => `${kind} ${displayName}`);
}

export async function noticesOf(member: Client): Promise<Notice[]> {
  return (await member.call(listNotices)).items;
}

export async function takenDown(moderator: Client, member: Actor): Promise<Actor> {
  await moderator.call(takeDownMember, {
    params: {userId: member.id},
    body: {reason: 'advertising'},
  });
  return member;
}

/** Suspends a member, and signs them in again, as they must to read the notice. */
export async function suspended(
  moderator: Client,
  member: Actor,
  reason: SuspensionReason = 'harassment',
): Promise<Actor> {
  await moderator.call(suspendMember, {params: {userId: member.id}, body: {reason}});
  return member.signInAgain();
}

/** A small picture of soft blobs, a different one for each seed. */
export function picture(seed: number): Sharp {
  const pixels = Buffer.from(
    Array.from({length: 8 * 8 * 3}, (_, at) => Math.abs(Math.sin(seed * 997 + at * at)) * 255),
  );
  return sharp(pixels, {raw: {width: 8, height: 8, channels: 3}})
    .resize(400, 500)
    .jpeg();
}

export async function selfieSent(member: Client): Promise<void> {
  const pose = await member.call(drawPose, {body: {}});
  if (pose.status !== 'posing') throw new Error('No pose was drawn.');
  await member.call(sendSelfie, {params: {id: pose.id}, file: await picture(1).toBuffer()});
}
