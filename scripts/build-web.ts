// Usage: node scripts/build-web.ts [production] [demo]. Without arguments it builds both.
import {glob, readFile, writeFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import {build} from 'vite';
import {refuseStrayCode} from './refuseStrayCode.ts';

const VARIANTS = ['production', 'demo'];
const requested = process.argv.length > 2 ? process.argv.slice(2) : VARIANTS;

const unknown = requested.find(variant => !VARIANTS.includes(variant));
if (unknown) {
  console.error(`Unknown variant "${unknown}". Choose from: ${VARIANTS.join(', ')}.`);
  process.exit(1);
}

/** The server sends these in place of the originals, so it compresses nothing itself. */
async function precompress(folder: string) {
  const files = await Array.fromAsync(glob('**/*.{html,js,css,svg}', {cwd: folder}));
  await Promise.all(
    files.map(async name => {
      const file = resolve(folder, name);
      await writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file), {level: 9}));
    }),
  );
}

for (const mode of requested) {
  const started = performance.now();
  await build({
    configFile: resolve(import.meta.dirname, '../vite.config.ts'),
    mode,
    plugins: [refuseStrayCode(mode)],
  });
  await precompress(resolve(import.meta.dirname, '../dist', mode === 'demo' ? 'web-demo' : 'web'));
  console.log(
    `Built the ${mode} web app in ${((performance.now() - started) / 1000).toFixed(1)} s`,
  );
}
