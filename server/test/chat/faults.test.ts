import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {setTimeout as pause} from 'node:timers/promises';
import * as fc from 'fast-check';
import {expect, onTestFinished, test} from 'vitest';
import type {Actor} from '../../inProcess/actor.ts';
import {conversationsOf, historyOf, pairUp, say} from '../support/chat.ts';
import {OFFLINE, openChatApp, type ChatApp, type ChatAppOptions} from '../support/chatApp.ts';
import {startWorld} from '../support/world.ts';

const FATES = [
  'fine',
  'fine',
  'fine',
  'slow',
  'lost',
  'answer lost',
  'lands late',
  'doubled',
] as const;
const MISHAPS = ['cut sockets', 'swallow frames', 'restart app'] as const;
const STEPS = 150;
const PATIENCE = {timeout: 60_000, interval: 20};

/** Carries sockets, and can lose what the server writes before it breaks them. */
async function startWire(url: string) {
  const ends = new Set<Socket>();
  let swallowing = false;
  const server = createServer(near => {
    const far = connect(Number(new URL(url).port), '127.0.0.1');
    for (const end of [near, far]) {
      ends.add(end);
      end.on('error', () => end.destroy());
      end.on('close', () => [near, far].forEach(either => ends.delete(either.destroy())));
    }
    near.pipe(far);
    far.on('data', bytes => swallowing || near.write(bytes));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const cut = () => {
    ends.forEach(end => end.destroy());
    swallowing = false;
  };
  onTestFinished(() => {
    server.close();
    cut();
  });
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    cut,
    swallow: () => (swallowing = true),
  };
}

/** Each request meets the next fate, until the network is healed. */
function faultyNetwork(fates: (typeof FATES)[number][]) {
  const met = new Set<string>();
  const stragglers: Promise<unknown>[] = [];
  let next = 0;
  let healed = false;

  const network: ChatAppOptions['network'] = async request => {
    const fate = healed ? 'fine' : fates[next++ % fates.length]!;
    met.add(fate);
    if (fate === 'lands late') stragglers.push(pause(40).then(request));
    if (fate === 'lost' || fate === 'lands late') return OFFLINE;
    if (fate === 'doubled') stragglers.push(request());
    const result = await request();
    if (fate === 'slow') await pause(40);
    return fate === 'answer lost' ? OFFLINE : result;
  };
  return {network, met, heal: () => ((healed = true), Promise.all(stragglers))};
}

/** Checked after every change of state: what the screen would show at that instant. */
function flawOnScreen(app: ChatApp, partner: Actor): string | null {
  const messages = app.thread(partner)?.messages ?? [];
  const seqs = messages.map(({seq}) => seq);
  if (seqs.some((seq, index) => seq !== seqs[0]! + index)) return `out of order: ${seqs.join()}`;
  const texts = messages.map(({text}) => text);
  return new Set(texts).size < texts.length ? `doubled: ${texts.join()}` : null;
}

const plans = await fc.sample(
  fc.noBias(
    fc.record({
      fates: fc.array(fc.constantFrom(...FATES), {minLength: 200, maxLength: 200}),
      steps: fc.array(
        fc.oneof({weight: 9, arbitrary: fc.constantFrom(0, 1, 2)}, fc.constantFrom(...MISHAPS)),
        {minLength: STEPS, maxLength: STEPS},
      ),
    }),
  ),
  {numRuns: Number(process.env.FAULT_RUNS ?? 2)},
);

test.each(plans)(
  'every message arrives once and in order, whatever fails (plan %#)',
  async ({fates, steps}) => {
    const world = await startWorld();
    const [ola, jan] = [await world.approvedMember('Ola'), await world.approvedMember('Jan')];
    await pairUp(ola, jan);
    const wire = await startWire(world.url);
    const {network, met, heal} = faultyNetwork(fates);
    const flaws: string[] = [];

    function openDevice(member: Actor, partner: Actor, name: string) {
      const start = (stored?: ChatAppOptions['stored']) => {
        const app = openChatApp(member, {url: world.url, socketUrl: wire.url, network, stored});
        app.store.subscribe(() => flaws.push(...[flawOnScreen(app, partner) ?? []].flat()));
        app.chat.enter(partner.id);
        return app;
      };
      const device = {
        name,
        partner,
        app: start(),
        written: [] as string[],
        restart: () => void (device.app = start(device.app.close())),
        /** What a person does first: sends again whatever is shown as not sent. */
        insist() {
          const {app} = device;
          if (app.draft(partner)) void app.chat.send(partner.id);
          else if (app.outbox(partner).some(({status}) => status === 'failed'))
            void app.chat.retry(partner.id);
          else return false;
          return true;
        },
      };
      return device;
    }
    const devices = [
      openDevice(ola, jan, 'phone'),
      openDevice(await ola.signInAgain(), jan, 'laptop'),
      openDevice(jan, ola, 'jan'),
    ];

    let restarted: Promise<void> | undefined;
    for (const [index, step] of steps.entries()) {
      if (index === STEPS / 2) restarted = world.restart();
      if (index === STEPS / 2 + 10) await restarted;
      if (step === 'cut sockets') wire.cut();
      else if (step === 'swallow frames') wire.swallow();
      else if (step === 'restart app') devices[index % devices.length]!.restart();
      else if (!devices[step]!.insist()) {
        const {app, partner, name, written} = devices[step]!;
        written.push(`${name} ${written.length}`);
        void app.write(partner, written.at(-1)!);
      }
      await pause(8);
    }

    await heal();
    wire.cut();
    const unsent = () =>
      devices.filter(device => device.insist() || device.app.outbox(device.partner).length > 0);
    await expect.poll(() => unsent().length, PATIENCE).toBe(0);
    expect(flaws).toEqual([]);

    // No later message will show this gap, so only reconnecting can close it.
    await Promise.all(devices.map(({app}) => app.chat.catchUp()));
    wire.swallow();
    await say(jan, ola, 'The last word');
    wire.cut();

    const [conversation] = await conversationsOf(ola);
    const stored = (await historyOf(ola, conversation!.id)).map(({text}) => text!);
    for (const {app, partner, name, written} of devices) {
      expect(written.length).toBeGreaterThan(10);
      expect(stored.filter(text => text.startsWith(name))).toEqual(written);
      const scrollUp = () => app.chat.loadOlder(partner.id).then(() => app.texts(partner));
      await expect.poll(scrollUp, PATIENCE).toEqual(stored);
    }
    expect(flaws).toEqual([]);
    expect(met).toEqual(new Set(FATES));
  },
);
