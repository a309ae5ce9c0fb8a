import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {nameRule} from '../profile/rules.ts';
import {reportTextRule} from '../reports/endpoints.ts';
import {text} from './schemas.ts';
import {legibleText} from './text.ts';

const seeded = {seed: 1};
const basicPlane = Array.from({length: 0xd800}, (_, code) => String.fromCharCode(code));
const among = (pattern: RegExp) => fc.constantFrom(...basicPlane.filter(one => pattern.test(one)));
const ignorable = fc.oneof(
  among(/\p{Default_Ignorable_Code_Point}/u),
  fc.constantFrom('\ufe0f', '\uffa0', '\u{e0041}', '\u{e0100}'),
);
const blank = fc.string({unit: fc.oneof(ignorable, among(/[\s\u2800]/)), minLength: 1});
const required = text({min: 1, max: 1000});

test.each(['\ufe0f', '\u2063', '\u115f\u1160', '\uffa0\uffa0', '\u0301'])(
  '%j is refused',
  typed => {
    expect(required.safeParse(typed).success).toBe(false);
  },
);

test('text that draws nothing is refused where some is needed, and is empty elsewhere', () => {
  fc.assert(
    fc.property(blank, typed => {
      expect(required.safeParse(typed).success).toBe(false);
      expect(text({min: 0, max: 1000}).parse(typed)).toBe('');
      expect(reportTextRule({reason: 'other', text: typed})).not.toBeNull();
    }),
    seeded,
  );
});

test('fillers make up neither a length nor the letters of a name', () => {
  expect(text({min: 2, max: 30}).safeParse('A\u3164').success).toBe(false);
  expect(nameRule('..\u115f\u1160')).not.toBeNull();
});

test.each([
  'Zażółć gęślą jaźń\n\nDrugi akapit\nwiersz',
  'Tiếng Việt rất đẹp, Nguyễn Thị Hường',
  'मैं हिंदी में लिखती हूँ, ज़्यादा क्‍ष फ़ूँक',
  'น้ำที่นี่ใสมาก กตัญญู ปู่',
  'བསྒྲུབས་ཧཱུྃ',
  'שָּׁלוֹם مُحَمَّدٌ می‌خواهم',
  '안녕하세요',
  '❤️ 👩🏽‍❤️‍💋‍👨🏿 🏳️‍🌈 🏳️‍⚧️ 1️⃣ 🇵🇱 🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}',
])('%j is accepted and shown whole', written => {
  expect(required.parse(written)).toBe(written.normalize('NFC'));
  for (const form of [written, written.normalize('NFD')]) expect(legibleText(form)).toBe(form);
});

test('a run of empty lines is shown as one', () => {
  for (const breaks of ['\n', '\n\n']) expect(legibleText(breaks)).toBe(breaks);
  expect(legibleText(`a${'\n'.repeat(998)}b`)).toBe('a\n\nb');
  expect(legibleText(`a${'\r\u2063\u2028 '.repeat(200)}\nb`)).toBe('a\n\nb');
});

test('no text is shown taller than 40 lines, or loses a letter for it', () => {
  const unit = fc.constantFrom('a', 'b', '\n', '\r', '\u2029', '\u0085', ' ', '\u200b');
  fc.assert(
    fc.property(fc.string({unit, maxLength: 1000, size: 'max'}), typed => {
      const shown = legibleText(typed);
      expect(shown.split(/[\n\r\u2029\u0085]/).length).toBeLessThanOrEqual(40);
      expect(shown.match(/[ab]/g)).toEqual(typed.match(/[ab]/g));
    }),
    seeded,
  );
});

test('no letter is shown under a pile of marks, whatever is slipped between them', () => {
  const pile = fc.string({unit: fc.oneof(among(/[\p{Mn}\p{Me}]/u), ignorable), size: 'medium'});
  fc.assert(
    fc.property(pile, marks => {
      const shown = legibleText(`a${marks}b`).replace(/\p{Default_Ignorable_Code_Point}/gu, '');
      expect(shown).toMatch(/^a\p{M}{0,4}b$/u);
    }),
    seeded,
  );
  expect(legibleText(`ก${'\u0e49'.repeat(100)}`)).toBe('ก\u0e49');
  expect(legibleText('x\u0300\u0301\u0302\u0303\u0304')).toBe('x\u0300\u0301');
});
