import {sql} from 'kysely';
import {seededRandom, weighted, type Random} from '../../../bench/support/random.ts';
import {crashPostgres} from './crashPostgres.ts';
import type {Outage} from './gate.ts';
import type {Crowd} from './load.ts';
import {count, pause, until, type Run} from './run.ts';

/** Writes whose answer is dropped as their server dies, so that they are repeated after a commit. */
const WRITES = [/\/messages$/, /\/purchases\/verify$/, /\/(approve|reject)$/, /\/dates$/];
const AMBUSH_MS = 4000;
/** Long enough for its jobs to be given to the other server, so that they run twice. */
const FREEZE_MS = 25_000;
/** A hang outlasts the longest timeout that a server gives an outside service. */
const OUTAGE_MS: Record<Outage, number> = {resets: 2000, hangs: 16_000};

export interface FaultPlan {
  seed: number;
  kills: number;
  /** Leaves out the hangs and the freeze, which take most of the time. */
  short: boolean;
}

/** One kill in five comes unaimed, at whatever the server happens to be doing. */
async function killServer(run: Run, turn: number, isLast: boolean) {
  const {origins, balancer, kill} = run.site;
  const write = WRITES[turn % (WRITES.length + 1)];
  const aimed = write && (await balancer.dropAnswer(origins[0], write, AMBUSH_MS));
  // Nothing follows the last kill, so no later message can repair what an app missed in it.
  if (isLast) run.windingDown = true;
  await kill(origins[0]);
  count(run.figures.faults, 'kills');
  if (aimed) count(run.figures.faults, 'kills between commit and answer');
  await run.site.start(origins[0]);
}

/** Like a machine that drops off the network and comes back, with its transactions still open. */
async function freezeServer(run: Run) {
  const {origins, signal, db, mishaps} = run.site;
  const openTransactions = async () => {
    const {rows} = await sql`select from pg_stat_activity
      where state = 'idle in transaction' and backend_xid is not null
        and state_change < now() - interval '200 milliseconds'`.execute(db);
    return rows.length;
  };
  // Tries until it is caught holding locks.
  for (; ; await pause(run, 100)) {
    signal(origins[0], 'SIGSTOP');
    await pause(run, 400);
    if ((await openTransactions()) > 0) break;
    signal(origins[0], 'SIGCONT');
  }
  await pause(run, FREEZE_MS);
  if ((await openTransactions()) > 0) mishaps.push('A frozen server kept its locks.');
  signal(origins[0], 'SIGCONT');
  count(run.figures.faults, 'freezes');
}

async function restartPostgres(run: Run) {
  await run.site.postgres.restart('fast');
  count(run.figures.faults, 'PostgreSQL restarts');
}

async function takeAway(run: Run, name: string, outage: Outage) {
  const {gates, tencent} = run.site;
  const gate = gates[name];
  const setSdkState = (state: 'connected' | 'disconnected') => {
    if (name !== 'Tencent') return;
    tencent.down = state === 'disconnected';
    for (const account of tencent.accounts.keys()) tencent.emit(account, 'netStateChange', {state});
  };

  const before = gate.turnedAway();
  gate.set(outage);
  setSdkState('disconnected');
  // An outage that no call met would prove nothing.
  await Promise.all([pause(run, OUTAGE_MS[outage]), until(run, () => gate.turnedAway() > before)]);
  gate.set(null);
  setSdkState('connected');
  count(run.figures.faults, 'outages');
  count(run.figures.observed, `calls lost to ${name}`, gate.turnedAway() - before);
}

function shuffled<Item>(items: Item[], random: Random): Item[] {
  return random.distinct(
    weighted(items, () => 1),
    items.length,
  );
}

/** Processes fail one after another, and meanwhile the outside services do. */
export async function injectFaults(
  run: Run,
  {regulars}: Crowd,
  {seed, kills, short}: FaultPlan,
): Promise<void> {
  const random = seededRandom(seed);
  const outages: Outage[] = short ? ['resets'] : ['resets', 'hangs'];

  const ofServices = Object.keys(run.site.gates).flatMap(name =>
    outages.map(outage => () => takeAway(run, name, outage)),
  );
  const ofProcesses = [
    ...Array.from({length: kills - 1}, (_, turn) => () => killServer(run, turn + 1, false)),
    () => crashPostgres(run, regulars[0]),
    ...(short ? [] : [() => restartPostgres(run), () => freezeServer(run)]),
  ];
  const tracks = [ofServices, ofProcesses].map(faults =>
    shuffled(faults, random).map(fault => ({fault, lullMs: random.between(200, 1200)})),
  );
  await Promise.all(
    tracks.map(async track => {
      for (const {fault, lullMs} of track) await pause(run, lullMs).then(fault);
    }),
  );
  if (kills > 0) await killServer(run, 0, true);
  run.windingDown = true;
}
