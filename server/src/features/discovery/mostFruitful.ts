/** The option that brings the most members, the first among equals; null if none brings any. */
export function mostFruitful<Option extends {count: number}>(options: Option[]): Option | null {
  return options.reduce<Option | null>(
    (best, option) => (option.count > (best?.count ?? 0) ? option : best),
    null,
  );
}
