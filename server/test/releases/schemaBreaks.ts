import {isDeepStrictEqual} from 'node:util';

const UPPER_BOUNDS = ['maximum', 'exclusiveMaximum', 'maxLength', 'maxItems'];
const LOWER_BOUNDS = ['minimum', 'exclusiveMinimum', 'minLength', 'minItems'];

const membersOf = schema => ('const' in schema ? [schema.const] : schema.enum);
const isSchema = value => typeof value === 'object';

function merged(a, b) {
  const required = [...(a.required ?? []), ...(b.required ?? [])];
  return {...a, ...b, properties: {...a.properties, ...b.properties}, required};
}

/** The plain schemas, of one type each, that a value can take. */
function variantsOf({anyOf, oneOf, allOf, ...own}) {
  const choices = anyOf ?? oneOf;
  if (choices) return choices.flatMap(variantsOf).map(variant => merged(own, variant));
  if (allOf) {
    return allOf
      .map(variantsOf)
      .reduce((all, next) => all.flatMap(a => next.map(b => merged(a, b))), [own]);
  }
  return [own.type].flat().map(type => ({...own, type}));
}

const typeFits = (sent, taken) =>
  !taken.type || sent.type === taken.type || (sent.type === 'integer' && taken.type === 'number');

/** Two members of a union, told apart by a field such as `kind`. */
const areOtherKinds = (a, b) =>
  Object.entries(a.properties ?? {}).some(([name, field]) => {
    const [ours, theirs] = [membersOf(field), membersOf(b.properties?.[name] ?? {})];
    return ours && theirs && !ours.some(member => theirs.includes(member));
  });

/** A request that was valid, with its meaning, must stay so. */
export function requestBreaks(before, now, at: string): string[] {
  return variantsOf(before).flatMap(sent => {
    const takers = variantsOf(now).filter(taken => typeFits(sent, taken));
    if (takers.length === 0) return [`${at} no longer takes ${sent.type}`];
    const outcomes = takers.map(taken => requestVariantBreaks(sent, taken, at));
    return outcomes.toSorted((a, b) => a.length - b.length)[0];
  });
}

function requestVariantBreaks(before, now, at: string): string[] {
  const breaks = [];
  if (membersOf(now)) {
    const lost = membersOf(before)?.filter(member => !membersOf(now).includes(member));
    breaks.push(...(lost ?? ['any value']).map(member => `${at} no longer takes ${member}`));
  }
  const tighter = [
    ...UPPER_BOUNDS.filter(bound => now[bound] < (before[bound] ?? Infinity)),
    ...LOWER_BOUNDS.filter(bound => now[bound] > (before[bound] ?? -Infinity)),
    ...['format', 'pattern'].filter(rule => now[rule] && now[rule] !== before[rule]),
  ];
  breaks.push(...tighter.map(rule => `${at} has a stricter ${rule}`));
  if ('default' in before && !isDeepStrictEqual(before.default, now.default)) {
    breaks.push(`${at} has another default`);
  }
  for (const name of now.required ?? []) {
    if (!before.required?.includes(name)) breaks.push(`${at}.${name} is now required`);
  }
  return [...breaks, ...partBreaks(before, now, at, requestBreaks, ['propertyNames'])];
}

/** An answer must hold all that it did. It may have new fields, and new members of an enum or union. */
export function answerBreaks(before, now, at: string): string[] {
  const known = variantsOf(before);
  const isUnion = known.filter(({type}) => type === 'object').length > 1;
  return variantsOf(now).flatMap(sent => {
    const readers = known.filter(taken => typeFits(sent, taken));
    if (readers.length === 0) return [`${at} can now be ${sent.type ?? 'anything'}`];
    const outcomes = readers
      .filter(taken => !isUnion || !areOtherKinds(taken, sent))
      .map(taken => answerVariantBreaks(taken, sent, at));
    return outcomes.toSorted((a, b) => a.length - b.length)[0] ?? [];
  });
}

function answerVariantBreaks(before, now, at: string): string[] {
  const breaks = [];
  if (before.format && before.format !== now.format) {
    breaks.push(`${at} is no longer a ${before.format}`);
  }
  for (const name of before.required ?? []) {
    const isGone = before.properties?.[name] && !now.properties?.[name];
    if (!isGone && !now.required?.includes(name)) breaks.push(`${at}.${name} can now be missing`);
  }
  return [...breaks, ...partBreaks(before, now, at, answerBreaks), ...renamed(before, now, at)];
}

/** An enum may gain members or stop using some. To do both at once is to rename one. */
function renamed(before, now, at: string): string[] {
  const [old, current] = [membersOf(before), membersOf(now)];
  if (!old || !current || (before.enum && !now.enum)) return [];
  const lost = old.filter(member => !current.includes(member));
  const gained = current.some(member => !old.includes(member));
  return gained ? lost.map(member => `${at} has replaced ${member}`) : [];
}

function partBreaks(before, now, at: string, compare, more: string[] = []): string[] {
  const fields = Object.entries(before.properties ?? {}).flatMap(([name, field]) =>
    now.properties?.[name]
      ? compare(field, now.properties[name], `${at}.${name}`)
      : [`${at}.${name} is gone`],
  );
  const contents = ['items', 'additionalProperties', ...more]
    .filter(part => isSchema(before[part]))
    .flatMap(part => compare(before[part], isSchema(now[part]) ? now[part] : {}, `${at}[]`));
  return [...fields, ...contents];
}
