// Builds dist/: both web apps, and the server as JavaScript, which Node needs under node_modules.
import {globSync} from 'node:fs';
import {cp, mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import ts from 'typescript';
import manifest from '../package.json' with {type: 'json'};
import {buildWebIfStale} from './support/webBuild.ts';

const compilerOptions = {
  target: ts.ScriptTarget.ESNext,
  module: ts.ModuleKind.ESNext,
  verbatimModuleSyntax: true,
  rewriteRelativeImportExtensions: true,
};

await Promise.all(
  ['dist/server', 'dist/contract', 'dist/locales'].map(folder =>
    rm(folder, {recursive: true, force: true}),
  ),
);
for (const file of globSync('{server,contract,locales}/**/*.{ts,json}', {
  exclude: ['server/test', 'server/tsconfig.json', '**/examples/**', '**/*.test.ts', '**/*.d.ts'],
})) {
  const target = path.join('dist', file.replace(/\.ts$/, '.js'));
  await mkdir(path.dirname(target), {recursive: true});
  if (file.endsWith('.json')) await cp(file, target);
  else
    await writeFile(
      target,
      ts.transpileModule(await readFile(file, 'utf8'), {compilerOptions}).outputText,
    );
}

const imports = {'#contract/*': './contract/*.js'};
await writeFile(
  'dist/package.json',
  JSON.stringify({type: 'module', version: manifest.version, imports}),
);
buildWebIfStale('production');
buildWebIfStale('demo');
