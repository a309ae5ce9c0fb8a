import {likeMember, listLikes} from '#contract/likes/endpoints';
import type {LikeSubject} from '#contract/likes/views';
import {listMatches, type MatchFilter} from '#contract/matches/endpoints';
import {getMember} from '#contract/members/endpoints';
import type {Client} from '../../inProcess/client.ts';
import {about} from './ties.ts';

const namesOf = ({items}: {items: {displayName: string}[]}) => items.map(card => card.displayName);

export function like(member: Client, other: {id: string}, subject?: LikeSubject) {
  return member.call(likeMember, {...about(other), body: {about: subject}});
}

export async function admirersOf(member: Client): Promise<string[]> {
  return namesOf(await member.call(listLikes));
}

export async function matchesOf(member: Client, only?: MatchFilter): Promise<string[]> {
  return namesOf(await member.call(listMatches, {query: {only}}));
}

export async function choiceOn(member: Client, other: {id: string}) {
  return (await member.call(getMember, about(other))).choice;
}
