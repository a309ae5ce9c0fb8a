import {EventEmitter} from 'node:events';
import {deflateSync, inflateSync} from 'node:zlib';
import {sql, type Expression} from 'kysely';
import {jsonBuildObject} from 'kysely/helpers/postgres';
import {LRUCache} from 'lru-cache';
import type {EventFrame, ServerEvent} from '#contract/common/event';
import type {Database, Db} from './database/database.ts';

/** The payload on this channel is JSON of `{to: userIds, frame}`, deflated if it would not fit. */
const EVENT_CHANNEL = 'member_events';
const PAYLOAD_BYTES = 8000;
/** So many ids fit in one payload. */
const RECIPIENTS_PER_PAYLOAD = 150;
const RECIPIENTS_REMEMBERED = 10_000;
/** Older answers are read again in any case, since the clock changes them without an event. */
const MOST_QUIET_MS = 30_000;

/** A query for members' ids. */
type Audience = Expression<{id: string}>;

interface Addressed<Data> {
  to: string[];
  data: Data;
}

/** Tells members' open apps what happened, on whichever server they are connected to. */
export interface Events {
  /** Inside a transaction, the event leaves only if and when it commits. */
  publish<Data>(db: Db, userIds: string[], event: ServerEvent<Data>, data: Data): Promise<void>;
  /** Many events of one type, in one statement. */
  publishEach<Data>(db: Db, event: ServerEvent<Data>, all: Addressed<Data>[]): Promise<void>;
  /** To any number of members, whose ids never leave the database before the commit. */
  publishToMany<Data>(
    db: Db,
    audience: Audience,
    event: ServerEvent<Data>,
    data: Data,
  ): Promise<void>;
  subscribe(userId: string, listener: (frame: EventFrame) => void): () => void;
  /** For how long this server can vouch that the member has had no event. */
  quietMs(userId: string): number;
  /** Called after the database connection came back; events in between were missed. */
  onGap(listener: () => void): void;
}

function frameOf<Data>(event: ServerEvent<Data>, data: Data): EventFrame {
  return {type: event.type, data: event.data.parse(data), changes: event.changes};
}

function payloadOf<Data>(event: ServerEvent<Data>, {to, data}: Addressed<Data>): string {
  const json = JSON.stringify({to, frame: frameOf(event, data)});
  return Buffer.byteLength(json) < PAYLOAD_BYTES ? json : deflateSync(json).toString('base64');
}

function jsonOf(payload: string): string {
  return payload.startsWith('{') ? payload : inflateSync(Buffer.from(payload, 'base64')).toString();
}

export async function publishEach<Data>(
  db: Db,
  event: ServerEvent<Data>,
  all: Addressed<Data>[],
): Promise<void> {
  const payloads = all.map(one => payloadOf(event, one));
  const notify = sql`select pg_notify(${EVENT_CHANNEL}, unnest(${payloads}::text[]))`;
  await notify.execute(db);
}

async function publishToMany<Data>(
  db: Db,
  audience: Audience,
  event: ServerEvent<Data>,
  data: Data,
) {
  const frame = JSON.stringify(frameOf(event, data));
  const payload = jsonBuildObject({to: sql`json_agg(id)`, frame: sql`${frame}::text::json`});
  const notify = sql`
    select pg_notify(${EVENT_CHANNEL}, ${payload}::text)
    from (
      select id, (row_number() over () - 1) / ${sql.lit(RECIPIENTS_PER_PAYLOAD)} as part
      from ${audience} as audience) as numbered
    group by part`;
  await notify.execute(db);
}

export async function startEvents(database: Database): Promise<Events & {stop(): Promise<void>}> {
  const emitter = new EventEmitter().setMaxListeners(0);
  const gap = Symbol('gap');
  // Of events before this moment, the server heard nothing or has forgotten whose they were.
  let knownSince = Infinity;
  const lastEventAt = new LRUCache<string, number>({
    max: RECIPIENTS_REMEMBERED,
    noDisposeOnSet: true,
    dispose: at => void (knownSince = Math.max(knownSince, at)),
  });

  const stop = await database.listen(
    EVENT_CHANNEL,
    payload => {
      const {to, frame} = JSON.parse(jsonOf(payload)) as {to: string[]; frame: EventFrame};
      for (const userId of to) {
        lastEventAt.set(userId, performance.now());
        emitter.emit(userId, frame);
      }
    },
    () => {
      knownSince = performance.now();
      emitter.emit(gap);
    },
  );
  knownSince = performance.now();

  return {
    stop,
    publishEach,
    publishToMany,
    publish: (db, to, event, data) => publishEach(db, event, [{to, data}]),
    subscribe(userId, listener) {
      emitter.on(userId, listener);
      return () => emitter.off(userId, listener);
    },
    quietMs(userId) {
      const since = Math.max(knownSince, lastEventAt.peek(userId) ?? 0);
      return Math.min(Math.floor(performance.now() - since), MOST_QUIET_MS);
    },
    onGap(listener) {
      emitter.on(gap, listener);
    },
  };
}
