import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {meChanged} from '#contract/account/me';
import {startWorld} from '../support/world.ts';

test('an event reaches each of more members than one notification holds, once', async () => {
  const world = await startWorld();
  const ids = Array.from({length: 400}, () => randomUUID());
  const heard = await Promise.all(ids.map(id => world.eventsOf({id})));

  const audience = sql<{id: string}>`(select unnest(${ids}::uuid[]) as id)`;
  await world.deps.events.publishToMany(world.db, audience, meChanged, {});

  await expect
    .poll(() => heard)
    .toEqual(ids.map(() => [{type: meChanged.type, data: {}, changes: ['me']}]));
});
