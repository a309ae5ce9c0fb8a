// Makes a fresh clone ready for any npm script, and does nothing when it already is.
import {createHash} from 'node:crypto';
import {existsSync, readFileSync, rmSync, symlinkSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {nodeFolder, nodeIsNewEnough, root, runOnNewNode} from '../bin/toolchain.js';

const stamp = path.join(root, 'node_modules/.installed');
const wanted = createHash('sha256')
  .update(readFileSync(path.join(root, 'package-lock.json')))
  .digest('hex');

if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== wanted) {
  console.log('Installing packages, which takes about a minute');
  const args = ['ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund', '--progress'];
  const status = await runOnNewNode('npm', args, {cwd: root, shell: process.platform === 'win32'});
  if (status !== 0) process.exit(status);
  writeFileSync(stamp, wanted);
}

if (!nodeIsNewEnough) {
  // npm puts this folder first on the PATH, so every later script gets the new Node.
  const link = path.join(root, 'node_modules/.bin/node');
  rmSync(link, {force: true});
  symlinkSync(path.relative(path.dirname(link), path.join(nodeFolder(), 'node')), link);
}
