import {isDeepStrictEqual} from 'node:util';
import * as z from 'zod';
import type {ContractExport} from './contractExports.ts';

export type JsonSchema = z.core.JSONSchema.BaseSchema;

export function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  const json = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    // A later release may add fields, which a strict client must not refuse.
    override({jsonSchema: part}) {
      if (part.additionalProperties === false) delete part.additionalProperties;
    },
  });
  const plain = JSON.parse(JSON.stringify(json)) as JsonSchema;
  delete plain.$schema;
  return plain;
}

export const capitalised = (name: string): string => name.charAt(0).toUpperCase() + name.slice(1);

/** `REPORT_CATEGORIES` becomes `ReportCategory`. */
function memberName(list: string): string {
  const name = list.toLowerCase().split('_').map(capitalised).join('');
  return name.replace(/ies$/, 'y').replace(/(?<=us|ss)es$|(?<!u|s)s$/, '');
}

const isIdList = (value: unknown): value is string[] =>
  Array.isArray(value) && value.length > 1 && value.every(item => typeof item === 'string');

const deservesName = ({properties, oneOf, enum: members}: JsonSchema) =>
  Boolean(properties ?? oneOf ?? members);

const mapValues = (fields: object, map: (value: unknown, key: string) => unknown) =>
  Object.fromEntries(Object.entries(fields).map(([key, value]) => [key, map(value, key)]));

const PLACES: Record<string, string | undefined> = {
  items: 'Item',
  oneOf: 'Kind',
  propertyNames: 'Key',
  additionalProperties: 'Value',
};

function shapesOf({name, value}: ContractExport): [name: string, schema: JsonSchema][] {
  if (isIdList(value)) return [[memberName(name), jsonSchema(z.enum(value), 'output')]];
  if (!(value instanceof z.ZodType)) return [];
  return [
    [capitalised(name), jsonSchema(value, 'output')],
    [`${capitalised(name)}Input`, jsonSchema(value, 'input')],
  ];
}

export interface NamedSchemas {
  /** The schema with references for its named parts. A whole that has no name takes `name`. */
  refer(schema: JsonSchema, name: string): JsonSchema;
  /** The same for a parameter, which stays inline if it is a plain string or number. */
  referPart(schema: unknown, name: string): unknown;
  /** The schemas that were referred to, by name. */
  used: Record<string, JsonSchema>;
}

/** Names each object, union and list of ids after the export of the contract that has its shape. */
export function namedSchemas(contract: ContractExport[]): NamedSchemas {
  const known = new Map<string, JsonSchema>();
  const used: Record<string, JsonSchema> = {};

  const nameOf = (schema: JsonSchema) =>
    known.entries().find(([, shape]) => isDeepStrictEqual(shape, schema))?.[0];

  for (const exported of contract) {
    for (const [name, schema] of shapesOf(exported)) {
      if (!deservesName(schema) || nameOf(schema)) continue;
      known.set(known.has(name) ? capitalised(exported.area) + name : name, schema);
    }
  }

  const shapesByOwnName = new Map<string, JsonSchema>();

  /** `wanted`, numbered if another shape has it. */
  function freeName(schema: JsonSchema, wanted: string, number = 1): string {
    const name = number > 1 ? wanted + number : wanted;
    const holder = known.get(name) ?? shapesByOwnName.get(name);
    if (holder && !isDeepStrictEqual(holder, schema)) return freeName(schema, wanted, number + 1);
    shapesByOwnName.set(name, schema);
    return name;
  }

  /** A part that the contract does not export is named after its place in the whole. */
  function referPart(part: unknown, place: string): unknown {
    if (Array.isArray(part)) return part.map(option => referPart(option, place));
    if (typeof part !== 'object' || !part) return part;
    const schema = part as JsonSchema;
    return deservesName(schema) ? refer(schema, place) : withReferences(schema, place);
  }

  function withReferences(schema: JsonSchema, place: string): JsonSchema {
    return mapValues(schema, (part, key) =>
      key === 'properties'
        ? mapValues(part as object, (field, name) => referPart(field, place + capitalised(name)))
        : referPart(part, place + (PLACES[key] ?? '')),
    );
  }

  function refer(schema: JsonSchema, ownName: string): JsonSchema {
    const name = (deservesName(schema) && nameOf(schema)) || freeName(schema, ownName);
    used[name] ??= withReferences(schema, name);
    return {$ref: `#/components/schemas/${name}`};
  }

  return {refer, referPart, used};
}
