import {randomUUID} from 'node:crypto';
import {
  compareAnswers,
  eraseAnswer,
  listAnswers,
  listQuestions,
  setAnswer,
} from '#contract/questions/endpoints';
import {answerForTwo, listQuestionsForTwo} from '#contract/questions/forTwo';
import {sample, type Scenario} from '../support/scenario.ts';

const params = {questionId: 'sharedMoney'} as const;
const body = {answer: 'together', accepted: ['partly'], importance: 2};
const ownAnswer = {openToOthers: 'The id names a question, and each member has their own answer'};

const answering = ({id}: {id: string}, text = 'Sailing') => ({
  body: {recipientId: id, clientId: randomUUID(), questionId: 'dream' as const, text},
});

export const scenario: Scenario = {
  samples: [
    sample(listQuestions),
    sample(listAnswers),
    sample(setAnswer, () => ({params, body}), ownAnswer),
    sample(
      eraseAnswer,
      async ({hero}) => {
        await hero.call(setAnswer, {params, body});
        return {params};
      },
      ownAnswer,
    ),
    sample(
      compareAnswers,
      async stage => {
        const partner = await stage.partner();
        for (const member of [stage.hero, partner]) await member.call(setAnswer, {params, body});
        return {params: {userId: partner.id}};
      },
      {openToOthers: 'Whoever can see a member can compare answers with them'},
    ),
    sample(answerForTwo, async stage => {
      const partner = await stage.partner();
      await partner.call(answerForTwo, answering(stage.hero));
      return answering(partner);
    }),
    sample(
      listQuestionsForTwo,
      async stage => {
        const partner = await stage.partner();
        await partner.call(answerForTwo, answering(stage.hero));
        return {params: {userId: partner.id}};
      },
      {openToOthers: 'Each caller gets only their own questions with that member'},
    ),
  ],

  async live(stage, {secret, theirs}) {
    const {hero} = stage;
    await hero.call(answerForTwo, answering(await stage.partner(), secret));
    await (await stage.partner()).call(answerForTwo, answering(hero, theirs));
    await hero.call(setAnswer, {params, body});
  },
};
