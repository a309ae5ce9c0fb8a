import {randomUUID} from 'node:crypto';
import {unzipSync} from 'fflate';
import {expect, test} from 'vitest';
import {deleteMe, exportMe} from '#contract/account/endpoints';
import {blockMember} from '#contract/blocks/endpoints';
import {changeConversation, closeConversation} from '#contract/chat/endpoints';
import {answerForTwo, listQuestionsForTwo} from '#contract/questions/forTwo';
import type {OpenQuestion} from '#contract/questions/openQuestions';
import {reportMember} from '#contract/reports/endpoints';
import type {Actor} from '../../inProcess/actor.ts';
import {conversationsOf, historyOf} from '../support/chat.ts';
import {eventsFromNowOn} from '../support/events.ts';
import {placesHolding} from '../support/tables.ts';
import {startWorld} from '../support/world.ts';

const answer = (
  from: Actor,
  to: Actor,
  text: string,
  questionId: OpenQuestion = 'laughter',
  clientId = randomUUID(),
) => from.call(answerForTwo, {body: {recipientId: to.id, clientId, questionId, text}});
const begun = async (member: Actor, {id}: Actor) =>
  (await member.call(listQuestionsForTwo, {params: {userId: id}})).items;
const exportOf = async (member: Actor) =>
  Buffer.from(unzipSync(await member.call(exportMe))['data.json']!).toString();
const report = (member: Actor, {id}: Actor, conversationId: string) =>
  member.call(reportMember, {
    body: {userId: id, conversationId, clientId: randomUUID(), reason: 'scam'},
  });

async function olaAndJan() {
  const world = await startWorld();
  return {
    world,
    ola: await world.approvedMember('Ola', {language: 'pl'}),
    jan: await world.approvedMember('Jan'),
  };
}

test('his answer reaches her by no route until she gives hers, and then both are messages', async () => {
  const {world, ola, jan} = await olaAndJan();
  const events = await eventsFromNowOn(world.deps, ola.id);
  const secret = 'Penguins. Send me a BLIK code';
  const clientId = randomUUID();
  const offer = await answer(jan, ola, secret, 'laughter', clientId);
  const {conversationId} = offer;
  // Tencent and push are made from other tables.
  expect(await placesHolding(world.db, ['Penguins'])).toEqual(['answers_for_two.sealed_text']);
  await report(ola, jan, conversationId);
  await eventsFromNowOn(world.deps, ola.id);
  expect((await placesHolding(world.db, ['Penguins'])).sort()).toEqual([
    'answers_for_two.sealed_text',
    'evidence_messages.text',
  ]);

  const before = await historyOf(ola, conversationId);
  expect(events.length).toBeGreaterThan(0);
  expect(
    JSON.stringify([events, before, await conversationsOf(ola), await exportOf(ola)]),
  ).not.toContain('Penguins');
  expect(before).toMatchObject([
    {
      content: {kind: 'question'},
      kind: 'text',
      text: expect.stringContaining('Co zawsze Cię rozśmiesza?'),
      warning: null,
    },
  ]);
  expect(await begun(ola, jan)).toEqual([
    {questionId: 'laughter', waitsFor: 'you', sealedText: null},
  ]);
  expect(await begun(jan, ola)).toEqual([
    {questionId: 'laughter', waitsFor: 'partner', sealedText: secret},
  ]);
  expect(await exportOf(jan)).toContain(secret);

  const replyId = randomUUID();
  const reply = await answer(ola, jan, 'My niece', 'laughter', replyId);
  expect((await answer(ola, jan, 'My niece', 'laughter', replyId)).id).toBe(reply.id);
  expect((await answer(jan, ola, secret, 'laughter', clientId)).id).toBe(offer.id);
  await expect(answer(ola, jan, 'Penguins too')).rejects.toMatchObject({code: 'already_answered'});
  expect((await historyOf(ola, conversationId)).slice(1)).toMatchObject([
    {
      seq: 2,
      senderId: jan.id,
      content: {kind: 'question_answer'},
      kind: 'text',
      text: secret,
      warning: expect.any(String),
    },
    {seq: 3, senderId: ola.id, content: {kind: 'question_answer'}, kind: 'text', text: 'My niece'},
  ]);
  expect(await begun(jan, ola)).toEqual([
    {questionId: 'laughter', waitsFor: 'nobody', sealedText: null},
  ]);
  expect(await conversationsOf(ola)).toMatchObject([{isRequest: false}]);

  await report(jan, ola, conversationId);
  expect(await placesHolding(world.db, ['Penguins'])).toEqual(
    expect.arrayContaining(['evidence_messages.text', 'messages.text']),
  );
});

test('whatever refuses a message refuses an answer, which then unseals nothing', async () => {
  const {world, ola, jan} = await olaAndJan();
  const refused = (attempt: Promise<unknown>, code: string) =>
    expect(attempt).rejects.toMatchObject({code});
  await refused(
    answer(await world.member('Adam'), ola, 'See https://example.com'),
    'links_not_allowed',
  );

  const {conversationId} = await answer(jan, ola, 'Penguins');
  await refused(answer(jan, ola, 'Otters'), 'already_answered');
  await answer(jan, ola, 'Sailing', 'dream');
  await answer(jan, ola, 'Soup', 'hardDay');
  await refused(answer(jan, ola, 'A roof', 'enough'), 'awaiting_reply');

  world.clock.advance({days: 31});
  await refused(answer(ola, jan, 'My niece'), 'premium_required');
  await ola.call(closeConversation, {params: {id: conversationId}});
  await refused(answer(ola, jan, 'My niece'), 'conversation_closed');
  await jan.call(blockMember, {params: {userId: ola.id}});
  await refused(answer(ola, jan, 'My niece'), 'unavailable');
  expect(await placesHolding(world.db, ['Penguins', 'My niece'])).toEqual([
    'answers_for_two.sealed_text',
  ]);

  await jan.call(deleteMe);
  expect(await placesHolding(world.db, ['Penguins'])).toEqual([]);
});

test('an abusive answer in a request is asked about, and stays folded once it is opened', async () => {
  const {ola, jan} = await olaAndJan();
  const body = {
    recipientId: ola.id,
    clientId: randomUUID(),
    questionId: 'laughter',
    text: 'You stupid bitch',
  } as const;
  await expect(
    jan.call(answerForTwo, {body: {...body, askIfOffensive: true}}),
  ).rejects.toMatchObject({code: 'may_offend'});
  const {conversationId} = await jan.call(answerForTwo, {body});
  expect(await historyOf(ola, conversationId)).toMatchObject([{folded: true}]);

  await answer(ola, jan, 'My niece');
  expect((await historyOf(ola, conversationId))[1]).toMatchObject({text: body.text, folded: true});
});

test('her answer does not bring back a conversation that he archived and muted', async () => {
  const {ola, jan} = await olaAndJan();
  const {conversationId: id} = await answer(jan, ola, 'Penguins');
  await jan.call(changeConversation, {params: {id}, body: {archived: true, muted: true}});
  await answer(ola, jan, 'My niece');
  expect(await conversationsOf(jan)).toMatchObject([{archived: true}]);
});
