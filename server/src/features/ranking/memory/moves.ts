import type {IdWords} from './ids.ts';

const REMEMBERED = 2048;

/** The members who most lately took or left a slot of one index. */
export class Moves {
  count = 0;
  readonly #latest: IdWords[] = [];

  note(id: IdWords): void {
    this.#latest[this.count++ % REMEMBERED] = id;
  }

  /** Who moved after an earlier count; null if that is too long ago to tell. */
  since(count: number): IdWords[] | null {
    const length = this.count - count;
    if (length > REMEMBERED) return null;
    return Array.from({length}, (_, step) => this.#latest[(count + step) % REMEMBERED]!);
  }
}
