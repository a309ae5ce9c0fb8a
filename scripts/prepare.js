// npm runs this before it packs the project, and when it installs it from a git URL.
import {runOnNewNode} from '../bin/toolchain.js';

process.exitCode = await runOnNewNode('node', ['scripts/build-package.ts']);
