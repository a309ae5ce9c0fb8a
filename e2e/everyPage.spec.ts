import type {Page} from '@playwright/test';
import {commonErrors} from '#contract/common/errors';
import {say} from '../server/src/services/say.ts';
import {expectAccessibleInBothSchemes, expectSoundWhenWide} from './support/checks.ts';
import {gatherLongest} from './support/longest.ts';
import {listedPages, navigate} from './support/pages.ts';
import {button} from './support/screens.ts';
import {expect, expectNothingClipped, signIn, test} from './support/test.ts';

/** What each page shows once its content has loaded, by who opens it. A new page must be added. */
const SHOWS = {
  guest: {
    Welcome: 'Poznaj kogoś',
    CreateAccount: 'Jaki masz adres e-mail?',
    SignIn: 'Jaki masz adres e-mail?',
  },
  newcomer: {Setup: 'Zacznijmy od Ciebie'},
  suspended: {
    Suspended: 'Oszustwo lub wyłudzanie pieniędzy',
    Appeal: 'Dlaczego decyzja jest błędna?',
  },
  member: {
    Discover: 'Dziś przedstawiamy',
    Search: 'Łączy Was',
    Messages: 'Twoja kolej',
    Dates: 'proponuje randkę',
    Me: 'Kolejka moderacji',
    Member: 'Co Was łączy',
    Conversation: 'Kod BLIK lub kod z banku',
    Requests: 'Ta treść może być obraźliwa',
    Archive: 'Archiwum jest puste',
    RequestSettings: 'Kto może zacząć z Tobą rozmowę',
    ProposeDate: 'Jedna Wasza propozycja wciąż czeka',
    Date: 'Randka potwierdzona',
    Report: 'Co jest nie tak?',
    SavedSearches: 'Zapisano 1 z 5',
    DealBreakers: 'Nikogo nie wykluczasz',
    Questions: 'Odpowiedz na kilka',
    AnswerQuestions: 'Pytanie 1 z 5',
    QuestionForTwo: 'Co zawsze Cię rozśmiesza?',
    Comparison: 'Warto porozmawiać',
    Friends: 'Zaproszenie z',
    Answered: 'Te osoby nie pojawiają się',
    FindFriends: 'Łączy Was',
    Likes: 'lubi Twoją odpowiedź',
    Match: 'Na początek',
    Favourites: 'Łączy Was',
    Blocked: 'Blokada od',
    MyProfile: 'Podstawowe dane',
    EditProfile: 'Własnymi słowami',
    Verification: 'Pokaż, że to naprawdę Ty',
    Premium: '400 monet',
    CoinHistory: 'Zakup monet',
    Notices: 'Zareagowaliśmy na Twoje zgłoszenie',
    Settings: 'Randki i przypomnienia',
    ChangeEmail: 'Jaki jest Twój nowy adres?',
    Devices: 'To urządzenie',
    DeleteAccount: 'Zanim odejdziesz',
    Moderation: 'Nowy profil',
    ModerationCase: 'Jeszcze niezatwierdzony',
    ModerationMember: 'Cofnij zawieszenie',
    ModerationHistory: 'Zawieszono konto',
  },
};

/** An unfilled placeholder, a missing value, or a text's key in place of the text. */
const UNTRANSLATED = /\{\{|\b(undefined|null|NaN)\b|^[a-z]+([A-Z_][a-z]+)+$/m;

/** Pages that open on the account alone, or on nothing. */
const NEED_NO_CALL = [
  'Setup',
  'Appeal',
  'Me',
  'Report',
  'MyProfile',
  'EditProfile',
  'Premium',
  'ChangeEmail',
  'DeleteAccount',
];

type Cast = Awaited<ReturnType<typeof gatherLongest>>;

function addressOf(name: string, cast: Cast): string {
  const {partner, match, banned, dateId, noticeId, caseId} = cast;
  const userId = (name.startsWith('Moderation') ? banned : name === 'Match' ? match : partner).id;
  const ids: Record<string, string> = {userId, dateId, noticeId, id: caseId};
  return `/${listedPages()
    .get(name)!
    .replace(/:(\w+)/g, (_, param: string) => ids[param]!)}`;
}

const visitorsOf = ({member, newcomer, banned}: Cast) =>
  [
    [member, SHOWS.member],
    [newcomer, SHOWS.newcomer],
    [banned, SHOWS.suspended],
  ] as const;

test('no page is left out', () => {
  expect(Object.values(SHOWS).flatMap(Object.keys).toSorted()).toEqual(
    [...listedPages().keys()].toSorted(),
  );
});

test('every page is accessible, light and dark, and holds the longest content in large Polish at every width', async ({
  world,
  visit,
}) => {
  test.slow();
  const cast = await gatherLongest(world);

  async function inspect(page: Page, pages: Record<string, string>) {
    for (const [name, content] of Object.entries(pages)) {
      await test.step(name, async () => {
        await navigate(page, addressOf(name, cast));
        await expect(page.getByText(content).filter({visible: true}).first()).toBeVisible();
        await expect(page.getByRole('heading', {level: 1})).toHaveCount(1);
        expect.soft(await page.locator('body').innerText(), name).not.toMatch(UNTRANSLATED);

        await expectAccessibleInBothSchemes(page);
        await expectNothingClipped(page);
        await expectSoundWhenWide(page);
      });
    }
  }

  for (const [person, pages] of visitorsOf(cast)) {
    const page = await visit({locale: 'pl-PL'});
    if (person === cast.newcomer) {
      await inspect(page, SHOWS.guest);
      await navigate(page, '/welcome');
    }
    await signIn(page, world, person.email);
    await inspect(page, pages);
    await page.close();
  }
});

test('when the server fails, every page says so or does without it, and offers a way on', async ({
  world,
  visit,
}) => {
  const cast = await gatherLongest(world);
  const {status, code} = commonErrors.internal;
  const message = say(commonErrors.internal, 'pl');

  for (const [person, pages] of visitorsOf(cast)) {
    const page = await visit({locale: 'pl-PL', reducedMotion: 'reduce'});
    await page.route(/\/api\/(?!auth\/|me$)/, route =>
      route.fulfill({status, json: {code, message}}),
    );
    await signIn(page, world, person.email);
    const shown = (text: string) => page.getByText(text).filter({visible: true}).first();

    for (const [name, content] of Object.entries<string>(pages)) {
      await test.step(name, async () => {
        await navigate(page, addressOf(name, cast));
        await expect(page.getByRole('heading', {level: 1})).toHaveCount(1);
        if (NEED_NO_CALL.includes(name)) {
          await expect(shown(content)).toBeVisible();
        } else {
          await expect(shown(message)).toBeVisible();
          await expect(button(page, 'Spróbuj ponownie')).toBeEnabled();
        }
        const wayOut = button(page, /^(Wstecz|Ustawienia|Wyloguj się)$/).or(
          page.getByRole('tab', {name: 'Odkrywaj'}),
        );
        await expect(wayOut.first()).toBeVisible();
      });
    }
    await page.close();
  }
});
