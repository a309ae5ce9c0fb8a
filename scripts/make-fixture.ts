import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync} from 'node:fs';
import {VERSION} from '../server/src/services/version.ts';

// Saves what this release writes, on the server and on a phone, for every later release to open,
// and the API that it offers, for every later release to keep.
const folder = `test/releases/${VERSION}`;
rmSync(folder, {recursive: true, force: true});
mkdirSync(folder, {recursive: true});

const env = {...process.env, FIXTURE: folder, OPENAPI_FILE: `test/openapi/${VERSION}.json`};

function node(...args: string[]): void {
  execFileSync(process.execPath, args, {stdio: 'inherit', env});
}

node('server/test/releases/saveServer.ts');
node('node_modules/.bin/jest', '--selectProjects=ios', '--testMatch=**/releases/savePhones.ts');
node('node_modules/.bin/prettier', '--write', `${folder}/*.json`);
