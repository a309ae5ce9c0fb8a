import {screen} from '@testing-library/react-native';
import type {Value} from '#contract/catalogue/ids';
import {calendarOf, DAY_MS} from '#contract/common/calendar';
import {discover} from '#contract/discovery/endpoints';
import {listIntroductions, type Reason} from '#contract/introductions/endpoints';
import {serverNow} from '../../services/clock';
import {serve} from '../../../test/support/api';
import {cardOf} from '../../../test/support/fixtures';
import {renderApp} from '../../../test/support/render';

const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
const daysAgo = (days: number) => calendarOf(timeZone)(new Date(+serverNow() - days * DAY_MS));
const NOTHING = {goal: null, wantChildren: false, interests: [], sameTown: false};

type Facts = Partial<{
  reason: Partial<Reason>;
  day: string;
  sharedValues: Value[];
  boosted: boolean;
}>;

async function openWith({
  reason = {},
  day = daysAgo(0),
  sharedValues = [],
  boosted = false,
}: Facts) {
  const jan = cardOf({sharedValues});
  const marek = cardOf({displayName: 'Marek', userId: 'marek', boosted});
  serve(discover, {items: [marek, jan], nextCursor: null, empty: null});
  const asked = serve(listIntroductions, {
    items: [{member: jan, day, reason: {...NOTHING, ...reason}}],
    nextCursor: null,
  });
  await renderApp();
  await screen.findByText(/^Marek/);
  return asked;
}

const names = () => screen.getAllByText(/^(Jan|Marek)/).map(text => text.children[0]);

test('an introduction comes first in Discover, and only once', async () => {
  const asked = await openWith({});

  await screen.findByText('Introduced today');
  expect(names()).toEqual([expect.stringMatching(/^Jan/), expect.stringMatching(/^Marek/)]);
  expect(asked[0]?.query).toEqual({timeZone});
});

test('a boosted card stays at the very top', async () => {
  await openWith({boosted: true});

  await screen.findByText('Introduced today');
  expect(names()).toEqual([expect.stringMatching(/^Marek/), expect.stringMatching(/^Jan/)]);
});

test('yesterday’s introduction is an ordinary card', async () => {
  await openWith({day: daysAgo(1)});

  expect(screen.queryByText('Introduced today')).toBeNull();
  expect(names()).toEqual([expect.stringMatching(/^Marek/), expect.stringMatching(/^Jan/)]);
});

test.each<[string, Facts]>([
  [
    'You are both hoping for marriage. You both want children.',
    {reason: {goal: 'marriage', wantChildren: true, sameTown: true}},
  ],
  [
    'Interests you share: Mountains, Sailing. You live in the same town.',
    {reason: {interests: ['mountains', 'sailing'], sameTown: true}},
  ],
  ['Values you share: Family.', {sharedValues: ['family']}],
  ['This profile fits your preferences.', {}],
])('the reason is “%s”', async (sentence, facts) => {
  await openWith(facts);

  expect(await screen.findByText(sentence)).toBeOnTheScreen();
});
