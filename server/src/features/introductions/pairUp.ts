import {INTRODUCTIONS_PER_DAY} from '#contract/introductions/endpoints';
import {forEachFittingPair, type Listing} from '../ranking/index.ts';

export interface Candidate {
  member: Listing;
  idleDays: number;
  introducedToday: number;
  /** Earlier introductions, blocks and acquaintances. Either of a pair may list the other. */
  ruledOut: readonly string[];
}

export type Pair = [userId: string, userId: string];

const KM_PER_POINT = 20;
const FARTHEST_KM = 300;
const IDLE_DAYS_PER_POINT = 5;

/** The score, less up to 15 points for distance and a point for every five days either was away. */
function appeal(score: number, km: number, idleDays: number): number {
  return score - Math.min(km, FARTHEST_KM) / KM_PER_POINT - idleDays / IDLE_DAYS_PER_POINT;
}

function ruledOutPairs(pool: readonly Candidate[]): Uint8Array {
  const places = new Map(pool.map(({member}, place) => [member.userId, place]));
  const table = new Uint8Array(pool.length ** 2);
  pool.forEach(({ruledOut}, place) => {
    for (const other of ruledOut.flatMap(userId => places.get(userId) ?? [])) {
      table[place * pool.length + other] = table[other * pool.length + place] = 1;
    }
  });
  return table;
}

/**
 * Takes the most appealing pairs first, in as many passes as there are introductions a day. A
 * pass takes only pairs that help someone who has fewer than its number, so nobody gets a second
 * for their own sake while another could still get a first.
 */
export function pairUp(pool: readonly Candidate[], today: number): Pair[] {
  const members = pool.map(candidate => candidate.member);
  const closed = ruledOutPairs(pool);

  // A pair's appeal and its cell in that table are packed into one number, as those sort quickly.
  const packed: number[] = [];
  forEachFittingPair(members, today, (first, second, score, km) => {
    const idleDays = pool[first]!.idleDays + pool[second]!.idleDays;
    const order = Math.round((100 - appeal(score, km, idleDays)) * 10);
    packed.push(order * closed.length + first * pool.length + second);
  });
  const cells = Int32Array.from(
    Float64Array.from(packed)
      .sort()
      .map(pair => pair % closed.length),
  );

  const counts = pool.map(candidate => candidate.introducedToday);
  const pairs: Pair[] = [];
  for (let pass = 1; pass <= INTRODUCTIONS_PER_DAY; pass++) {
    for (const cell of cells) {
      const first = Math.floor(cell / pool.length);
      const second = cell % pool.length;
      const fewer = Math.min(counts[first]!, counts[second]!);
      const more = Math.max(counts[first]!, counts[second]!);
      if (closed[cell] || fewer >= pass || more >= INTRODUCTIONS_PER_DAY) continue;
      closed[cell] = 1;
      counts[first]!++;
      counts[second]!++;
      pairs.push([members[first]!.userId, members[second]!.userId]);
    }
  }
  return pairs;
}
