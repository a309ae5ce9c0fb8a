import {compareIds, idString, idWords, type IdWords} from './ids.ts';
import type {ColumnTable} from './columnTable.ts';

/** A member's place in a list: by rank, highest first, and then by id. */
export interface Position {
  rank: number;
  userId: string;
}

export interface Leader extends Position {
  incognito: boolean;
}

interface Place {
  rank: number;
  id: IdWords;
}

export interface Window {
  /** The last position of the previous page. */
  after: Position | null;
  /** The incognito do not count towards it. */
  limit: number;
}

/** The best members offered so far that fall inside the window. */
export class Leaders {
  /** A lower rank than this can no longer get in. */
  floor = 0;
  readonly #entries: (Place & {incognito: boolean})[] = [];
  readonly #viewer: IdWords;
  readonly #after: Place | null;
  /** How many more members who are not incognito would fill the window. */
  #room: number;

  constructor(viewerId: string, {after, limit}: Window) {
    this.#viewer = idWords(viewerId);
    this.#after = after && {rank: after.rank, id: idWords(after.userId)};
    this.#room = limit;
  }

  get inOrder(): Leader[] {
    return this.#entries.map(({rank, id, incognito}) => ({rank, userId: idString(id), incognito}));
  }

  offer(rank: number, table: ColumnTable, row: number): void {
    const after = this.#after;
    if (rank < this.floor || (after && rank > after.rank)) return;
    const offered = {rank, id: table.id(row), incognito: table.isIncognito(row)};
    if (after && !this.#precedes(after, offered)) return;

    const entries = this.#entries;
    let place = entries.length;
    for (; place > 0 && this.#precedes(offered, entries[place - 1]!); place--) {
      entries[place] = entries[place - 1]!;
    }
    entries[place] = offered;
    if (!offered.incognito) this.#room--;
    if (this.#room > 0) return;
    // A full window ends with the last member who counts.
    while (this.#room < 0 || entries.at(-1)!.incognito) {
      if (!entries.pop()!.incognito) this.#room++;
    }
    this.floor = entries.at(-1)!.rank;
  }

  /** Ties are in order of id, ids above the viewer's first, so no id wins them for everyone. */
  #precedes(a: Place, b: Place): boolean {
    if (a.rank !== b.rank) return a.rank > b.rank;
    const aWraps = compareIds(a.id, this.#viewer) < 0;
    const bWraps = compareIds(b.id, this.#viewer) < 0;
    return aWraps === bWraps ? compareIds(a.id, b.id) < 0 : bWraps;
  }
}
