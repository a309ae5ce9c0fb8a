import * as z from 'zod';
import {API_PREFIX} from '../common/endpoint.ts';
import {serverEvent} from '../common/event.ts';
import {id} from '../common/schemas.ts';

export const SOCKET_PATH = `${API_PREFIX}/socket`;
export const MAX_FRAME_BYTES = 2048;

/** An app pings this often, and either side gives up on a peer that stays silent much longer. */
export const PING_EVERY_MS = 25_000;

/** The token travels in a frame because URLs end up in logs. A later one renews the socket. */
export const clientFrame = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('auth'),
    data: z.object({token: z.string(), appVersion: z.string().optional()}),
  }),
  z.object({type: z.literal('ping')}),
  z.object({type: z.literal('typing'), data: z.object({partnerId: id})}),
]);
export type ClientFrame = z.infer<typeof clientFrame>;

const ready = z.object({
  /** The member has had no event for at least this long. */
  quietMs: z.number().optional(),
});
export type SocketReady = z.infer<typeof ready>;

/** Events flow from here on. Whatever happened earlier must be read from the API. */
export const socketReady = serverEvent('socket.ready', ready);

/** Whether an event may have passed unheard since a read began, by the client's own clock. */
export function mayHaveMissed({quietMs = 0}: SocketReady, readAt: number): boolean {
  const age = Date.now() - readAt;
  return age < 0 || age >= quietMs;
}

export const socketPong = serverEvent('socket.pong', z.object({}));

/** The member made a write, perhaps on another device. The frame's `changes` are the write's. */
export const ownWrite = serverEvent(
  'own.write',
  z.object({origin: z.string().optional(), hiddenId: z.string().optional()}),
);

/** Why the server hangs up: 4000 plus the nearest HTTP status. An oversized frame gets 1009. */
export const CLOSE_CODES = {
  malformed_frame: 4400,
  unauthorized: 4401,
  timed_out: 4408,
  suspended: 4423,
  update_required: 4426,
  rate_limited: 4429,
  try_again: 4503,
} as const;
export type CloseReason = keyof typeof CLOSE_CODES;
