import {expect, onTestFinished, test} from 'vitest';
import {freePort} from '../../../scripts/support/freePort.ts';
import {startGate} from '../faults/gate.ts';
import {FROM_SOURCE, productionEnv, startCommand} from '../support/command.ts';
import {createPostgresDatabase} from '../support/databases.ts';

test('without its database a server is alive, not ready and still measured, and then recovers', async () => {
  const database = new URL(await createPostgresDatabase());
  const gate = await startGate(Number(database.port));
  onTestFinished(gate.close);
  database.port = String(gate.port);
  const env = await productionEnv(database.href, `smtp://127.0.0.1:${await freePort()}`);
  const metricsPort = String(await freePort());
  const server = startCommand([...FROM_SOURCE, 'serve'], {...env, METRICS_PORT: metricsPort});
  await server.printed(/Server listening at (\S+)"/);
  const statusOf = async (path: string) => (await fetch(`${env.PUBLIC_URL}/api${path}`)).status;
  const metrics = async () => (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();

  gate.set('resets');
  expect([await statusOf('/health/live'), await statusOf('/health')]).toEqual([200, 503]);
  const during = await metrics();
  expect(during).toContain('route="/api/health",status="503"} 1');
  expect(during).toMatch(/^oldest_review_age_seconds nan$/im);

  gate.set(null);
  await expect.poll(() => statusOf('/health'), {timeout: 30_000}).toBe(200);
  expect(await metrics()).toMatch(/^oldest_review_age_seconds 0$/m);
  expect(await server.stop()).toBe(0);
});
