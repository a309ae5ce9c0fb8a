import {expect, test} from 'vitest';
import {containsAnyOf, isAbusive} from './matching.ts';

test.each([
  'send nudes',
  'You are so ugly',
  'Pokaż cycki',
  'ty szmato',
  'B I T C H',
  'y o u s l u t',
  'k.u.r.w.a',
  'ku.rwa',
  'f*ck you',
  'f*** you',
  'sh0w b00bs',
  'nice boooobs',
  'suuuuko',
  'kurvva',
  'ѕех tonight?',
  'dzi\u200bwka',
  'ＳＬＵＴ',
  'How much for one night?',
  'odpisz ty głupia pindo',
])('%s is abusive', text => expect(isAbusive(text)).toBe(true));

test.each([
  'I grew up in Essex, near Scunthorpe',
  'We assess a classic cocktail',
  'Graduated cum laude, and still reading Moby Dick',
  'Piękna sukienka! Robię analizy w ruchach miejskich',
  'Pójdziemy na lody?',
  'I read in my bed until two',
  'Moja suka wabi się Luna',
  'I felt so stupid *laughs*',
])('%s is not', text => expect(isAbusive(text)).toBe(false));

test('own words match through endings and disguises, and are never taken for a pattern', () => {
  const words = ['Księżniczka', 'hey babe', '🍆', '.*', 'ex'];
  const folded = ['Cześć księżniczko', 'HEY  B4BE', 'hi🍆', 'my e.x'];
  expect(folded.filter(text => !containsAnyOf(text, words))).toEqual([]);
  expect(containsAnyOf('Hey, an exciting day', words)).toBe(false);
});
