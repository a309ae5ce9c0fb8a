import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {contactDetailsIn, containsLink} from './contactDetails.ts';
import tuning from './examples/tuning.json' with {type: 'json'};
import {EARLY_MESSAGES, scamWarningOf} from './scam.ts';

const first = {earlierMessages: 0};

/** A hint with no request in it. Catching it would alarm on ordinary talk. */
const KNOWN_MISS = 'I would visit tomorrow if only somebody paid for my ticket';

test.each(Object.entries(tuning.examples))('the tuning examples labelled %s', (label, texts) => {
  const wrong = texts.filter(text => (scamWarningOf(text, first) ?? 'quiet') !== label);
  expect(wrong).toEqual(label === 'money' ? [KNOWN_MISS] : []);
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
