import {screen, userEvent} from '@testing-library/react-native';
import {compareAnswers, eraseAnswer, listAnswers, setAnswer} from '#contract/questions/endpoints';
import {answerForTwo, forTwoErrors, listQuestionsForTwo} from '#contract/questions/forTwo';
import type {OwnAnswer} from '#contract/questions/views';
import {refuse, serve} from '../../../test/support/api';
import {cardOf} from '../../../test/support/fixtures';
import {renderApp} from '../../../test/support/render';

const {userId} = cardOf();
const town: OwnAnswer = {
  questionId: 'place',
  answer: 'town',
  accepted: ['city', 'town'],
  importance: 2,
};
const press = async (role: 'button' | 'radio', name: string | RegExp) =>
  userEvent.press(await screen.findByRole(role, {name}));

test('from a comparison she skips one of his questions and answers the next', async () => {
  serve(compareAnswers, {
    displayName: 'Jan',
    items: [
      {questionId: 'sharedMoney', mine: 'together', theirs: 'partly', acceptable: false},
      {questionId: 'pace', mine: 'year', theirs: 'year', acceptable: true},
    ],
    theirOthers: ['place', 'care'],
    nextCursor: null,
  });
  serve(listAnswers, {items: [], nextCursor: null});
  const saved = serve(setAnswer, {...town, questionId: 'care', answer: 'nearby', accepted: []});
  await renderApp({path: `members/${userId}/answers`});
  expect(await screen.findByText('You agree on 1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Shared, with some of our own')).toBeOnTheScreen();

  await press('button', /Jan has answered 2 questions/);
  await press('button', 'Skip');
  await press('button', 'Save');
  expect(await screen.findByText('Choose one of the answers.')).toBeOnTheScreen();
  await press('radio', 'They live nearby, with our help');
  await press('radio', 'It is essential');
  await press('button', 'Save');
  expect(await screen.findByText('That will do for now')).toBeOnTheScreen();
  expect(saved).toMatchObject([
    {url: expect.stringContaining('/answers/care'), body: {answer: 'nearby', importance: 3}},
  ]);
});

test('she opens one of her answers and erases it', async () => {
  const erased = serve(eraseAnswer, undefined);
  serve(listAnswers, () => ({items: erased.length > 0 ? [] : [town], nextCursor: null}));
  await renderApp({path: 'questions'});
  await userEvent.press(await screen.findByText('In a small town or a suburb'));
  await press('button', 'Erase my answer');
  expect(await screen.findByText('Answered: 0 of 36')).toBeOnTheScreen();
});

test('a refused answer for two says why and keeps her words', async () => {
  serve(listQuestionsForTwo, {
    items: [{questionId: 'dream', waitsFor: 'nobody', sealedText: null}],
    nextCursor: null,
  });
  const sent = serve(answerForTwo, refuse(forTwoErrors.already_answered));
  await renderApp({path: `messages/${userId}/question`});
  await screen.findByText('What always makes you laugh?');
  expect(screen.queryByText(/rather not do alone/)).toBeNull();

  await press('button', 'What always makes you laugh?');
  await userEvent.type(await screen.findByLabelText('Your answer'), 'Penguins');
  await press('button', 'Send my answer');
  expect(await screen.findByText(/already answered this question/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Penguins')).toBeOnTheScreen();
  expect(sent).toMatchObject([
    {body: {recipientId: userId, questionId: 'laughter', text: 'Penguins'}},
  ]);
});
