import {bandOf, type BirthSpan} from './ages.ts';
import {idWords, type IdWords} from './ids.ts';
import {cellOf, townNumber} from './places.ts';
import {Rows, type Listing} from './rows.ts';
import type {Sieve} from './sieve.ts';
import {traitOf, type Traits} from './traits.ts';

/** The members of one gender and one band of birth years in one map cell. */
interface Bucket extends BirthSpan {
  number: number;
  gender: Traits;
  rows: Rows;
}

const SHARDS = 4096;

/** Every listed member, arranged so that a query reads only the buckets that can match. */
export class MemberIndex {
  readonly #buckets: Bucket[] = [];
  readonly #bucketsByCell = new Map<number, Bucket[]>();

  /**
   * Finds a member's bucket at a tenth of the memory that a Map of ids takes. Twelve bits of the
   * id pick a shard, and each entry there joins a bucket's number with twelve more.
   */
  readonly #directory = Array.from({length: SHARDS}, (): number[] => []);

  get size(): number {
    return this.#buckets.reduce((sum, {rows}) => sum + rows.length, 0);
  }

  get bytes(): number {
    const entries = this.#directory.reduce((sum, shard) => sum + shard.length, 0);
    return this.#buckets.reduce((sum, {rows}) => sum + rows.bytes, entries * 8);
  }

  /** The member must not be in the index. */
  add(member: Listing): void {
    const number = this.#bucketNumber(member);
    this.#buckets[number]!.rows.add(member);
    const {shard, tag} = this.#shardOf(idWords(member.userId));
    shard.push(number * SHARDS + tag);
  }

  remove(userId: string): void {
    const found = this.#locate(userId);
    if (!found) return;
    found.rows.remove(found.row);
    found.shard.splice(found.entry, 1);
  }

  find(userId: string): {rows: Rows; row: number} | undefined {
    return this.#locate(userId);
  }

  /** The groups of rows that may hold someone whom the sieve admits. */
  candidates(sieve: Sieve): Rows[] {
    const cells = sieve.reach?.cells;
    const nearby = cells ? [...cells].map(cell => this.#bucketsByCell.get(cell)) : [this.#buckets];
    const found: Rows[] = [];
    for (const buckets of nearby) {
      for (const {gender, earliest, latest, rows} of buckets ?? []) {
        if (sieve.allowsBirth(earliest, latest) && !sieve.refuses(gender)) found.push(rows);
      }
    }
    return found;
  }

  #shardOf([first]: IdWords) {
    return {shard: this.#directory[first >>> 20]!, tag: (first >>> 8) % SHARDS};
  }

  #locate(userId: string) {
    const id = idWords(userId);
    const {shard, tag} = this.#shardOf(id);
    for (let entry = 0; entry < shard.length; entry++) {
      if (shard[entry]! % SHARDS !== tag) continue;
      const {rows} = this.#buckets[Math.floor(shard[entry]! / SHARDS)]!;
      const row = rows.find(id);
      if (row >= 0) return {rows, row, shard, entry};
    }
    return undefined;
  }

  #bucketNumber(member: Listing): number {
    const gender = traitOf('gender', member.gender);
    const {earliest, latest} = bandOf(member.birthDate);
    const cell = cellOf(townNumber(member));
    const neighbours = this.#bucketsByCell.get(cell) ?? [];
    const known = neighbours.find(
      bucket => bucket.gender === gender && bucket.earliest === earliest,
    );
    if (known) return known.number;

    const bucket = {number: this.#buckets.length, gender, earliest, latest, rows: new Rows()};
    this.#buckets.push(bucket);
    this.#bucketsByCell.set(cell, [...neighbours, bucket]);
    return bucket.number;
  }
}
