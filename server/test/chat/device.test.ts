import {expect, test} from 'vitest';
import {blockMember, unblockMember} from '#contract/blocks/endpoints';
import {markRead} from '#contract/chat/endpoints';
import {CONVERSATIONS_PER_PAGE} from '#contract/chat/rules';
import {socketReady} from '#contract/socket/frames';
import {newestFirst} from '../../../src/features/chat/state/thread';
import {accept, conversationsOf, say} from '../support/chat.ts';
import {OFFLINE, openChatApp} from '../support/chatApp.ts';
import {startWorld} from '../support/world.ts';

const NEVER = 3_600_000;

async function olaAndJan() {
  const world = await startWorld();
  const [ola, jan] = [await world.approvedMember('Ola'), await world.approvedMember('Jan')];
  const line = {up: true};
  /** Ola's app without its socket, so that only the test decides when it reads. */
  function open(options = {}) {
    const app = openChatApp(ola, {
      url: world.url,
      network: request => (line.up ? request() : Promise.resolve(OFFLINE)),
      retryDelayMs: () => NEVER,
      ...options,
    });
    app.socket.stop();
    return app;
  }
  return {world, ola, jan, line, open};
}

test('a list whose end was reached offline goes on after reconnecting, and keeps its length', async () => {
  const {world, ola, line, open} = await olaAndJan();
  for (let count = 0; count < 33; count++) {
    const message = await say(await world.approvedMember('Jan'), ola, `Hello ${count}`);
    await accept(ola, message);
    await ola.call(markRead, {params: {id: message.conversationId}, body: {seq: message.seq}});
  }
  const earlier = open();
  await earlier.chat.catchUp();

  line.up = false;
  const app = open({stored: earlier.close()});
  const rows = () => newestFirst(app.store.getState().threads.byPartner).length;
  await app.chat.extendList();
  expect(rows()).toBe(15);

  line.up = true;
  await app.chat.catchUp();
  expect(rows()).toBe(30);
  await app.chat.extendList();
  await app.chat.refreshList();
  expect(rows()).toBe(33);
});

test('an unread conversation beyond the first page is kept on the device too', async () => {
  const {world, ola, jan, line, open} = await olaAndJan();
  await accept(ola, await say(jan, ola, 'One'));
  await say(jan, ola, 'Two');
  world.clock.advance({minutes: 1});
  for (let count = 0; count < CONVERSATIONS_PER_PAGE; count++)
    await say(ola, await world.approvedMember('Jan'), 'Hello');

  const app = open();
  await app.chat.catchUp();
  await expect.poll(() => app.texts(jan)).toEqual(['One', 'Two']);
  line.up = false;
  expect(open({stored: app.close()}).texts(jan)).toEqual(['One', 'Two']);
});

test('unread messages are kept on the device, and none is marked while one is missing', async () => {
  const {ola, jan, line, open} = await olaAndJan();
  for (const text of ['One', 'Two', 'Three']) await say(jan, ola, text);

  // The connection is lost as soon as the list has come.
  const app = open({
    async network(request) {
      const result = line.up ? await request() : OFFLINE;
      if (result.data?.unreadPartnerIds && !app.thread(jan)) line.up = false;
      return result;
    },
  });
  await app.chat.catchUp();
  expect(app.texts(jan)).toEqual(['Three']);
  app.chat.markSeen(jan.id, 3);

  line.up = true;
  await app.chat.catchUp();
  await expect.poll(() => app.texts(jan)).toHaveLength(3);
  line.up = false;
  expect(open({stored: app.close()}).texts(jan)).toEqual(['One', 'Two', 'Three']);
  expect(await conversationsOf(ola)).toMatchObject([{unread: 3, readSeq: 0}]);
});

test('a new message does not overtake those that were not sent', async () => {
  const {jan, line, open} = await olaAndJan();
  const app = open();
  await app.chat.refreshThread(jan.id);
  line.up = false;
  await Promise.all([app.write(jan, 'One'), app.write(jan, 'Two')]);
  expect(app.outbox(jan)).toMatchObject([{status: 'failed'}, {status: 'failed'}]);

  line.up = true;
  await app.write(jan, 'Three');
  expect(app.texts(jan)).toEqual(['One', 'Two', 'Three']);
});

test('an open conversation polls without a socket, and while the partner cannot reply', async () => {
  const {world, ola, jan, open} = await olaAndJan();
  await say(jan, ola, 'One');
  const app = open();
  app.chat.enter(jan.id);
  await app.chat.catchUp();
  await say(jan, ola, 'Two');
  await app.chat.poll();
  expect(app.texts(jan)).toEqual(['One', 'Two']);

  const startTrial = (installTrialStart: Date | null) =>
    world.db.updateTable('users').set({installTrialStart}).where('id', '=', jan.id).execute();
  await startTrial(null);
  app.socket.start();
  await new Promise(resolve => app.socket.on(socketReady, resolve));
  await app.chat.catchUp();
  expect(app.thread(jan)?.partnerCanReply).toBe(false);
  await startTrial(world.clock.now());
  await app.chat.poll();
  expect(app.thread(jan)?.partnerCanReply).toBe(true);

  await jan.call(blockMember, {params: {userId: ola.id}});
  await expect.poll(() => app.thread(jan)?.partner.state).toBe('unavailable');
  await app.write(jan, 'Hello?');
  const setback = () => app.store.getState().live.setbacks[jan.id]?.code;
  expect(setback()).toBe('unavailable');
  await jan.call(unblockMember, {params: {userId: ola.id}});
  await expect.poll(() => app.thread(jan)?.partner.displayName).toBe('Jan');
  await expect.poll(setback).toBeUndefined();
});
