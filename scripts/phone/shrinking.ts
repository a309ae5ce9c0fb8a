import assert from 'node:assert/strict';
import {globSync} from 'node:fs';
import {dirname} from 'node:path';
import {read, ROOT} from './project.ts';

const RULES = 'android/app/proguard-rules.pro';
const BY_NAME = /Class\.forName|getDeclared(Field|Method)/;

const find = (pattern: string) => globSync(pattern, {cwd: ROOT});

/** R8 renames what it cannot see in use, so a library that uses reflection needs rules. */
export function checkShrinking(): void {
  const gradle = read('android/app/build.gradle');
  assert.match(gradle, /release \{[^}]*^\s*minifyEnabled true$/m, 'A release must run R8');
  assert(gradle.includes('("proguard-android-optimize.txt"), "proguard-rules.pro"'));

  const headings = read(RULES).split('\n');
  const unruled = find('node_modules/{*,@*/*}/android/build.gradle{,.kts}')
    .filter(file => !read(file).includes('consumerProguardFiles'))
    .map(dirname)
    .filter(folder =>
      find(`${folder}/src/**/*.{java,kt}`).some(
        file => !/\/(androidTest|test)\//.test(file) && BY_NAME.test(read(file)),
      ),
    )
    .map(folder => dirname(folder).replace('node_modules/', ''))
    .filter(name => !headings.includes(`# ${name}`));
  assert.deepEqual(unruled, [], `These use reflection, and ${RULES} does not cover them`);
}
