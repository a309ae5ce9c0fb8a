import assert from 'node:assert/strict';
import {existsSync, globSync} from 'node:fs';
import {mkdtempDisposable} from 'node:fs/promises';
import {join} from 'node:path';
import {OUTPUT, read, ROOT, run, type Platform} from './project.ts';

interface Manifest {
  dependencies?: Record<string, string>;
  devDependencies?: Record<string, string>;
  codegenConfig?: {name: string; includesGeneratedCode?: boolean};
}

const NATIVE_CODE = {ios: '{,ios/,apple/}*.podspec', android: 'android/build.gradle{,.kts}'};

const manifestOf = (folder: string) => JSON.parse(read(folder, 'package.json')) as Manifest;

/** Found by their files, so that the linkers are not checked against their own answers. */
function nativeLibraries(platform: Platform): string[] {
  const {dependencies, devDependencies} = manifestOf('.');
  return Object.keys({...dependencies, ...devDependencies}).filter(
    name =>
      name !== 'react-native' &&
      globSync(NATIVE_CODE[platform], {cwd: join(ROOT, 'node_modules', name)}).length > 0,
  );
}

async function autolinking<Answer>(command: string, platform: string): Promise<Answer> {
  const args = ['node_modules/expo/bin/autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(await run(process.execPath, args)) as Answer;
}

/** Asks the same two questions as the Podfile and settings.gradle. */
export async function checkAutolinking(platform: Platform): Promise<string> {
  const [reactNative, expo] = await Promise.all([
    autolinking<{dependencies: object}>('react-native-config', platform),
    autolinking<{modules: {packageName: string}[]}>(
      'resolve',
      platform === 'ios' ? 'apple' : platform,
    ),
  ]);
  const linked = [
    ...Object.keys(reactNative.dependencies),
    ...expo.modules.map(module => module.packageName),
  ];

  const libraries = nativeLibraries(platform);
  const unlinked = libraries.filter(name => !linked.includes(name));
  assert.deepEqual(unlinked, [], `Autolinking misses libraries on ${platform}`);
  return `${libraries.length} libraries`;
}

export async function checkCodegen(): Promise<string> {
  const output = join(OUTPUT, 'codegen');
  const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  const flags = ['--path', ROOT, '--targetPlatform', 'all', '--outputPath', output];
  // Codegen makes a temporary folder for each library and removes none.
  await using scratch = await mkdtempDisposable(join(OUTPUT, 'scratch-'));
  await run(process.execPath, [script, ...flags], {TMPDIR: scratch.path});

  const specs = nativeLibraries('ios').flatMap(name => {
    const config = manifestOf(join('node_modules', name)).codegenConfig;
    return config && !config.includesGeneratedCode ? [config.name] : [];
  });
  const ios = join(output, 'build/generated/ios/ReactCodegen');
  const android = join(output, 'android/app/build/generated/source/codegen/jni');
  const holds = (folder: string, name: string) =>
    [name, `${name}.h`, `react/renderer/components/${name}`].some(path =>
      existsSync(join(folder, path)),
    );
  const missing = specs.filter(name => !holds(ios, name) || !holds(android, name));
  assert.deepEqual(missing, [], 'Codegen misses specifications');
  return `${specs.length} specifications`;
}
