import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {getMe} from '#contract/account/me';
import {sendMessage} from '#contract/chat/endpoints';
import {acceptDate, declineDate, getDate, listDates, proposeDate} from '#contract/dates/endpoints';
import {blockMember} from '#contract/blocks/endpoints';
import {giveCoins} from '../support/coins.ts';
import {proposalTo, proposedDate} from '../support/dating.ts';
import {startWorld} from '../support/world.ts';

const ROUNDS = 8;
const codes = (answers: {statusCode: number}[]) => answers.map(({statusCode}) => statusCode);

test('of simultaneous answers on two servers, exactly one wins', async () => {
  const world = await startWorld();
  const second = await world.startServer();
  for (let round = 0; round < ROUNDS; round++) {
    const [ola, jan] = await Promise.all([
      world.approvedMember('Ola'),
      world.approvedMember('Jan'),
    ]);
    const {id} = await proposedDate(world, jan, ola);

    const answers = codes(
      await Promise.all([
        ola.send(acceptDate, {params: {id}}),
        ola.via(second).send(declineDate, {params: {id}}),
        ola.send(proposeDate, {body: proposalTo(world, jan, {counterTo: id})}),
      ]),
    );

    expect(answers.toSorted()).toEqual([200, 409, 409]);
    const winner = ['accepted', 'declined', 'countered'][answers.indexOf(200)];
    expect(await jan.call(getDate, {params: {id}})).toMatchObject({status: winner});
  }
});

test('crossed proposals beside first messages leave one open, and none outlives a block', async () => {
  const world = await startWorld();
  for (let round = 0; round < ROUNDS; round++) {
    const [ola, jan, ewa] = await Promise.all([
      world.approvedMember('Ola'),
      world.approvedMember('Jan'),
      world.approvedMember('Ewa'),
    ]);

    const crossed = await Promise.all([
      ola.send(sendMessage, {body: {recipientId: jan.id, clientId: randomUUID(), text: 'Hello'}}),
      ola.send(proposeDate, {body: proposalTo(world, jan)}),
      jan.send(proposeDate, {body: proposalTo(world, ola)}),
    ]);
    await Promise.all([
      jan.send(proposeDate, {body: proposalTo(world, ewa)}),
      ewa.call(blockMember, {params: {userId: jan.id}}),
    ]);

    expect(codes(crossed).toSorted()).toEqual([200, 200, 409]);
    expect((await jan.call(listDates, {query: {tab: 'pending'}})).items).toMatchObject([
      {partner: {userId: ola.id}},
    ]);
  }
});

test('one highlighted proposal sent twenty times at once is made and charged once', async () => {
  const world = await startWorld();
  const [ola, jan] = await Promise.all([world.approvedMember('Ola'), world.approvedMember('Jan')]);
  await giveCoins(world, jan, 50);
  const body = proposalTo(world, ola, {highlighted: true});

  const dates = await Promise.all(Array.from({length: 20}, () => jan.call(proposeDate, {body})));

  expect(new Set(dates.map(({id}) => id)).size).toBe(1);
  expect((await jan.call(getMe)).coins).toBe(40);
});
