import {expect, test} from 'vitest';
import {trialDaysLeft} from '#contract/billing/rules';
import {requirePremium} from '../../src/features/billing/index.ts';
import {remindOfEndingTrials} from '../../src/features/billing/trial.ts';
import {
  notificationRequested,
  profileSubmitted,
  type Notification,
} from '../../src/features/signals.ts';
import {on} from '../../src/services/deps.ts';
import {say} from '../../src/services/say.ts';
import {startStores} from '../stand-ins/stores.ts';
import {startWorld} from '../support/world.ts';
import {entitlementOf, startMarket, verify} from './market.ts';

test('the trial starts with the wizard, lasts thirty days and is given once', async () => {
  const world = await startWorld();
  const ola = await world.account();
  const check = () => requirePremium(world.db, ola.id, world.clock.now());
  world.clock.advance({days: 4});
  expect(await entitlementOf(ola)).toMatchObject({tier: 'free', trialEndsAt: null});
  await expect(check()).rejects.toThrow('premium_required');

  await world.submit(ola, 'Ola');
  const end = '2027-04-04T10:00:00.000Z';
  expect(await entitlementOf(ola)).toEqual({
    tier: 'trial',
    expiresAt: end,
    trialEndsAt: end,
    subscription: null,
  });

  world.clock.advance({seconds: 1});
  expect(trialDaysLeft(end, world.clock.now())).toBe(30);
  world.clock.set('2027-04-04T09:59:59Z');
  expect(trialDaysLeft(end, world.clock.now())).toBe(1);
  await check();

  world.clock.set(end);
  await world.db
    .transaction()
    .execute(tx => world.deps.emit(tx, profileSubmitted, {userId: ola.id}));
  expect(await entitlementOf(await ola.signInAgain())).toMatchObject({
    tier: 'free',
    expiresAt: null,
  });
  await expect(check()).rejects.toThrow('premium_required');
});

test('a plan bought during the trial gives Premium to the later of the two ends', async () => {
  const {world, google, googleSays} = await startMarket();
  const ola = await world.member('Ola');
  const plan = google.subscribe('premium_1_month', ola.id, 28);

  expect((await verify(ola, plan)).entitlement).toMatchObject({
    tier: 'premium',
    expiresAt: '2027-03-31T10:00:00.000Z',
    subscription: {endsAt: '2027-03-29T10:00:00.000Z'},
  });

  world.clock.advance({days: 29});
  expect((await entitlementOf(ola)).tier).toBe('trial');

  plan.item.expiryTime = '2027-04-29T10:00:00.000Z';
  await googleSays({subscriptionNotification: {notificationType: 2, purchaseToken: plan.token}});
  world.clock.advance({days: 10});
  expect(await entitlementOf(ola)).toMatchObject({
    tier: 'premium',
    expiresAt: plan.item.expiryTime,
  });
  await requirePremium(world.db, ola.id, world.clock.now());
});

test('those who have not subscribed are told once before the trial ends, and once when it has', async () => {
  const told: Notification[] = [];
  const listener = on(notificationRequested, async (_tx, _deps, one) => told.push(one));
  const {apple, google, extension} = await startStores();
  await google.close();
  const world = await startWorld({extensions: [extension, {features: [{reactions: [listener]}]}]});
  const ola = await world.member('Ola');
  const jan = await world.member('Jan');
  await verify(jan, await apple.buy('premium_3_months', jan.id));

  world.clock.advance({days: 26, hours: 23});
  await world.run(remindOfEndingTrials);
  expect(told).toEqual([]);

  world.clock.advance({hours: 1});
  await world.run(remindOfEndingTrials);
  await world.run(remindOfEndingTrials);
  expect(told).toMatchObject([{userId: ola.id, link: '/premium'}]);
  expect(say(told[0]!.text, 'pl', told[0]!.values?.('pl'))).toContain('31 marca');

  for (const days of [2, 1, 0, 1, 5]) {
    world.clock.advance({days});
    await world.run(remindOfEndingTrials);
    expect(told).toHaveLength(days === 2 ? 1 : 2);
  }
  expect(told[1]).toMatchObject({userId: ola.id, text: 'server/billing:trialEnded'});
});
