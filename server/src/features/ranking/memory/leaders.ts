import {compareIds, idString, idWords, type IdWords} from './ids.ts';
import type {Sheet} from './sheet.ts';

/** A member's place in a list: by rank, highest first, and then by id. */
export interface Position {
  rank: number;
  userId: string;
}

interface Entry {
  rank: number;
  id: IdWords;
}

export interface Window {
  /** The last position of the previous page. */
  after: Position | null;
  limit: number;
}

/** The best members offered so far that fall inside the window. */
export class Leaders {
  /** A lower rank than this can no longer get in. */
  floor = 0;
  readonly #entries: Entry[] = [];
  readonly #viewer: IdWords;
  readonly #after: Entry | null;
  readonly #limit: number;

  constructor(viewerId: string, {after, limit}: Window) {
    this.#viewer = idWords(viewerId);
    this.#after = after && {rank: after.rank, id: idWords(after.userId)};
    this.#limit = limit;
  }

  get positions(): Position[] {
    return this.#entries.map(({rank, id}) => ({rank, userId: idString(id)}));
  }

  offer(rank: number, sheet: Sheet, row: number): void {
    const after = this.#after;
    if (rank < this.floor || (after && rank > after.rank)) return;
    const offered = {rank, id: sheet.id(row)};
    if (after && !this.#precedes(after, offered)) return;

    const entries = this.#entries;
    let place = entries.length;
    for (; place > 0 && this.#precedes(offered, entries[place - 1]!); place--) {
      entries[place] = entries[place - 1]!;
    }
    entries[place] = offered;
    if (entries.length > this.#limit) entries.pop();
    if (entries.length === this.#limit) this.floor = entries[this.#limit - 1]!.rank;
  }

  /** Ties go round the ring of ids from the viewer's own, so no id wins them for everyone. */
  #precedes(a: Entry, b: Entry): boolean {
    if (a.rank !== b.rank) return a.rank > b.rank;
    const aWraps = compareIds(a.id, this.#viewer) < 0;
    const bWraps = compareIds(b.id, this.#viewer) < 0;
    return aWraps === bWraps ? compareIds(a.id, b.id) < 0 : bWraps;
  }
}
