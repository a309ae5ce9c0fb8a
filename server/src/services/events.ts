import {EventEmitter} from 'node:events';
import {sql, type RawBuilder} from 'kysely';
import type {EventFrame, ServerEvent} from '#contract/common/event';
import type {Database, Db} from './database/database.ts';

/** The payload on this channel is JSON of `{to: userIds, frame: {type, data}}`, under 8,000 bytes. */
export const EVENT_CHANNEL = 'member_events';

/** Tells members' open apps what happened, on whichever server they are connected to. */
export interface Events {
  /** Inside a transaction, the event leaves only if and when it commits. */
  publish<Data>(db: Db, userIds: string[], event: ServerEvent<Data>, data: Data): Promise<void>;
  subscribe(userId: string, listener: (frame: EventFrame) => void): () => void;
  /** Called after the database connection came back; events in between were missed. */
  onGap(listener: () => void): void;
}

/** `publish` as an expression, to share one round trip with other work. */
export function publication<Data>(
  to: string[],
  event: ServerEvent<Data>,
  data: Data,
): RawBuilder<unknown> {
  const frame: EventFrame = {type: event.type, data: event.data.parse(data)};
  return sql`pg_notify(${EVENT_CHANNEL}, ${JSON.stringify({to, frame})})`;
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
    async publish(db, userIds, event, data) {
      await sql`select ${publication(userIds, event, data)}`.execute(db);
    },
    subscribe(userId, listener) {
      emitter.on(userId, listener);
      return () => emitter.off(userId, listener);
    },
    onGap(listener) {
      emitter.on(gap, listener);
    },
  };
}
