import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {blockMember} from '#contract/blocks/endpoints';
import {discover} from '#contract/discovery/endpoints';
import {getMember} from '#contract/members/endpoints';
import {withdrawConsent} from '#contract/profile/endpoints';
import {optionsOf, QUESTION_IDS, type QuestionId} from '#contract/questions/catalogue';
import {
  compareAnswers,
  eraseAnswer,
  listAnswers,
  listQuestions,
  setAnswer,
} from '#contract/questions/endpoints';
import type {Actor} from '../../inProcess/actor.ts';
import {startWorld} from '../support/world.ts';

const give = (
  member: Actor,
  questionId: QuestionId,
  answer: string,
  importance = 1,
  accepted: string[] = [],
) => member.call(setAnswer, {params: {questionId}, body: {answer, accepted, importance}});
const about = ({id}: Actor) => ({params: {userId: id}});

async function olaAndJan() {
  const world = await startWorld();
  return {world, ola: await world.approvedMember('Ola'), jan: await world.approvedMember('Jan')};
}

test('two members see each other’s answers only where both answered, by what matters to the viewer', async () => {
  const {ola, jan} = await olaAndJan();
  const listed = await ola.call(discover);
  expect((await ola.call(listQuestions)).items).toHaveLength(36);
  await give(ola, 'care', 'withUs', 1, ['nearby']);
  await give(ola, 'chores', 'evenly', 1);
  await give(ola, 'place', 'city', 0);
  await give(ola, 'sharedMoney', 'together', 3);
  await give(ola, 'pace', 'year');
  await give(jan, 'care', 'nearby', 3);
  await give(jan, 'chores', 'ability');
  await give(jan, 'place', 'city');
  await give(jan, 'sharedMoney', 'partly', 0);
  await give(jan, 'guests', 'quiet');

  expect(await ola.call(compareAnswers, about(jan))).toEqual({
    displayName: 'Jan',
    items: [
      {questionId: 'sharedMoney', mine: 'together', theirs: 'partly', acceptable: false},
      {questionId: 'chores', mine: 'evenly', theirs: 'ability', acceptable: false},
      {questionId: 'care', mine: 'withUs', theirs: 'nearby', acceptable: true},
      {questionId: 'place', mine: 'city', theirs: 'city', acceptable: true},
    ],
    theirOthers: ['guests'],
    nextCursor: null,
  });
  expect((await ola.call(getMember, about(jan))).agreement).toEqual({
    agreed: 1,
    compared: 4,
    theirOthers: 1,
  });
  expect(await ola.call(discover)).toEqual(listed);

  await give(jan, 'chores', 'evenly');
  await jan.call(eraseAnswer, {params: {questionId: 'care'}});
  expect((await ola.call(getMember, about(jan))).agreement).toEqual({
    agreed: 2,
    compared: 3,
    theirOthers: 1,
  });

  await jan.call(blockMember, about(ola));
  await expect(ola.call(compareAnswers, about(jan))).rejects.toMatchObject({code: 'unavailable'});
  await expect(jan.call(compareAnswers, about(ola))).rejects.toMatchObject({code: 'unavailable'});
});

test('all that a viewer can read is the same whatever the other accepts and cares about', async () => {
  const {ola, jan} = await olaAndJan();
  const asked = QUESTION_IDS.slice(0, 6);
  const stance = (id: QuestionId) =>
    fc.record({accepted: fc.subarray([...optionsOf(id)]), importance: fc.nat(3)});
  const stances = fc.tuple(...asked.map(stance));
  const picks = fc.tuple(...asked.map(id => fc.constantFrom(...optionsOf(id))));
  const seenByOla = () =>
    Promise.all([
      ola.call(compareAnswers, about(jan)),
      ola.call(getMember, about(jan)),
      ola.call(discover),
      ola.call(listAnswers),
    ]);

  await fc.assert(
    fc.asyncProperty(
      picks,
      stances,
      picks,
      stances,
      stances,
      async (hers, own, his, one, other) => {
        async function seenAfter(
          member: Actor,
          answers: string[],
          given: typeof own,
          count: number,
        ) {
          for (const [n, id] of asked.slice(0, count).entries()) {
            await give(member, id, answers[n]!, given[n]!.importance, given[n]!.accepted);
          }
          return seenByOla();
        }
        await seenAfter(ola, hers, own, asked.length - 1);
        expect(await seenAfter(jan, his, one, asked.length)).toEqual(
          await seenAfter(jan, his, other, asked.length),
        );
      },
    ),
    {numRuns: 8},
  );
});

test('answers on faith need the consent and go with it', async () => {
  const {ola, jan} = await olaAndJan();
  for (const member of [ola, jan]) await give(member, 'ceremony', 'civil');
  await give(ola, 'place', 'town');

  await ola.call(withdrawConsent);
  await expect(give(ola, 'practice', 'none')).rejects.toMatchObject({
    fields: {consent: expect.any(String)},
  });
  await give(ola, 'pace', 'open');
  expect((await ola.call(listAnswers)).items.map(item => item.questionId)).toEqual([
    'pace',
    'place',
  ]);
  expect((await jan.call(compareAnswers, about(ola))).items).toEqual([]);
});

test('an unknown question or option is refused beside its field, and the answer stays', async () => {
  const {ola} = await olaAndJan();
  const saved = await give(ola, 'place', 'town', 2, ['city', 'city']);
  expect(saved).toEqual({
    questionId: 'place',
    answer: 'town',
    accepted: ['city', 'town'],
    importance: 2,
  });

  const noOption = 'This question has no such answer.';
  await expect(give(ola, 'constructor' as QuestionId, 'town')).rejects.toMatchObject({
    fields: {questionId: 'There is no such question.'},
  });
  await expect(give(ola, 'place', 'evenly')).rejects.toMatchObject({fields: {answer: noOption}});
  await expect(give(ola, 'place', 'city', 1, ['moon'])).rejects.toMatchObject({
    fields: {accepted: noOption},
  });
  await expect(give(ola, 'place', 'city', 4)).rejects.toMatchObject({
    fields: {importance: expect.any(String)},
  });
  expect((await ola.call(listAnswers)).items).toEqual([saved]);
});
