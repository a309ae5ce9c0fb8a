import {sql} from 'kysely';
import {discover, findFriends, search} from '#contract/discovery/endpoints';
import type {MemberCard} from '#contract/members/views';
import type {Client} from '../../inProcess/client.ts';
import type {World} from '../support/world.ts';
import {approvedProfiles, plainList, plainViewer, type List, type PlainCard} from './plainSql.ts';

export const TOWNS = {
  krakow: '3094802',
  wieliczka: '755889',
  tarnow: '757026',
  warsaw: '756135',
  gdansk: '3099434',
  ostrava: '3068799',
};

export function pageOf(member: Pick<Client, 'call'>, list: List, cursor?: string) {
  if (typeof list === 'object') return member.call(search, {body: {...list, cursor}});
  if (list === 'friends') return member.call(findFriends, {query: {cursor}});
  return member.call(discover, {query: {order: list, cursor}});
}

export async function allPages(member: Client, list: List, cursor?: string): Promise<MemberCard[]> {
  const {items, nextCursor} = await pageOf(member, list, cursor);
  return nextCursor ? [...items, ...(await allPages(member, list, nextCursor))] : items;
}

/** In alphabetical order, for tests that are about who is listed and not where. */
export async function namesIn(member: Client, list: List = 'best'): Promise<string[]> {
  return (await allPages(member, list)).map(card => card.displayName).sort();
}

export function plainCards(cards: MemberCard[]): PlainCard[] {
  return cards.map(({userId, score, boosted}) => ({userId, score, boosted}));
}

export async function servedList(member: Client, list: List): Promise<PlainCard[]> {
  return plainCards(await allPages(member, list));
}

export async function oracleList(world: World, userId: string, list: List): Promise<PlainCard[]> {
  const viewer = await plainViewer(world.db, userId, world.clock.now());
  return plainList(world.db, sql`(${approvedProfiles})`, viewer, list);
}
