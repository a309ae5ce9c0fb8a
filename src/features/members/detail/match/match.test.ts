import {NO_ANSWERS} from '#contract/profile/content';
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

test('starters come from what is shared, and claim nothing that is not', () => {
  const jan: Person = {
    ...stranger,
    goal: 'marriage',
    values: ['kindness'],
    interests: ['cats', 'diy'],
  };
  expect(startersFor(ola, jan).map(({en}) => en.split('. ')[0])).toEqual([
    'Something we have in common: DIY',
    'I chose kindness too',
    'We are both hoping for marriage',
  ]);
  expect(startersFor(ola, stranger).map(({pl}) => pl.split('. ')[0])).toEqual([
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
  expect(differences).toMatchObject([
    {mine: {en: 'Want children'}, theirs: {en: 'Do not want children'}},
  ]);
  expect(unanswered).toMatchObject([{en: 'Willing to move'}]);
});
