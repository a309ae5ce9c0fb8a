import type {Page} from '#contract/common/endpoint';
import {commonErrors} from '#contract/common/errors';
import {Refusal} from './refusal.ts';
import type {Signer} from './signer.ts';

/**
 * Cursors are signed for one `list` (its name, owner and filters), so an altered or misplaced one
 * is refused and its contents can be trusted. They are readable: put nothing private in them.
 */
function writeCursor(signer: Signer, list: string, position: unknown): string {
  const payload = Buffer.from(JSON.stringify(position)).toString('base64url');
  return `${payload}.${signer.sign('cursor', `${list}\n${payload}`)}`;
}

export function readCursor<Position>(
  signer: Signer,
  list: string,
  cursor: string | undefined,
): Position | undefined {
  if (!cursor) return undefined;
  const [payload = '', signature = '', ...rest] = cursor.split('.');
  if (rest.length > 0 || !signer.verify('cursor', `${list}\n${payload}`, signature)) {
    throw new Refusal(commonErrors.invalid_cursor);
  }
  return JSON.parse(Buffer.from(payload, 'base64url').toString()) as Position;
}

/** Makes a page from a query that asked for one row more than `size`. */
export function toPage<Row>(
  signer: Signer,
  list: string,
  rows: Row[],
  size: number,
  positionOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return {items, nextCursor: last ? writeCursor(signer, list, positionOf(last)) : null};
}

/** A list that is always short, as its one page. */
export function onePage<Item>(items: Item[]): Page<Item> {
  return {items, nextCursor: null};
}
