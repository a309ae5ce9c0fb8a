import * as z from 'zod';
import type {ErrorKind} from './errors.ts';
import type {Subject} from './subjects.ts';

/**
 * - `public`: anyone.
 * - `anyAccount`: anyone signed in, even while suspended.
 * - `activeAccount`: signed in and not suspended, with or without a profile.
 * - `member`: an active account that has submitted a profile.
 * - `moderator`: an active account with the moderator role.
 */
export type Access = 'public' | 'anyAccount' | 'activeAccount' | 'member' | 'moderator';

interface Read {
  /** The app reloads a cached answer when one of these changes. */
  readonly about: readonly Subject[];
  /** A long list whose order shifts by itself, so that reloading would move it under the reader. */
  readonly ranked?: true;
}

interface Write {
  readonly method: Exclude<Endpoint['method'], 'GET'>;
  /** What each of the caller's devices reloads afterwards. */
  readonly changes: readonly Subject[];
  /** The member in `params.userId` leaves the caller's lists at once. */
  readonly hidesMember?: true;
  /**
   * How a client that got no answer finds out what happened.
   * - `repeat`: the same call again changes nothing more, and is answered alike.
   * - `receipt`: the server keeps the answer under the call's `Idempotency-Key`, and gives it again.
   * - `background`: as `repeat`, and the app sees it through without asking or telling the member.
   */
  readonly ifLost: 'repeat' | 'receipt' | 'background';
}

export interface Endpoint extends Partial<Read>, Partial<Omit<Write, 'method'>> {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`, with parameters in braces: `/members/{userId}`. */
  readonly path: string;
  readonly summary: string;
  readonly access: Access;
  readonly params?: z.ZodObject;
  readonly query?: z.ZodObject;
  readonly body?: z.ZodType;
  /** Takes one multipart `file` instead of a JSON body. */
  readonly upload?: true;
  /** An allow-list: fields that it does not name are never sent. Without it, the answer is 204. */
  readonly response?: z.ZodType;
  /** The media type of a file that is sent instead of JSON. */
  readonly produces?: string;
  /** Refusals beyond those that follow from `access` and from invalid input. */
  readonly errors?: readonly ErrorKind[];
}

export function endpoint<const E extends Endpoint & (Read | Write)>(description: E): E {
  return description;
}

export type InputPart = 'params' | 'query' | 'body';

/** What a client passes: `{params, query, body}`, each only where the endpoint has it. */
export type InputOf<E extends Endpoint> = {
  [Part in keyof E & InputPart]: z.input<E[Part]>;
};

export type OutputOf<E extends Endpoint> = E extends {response: z.ZodType}
  ? z.output<E['response']>
  : undefined;

export const API_PREFIX = '/api';

export const HEADERS = {
  /** A random UUID that stays the same for each try of one write. */
  receiptKey: 'idempotency-key',
  /** A UUID for one running app, by which it knows the news of its own writes. */
  origin: 'x-app-instance',
  /** In every answer, since a device's clock may be wrong. */
  serverTime: 'x-server-time',
} as const;

export function pathOf({path}: Endpoint, params: Record<string, unknown> = {}): string {
  const fill = (_: string, name: string) => encodeURIComponent(String(params[name]));
  return API_PREFIX + path.replace(/\{(\w+)\}/g, fill);
}

export const cursor = z.string().max(600);
export const pageQuery = z.object({cursor: cursor.optional()});

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
