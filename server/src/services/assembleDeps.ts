import type {Deps, Override, Provider, Reaction} from './deps.ts';

export function assembleDeps(
  services: Omit<Deps, 'use' | 'emit'>,
  reactions: Reaction[],
  overrides: Override[],
): Deps {
  const reactionsTo = Map.groupBy(reactions, reaction => reaction.signal.name);
  const replacements = new Map(overrides.map(({provider, replacement}) => [provider, replacement]));
  const provided = new Map<Provider<unknown>, unknown>();

  const deps: Deps = {
    ...services,
    use<Value>(provider: Provider<Value>) {
      if (!provided.has(provider))
        provided.set(provider, (replacements.get(provider) ?? provider)(deps));
      return provided.get(provider) as Value;
    },
    async emit(tx, signal, payload) {
      for (const reaction of reactionsTo.get(signal.name) ?? [])
        await reaction.run(tx, deps, payload);
    },
  };
  return deps;
}
