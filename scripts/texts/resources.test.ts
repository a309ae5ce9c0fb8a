import {expect, test} from 'vitest';
import {faultsOf, textsOf} from './resources.ts';

const english = textsOf({
  friends: {
    asked: '{{name}} asked',
    people_one: 'One person',
    people_other: '{{count}} people',
    terms: [{paragraphs: ['First', 'Second']}],
  },
});
const polish = {
  asked: 'Zaproszenie od: {{name}}',
  asked_woman: '{{name}} zaprosiła Cię',
  people_one: 'Jedna osoba',
  people_few: '{{count}} osoby',
  people_many: '{{count}} osób',
  terms: [{paragraphs: ['Pierwszy', 'Drugi']}],
};

test.each([
  [{}, []],
  [{asked: undefined}, ['friends:asked is missing']],
  [{people_few: undefined}, ['friends:people_few is missing']],
  [{asked_woman: 'Zaprosiła Cię'}, ['friends:asked must have the placeholders: name']],
  [{terms: [{paragraphs: ['Pierwszy']}]}, ['friends:terms has other sections or paragraphs']],
  [{left: 'Zbędny'}, ['friends:left is unknown']],
])('a translation changed by %j has the faults %j', (change, faults) => {
  const texts = textsOf({friends: JSON.parse(JSON.stringify({...polish, ...change}))});
  expect(faultsOf(texts, english, 'pl')).toEqual(faults);
});
