import type * as z from 'zod';

type Schema = z.core.$ZodType;
type Fields = Record<string, unknown>;

const fallbacks = new WeakMap<Schema, (received: never, notice: string) => unknown>();
const wholes = new WeakSet<Schema>();

/**
 * What an older app takes this for when it holds an id or kind that a later server added.
 * `notice` is "Update the app to see this", in the member's language.
 */
export function whenUnknown<S extends Schema, const Value extends z.output<S>>(
  schema: S,
  fallback: (received: z.output<S>, notice: string) => Value,
): S {
  fallbacks.set(schema, fallback);
  return schema;
}

/** For what would mislead with a part left out: one unknown id makes all of it unknown. */
export function allOrNothing<S extends Schema>(schema: S): S {
  wholes.add(schema);
  return schema;
}

const UNKNOWN = Symbol('unknown');

const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

function optionFor(union: z.core.$ZodUnionDef, value: unknown): Schema | undefined {
  const {options, discriminator} = union as z.core.$ZodDiscriminatedUnionDef;
  return options.find(option =>
    discriminator && isFields(value)
      ? option._zod.propValues?.[discriminator]?.has(value[discriminator] as string)
      : (option as z.ZodType).safeParse(value).success,
  );
}

export interface Known<Value> {
  /** Undefined when the answer as a whole cannot be shown. */
  value: Value | undefined;
  /** False when something was left out or replaced. */
  isComplete: boolean;
  /** The names of the lists that lost an item. */
  shortened: string[];
}

/**
 * The part of a later server's answer that this release can show. An unknown id or kind becomes
 * its fallback, or null where it may be. Otherwise whatever holds it is unknown too, up to the
 * nearest list, which leaves that item out. Nothing else is checked, and new fields pass through.
 */
export function readKnown<Value>(
  root: z.ZodType<Value>,
  answer: unknown,
  notice: string,
): Known<Value> {
  let unknowns = 0;
  const shortened: string[] = [];

  function unknown() {
    unknowns++;
    return UNKNOWN;
  }

  function read(schema: Schema, value: unknown): unknown {
    if (value === null || value === undefined) return value;
    const before = unknowns;
    const known = readParts(schema as z.core.$ZodTypes, value);
    if (known !== UNKNOWN && !(wholes.has(schema) && unknowns > before)) return known;
    const fallback = fallbacks.get(schema);
    return fallback ? fallback(value as never, notice) : UNKNOWN;
  }

  function readParts({_zod: {def, values}}: z.core.$ZodTypes, value: unknown): unknown {
    switch (def.type) {
      case 'enum':
      case 'literal':
        return values?.has(value as string) ? value : unknown();
      case 'nullable':
      case 'optional': {
        const known = read(def.innerType, value);
        // An id may be left unsaid, but a missing object would claim that there is none.
        if (known !== UNKNOWN || isFields(value)) return known;
        return def.type === 'nullable' ? null : undefined;
      }
      case 'array':
        if (!Array.isArray(value)) return value;
        return value.map(item => read(def.element, item)).filter(item => item !== UNKNOWN);
      case 'record':
        return Object.fromEntries(
          Object.entries(value as Fields)
            .map(([key, field]) => [read(def.keyType, key), read(def.valueType, field)])
            .filter(entry => !entry.includes(UNKNOWN)),
        );
      case 'object': {
        if (!isFields(value)) return value;
        const fields = Object.entries(value).map(([name, field]) => {
          const schema = def.shape[name];
          const known = schema ? read(schema, field) : field;
          if (Array.isArray(known) && Array.isArray(field) && known.length < field.length)
            shortened.push(name);
          return [name, known];
        });
        return fields.some(([, field]) => field === UNKNOWN) ? UNKNOWN : Object.fromEntries(fields);
      }
      case 'union': {
        const option = optionFor(def, value);
        return option ? read(option, value) : unknown();
      }
      case 'intersection': {
        const left = read(def.left, value);
        return left === UNKNOWN ? left : read(def.right, left);
      }
      default:
        return 'innerType' in def ? read(def.innerType, value) : value;
    }
  }

  const value = read(root, answer);
  return {
    value: value === UNKNOWN ? undefined : (value as Value),
    isComplete: unknowns === 0,
    shortened,
  };
}
