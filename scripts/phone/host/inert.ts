/** What JavaScript looks for on any object, and must not find. */
const PROBES = ['then', 'toJSON', '__esModule', '$$typeof'];

/** A native object whose other methods do nothing, or whatever `otherwise` makes of their name. */
export function inert<Known extends object>(
  known: Known,
  otherwise: (name: string) => unknown = name => (name === 'getConstants' ? () => ({}) : () => {}),
): Known {
  return new Proxy(known, {
    get(target, name) {
      if (!(name in target) && typeof name === 'string' && !PROBES.includes(name)) {
        Reflect.set(target, name, otherwise(name));
      }
      return Reflect.get(target, name);
    },
  });
}
