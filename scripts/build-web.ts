// Usage: node scripts/build-web.ts [production] [demo]. Without arguments it builds both.
import {resolve} from 'node:path';
import {build} from 'vite';

const VARIANTS = ['production', 'demo'];
const requested = process.argv.length > 2 ? process.argv.slice(2) : VARIANTS;

const unknown = requested.find(variant => !VARIANTS.includes(variant));
if (unknown) {
  console.error(`Unknown variant "${unknown}". Choose from: ${VARIANTS.join(', ')}.`);
  process.exit(1);
}

for (const mode of requested) {
  const started = performance.now();
  await build({configFile: resolve(import.meta.dirname, '../vite.config.ts'), mode});
  console.log(
    `Built the ${mode} web app in ${((performance.now() - started) / 1000).toFixed(1)} s`,
  );
}
