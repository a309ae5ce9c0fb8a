import {expect, onTestFinished, test} from 'vitest';
import {confirmEmailChange, deleteMe, requestEmailChange} from '#contract/account/endpoints';
import {requestCode, signIn} from '#contract/auth/endpoints';
import {createLog} from '../../src/services/log.ts';
import {smtpMailer} from '../../src/services/mail.ts';
import {startSmtp} from '../stand-ins/smtp.ts';
import {mailedCode} from '../support/codes.ts';
import {startWorld} from '../support/world.ts';

test('a code that is sent many times at once signs in once', async () => {
  const world = await startWorld();
  const email = 'ola@example.test';
  await world.stranger.call(requestCode, {body: {email}});
  const code = await mailedCode(world, email);

  const answers = await Promise.all(
    Array.from({length: 10}, () => world.stranger.send(signIn, {body: {email, code}})),
  );
  expect(answers.filter(answer => answer.statusCode === 200)).toHaveLength(1);
  expect(await world.db.selectFrom('sessions').select('id').execute()).toHaveLength(1);
});

test('deleting, changing address and signing in may all race', async () => {
  const world = await startWorld();
  async function proof(client, endpoint, email) {
    await client.call(endpoint, {body: {email}});
    return {body: {email, code: await mailedCode(world, email)}};
  }

  for (let round = 0; round < 16; round++) {
    const ola = await world.account(`old${round}@example.test`);
    const next = `new${round}@example.test`;
    const move = await proof(ola, requestEmailChange, next);
    const atOld = await proof(world.stranger, requestCode, ola.email);
    const atNew = await proof(world.stranger, requestCode, next);
    const [leave, change] = [() => ola.send(deleteMe), () => ola.send(confirmEmailChange, move)];
    const enter = given => () => world.stranger.send(signIn, given);
    const racers = [
      [change, leave],
      [enter(atOld), leave],
      [change, enter(atNew), enter(atOld)],
      [change, enter(atNew), enter(atOld), leave],
    ][round % 4];

    for (const {statusCode} of await Promise.all(racers.map(run => run())))
      expect([200, 204, 400, 401, 409]).toContain(statusCode);
  }
});

test('codes share a connection, and pass a recipient who stalls', async () => {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  const mailer = smtpMailer(smtp.url, 'hello@example.test', createLog('silent'));
  const world = await startWorld({mailer, workers: true});
  const ask = email => world.stranger.call(requestCode, {body: {email}});
  const stalled = new Promise<() => void>(resolve => smtp.stalls.set('slow@example.test', resolve));
  await ask('slow@example.test');
  const release = await stalled;

  for (const email of ['ola@example.test', 'jan@example.test', 'ewa@example.test']) {
    await ask(email);
    await expect.poll(() => smtp.received.at(-1)?.to, {timeout: 10_000}).toBe(email);
  }
  expect(smtp.connections).toBeLessThan(4);
  release();
  await expect.poll(() => smtp.received, {timeout: 10_000}).toHaveLength(4);
});
