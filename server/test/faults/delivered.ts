import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'kysely';
import {meChanged} from '#contract/account/me';
import {MESSAGES_PER_PAGE} from '#contract/chat/rules';
import {features} from '../../src/features/index.ts';
import {publishEach} from '../../src/services/events.ts';
import {compare, forEach, hide, type Invariant, type Scene} from './invariant.ts';

const EVENT_WITHIN_MS = 1000;
const QUEUES = features.flatMap(({jobs = []}) =>
  jobs.filter(job => !job.cron).map(job => job.name),
);

const queue: Invariant = {
  name: 'No job is left waiting, stuck or given up',
  async check({db}) {
    const {rows} = await sql<{line: string}>`
      select count(*) || ' of ' || name || ' ' || state as line from pgboss.job
      where name = any(${QUEUES}) and state <> 'completed' group by name, state`.execute(db);
    return rows.map(row => row.line);
  },
  sabotages: {
    'a stuck job': ({db}) => sql`insert into pgboss.job (name) values (${QUEUES[0]})`.execute(db),
  },
};

/** For each thing that is delivered at least once, how many more arrived than were owed. */
export function surpluses({site, regulars}: Scene): {kind: string; to: string; surplus: number}[] {
  return regulars.flatMap(({id, name, email, neighbours, decisions}) => {
    const mails = site.smtp.received.filter(({to, text}) => to === email && /\/notices/.test(text));
    const rejections = decisions.filter(decision => decision === 'profile_rejected');
    const pushes = site.firebase
      .sentencesFor(id)
      .filter(line => line.includes('sent you a message'));
    const received = neighbours.flatMap(({sent}) => sent.get(id) ?? []);
    return [
      {kind: 'mails', to: name, surplus: mails.length - rejections.length},
      {kind: 'pushes', to: name, surplus: pushes.length - received.length},
    ];
  });
}

const mailAndPush: Invariant = {
  name: 'Each rejection that still stands was mailed, and each message pushed',
  async check(scene) {
    // A mail that an outage delayed is dropped once its rejection has been withdrawn.
    const withdrawn = await scene.db
      .selectFrom('notices')
      .select('userId')
      .where('kind', '=', 'profile_rejected')
      .where('withdrawnAt', 'is not', null)
      .execute();
    const excused = (name: string) => {
      const {id} = scene.regulars.find(one => one.name === name)!;
      return withdrawn.filter(({userId}) => userId === id).length;
    };
    return surpluses(scene)
      .filter(({kind, to, surplus}) => surplus + (kind === 'mails' ? excused(to) : 0) < 0)
      .map(({kind, to, surplus}) => `${to} lacks ${-surplus} ${kind}`);
  },
  sabotages: {'lost pushes': ({site}) => hide(site.firebase.delivered, () => true)},
};

const google: Invariant = {
  name: 'Google Play was told of each delivered purchase',
  check: ({regulars}) =>
    regulars
      .filter(({settledWithGoogle}) => !settledWithGoogle.every(isSettled => isSettled()))
      .map(({name}) => `A purchase of ${name}'s would be refunded`),
  sabotages: {
    'an unsettled purchase': ({regulars: [{settledWithGoogle}]}) => {
      settledWithGoogle.push(() => false);
      return () => settledWithGoogle.pop();
    },
  },
};

export const TENCENT: Invariant = {
  name: 'Tencent carried each message',
  async check({db, site}) {
    const carried = new Set(site.tencent.carried.map(one => JSON.parse(one.CloudCustomData).id));
    const messages = await db.selectFrom('messages').select('id').execute();
    return messages.filter(({id}) => !carried.has(id)).map(({id}) => `Message ${id} was not`);
  },
  sabotages: {
    'a lost relay': ({site: {tencent}}) => {
      const [{CloudCustomData}] = tencent.carried;
      return hide(tencent.carried, one => one.CloudCustomData === CloudCustomData);
    },
  },
};

const apps: Invariant = {
  name: 'Each app has caught up by itself',
  check: ({db, regulars}) =>
    forEach(regulars, ({id, name, app, neighbours}) =>
      forEach(neighbours, async partner => {
        const stored = await db
          .selectFrom('messages')
          .innerJoin('conversationSides as side', 'side.id', 'conversationId')
          .select('messages.id')
          .where('userId', '=', id)
          .where('partnerId', '=', partner.id)
          .orderBy('seq')
          .execute();
        const shown = app.thread(partner)?.messages ?? [];
        const newest = stored.slice(-Math.max(shown.length, MESSAGES_PER_PAGE));
        return compare(
          `${name}'s screen with ${partner.name}`,
          [...shown, ...app.outbox(partner)].map(message => message.id ?? message.status),
          newest.map(message => message.id),
        );
      }),
    ),
  sabotages: {
    'a message that no app has': ({db}) =>
      sql`update messages set id = gen_random_uuid() from conversations
        where conversations.id = conversation_id and seq = last_seq`.execute(db),
  },
};

const sockets: Invariant = {
  name: 'Each socket has reconnected by itself and hears events',
  async check({site, regulars}) {
    const deaf = new Set(regulars);
    const stops = regulars.map(one => one.app.socket.on(meChanged, () => deaf.delete(one)));
    const ids = regulars.map(({id}) => id);
    await publishEach(site.db, meChanged, [{to: ids, data: {}}]);
    for (let waited = 0; deaf.size > 0 && waited < EVENT_WITHIN_MS; waited += 20) await sleep(20);
    for (const stop of stops) stop();
    return [...deaf].map(({name}) => `${name} heard nothing`);
  },
  sabotages: {
    'a closed socket': ({regulars: [{app}]}) => {
      app.socket.stop();
      return () => app.socket.start();
    },
  },
};

/** What must have reached the outside services and the apps. */
export const DELIVERED = [queue, mailAndPush, google, apps, sockets];
