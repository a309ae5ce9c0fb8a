import {randomUUID} from 'node:crypto';
import {HOUR_MS} from '#contract/common/calendar';
import {acceptDate, proposeDate, type DateProposal} from '#contract/dates/endpoints';
import type {DateView} from '#contract/dates/views';
import type {Actor} from '../../inProcess/actor.ts';
import type {Client} from '../../inProcess/client.ts';
import type {World} from './world.ts';

export type Plan = Partial<DateProposal> & {inHours?: number};

export function proposalTo(
  world: World,
  {id}: {id: string},
  {inHours = 24, ...rest}: Plan = {},
): DateProposal {
  const startsAt = new Date(world.clock.now().getTime() + inHours * HOUR_MS).toISOString();
  return {recipientId: id, clientId: randomUUID(), startsAt, place: 'The tea room', ...rest};
}

export function proposedDate(
  world: World,
  from: Client,
  to: Actor,
  plan?: Plan,
): Promise<DateView> {
  return from.call(proposeDate, {body: proposalTo(world, to, plan)});
}

export async function acceptedDate(
  world: World,
  from: Client,
  to: Actor,
  plan?: Plan,
): Promise<{params: {id: string}}> {
  const {id} = await proposedDate(world, from, to, plan);
  await to.call(acceptDate, {params: {id}});
  return {params: {id}};
}
