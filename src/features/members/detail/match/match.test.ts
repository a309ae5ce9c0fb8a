import {NO_ANSWERS} from '#contract/profile/content';
import {speak} from '../../../../../test/support/language';
import {say} from '../../../../services/i18n';
import {comparePlans} from './comparePlans';
import {startersFor} from './starters';

type Person = Parameters<typeof startersFor>[0];

const ola: Person = {
  goal: 'marriage',
  values: ['love', 'family', 'kindness'],
  interests: ['diy', 'jazz'],
};
const stranger: Person = {
  goal: 'friendship',
  values: ['faith', 'health', 'humour'],
  interests: ['cats'],
};

test('starters come from what is shared, and claim nothing that is not', async () => {
  const jan: Person = {
    ...stranger,
    goal: 'marriage',
    values: ['kindness'],
    interests: ['cats', 'diy'],
  };
  expect(startersFor(ola, jan, say).map(text => text.split('. ')[0])).toEqual([
    'Something we have in common: DIY',
    'I chose kindness too',
    'We are both hoping for marriage',
  ]);
  await speak('pl');
  expect(startersFor(ola, stranger, say).map(text => text.split('. ')[0])).toEqual([
    'Widzę w Twoim profilu: koty',
    'Widzę w Twoim profilu: wiara',
  ]);
});

test('plans differ only where both have answered', () => {
  const {differences, unanswered} = comparePlans(
    {
      ...NO_ANSWERS,
      goal: 'marriage',
      childrenWanted: 'yes',
      smoking: 'never',
      religion: 'catholic',
    },
    {...NO_ANSWERS, goal: 'marriage', childrenWanted: 'no', smoking: 'never', relocation: 'no'},
  );
  expect(differences.map(({mine, theirs}) => [say(mine), say(theirs)])).toEqual([
    ['Want children', 'Do not want children'],
  ]);
  expect(unanswered.map(topic => say(topic))).toEqual(['Willing to move']);
});
