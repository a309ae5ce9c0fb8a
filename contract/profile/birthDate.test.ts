import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {parseTypedDate, typedDateOf} from './birthDate.ts';

test.for([
  '04.03.1990',
  ' 4/3/1990 ',
  '4 3 1990',
  '4,3,1990',
  '04031990',
  '19900304',
  '1990-03-04',
  '4 marca 1990 r.',
  '4.III.1990',
  '4 MARCH 1990',
  'March 4th, 1990',
  '4.03.1990r',
])('"%s" is 4 March 1990', typed => {
  expect(parseTypedDate(typed)).toBe('1990-03-04');
});

test.for([
  '',
  '4.3.90',
  '31.04.1990',
  '29.02.1991',
  '03/24/1990',
  '0.3.1990',
  '4.3.1990.1',
  '4 XIII 1990',
  '4.3.0090',
])('"%s" is not guessed at', typed => expect(parseTypedDate(typed)).toBeNull());

test('every birth date reads back, with separators or without', () => {
  const dates = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dates, fc.constantFrom('.', '/', '-', ' ', ''), (moment, separator) => {
      const date = moment.toISOString().slice(0, 10);
      expect(parseTypedDate(typedDateOf(date).replaceAll('.', separator))).toBe(date);
      expect(parseTypedDate(date.replaceAll('-', separator))).toBe(date);
    }),
  );
  expect(parseTypedDate('1 pazdziernika 1985')).toBe(parseTypedDate('1 Października 1985'));
  expect(parseTypedDate('1 Października 1985')).toBe('1985-10-01');
});
