import * as z from 'zod';
import type {Endpoint} from '#contract/common/endpoint';
import type {ServerEvent} from '#contract/common/event';
import {serve} from './api';
import {JAN_ID, photo} from './fixtures';

type Schema = z.core.JSONSchema.JSONSchema;

const {globSync} = jest.requireActual<{globSync(pattern: string, options: object): string[]}>(
  'node:fs',
);

const isEndpoint = (value: unknown): value is Endpoint =>
  typeof value === 'object' && value !== null && 'method' in value && 'access' in value;

const isEvent = (value: unknown): value is ServerEvent =>
  typeof value === 'object' && value !== null && 'type' in value && 'data' in value;

const exported = globSync('contract/**/*.ts', {exclude: ['**/*.test.ts']}).flatMap(file =>
  Object.values(jest.requireActual<object>(`../../${file}`)),
);

export const endpoints = exported.filter(isEndpoint);
export const events = exported.filter(isEvent);

/** A cursor would page for ever, and credentials would start Tencent's real SDK. */
const LEFT_NULL = ['nextCursor', 'tencent'];

/** What a field's sample must have in place of the usual values. */
const EXCEPTIONS: Record<string, object> = {
  // A message never has the id of its conversation.
  lastMessage: {id: '00000000-0000-4000-8000-0000000000aa'},
};

function sampleText(field: string, format?: string): string {
  if (format === 'date-time' || field.endsWith('At')) return '2099-03-01T10:00:00.000Z';
  if (format === 'date' || /(On|Dates?)$/.test(field)) return '1992-06-15';
  if (format === 'uuid' || /(^id|Id)$/.test(field)) return JAN_ID;
  if (field === 'country') return 'PL';
  return field === 'blurhash' ? photo.blurhash : `Sample ${field}`;
}

/** The fullest value that a schema allows: nothing optional is left out, and no list is empty. */
function sampleOf(schema: Schema, field = ''): unknown {
  if (LEFT_NULL.includes(field)) return null;
  const variant = (schema.anyOf ?? schema.oneOf)?.[0];
  if (variant) return sampleOf(variant, field);
  if ('const' in schema) return schema.const;
  if (schema.enum) return schema.enum[0];

  switch ([schema.type].flat()[0]) {
    case 'object': {
      const names = Object.keys(schema.properties ?? {}).concat(schema.required ?? []);
      const schemaOf = (name: string) =>
        (schema.properties?.[name] ?? schema.additionalProperties) as Schema;
      const fields = names.map(name => [name, sampleOf(schemaOf(name), name)]);
      return {...Object.fromEntries(fields), ...EXCEPTIONS[field]};
    }
    case 'array':
      return [sampleOf(schema.items as Schema, field)];
    case 'string':
      return sampleText(field, schema.format).slice(0, schema.maxLength);
    case 'boolean':
      // An unseen match would open its celebration over the page.
      return field !== 'isUnseen';
    case 'null':
      return null;
    default:
      return Math.max(2, schema.minimum ?? 0);
  }
}

/** No release has this id. */
export const LATER_ID = 'added_later';

export interface LaterSample {
  /** Where the new id stands, such as `.items[].goal`. */
  at: string;
  value: unknown;
}

/** What a later server may send: one sample for each enum and union, with a new member in it. */
export function laterSamplesOf(schema: Schema, at = '', field = ''): LaterSample[] {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return variants.flatMap(variant => laterSamplesOf(variant, at, field));
  if (schema.enum || typeof schema.const === 'string') return [{at, value: LATER_ID}];

  if (schema.type === 'array') {
    const items = schema.items as Schema;
    return laterSamplesOf(items, `${at}[]`, field).map(later => ({
      ...later,
      value: [sampleOf(items, field), later.value],
    }));
  }
  if (schema.type !== 'object') return [];

  const sample = sampleOf(schema, field) as object;
  const fields = Object.entries(schema.properties ?? {}).flatMap(([name, part]) =>
    laterSamplesOf(part as Schema, `${at}.${name}`, name).map(later => ({
      ...later,
      value: {...sample, [name]: later.value},
    })),
  );
  if (!(schema.propertyNames as Schema | undefined)?.enum) return fields;
  const entry = sampleOf(schema.additionalProperties as Schema, field);
  return [...fields, {at: `${at}{}`, value: {...sample, [LATER_ID]: entry}}];
}

// Fixed paths go last, so that they are matched before paths with a parameter in the same place.
const answers = endpoints
  .sort((a, b) => Number(b.path.includes('{')) - Number(a.path.includes('{')))
  .map(endpoint => ({
    endpoint,
    answer: endpoint.response && sampleOf(z.toJSONSchema(endpoint.response)),
  }));

/** Answers every endpoint of the contract with data made from its response schema. */
export function serveSamples(): void {
  for (const {endpoint, answer} of answers) serve(endpoint, answer as undefined);
}
