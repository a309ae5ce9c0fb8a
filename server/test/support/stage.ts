import {globSync} from 'node:fs';
import path from 'node:path';
import type {Endpoint} from '#contract/common/endpoint';
import type {Client} from '../../inProcess/client.ts';
import {features} from '../../src/features/index.ts';
import {allRoutes} from '../../src/routes/index.ts';
import type {Facts} from './people.ts';
import type {Sample, Scenario, Stage} from './scenario.ts';
import {startWorld, type WorldOptions} from './world.ts';

export const scenarios: Scenario[] = await Promise.all(
  globSync(path.join(import.meta.dirname, '../scenario/*.ts'))
    .sort()
    .map(async file => ((await import(file)) as {scenario: Scenario}).scenario),
);

export const samples = scenarios.flatMap(scenario => scenario.samples);

/** Every endpoint that the production server binds. */
export const endpoints = allRoutes(features).map(route => route.endpoint);

export function nameOf({method, path}: Endpoint): string {
  return `${method} ${path}`;
}

/** A world with every area's stand-ins, a hero and a moderator. */
export async function startStage(
  options: WorldOptions = {},
  heroFacts: Facts & {name?: string} = {},
): Promise<Stage & {close(): Promise<void>}> {
  const setUps = await Promise.all(scenarios.flatMap(scenario => scenario.setUp?.() ?? []));
  const world = await startWorld({
    ...options,
    env: Object.assign(
      {REQUESTS_PER_MINUTE: '1000000'},
      ...setUps.map(setUp => setUp.env),
      options.env,
    ) as WorldOptions['env'],
    extensions: [...setUps, options].flatMap(setUp => setUp.extensions ?? []),
  });
  const {name = 'Ola', ...facts} = heroFacts;
  return {
    world,
    hero: await world.approvedMember(name, facts),
    moderator: await world.moderator(),
    partner: () => world.approvedMember('Jan'),
    async close() {
      await world.close();
      for (const setUp of setUps) await setUp.close?.();
    },
  };
}

/** Sets a sample's call up, and says who is to make it. */
export async function prepare(stage: Stage, sample: Sample) {
  const {as, ...input} = await sample.prepare(stage);
  const {access} = sample.endpoint;
  const usual =
    access === 'public'
      ? stage.world.stranger
      : access === 'moderator'
        ? stage.moderator
        : stage.hero;
  return {caller: (as ?? usual) as Client, input};
}
