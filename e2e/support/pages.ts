import {readdirSync, readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import type {Page} from '@playwright/test';

const SOURCE = resolve(import.meta.dirname, '../../src');
const ENTRY = /(\w+): \{\s*(?:path: '([^']+)',\s*access: '\w+',\s*)?page: /g;

/** Each page's address by its name. The screen lists are read as text, since they import the app. */
export function listedPages(): Map<string, string> {
  const folder = resolve(SOURCE, 'routes/screens');
  const lists = readdirSync(folder).map(file => readFileSync(resolve(folder, file), 'utf8'));
  const pages = new Map(
    [...lists.join().matchAll(ENTRY)].map(([, name, path]) => [name!, path ?? name!.toLowerCase()]),
  );
  if (pages.size !== readdirSync(resolve(SOURCE, 'pages')).length)
    throw new Error('The screen lists and src/pages disagree.');
  return pages;
}

/** Follows a link without starting the app again. */
export async function navigate(page: Page, path: string): Promise<void> {
  await page.evaluate(address => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}
