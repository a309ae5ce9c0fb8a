import {readFileSync} from 'node:fs';
import {Script, type Context} from 'node:vm';
import {bundleOf, modulesOf} from '../bundles.ts';
import type {Platform} from '../project.ts';

type Factory = (...args: unknown[]) => void;
type Define = (factory: Factory, ...rest: unknown[]) => void;

const compiled = new Map<Platform, {script: Script; files: string[]}>();

function compile(platform: Platform) {
  const filename = bundleOf(platform);
  const script = new Script(readFileSync(filename, 'utf8'), {filename});
  const bundle = {script, files: modulesOf(platform)};
  compiled.set(platform, bundle);
  return bundle;
}

/** Returns a list that fills with the files that load on demand, without those that they import. */
export function runBundle(platform: Platform, context: Context): string[] {
  const {script, files} = compiled.get(platform) ?? compile(platform);
  const loaded: string[] = [];
  let define: Define;
  let defined = 0;
  let depth = 0;

  const defineWatched: Define = (factory, ...rest) => {
    const file = files[defined++] ?? '';
    define(
      (...args) => {
        if (depth++ === 0) loaded.push(file);
        try {
          factory(...args);
        } finally {
          depth--;
        }
      },
      ...rest,
    );
  };
  // Metro's prelude sets `__d`, with which each module is then defined.
  Object.defineProperty(context, '__d', {get: () => defineWatched, set: own => (define = own)});
  script.runInContext(context);
  return loaded;
}
