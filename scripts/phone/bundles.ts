import assert from 'node:assert/strict';
import {globSync, readFileSync, statSync} from 'node:fs';
import {join, relative} from 'node:path';
import {OUTPUT, ROOT, run, type Platform} from './project.ts';

const BYTECODE_MAX_MB = 11;
export const API_URL = process.env.API_URL || 'https://api.dating-service.example';

const HERMES_HOST = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMES_HOST, 'hermesc');

const APP_CODE = /^(index\.js|app\.json|(src|contract|assets|locales)\/)/;
const NOT_FOR_PHONES = /\.web\.tsx?$|\.test\.tsx?$|demo|practice|^locales\/\w+\/server\//i;
const FOREIGN_LIBRARY =
  /^node_modules\/(react-native-web|react-dom|fastify|kysely|pg|firebase-admin)\//;

export const bundleOf = (platform: Platform): string => join(OUTPUT, `${platform}.js`);

/** The file of each module, in the order in which the bundle defines them. */
export function modulesOf(platform: Platform): string[] {
  const lines = readFileSync(bundleOf(platform), 'utf8').split('\n');
  const {sections} = JSON.parse(readFileSync(`${bundleOf(platform)}.map`, 'utf8')) as {
    sections: {offset: {line: number}; map: {sources: [string]}}[];
  };
  return sections
    .filter(({offset}) => lines[offset.line]?.startsWith('__d('))
    .map(({map}) => relative(ROOT, map.sources[0]));
}

/** Runs Metro as Xcode and Gradle do for a release, and checks what went in. */
export async function makeBundle(platform: Platform): Promise<string> {
  const bundle = bundleOf(platform);
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
    'assets-dest': join(OUTPUT, platform),
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]);
  await run(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...flags], {API_URL});

  const files = modulesOf(platform);
  const strays = files.filter(file =>
    file.startsWith('node_modules/')
      ? FOREIGN_LIBRARY.test(file)
      : !APP_CODE.test(file) || NOT_FOR_PHONES.test(file),
  );
  assert.deepEqual(strays, [], `The ${platform} bundle holds code that is not for phones`);

  const missing = globSync('src/pages/*Page.tsx', {cwd: ROOT}).filter(
    page => !files.includes(page),
  );
  assert.deepEqual(missing, [], `The ${platform} bundle lacks pages`);
  assert(readFileSync(bundle, 'utf8').includes(API_URL), 'API_URL did not reach the bundle');

  return `${files.length} modules`;
}

export async function compile(platform: Platform): Promise<string> {
  const bytecode = join(OUTPUT, `${platform}.hbc`);
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  await run(HERMESC, [...flags, '-out', bytecode, bundleOf(platform)]);

  const megabytes = statSync(bytecode).size / 1e6;
  const size = `${megabytes.toFixed(2)} MB, of at most ${BYTECODE_MAX_MB}`;
  assert(megabytes <= BYTECODE_MAX_MB, `The ${platform} bytecode is ${size}`);
  return size;
}
