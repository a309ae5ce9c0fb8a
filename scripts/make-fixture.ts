import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync} from 'node:fs';
import {VERSION} from '../server/src/services/version.ts';

// Saves what this release writes, on the server and on a phone, for every later release to open.
const folder = `test/releases/${VERSION}`;
rmSync(folder, {recursive: true, force: true});
mkdirSync(folder, {recursive: true});

function node(...args: string[]): void {
  execFileSync(process.execPath, args, {stdio: 'inherit', env: {...process.env, FIXTURE: folder}});
}

node('server/test/releases/saveServer.ts');
node('node_modules/.bin/jest', '--selectProjects=ios', '--testMatch=**/releases/savePhones.ts');
node('node_modules/.bin/prettier', '--write', `${folder}/*.json`);
