import {screen, userEvent} from '@testing-library/react-native';
import {getThread, listConversations} from '#contract/chat/endpoints';
import {discover} from '#contract/discovery/endpoints';
import {getMember, type MemberDetail} from '#contract/members/endpoints';
import {serve} from '../../../test/support/api';
import {cardOf, JAN_ID, meOf, ownProfileOf} from '../../../test/support/fixtures';
import {renderApp} from '../../../test/support/render';
import {serveSamples} from '../../../test/support/sampleApi';

const card = cardOf({
  occupation: 'carpenter',
  sharedValues: ['family', 'honesty', 'kindness'],
  sharedInterests: ['mountains'],
  bothWantChildren: true,
  quote: {prompt: 'home_means', text: 'A light left on.'},
});

function detailOf(facts: Partial<MemberDetail> = {}): MemberDetail {
  return {
    ...ownProfileOf().approved!,
    ...card,
    sharedInterests: ['mountains'],
    photos: ['At home', 'On a trail', 'At work'].map(caption => ({
      ...card.photo!,
      id: caption,
      caption,
    })),
    prompts: [
      {prompt: 'home_means', answer: 'A light left on.'},
      {prompt: 'grateful_for', answer: 'Old friends.'},
    ],
    scoreParts: {values: 40, interests: 30, goal: 15, views: 0},
    ...facts,
  };
}

beforeEach(() => serveSamples());

test('a card carries an answer, and the occupation among its facts', async () => {
  serve(discover, {items: [card], nextCursor: null, empty: null});
  await renderApp({path: 'discover'});
  expect(await screen.findByText('A light left on.')).toBeOnTheScreen();
  expect(screen.getByText('To me, home means…')).toBeOnTheScreen();
  expect(screen.getByText('Family · Honesty · Kindness')).toBeOnTheScreen();
  expect(screen.getByText('Kraków · carpenter')).toBeOnTheScreen();
});

test('a profile alternates captioned photos and answers, and shows the optional facts', async () => {
  serve(getMember, detailOf({heightCm: 182, hometown: 'Żywiec', languages: ['pl', 'de']}));
  await renderApp({path: `members/${JAN_ID}`});
  await screen.findByText('At work');
  const order = [
    'At home',
    'A light left on.',
    'On a trail',
    'Old friends.',
    'At work',
    'Żywiec',
    '182 cm',
    'Polish, German',
  ];
  const texts = screen.getAllByText(new RegExp(`^(${order.join('|')})$`));
  expect(texts.map(text => text.props.children)).toEqual(order);
});

const LITTLE: Partial<MemberDetail> = {sharedValues: [], sharedInterests: [], goal: 'friendship'};

test.each([
  [
    'en',
    {},
    'You both put family, honesty and kindness first. You share a love of mountains. You are both hoping for marriage and children.',
  ],
  [
    'pl',
    {},
    'Najważniejsze są dla Was rodzina, uczciwość i życzliwość. Wasza wspólna pasja to góry. Chcecie tego samego: małżeństwa i dzieci.',
  ],
  [
    'pl',
    {...LITTLE, sharedValues: ['faith'], sharedInterests: ['jazz', 'dogs']},
    'Tak samo liczy się dla Was wiara. Wasze wspólne pasje to jazz i psy.',
  ],
  ['en', LITTLE, 'Your profiles are quite different, so there is plenty to ask about.'],
] satisfies [string, Partial<MemberDetail>, string][])(
  'what two share is put into words (%s, %#)',
  async (language, facts, sentence) => {
    serve(getMember, detailOf(facts));
    await renderApp({me: meOf({language: language as 'en' | 'pl'}), path: `members/${JAN_ID}`});
    expect(await screen.findByText(sentence)).toBeOnTheScreen();
  },
);

test.each([
  [null, 'not answered', '0 / 15'],
  ['regularly', '0 / 15', 'not answered'],
] as const)(
  'with smoking %s against her never, Views read "%s"',
  async (smoking, shown, absent) => {
    serve(getMember, detailOf({religion: null, childrenWanted: null, smoking}));
    await renderApp({
      me: meOf({profile: ownProfileOf({smoking: 'never'})}),
      path: `members/${JAN_ID}`,
    });
    const button = await screen.findByRole('button', {name: /How this is counted/});
    expect(screen.queryByRole('progressbar', {name: /^Values/})).toBeNull();
    await userEvent.press(button);
    const hidden = {includeHiddenElements: true};
    expect(await screen.findByText(shown, hidden)).toBeOnTheScreen();
    expect(screen.queryByText(absent, hidden)).toBeNull();
  },
);

test("a conversation's top says who this is and what the two share", async () => {
  const partner = {
    userId: JAN_ID,
    state: 'visible',
    displayName: 'Jan',
    gender: 'man',
    photo: null,
  } as const;
  serve(listConversations, {items: [], nextCursor: null, unreadPartnerIds: []});
  serve(getThread, {partner, card, conversation: null, partnerCanReply: true});
  await renderApp({path: `messages/${JAN_ID}`});
  expect(await screen.findByRole('heading', {name: 'Jan, 36'})).toBeOnTheScreen();
  expect(screen.getByText('Kraków · 86% in common')).toBeOnTheScreen();
  expect(screen.getByText(/^You both put family, honesty and kindness first/)).toBeOnTheScreen();
});
