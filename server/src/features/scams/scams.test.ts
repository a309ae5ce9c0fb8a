import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {contactDetailsIn, containsLink} from './contactDetails.ts';
import tuning from './examples/tuning.json' with {type: 'json'};
import {EARLY_MESSAGES, scamWarningOf} from './warningOf.ts';
import model from './classifier/model.json' with {type: 'json'};
import {train} from './classifier/training.ts';

const first = {earlierMessages: 0};

test('the weights are those that the word lists and tuning examples give', () => {
  expect(train(tuning.examples), 'Run `npm run bench -- scams --train`').toEqual(model);
}, 30_000);

test.each(Object.entries(tuning.examples))(
  'most examples labelled %s get that label',
  (label, texts) => {
    const right = texts.filter(text => (scamWarningOf(text, first) ?? 'quiet') === label);
    expect(right.length / texts.length).toBeGreaterThan(label === 'quiet' ? 0.98 : 0.9);
  },
);

test.each([
  ['Can you lend me 200 zł?', 'Can you lend me that book?', 'money'],
  ['Przelej mi 100 zł', 'Przeleję ci 100 zł za bilet', 'money'],
  ['I need money', 'I need a holiday', 'money'],
  ['Potrzebuję pieniędzy', 'Nie potrzebuję pieniędzy', 'money'],
  ['Мені потрібні гроші', 'Мені не потрібні гроші', 'money'],
  ['Скинь мені код BLIK', 'Скинь мені фото', 'blik'],
  ['Отправь мне код блик', 'Я вчера заплатил бликом', 'blik'],
  ['Wyślesz mi blika?', 'Wczoraj zapłaciłam blikiem', 'blik'],
  ['Please buy me a Steam card', 'I bought my brother a Steam card', 'gift_card'],
  ['Zainwestuj w bitcoina, pokażę ci jak', 'Kolega stracił na bitcoinie', 'crypto'],
  ['Napisz do mnie na WhatsAppie', 'Mam w pracy grupę na WhatsAppie', 'other_app'],
])('%j warns and %j does not', (request, talk, warning) => {
  expect(scamWarningOf(request, first)).toBe(warning);
  expect(scamWarningOf(talk, first)).toBeNull();
});

test.each(['bl1k', 'b1ik', 'bIik', 'BLlK', 'bl!k', 'bliiiik', 'bl ik', 'вlіk', 'ｂｌｉｋ', 'ʙʟɪᴋ'])(
  '%s is read as BLIK',
  disguise => {
    expect(scamWarningOf(`Podaj mi ${disguise} kochanie`, first)).toBe('blik');
  },
);

test('a long letter neither hides a request nor adds up to one', () => {
  const talk = 'Work was busy. I had coffee with my sister. We talked about a holiday. '.repeat(9);
  expect(scamWarningOf(`${talk}Can you lend me $300? ${talk}`, first)).toBe('money');
  expect(
    scamWarningOf(
      `My dad is in hospital. ${talk}The bike cost 900 zł. ${talk}Please write soon.`,
      first,
    ),
  ).toBeNull();
});

test('another app is worth a warning only at once, or with an excuse for leaving', () => {
  const later = {earlierMessages: EARLY_MESSAGES};
  expect(scamWarningOf('Add me on WhatsApp', {earlierMessages: EARLY_MESSAGES - 1})).toBe(
    'other_app',
  );
  expect(scamWarningOf('Add me on WhatsApp', later)).toBeNull();
  expect(scamWarningOf('I am deleting my account, use WhatsApp', later)).toBe('other_app');
  expect(scamWarningOf('Can you lend me $300?', later)).toBe('money');
});

test('no separator or letter case hides a request', () => {
  const separator = fc.constantFrom(' ', '.', '-', '_', '*', '\u200b');
  const word = fc.mixedCase(fc.constant('blik'));
  fc.assert(
    fc.property(separator, word, (between, letters) => {
      expect(scamWarningOf(`Podaj mi ${[...letters].join(between)} kochanie`, first)).toBe('blik');
    }),
    {seed: 1},
  );
});

test.each([
  ['see https://example.test/me', ['link']],
  ['moja strona: przyklad (kropka) pl', ['link']],
  ['t.me/someone', ['link']],
  ['ola@example.com', ['email']],
  ['ola (at) example dot com', ['email']],
  ['dzwoń 600 100 200', ['phone']],
  ['6 0 0-1 0 0-2 0 0', ['phone']],
  ['ig: ola_w_gorach', ['handle']],
  ['znajdziesz mnie na Telegramie', ['handle']],
  ['OnlyFans: kasia99', ['handle']],
  ['sc: kasia_99', ['handle']],
  ['sc kasia99', ['handle']],
  ['5n4pch4t kasia99', ['handle']],
  ['te1egram kasia', ['handle']],
  ['sn4p - kasia99', ['handle']],
  ['OF: kasia99', ['handle']],
  ['o.f: kasia99', ['handle']],
  ['S.C. kasia99', ['handle']],
  ['tele: kasia99', ['handle']],
  ['Prowadzę Kowalski s.c. razem z bratem', []],
  ['👻: kasia', ['handle']],
  ['мій інстаграм kasia', ['handle']],
  ['Pracuję w ASP.NET', []],
  ['Node.js/Vue.js, C#/ASP.NET, B.Sc/M.Sc', []],
  ['Proud of: my garden. A fan of mp3 players and 2x2 cubes.', []],
  ['kasia-asp.net', ['link']],
  ['kasia.js.org', ['link']],
  ['Lubię góry.To moja pasja, m.in. Tatry.', []],
  ['In Gdańsk 2010-2014, 2016-2019, since 12.05.2021 in Łódź. 178 cm.', []],
])('contact details in %j', (text, kinds) => {
  expect(contactDetailsIn(text)).toEqual(kinds);
});

test('a link is told from a missing space after a full stop', () => {
  expect(containsLink('Look at ｅｘａｍｐｌｅ.com')).toBe(true);
  expect(['x.top', 'pay.link', 'Anna.TK'].filter(containsLink)).toHaveLength(3);
  expect(contactDetailsIn('I like hills.Love dogs too')).toEqual([]);
  expect(containsLink('Nice to meet you.Me too, see you at 18.30')).toBe(false);
});
