import {main} from '../server/cli.ts';
import {buildWebIfStale} from './support/webBuild.ts';

buildWebIfStale('demo');
await main(['demo'], 'dist');
