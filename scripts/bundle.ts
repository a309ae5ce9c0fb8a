import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync} from 'node:fs';
import {checkAndroidProject} from './phone/androidProject.ts';
import {compile, makeBundle} from './phone/bundles.ts';
import {checkIosProject} from './phone/iosProject.ts';
import {checkAutolinking, checkCodegen} from './phone/linking.ts';
import {OUTPUT, PLATFORMS} from './phone/project.ts';

rmSync(OUTPUT, {recursive: true, force: true});
mkdirSync(OUTPUT, {recursive: true});

console.log(`ios project: ${checkIosProject()}`);
console.log(`android project: ${checkAndroidProject()}`);
for (const platform of PLATFORMS) {
  console.log(`${platform} autolinking: ${await checkAutolinking(platform)}`);
}
console.log(`codegen: ${await checkCodegen()}`);

// Metro uses every core and hermesc only one, so a bundle compiles while the next is made.
const compilations = [];
for (const platform of PLATFORMS) {
  console.log(`${platform} bundle: ${await makeBundle(platform)}`);
  compilations.push(compile(platform).then(size => console.log(`${platform} bytecode: ${size}`)));
}
await Promise.all(compilations);

execFileSync(process.execPath, ['node_modules/.bin/vitest', 'run', '--mode', 'phone'], {
  stdio: 'inherit',
});
