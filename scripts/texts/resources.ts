import {globSync, readFileSync} from 'node:fs';
import path from 'node:path';
import range from 'lodash/range.js';

const FORM = /_(zero|one|two|few|many|other|woman|man)$/;

/** By key, each form's text. The form of a key without a suffix is ''. */
export type Texts = Map<string, Record<string, string>>;

export function textsOf(resources: Record<string, object>): Texts {
  const texts: Texts = new Map();
  function add(prefix: string, tree: object): void {
    for (const [name, value] of Object.entries(tree) as [string, string | object][]) {
      if (typeof value === 'object' && !Array.isArray(value)) {
        add(`${prefix}${name}.`, value);
        continue;
      }
      const key = prefix + name.replace(FORM, '');
      texts.set(key, {...texts.get(key), [FORM.exec(name)?.[1] ?? '']: JSON.stringify(value)});
    }
  }
  for (const [namespace, tree] of Object.entries(resources)) add(`${namespace}:`, tree);
  return texts;
}

export function readTexts(language: string): Texts {
  const folder = path.join(import.meta.dirname, '../../locales', language);
  const files = globSync('**/*.json', {cwd: folder}).map(file => [
    file.replace('.json', '').replace(path.sep, '/'),
    JSON.parse(readFileSync(path.join(folder, file), 'utf8')) as object,
  ]);
  return textsOf(Object.fromEntries(files) as Record<string, object>);
}

/** A form may leave out the count, as in "One report". */
function placeholdersIn(text: string): string {
  const names = [...text.matchAll(/\{\{(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)]
    .filter(name => name !== 'count')
    .sort()
    .join(', ');
}

/** A document's sections and paragraphs, without their words. */
function shapeOf(text: string): string {
  return text.replace(/"(\\.|[^"\\])*"/g, '');
}

export function faultsOf(texts: Texts, english: Texts, language: string): string[] {
  const rules = new Intl.PluralRules(language);
  const plurals = [...new Set(range(200).map(count => rules.select(count)))];
  const faults = [...texts.keys()].filter(key => !english.has(key)).map(key => `${key} is unknown`);

  for (const [key, original] of english) {
    const forms = texts.get(key) ?? {};
    const isPlural = plurals.some(form => form in forms);
    const missing = (isPlural ? plurals : ['']).filter(
      form => !forms[form] || forms[form] === '""',
    );
    faults.push(...missing.map(form => `${key}${form && '_'}${form} is missing`));

    const model = original[''] ?? original.other ?? '';
    for (const text of Object.values(forms)) {
      if (placeholdersIn(text) !== placeholdersIn(model))
        faults.push(`${key} must have the placeholders: ${placeholdersIn(model) || 'none'}`);
      if (shapeOf(text) !== shapeOf(model)) faults.push(`${key} has other sections or paragraphs`);
    }
    const counts = (all: object) => JSON.stringify(all).includes('{{count}}');
    if (missing.length === 0 && counts(original) && !counts(forms))
      faults.push(`${key} must show {{count}}`);
  }
  return faults;
}
