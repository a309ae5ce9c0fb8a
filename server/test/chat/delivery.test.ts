import {randomUUID} from 'node:crypto';
import {describe, expect, onTestFinished, test} from 'vitest';
import {MESSAGES_PER_PAGE} from '#contract/chat/rules';
import {socketReady} from '#contract/socket/frames';
import {DAY_MS} from '#contract/common/calendar';
import {proposeDate} from '#contract/dates/endpoints';
import {blockMember} from '#contract/blocks/endpoints';
import {closedBy, isYourTurn, unreadCount} from '../../../src/features/chat/state/thread';
import {unreadConversations} from '../../../src/features/chat/state/threadsSlice';
import type {Actor} from '../../inProcess/actor.ts';
import {TencentStandIn} from '../stand-ins/tencent.ts';
import {pairUp, say} from '../support/chat.ts';
import {OFFLINE, openChatApp, type ChatAppOptions} from '../support/chatApp.ts';
import {startWorld} from '../support/world.ts';

describe.each(['our socket', 'Tencent Cloud Chat'])('delivered by %s', adapter => {
  async function start() {
    const tencent = adapter === 'our socket' ? undefined : new TencentStandIn();
    const world = await startWorld({env: await tencent?.start()});
    onTestFinished(() => tencent?.stop());
    const [ola, jan] = [await world.approvedMember('Ola'), await world.approvedMember('Jan')];
    await pairUp(ola, jan);

    /** Resolves once it has caught up, so that anything later can only come by delivery. */
    async function open(member: Actor, options: Partial<ChatAppOptions> = {}) {
      const app = openChatApp(member, {url: world.url, tencent, ...options});
      await new Promise(resolve => app.socket.on(socketReady, resolve));
      const listening = () =>
        tencent?.accounts.get(member.id.replaceAll('-', ''))?.devices.size ?? 1;
      await expect.poll(listening, {timeout: 10_000}).toBeGreaterThan(0);
      await app.chat.catchUp();
      return app;
    }
    const soon = <Value>(read: () => Value) =>
      expect.poll(() => world.drainJobs().then(read), {timeout: 10_000, interval: 20});
    return {world, ola, jan, open, soon};
  }

  test('a conversation is live on every device of both members', async () => {
    const {world, ola, jan, open, soon} = await start();
    const [phone, laptop, jans] = [
      await open(ola),
      await open(await ola.signInAgain()),
      await open(jan),
    ];
    const jansTablet = await open(await jan.signInAgain());
    const badgeOf = (app: typeof phone) => unreadConversations(app.store.getState().threads);

    await phone.write(jan, 'Hello');
    await soon(() => jans.texts(ola)).toEqual(['Hello']);
    await soon(() => laptop.texts(jan)).toEqual(['Hello']);
    await soon(() => [badgeOf(jans), badgeOf(jansTablet), badgeOf(laptop)]).toEqual([1, 1, 0]);
    expect(isYourTurn(jans.thread(ola)!)).toBe(true);
    expect(isYourTurn(laptop.thread(jan)!)).toBe(false);
    expect(laptop.thread(jan)?.conversation?.partnerReadSeq).toBe(0);

    jans.chat.markSeen(ola.id, 1);
    await soon(() => laptop.thread(jan)?.conversation?.partnerReadSeq).toBe(1);
    await soon(() => badgeOf(jansTablet)).toBe(0);

    jans.chat.type(ola.id, 'Hi');
    await soon(() => phone.store.getState().live.typing).toEqual({[jan.id]: 1});
    await jans.chat.send(ola.id);
    const startsAt = new Date(world.clock.now().getTime() + DAY_MS).toISOString();
    await jan.call(proposeDate, {
      body: {recipientId: ola.id, clientId: randomUUID(), startsAt, place: 'The tea room'},
    });
    await soon(() => phone.texts(jan)).toEqual(['Hello', 'Hi', 'date']);
    expect(unreadCount(phone.thread(jan)!)).toBe(2);
    expect(phone.store.getState().live.typing).toEqual({});

    await phone.chat.setClosed(jan.id, true);
    await soon(() => closedBy(jans.thread(ola)!)).toBe(ola.id);
    await jans.write(ola, 'Please?');
    expect(jans.store.getState().live.setbacks[ola.id]?.code).toBe('conversation_closed');
    expect([jans.draft(ola), jans.outbox(ola)]).toEqual(['Please?', []]);

    await ola.call(blockMember, {params: {userId: jan.id}});
    await soon(() => jans.thread(ola)?.partner).toMatchObject({
      state: 'unavailable',
      displayName: null,
    });
    await soon(() => laptop.thread(jan)?.listed).toBe(false);
  });

  test('an app that was away catches up, and a send whose answer was lost is not doubled', async () => {
    const {ola, jan, open, soon} = await start();
    await say(ola, jan, '1');
    const stored = (await open(jan)).close();
    const all = Array.from({length: MESSAGES_PER_PAGE + 5}, (_, index) => String(index + 1));
    for (const text of all.slice(1)) await say(ola, jan, text);

    let losing = false;
    const jans = await open(jan, {
      stored,
      network: request => request().then(result => (losing ? OFFLINE : result)),
    });
    await soon(() => jans.texts(ola)).toEqual(all);
    expect(unreadCount(jans.thread(ola)!)).toBe(all.length);

    jans.socket.stop();
    losing = true;
    await jans.write(ola, 'Did it go?');
    expect(jans.draft(ola)).toBe('Did it go?');
    losing = false;
    jans.socket.start();
    await soon(() => jans.texts(ola)).toEqual([...all, 'Did it go?']);
    expect(jans.draft(ola)).toBeUndefined();
  });
});
