import {randomUUID} from 'node:crypto';
import {meChanged} from '#contract/account/me';
import type {EventFrame} from '#contract/common/event';
import type {Deps} from '../../src/services/deps.ts';

/** Events arrive in the order of their commits, so a marker comes after all that went before. */
async function letEarlierEventsPass({db, events}: Deps): Promise<void> {
  const nobody = randomUUID();
  const marker = Promise.withResolvers<unknown>();
  const unsubscribe = events.subscribe(nobody, marker.resolve);
  await events.publish(db, [nobody], meChanged, {});
  await marker.promise;
  unsubscribe();
}

export async function eventsFromNowOn(deps: Deps, userId: string): Promise<EventFrame[]> {
  await letEarlierEventsPass(deps);
  const frames: EventFrame[] = [];
  deps.events.subscribe(userId, frame => frames.push(frame));
  return frames;
}
