#!/usr/bin/env node
import path from 'node:path';
import {nodeIsNewEnough, root, runOnNewNode} from './toolchain.js';

if (nodeIsNewEnough) {
  const {main} = await import('../dist/server/cli.js');
  await main(process.argv.slice(2), path.join(root, 'dist'));
} else {
  process.exitCode = await runOnNewNode('node', process.argv.slice(1));
}
