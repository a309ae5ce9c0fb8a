import {INTERESTS, VALUES} from '#contract/catalogue/ids';
import {SCORED_VIEWS} from '#contract/members/score';
import {birthSpan, dateNumber} from './ages.ts';
import {
  acceptsLanguage,
  doesNotOppose,
  FEW_INTERESTS,
  hasInterest,
  hasInterestAmongFew,
  hasTrait,
  holdsValue,
  OCCUPIED,
  refusesTrait,
  seeksAges,
  speaks,
  WORDS_PER_COLUMN,
  WORDS_PER_TABLE,
} from './columns.ts';
import {DateColumn} from './dateColumn.ts';
import {idWords, type IdWords} from './ids.ts';
import {acceptedBy, ANY_LANGUAGE, spokenBy} from './languages.ts';
import type {Listing} from './listing.ts';
import {townNumber} from './places.ts';
import {allBut, answerTraits, FLAGS, flagTraits, refusedTraits, traitOf} from './traits.ts';

export const ROWS_PER_TABLE = WORDS_PER_COLUMN * 32;
const INCOGNITO = hasTrait(FLAGS.incognito);

/** Sized by the whole catalogue, which no limit on a member's choices can exceed. */
function countsUpTo(most: number) {
  return most < 2 ** 8 ? new Uint8Array(ROWS_PER_TABLE) : new Uint16Array(ROWS_PER_TABLE);
}

/** One number for each member, and for each word one that none of its members exceeds. */
class Times {
  readonly ofRow = new Uint32Array(ROWS_PER_TABLE);
  readonly latestInWord = new Uint32Array(WORDS_PER_COLUMN);

  set(row: number, time: number): void {
    this.ofRow[row] = time;
    this.latestInWord[row >> 5] = Math.max(this.latestInWord[row >> 5]!, time);
  }

  rowsAfter(time: number): number[] {
    const {ofRow, latestInWord} = this;
    const rows = [];
    for (let word = 0; word < latestInWord.length; word++) {
      if (latestInWord[word]! <= time) continue;
      for (let row = word * 32; row < (word + 1) * 32; row++) {
        if (ofRow[row]! > time) rows.push(row);
      }
    }
    return rows;
  }
}

/** A fixed number of rows, each empty or holding a member, stored column by column. */
export class ColumnTable {
  readonly bits = new Int32Array(WORDS_PER_TABLE);
  readonly bornEarliest = new DateColumn();
  readonly bornLatest = new DateColumn();
  readonly activeOn = new DateColumn();
  readonly valueCounts = countsUpTo(VALUES.length);
  readonly interestCounts = countsUpTo(INTERESTS.length);
  readonly towns = new Uint32Array(ROWS_PER_TABLE);
  readonly joinedAt = new Times();
  readonly boostedUntil = new Times();
  readonly #ids = new Int32Array(ROWS_PER_TABLE * 4);

  /** The row must be empty. */
  put(row: number, member: Listing): void {
    const mark = (column: number) => (this.bits[column + (row >> 5)]! |= 1 << row);

    mark(OCCUPIED);
    for (const trait of [...answerTraits(member), ...flagTraits(member)]) mark(hasTrait(trait));
    for (const trait of refusedTraits(member)) mark(refusesTrait(trait));
    for (const column of seeksAges({min: member.ageMin, max: member.ageMax})) mark(column);
    for (const language of spokenBy(member)) mark(speaks(language));
    for (const language of acceptedBy(member) ?? ANY_LANGUAGE) mark(acceptsLanguage(language));
    for (const value of member.values) mark(holdsValue(value));
    for (const interest of member.interests) mark(hasInterest(interest));
    if (member.interests.length <= FEW_INTERESTS) {
      for (const interest of member.interests) mark(hasInterestAmongFew(interest));
    }
    for (const view of SCORED_VIEWS) {
      const answer = member[view];
      const unopposed = answer === null ? allBut(view, [null]) : [traitOf(view, answer)];
      for (const trait of unopposed) mark(doesNotOppose(trait));
    }

    const {earliest, latest} = birthSpan(member);
    this.bornEarliest.set(row, earliest);
    this.bornLatest.set(row, latest);
    this.activeOn.set(row, dateNumber(member.activeOn));
    this.valueCounts[row] = member.values.length;
    this.interestCounts[row] = member.interests.length;
    this.towns[row] = townNumber(member);
    this.joinedAt.set(row, member.joinedAt);
    this.boostedUntil.set(row, member.boostedUntil ?? 0);
    this.#ids.set(idWords(member.userId), row * 4);
  }

  clear(row: number): void {
    for (let at = row >> 5; at < WORDS_PER_TABLE; at += WORDS_PER_COLUMN) {
      this.bits[at]! &= ~(1 << row);
    }
  }

  has(row: number, column: number): boolean {
    return ((this.bits[column + (row >> 5)]! >>> row) & 1) === 1;
  }

  isIncognito(row: number): boolean {
    return this.has(row, INCOGNITO);
  }

  holds(row: number, id: IdWords): boolean {
    const ids = this.#ids;
    const at = row * 4;
    return (
      ids[at] === id[0] && ids[at + 1] === id[1] && ids[at + 2] === id[2] && ids[at + 3] === id[3]
    );
  }

  id(row: number): IdWords {
    const ids = this.#ids;
    const at = row * 4;
    return [ids[at]!, ids[at + 1]!, ids[at + 2]!, ids[at + 3]!];
  }
}
