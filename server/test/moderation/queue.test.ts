import {expect, test} from 'vitest';
import {approveCase, getQueue} from '#contract/moderation/queue';
import {startWorld} from '../support/world.ts';

test('a submitted profile is approved once', async () => {
  const world = await startWorld();
  const [moderator, ola] = [await world.moderator(), await world.member('Ola')];
  const {items} = await moderator.call(getQueue, {query: {}});
  expect(items).toMatchObject([{kind: 'profile', userId: ola.id, displayName: 'Ola'}]);
  const input = {params: {id: items[0]!.id}, body: {}};
  await moderator.call(approveCase, input);
  await expect(moderator.call(approveCase, input)).rejects.toMatchObject({status: 409});
});
