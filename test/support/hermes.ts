// Node has APIs that Hermes lacks. Without them here, code that would fail on a phone fails its tests.
function remove(owner: object, names: string[]) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}

const HERMES_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

remove(
  Intl,
  Object.getOwnPropertyNames(Intl).filter(name => !HERMES_INTL.includes(name)),
);
remove(Array.prototype, ['toSorted']);
remove(Array, ['fromAsync']);
remove(globalThis, ['crypto', 'Temporal']);
