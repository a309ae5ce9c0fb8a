import {execFileSync} from 'node:child_process';
import {cpSync} from 'node:fs';
import path from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {freePort} from '../../../scripts/support/freePort.ts';
import {postgresProgram} from '../../../scripts/support/postgres.ts';
import {startSmtp} from '../stand-ins/smtp.ts';
import {FROM_SOURCE, productionEnv, scratchFolder, startCommand} from '../support/command.ts';
import {createPostgresDatabase} from '../support/databases.ts';
import {apiOf, deliveredCodes, doMainJob, MODERATOR} from '../support/mainJob.ts';

async function serve(env) {
  const server = startCommand([...FROM_SOURCE, 'serve'], env);
  await server.printed(/Server listening at (\S+)"/);
  await expect
    .poll(() => fetch(`http://127.0.0.1:${env.PORT}/api/health`).then(({ok}) => ok), {
      timeout: 30_000,
    })
    .toBe(true);
  return server;
}

test('two servers start together, share limits, and a backup restores all that they stored', async () => {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  const env = {
    ...(await productionEnv(await createPostgresDatabase(), smtp.url)),
    MODERATOR_EMAILS: MODERATOR,
    DATA_DIR: scratchFolder(),
  };
  const url = env.PUBLIC_URL;
  const otherPort = String(await freePort());
  const metricsPort = String(await freePort());
  const servers = await Promise.all([
    serve({...env, METRICS_PORT: metricsPort}),
    serve({...env, PORT: otherPort}),
  ]);
  const {leon, hania, conversationId} = await doMainJob(url, deliveredCodes(smtp));

  const post = (origin, route, body) =>
    fetch(`${origin}/api${route}`, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(body),
    });
  const statuses = [];
  for (const origin of Array(3)
    .fill([url, `http://127.0.0.1:${otherPort}`])
    .flat()) {
    statuses.push((await post(origin, '/auth/code', {email: 'eager@example.test'})).status);
  }
  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);

  const demoSignIn = await post(url, '/demo/session', {persona: 'moderator'});
  expect(demoSignIn.status).toBe(404);
  expect(demoSignIn.headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(demoSignIn.headers.get('strict-transport-security')).toContain('max-age');
  await servers[0].printed(new RegExp(`"reqId":"(${demoSignIn.headers.get('x-request-id')})"`));

  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
  expect(metrics).toContain(
    'http_request_duration_seconds_count{method="POST",route="/api/messages",status="200"} 1',
  );
  expect(metrics).toMatch(/^open_sockets 0$[^]*^job_backlog\{[^]*^oldest_review_age_seconds \d/m);
  expect((await fetch(`${url}/metrics`)).status).toBe(404);

  const backup = scratchFolder();
  const dump = path.join(backup, 'database.dump');
  execFileSync(postgresProgram('pg_dump'), ['--format=custom', `--file=${dump}`, env.DATABASE_URL]);
  cpSync(path.join(env.DATA_DIR, 'media'), path.join(backup, 'media'), {recursive: true});
  expect(await Promise.all(servers.map(server => server.stop()))).toEqual([0, 0]);
  expect(servers.map(server => server.output()).join('')).not.toMatch(
    /example\.test|Hania|Hello|"level":[56]0/,
  );

  const restored = await createPostgresDatabase();
  execFileSync(postgresProgram('pg_restore'), [
    '--no-owner',
    '--exit-on-error',
    `--dbname=${restored}`,
    dump,
  ]);
  await serve({...env, DATABASE_URL: restored, DATA_DIR: backup});
  const asLeon = apiOf(url, leon.accessToken);
  expect((await asLeon('GET', `/conversations/${conversationId}/messages`)).items).toMatchObject([
    {text: 'Hello'},
  ]);
  const {items} = await asLeon('GET', '/discover');
  expect(items).toMatchObject([{userId: hania.userId}]);
  expect((await fetch(items[0].photo.url)).status).toBe(200);

  const demo = startCommand([...FROM_SOURCE, 'demo'], {DATABASE_URL: restored, PORT: '0'});
  expect(await demo.exited).toBe(1);
  expect(demo.output()).toContain('this is a production database');
});
