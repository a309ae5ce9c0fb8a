import {setMaxListeners} from 'node:events';
import {sql} from 'kysely';
import {DELIVERED, surpluses, TENCENT} from './delivered.ts';
import {injectFaults, type FaultPlan} from './faults.ts';
import type {Invariant, Scene} from './invariant.ts';
import {applyLoad, gatherCrowd} from './load.ts';
import type {Delivery} from './outside.ts';
import {count, pause, type Run} from './run.ts';
import {startSite} from './site.ts';
import {STORED} from './stored.ts';

const RECOVERY_MS = 120_000;
const LOAD_MS = {base: 360_000, perKill: 30_000};

/** Waits for the members to finish, and then for the queue and the apps. */
async function recover(run: Run, scene: Scene, load: Promise<void>) {
  const deadline = Date.now() + RECOVERY_MS;
  const isStuck = await Promise.race([load, pause(run, RECOVERY_MS).then(() => true)]);
  if (isStuck) run.site.mishaps.push('A member could not finish what they were doing.');
  for (const {check} of DELIVERED) {
    while ((await check(scene)).length > 0 && Date.now() < deadline) await pause(run, 250);
  }
}

/** An invariant that holds is then sabotaged, and counts as broken if its check does not notice. */
async function judge(run: Run, scene: Scene, {check, sabotages}: Invariant): Promise<string[]> {
  const breaches = await check(scene);
  if (breaches.length > 0) return breaches;

  for (const [name, sabotage] of Object.entries(sabotages)) {
    const db = await scene.db.startTransaction().execute();
    try {
      // Lifts the triggers that guard the ledger and the audit log.
      await sql`set local session_replication_role = replica`.execute(db);
      const undo = await sabotage({...scene, db});
      if ((await check({...scene, db})).length > 0)
        count(run.figures.observed, 'sabotages noticed');
      else breaches.push(`The check did not notice ${name}.`);
      if (typeof undo === 'function') undo();
    } finally {
      await db.rollback().execute();
    }
  }
  return breaches;
}

/** Starts a site, loads it, breaks it, lets it recover, and holds it to what it acknowledged. */
export async function runRound(plan: FaultPlan & {delivery: Delivery}) {
  const {seed, kills, delivery} = plan;
  await using stack = new AsyncDisposableStack();
  const ending = new AbortController();
  const interrupt = (cause: unknown) => ending.abort(cause);
  // However the round ends, PostgreSQL and the other processes must be stopped.
  for (const event of ['SIGINT', 'SIGTERM', 'uncaughtException']) {
    process.on(event, interrupt);
    stack.defer(() => void process.off(event, interrupt));
  }
  const limit = AbortSignal.timeout(LOAD_MS.base + kills * LOAD_MS.perKill + RECOVERY_MS);
  const signal = AbortSignal.any([ending.signal, limit]);
  setMaxListeners(0, signal);

  const seconds: Record<string, number> = {};
  async function phase<Result>(name: string, work: Promise<Result>): Promise<Result> {
    const start = performance.now();
    const result = await work;
    seconds[name] = Math.round((performance.now() - start) / 1000);
    return result;
  }

  const site = await phase('starting', startSite(stack, delivery, seed));
  stack.defer(() => ending.abort());
  const figures = {faults: {}, acknowledged: {}, observed: {}};
  const run: Run = {site, signal, windingDown: false, figures};
  const invariants: Record<string, string[]> = {};

  try {
    const crowd = await phase('joining', gatherCrowd(run, seed));
    const scene = {...crowd, site, db: site.db};
    const load = applyLoad(run, crowd, seed);
    const faults = injectFaults(run, crowd, plan);
    // A member who is wrongly refused ends the round at once.
    await phase('faults', Promise.race([faults, load.then(() => faults)]));
    await phase('recovering', recover(run, scene, load));
    for (const {kind, surplus} of surpluses(scene)) {
      count(figures.observed, `${kind} repeated`, Math.max(0, surplus));
    }
    for (const invariant of [...STORED, ...(site.tencent ? [TENCENT] : []), ...DELIVERED]) {
      invariants[invariant.name] = await judge(run, scene, invariant);
    }
  } catch (error) {
    site.mishaps.push(`The round did not finish: ${signal.reason ?? error.stack}`);
  }
  invariants['Nothing crashed, hung, answered 500 or was wrongly refused'] = [
    ...new Set(site.mishaps),
  ];
  return {delivery, seconds, ...figures, invariants};
}
