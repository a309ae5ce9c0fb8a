export const LANGUAGES = ['pl', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One thing said in both languages, so that neither can be forgotten. */
export type Wording = Readonly<Record<Language, string>>;

/** Tells what is wrong with a value, or null. The app's forms and the server run the same ones. */
export type Rule<Value> = (value: Value) => Wording | null;

/** Polish for any Polish language tag or `Accept-Language` header, otherwise English. */
export function languageOf(tag: string | undefined): Language {
  return tag?.toLowerCase().startsWith('pl') ? 'pl' : 'en';
}
