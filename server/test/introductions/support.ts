import {listIntroductions} from '#contract/introductions/endpoints';
import type {Actor} from '../../inProcess/actor.ts';
import type {Facts} from '../support/people.ts';
import type {World} from '../support/world.ts';

export const introductionsOf = async (member: Actor, timeZone?: string) =>
  (await member.call(listIntroductions, {query: {timeZone}})).items;

export const namesFor = async (member: Actor, timeZone?: string) =>
  (await introductionsOf(member, timeZone)).map(({member}) => member.displayName).sort();

export const man = (world: World, name: string, facts: Facts = {}) =>
  world.approvedMember(name, {gender: 'man', seekingGender: ['woman'], ...facts});

export const to = ({id}: Actor) => ({params: {userId: id}});
