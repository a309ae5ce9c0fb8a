import * as z from 'zod';
import type {Endpoint} from '#contract/common/endpoint';

export const MARKUP = `<b onclick="x">'); drop table users; --%_\\`;

const ANY_FIELD = [null, true, 1.5, 'text', [], {}, JSON.parse('['.repeat(500) + ']'.repeat(500))];
const TEXTS = [
  '',
  '   ',
  'a\u0000b',
  'a\ud800b',
  MARKUP,
  'two\r\nBcc: lines',
  '😀'.repeat(25),
  'x'.repeat(20_000),
  '__proto__',
];
const NUMBERS = [-1, 0, 2 ** 31, 2 ** 53 - 1, 1e308];
const BY_FORMAT = {
  uuid: ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'],
  date: ['0000-01-01', '2027-02-30', '9999-12-31'],
  'date-time': ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-03-28T02:30:00'],
};

function valuesFor(schema, current): unknown[] {
  if (schema.anyOf ?? schema.oneOf)
    return (schema.anyOf ?? schema.oneOf).flatMap(option => valuesFor(option, current));
  if (schema.enum) return [schema.enum.at(-1), 'constructor'];
  if (schema.type === 'string') return [...TEXTS, ...(BY_FORMAT[schema.format] ?? [])];
  if (schema.type === 'number' || schema.type === 'integer')
    return [...NUMBERS, schema.minimum, schema.maximum];
  if (schema.type === 'array') {
    const items = valuesFor(schema.items, current?.[0]);
    return [...items.map(item => [item]), Array(2000).fill(current?.[0] ?? items[0])];
  }
  if (!schema.properties) return [];
  const base = {...plausible(schema), ...current};
  return Object.entries(schema.properties).flatMap(([name, property]) =>
    [undefined, ...ANY_FIELD, ...valuesFor(property, base[name])].map(value => ({
      ...base,
      [name]: value,
    })),
  );
}

/** Something for each required field, so that only the field being tried is wrong. */
function plausible(schema) {
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'array') return [plausible(schema.items)];
  if (schema.type !== 'object')
    return {string: 'text', boolean: true}[schema.type] ?? schema.minimum ?? 1;
  return Object.fromEntries(
    (schema.required ?? []).map(name => [name, plausible(schema.properties[name])]),
  );
}

/** A URL can hold only text, and only well-formed text. */
function inUrl(fields) {
  const text = value => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
  return Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, text(value)]));
}

/** Copies of a valid input, each with one field made wrong, extreme or oversized. */
export function hostileInputs(endpoint: Endpoint, valid): {input: object; wellFormed: boolean}[] {
  return ['params', 'query', 'body'].flatMap(part => {
    if (!endpoint[part]) return [];
    const values = valuesFor(
      z.toJSONSchema(endpoint[part], {io: 'input', unrepresentable: 'any'}),
      valid[part],
    );
    return (part === 'body' ? [...ANY_FIELD, ...values] : values.map(inUrl)).map(value => ({
      input: {...valid, [part]: value},
      wellFormed: endpoint[part].safeParse(value ?? {}).success,
    }));
  });
}
