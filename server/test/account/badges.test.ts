import {expect, test} from 'vitest';
import {getBadges} from '#contract/account/me';
import {blockMember} from '#contract/blocks/endpoints';
import {shareDate} from '#contract/dateSafety/endpoints';
import {requestFriendship} from '#contract/friends/endpoints';
import {acceptedDate} from '../support/dating.ts';
import {startWorld} from '../support/world.ts';

test('the badges follow friend requests and a shared date, for their owner only', async () => {
  const world = await startWorld();
  const [ola, jan, ewa] = [
    await world.approvedMember('Ola'),
    await world.approvedMember('Jan'),
    await world.approvedMember('Ewa'),
  ];
  const date = await acceptedDate(world, jan, ola);
  await ewa.call(requestFriendship, {params: {userId: ola.id}});
  expect(await ola.call(getBadges)).toMatchObject({friendRequests: 1, awaitsCheckIn: false});

  await ola.call(shareDate, date);
  await ola.call(blockMember, {params: {userId: ewa.id}});
  expect(await ola.call(getBadges)).toMatchObject({friendRequests: 0, awaitsCheckIn: true});
  expect(await jan.call(getBadges)).toMatchObject({friendRequests: 0, awaitsCheckIn: false});
});
