import {EventEmitter} from 'node:events';
import {sql, type RawBuilder} from 'kysely';
import type {EventFrame, ServerEvent} from '#contract/common/event';
import type {Database, Db} from './database/database.ts';
import {pipelined} from './database/pipelined.ts';

/** The payload on this channel is JSON of `{to: userIds, frame: {type, data}}`, under 8,000 bytes. */
export const EVENT_CHANNEL = 'member_events';
/** So many ids fit in one payload. */
const RECIPIENTS_PER_PAYLOAD = 150;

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
  subscribe(userId: string, listener: (frame: EventFrame) => void): () => void;
  /** Called after the database connection came back; events in between were missed. */
  onGap(listener: () => void): void;
}

function payloadOf<Data>(event: ServerEvent<Data>, {to, data}: Addressed<Data>): string {
  const frame: EventFrame = {type: event.type, data: event.data.parse(data)};
  return JSON.stringify({to, frame});
}

async function publishEach<Data>(db: Db, event: ServerEvent<Data>, all: Addressed<Data>[]) {
  const payloads = [];
  for (const {to, data} of all) {
    for (let start = 0; start < to.length; start += RECIPIENTS_PER_PAYLOAD) {
      payloads.push(payloadOf(event, {to: to.slice(start, start + RECIPIENTS_PER_PAYLOAD), data}));
    }
  }
  if (payloads.length === 0) return;
  const notify = sql`select pg_notify(${EVENT_CHANNEL}, unnest(${payloads}::text[]))`;
  await pipelined(db, notify.compile(db));
}

/** `publish` as an expression, to share one round trip with other work. */
export function publication<Data>(
  to: string[],
  event: ServerEvent<Data>,
  data: Data,
): RawBuilder<unknown> {
  return sql`pg_notify(${EVENT_CHANNEL}, ${payloadOf(event, {to, data})})`;
}

export async function startEvents(database: Database): Promise<Events & {stop(): Promise<void>}> {
  const emitter = new EventEmitter().setMaxListeners(0);
  const gap = Symbol('gap');

  const stop = await database.listen(
    EVENT_CHANNEL,
    payload => {
      const {to, frame} = JSON.parse(payload) as {to: string[]; frame: EventFrame};
      for (const userId of to) emitter.emit(userId, frame);
    },
    () => emitter.emit(gap),
  );

  return {
    stop,
    publishEach,
    publish: (db, to, event, data) => publishEach(db, event, [{to, data}]),
    subscribe(userId, listener) {
      emitter.on(userId, listener);
      return () => emitter.off(userId, listener);
    },
    onGap(listener) {
      emitter.on(gap, listener);
    },
  };
}
