import {likeMember} from '#contract/likes/endpoints';
import {seededRandom} from '../../../bench/support/random.ts';
import {backoffMs} from '../../../src/services/socket/backoff';
import {startChatApp, type ChatApp} from '../support/chatApp.ts';
import {signInByMail} from './device.ts';
import {ERRANDS} from './errands.ts';
import {join, type Member} from './member.ts';
import {count, pause, type Run} from './run.ts';
import {MODERATOR} from './site.ts';

const REGULARS = ['Ada', 'Borys', 'Celina', 'Damian', 'Ewa', 'Filip', 'Greta', 'Hubert'];
const NEWCOMERS_MAX = 200;

/** A member with the app open, who talks to the two beside them in a ring. */
export interface Regular extends Member {
  app: ChatApp;
  neighbours: Member[];
}

export interface Crowd {
  regulars: Regular[];
  /** The regulars, and those who join while the faults go on. */
  members: Member[];
}

function openApp(run: Run, member: Member, socketUrl: string): ChatApp {
  const {balancer, tencent, mishaps} = run.site;
  // The app expects no token, not an exception, once the round is over.
  const accessToken = () => member.accessToken().catch(() => undefined);
  const app = startChatApp(
    {accessToken},
    {
      url: balancer.url,
      socketUrl,
      tencent,
      retryDelayMs: backoffMs,
      async network(request) {
        const result = await request();
        if (result.error?.status === 500) mishaps.push('A call of the chat answered 500.');
        return result;
      },
    },
  );
  run.signal.addEventListener('abort', () => app.close());
  return app;
}

export async function gatherCrowd(run: Run, seed: number): Promise<Crowd> {
  const moderator = await signInByMail(run, MODERATOR);
  const members = await Promise.all(
    REGULARS.map((name, place) => join(run, moderator, name, seed * 1000 + place)),
  );
  const neighboursAt = (place: number) => [
    members[(place + 1) % members.length],
    members.at(place - 1),
  ];
  // As matches, neighbours can write to each other without waiting for a reply.
  for (const [place, member] of members.entries()) {
    for (const {id} of neighboursAt(place))
      await member.call(likeMember, {params: {userId: id}, body: {}});
  }
  const regulars = members.map((member, place) => {
    // Half of the sockets are on the server that is killed, and return to it.
    const app = openApp(run, member, run.site.origins[place % 2]);
    const neighbours = neighboursAt(place);
    for (const {id} of neighbours) app.chat.enter(id);
    return Object.assign(member, {app, neighbours});
  });
  return {regulars, members};
}

/** The app never sends again unasked, so this taps Send or Retry for as long as it offers them. */
async function say(run: Run, {app, sent}: Regular, partner: Member, text: string) {
  await app.write(partner, text);
  for (;;) {
    const hasFailed = app.outbox(partner).some(({status}) => status === 'failed');
    if (!hasFailed && !app.draft(partner)) break;
    count(run.figures.observed, 'messages sent again');
    await pause(run, 500);
    await (hasFailed ? app.chat.retry(partner.id) : app.chat.send(partner.id));
  }
  sent.set(partner.id, [...(sent.get(partner.id) ?? []), text]);
  count(run.figures.acknowledged, 'messages');
}

/** Keeps everyone busy until the round winds down. */
export async function applyLoad(run: Run, {regulars, members}: Crowd, seed: number): Promise<void> {
  async function repeat(everyMs: number, step: (turn: number) => Promise<unknown>, max = Infinity) {
    for (let turn = 0; turn < max && !run.windingDown; turn++) {
      await Promise.all([step(turn), pause(run, everyMs)]);
    }
  }

  async function welcome(turn: number) {
    const own = seed * 1000 + regulars.length + turn;
    members.push(await join(run, regulars[0].moderator, 'Nina', own));
  }

  await Promise.all([
    repeat(1500, welcome, NEWCOMERS_MAX),
    ...regulars.flatMap((member, place) => {
      const {name, neighbours, random} = member;
      const whim = seededRandom(-(seed * 1000 + place));
      return [
        repeat(whim.between(600, 1000), turn =>
          say(run, member, neighbours[whim.between(0, 1)], `Line ${turn} from ${name}`),
        ),
        repeat(whim.between(400, 800), () => random.pick(ERRANDS)(run, member, neighbours[0])),
      ];
    }),
  ]);
}
