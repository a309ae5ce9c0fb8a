import {execFileSync} from 'node:child_process';
import {globSync, statSync} from 'node:fs';

const FOLDERS = {production: 'dist/web', demo: 'dist/web-demo'};
const SOURCES = ['{src,web,contract,locales,assets}/**', 'package-lock.json', 'vite.config.ts'];

export function buildWebIfStale(variant: keyof typeof FOLDERS): void {
  const builtAt = statSync(`${FOLDERS[variant]}/index.html`, {throwIfNoEntry: false})?.mtimeMs ?? 0;
  if (globSync(SOURCES).every(source => statSync(source).mtimeMs < builtAt)) return;
  console.error(`Building the ${variant} web app`);
  // To stderr, because `npm pack` answers on stdout.
  execFileSync(process.execPath, ['scripts/build-web.ts', variant], {stdio: ['ignore', 2, 2]});
}
