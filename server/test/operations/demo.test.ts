import {expect, onTestFinished, test} from 'vitest';
import {startDemo} from '../../demo/demo.ts';
import {FROM_SOURCE, scratchFolder, startCommand} from '../support/command.ts';
import {apiOf, doMainJob, MODERATOR, printedCodes} from '../support/mainJob.ts';

const RUNNING = /running at (http:\/\/127\.0\.0\.1:\d+)/;

test('the demo takes real sign-ups, holds its folder alone, and keeps everything through a crash', async () => {
  const env = {
    DATA_DIR: scratchFolder(),
    PORT: '0',
    DEMO_MEMBERS: '2',
    MODERATOR_EMAILS: MODERATOR,
  };
  const demo = startCommand([...FROM_SOURCE, 'demo'], env);
  const {leon, conversationId} = await doMainJob(await demo.printed(RUNNING), printedCodes(demo));

  const second = startCommand([...FROM_SOURCE, 'demo'], env);
  expect(await second.exited).toBe(1);
  expect(second.output()).toContain('is in use by another demo');

  await demo.stop('SIGKILL');
  const restarted = startCommand([...FROM_SOURCE, 'demo'], env);
  const url = await restarted.printed(RUNNING);
  const messages = await apiOf(url, leon.accessToken)(
    'GET',
    `/conversations/${conversationId}/messages`,
  );
  expect(messages.items).toMatchObject([{text: 'Hello'}]);

  const ola = await apiOf(url)('POST', '/demo/session', {persona: 'ola'});
  const {items} = await apiOf(url, ola.accessToken)('GET', '/discover');
  expect(items.map(card => card.displayName).sort()).toEqual(['Hania', 'Jan', 'Leon']);
  expect(await restarted.stop()).toBe(0);
});

test('the demo’s stories play through, and its one-tap members are as they are described', async () => {
  const demo = await startDemo(
    {DATA_DIR: scratchFolder(), PORT: '0', DEMO_MEMBERS: '60'},
    {print() {}},
  );
  onTestFinished(() => demo.stop());
  async function read(persona, path) {
    const {accessToken} = await apiOf(demo.url)('POST', '/demo/session', {persona});
    return apiOf(demo.url, accessToken)('GET', path);
  }

  expect((await read('ola', '/discover')).items[0]).toMatchObject({displayName: 'Jan'});
  expect((await read('jan', '/discover')).items[0]).toMatchObject({displayName: 'Ola'});
  expect((await read('ola', '/discover')).items.some(card => card.newcomer)).toBe(true);
  const {items: jans} = await read('jan', '/conversations?folder=requests');
  expect(jans.map(({partner}) => partner.state)).toContain('under_review');
  expect(await read('ola', '/me')).toMatchObject({entitlement: {tier: 'trial'}});
  expect(await read('ewa', '/me')).toMatchObject({entitlement: {tier: 'free'}});
  expect(await read('piotr', '/me')).toMatchObject({coins: 15});
  expect((await read('moderator', '/moderation/queue')).items).not.toEqual([]);
});
