import {execFileSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {expect, onTestFinished, test} from 'vitest';
import {VERSION} from '../../src/services/version.ts';
import {startSmtp} from '../stand-ins/smtp.ts';
import {productionEnv, scratchFolder, startCommand} from '../support/command.ts';
import {createPostgresDatabase} from '../support/databases.ts';
import {deliveredCodes, doMainJob, MODERATOR, printedCodes} from '../support/mainJob.ts';

const checkout = path.resolve(import.meta.dirname, '../../..');
const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--no-audit', '--no-fund', '--prefer-offline'], {
    cwd,
    stdio: 'pipe',
  });

const SOURCES = {
  'a tarball'() {
    const folder = scratchFolder();
    npm(checkout, 'pack', '--pack-destination', folder);
    return path.join(folder, readdirSync(folder)[0]);
  },
  'a git URL': () => `git+${pathToFileURL(checkout).href}`,
};

/** All the script that the web app's first page loads at once. */
async function webAppAt(url) {
  const page = await (await fetch(`${url}/discover`)).text();
  const scripts = [...page.matchAll(/(?:src|href)="(\/assets\/[^"]+\.js)"/g)].map(([, script]) =>
    fetch(url + script),
  );
  expect(scripts).not.toEqual([]);
  return (await Promise.all(scripts.map(async script => (await script).text()))).join('');
}

test.for(Object.keys(SOURCES))(
  'installed from %s, the demo and production both do the main job',
  async source => {
    const folder = scratchFolder();
    npm(folder, 'install', '--prefix', folder, SOURCES[source]());
    const command = path.join(folder, 'node_modules/.bin/dating-service');
    expect(execFileSync(command, ['--version'], {encoding: 'utf8'}).trim()).toBe(VERSION);
    expect(execFileSync(command, ['--help'], {encoding: 'utf8'})).toContain(
      'Usage: dating-service',
    );

    const demo = startCommand([command, 'demo'], {
      PORT: '0',
      DEMO_MEMBERS: '2',
      MODERATOR_EMAILS: MODERATOR,
    });
    const demoUrl = await demo.printed(/running at (\S+)/);
    await doMainJob(demoUrl, printedCodes(demo));
    expect(await webAppAt(demoUrl)).toContain('/demo/session');

    const smtp = await startSmtp();
    onTestFinished(smtp.close);
    const env = await productionEnv(await createPostgresDatabase(), smtp.url);
    await startCommand([command, 'serve'], {...env, MODERATOR_EMAILS: MODERATOR}).printed(
      /listening at (\S+)/,
    );
    await doMainJob(env.PUBLIC_URL, deliveredCodes(smtp));
    expect(await webAppAt(env.PUBLIC_URL)).not.toContain('/demo/');
  },
);
