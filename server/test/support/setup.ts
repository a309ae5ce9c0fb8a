import * as fc from 'fast-check';
import {afterAll, beforeEach} from 'vitest';
import {openWorlds} from './openWorlds.ts';

fc.configureGlobal({seed: Number(process.env.SEED ?? 20270105)});

// A world closes with the test that started it, or with the file if `beforeAll` did.
beforeEach(() => {
  const earlier = new Set(openWorlds);
  return () => Promise.all([...openWorlds.difference(earlier)].map(world => world.close()));
});
afterAll(() => Promise.all([...openWorlds].map(world => world.close())));
