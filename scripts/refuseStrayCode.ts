import {existsSync} from 'node:fs';
import {join, relative} from 'node:path';
import type {Plugin} from 'vite';

const ROOT = join(import.meta.dirname, '..');

const hasWebTwin = (file: string) =>
  ['.web.ts', '.web.tsx'].some(ending =>
    existsSync(join(ROOT, file.replace(/\.tsx?$/, '') + ending)),
  );

/** Fails a web build that holds a phone's twin, server code or, outside the demo, demo code. */
export function refuseStrayCode(mode: string): Plugin {
  const isStray = (file: string) =>
    /^(server|test|__mocks__)\//.test(file) ||
    hasWebTwin(file) ||
    (mode !== 'demo' && /demo|practice/i.test(file));

  return {
    name: 'refuse-stray-code',
    generateBundle() {
      const strays = [...this.getModuleIds()]
        .filter(id => id.startsWith(ROOT))
        .map(id => relative(ROOT, id))
        .filter(file => !file.startsWith('node_modules/') && isStray(file));
      if (strays.length > 0) this.error(`Not for this web build: ${strays.join(', ')}`);
    },
  };
}
