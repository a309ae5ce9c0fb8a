import {INTRODUCTIONS_PER_DAY} from '#contract/introductions/endpoints';
import {forEachFittingPair, type Listing} from '../ranking/index.ts';

export interface Candidate {
  member: Listing;
  idleDays: number;
  introducedToday: number;
  /** The earlier places in the pool that an introduction, answer, block or message rules out. */
  ruledOut: ReadonlySet<number>;
}

export type Pair = [userId: string, userId: string];

/** Two places in a pool. */
interface Option {
  first: number;
  second: number;
  appeal: number;
}

const KM_PER_POINT = 6;
const FARTHEST_KM = 300;
const IDLE_DAYS_PER_POINT = 5;
/** Only each member's best options are weighed against everyone else's. */
const SHORTLIST = 30;

const byAppeal = (a: Option, b: Option) => b.appeal - a.appeal;

/** Far less than a point, so that members who are alike do not all shortlist the same few. */
function tieBreak(first: number, second: number): number {
  return (Math.imul((first + 1) * (second + 1), 0x9e3779b1) >>> 0) / 2 ** 42;
}

async function forEachOption(
  pool: readonly Candidate[],
  today: number,
  visit: (option: Option) => void,
): Promise<void> {
  const members = pool.map(candidate => candidate.member);
  await forEachFittingPair(members, today, (first, second, score, km) => {
    if (pool[second]!.ruledOut.has(first)) return;
    const idleDays = pool[first]!.idleDays + pool[second]!.idleDays;
    const cost = Math.min(km, FARTHEST_KM) / KM_PER_POINT + idleDays / IDLE_DAYS_PER_POINT;
    visit({first, second, appeal: score - cost + tieBreak(first, second)});
  });
}

/** The options that are on anyone's shortlist, best first. */
async function shortlisted(pool: readonly Candidate[], today: number): Promise<Option[]> {
  const lists = pool.map((): Option[] => []);
  const floors = new Float64Array(pool.length).fill(-Infinity);
  const trim = (list: Option[]) => list.sort(byAppeal).slice(0, SHORTLIST);
  const offer = (place: number, option: Option) => {
    if (option.appeal <= floors[place]! || lists[place]!.push(option) < 2 * SHORTLIST) return;
    lists[place] = trim(lists[place]!);
    floors[place] = lists[place].at(-1)!.appeal;
  };
  await forEachOption(pool, today, option => {
    offer(option.first, option);
    offer(option.second, option);
  });
  return [...new Set(lists.flatMap(trim))].sort(byAppeal);
}

function idsOf(pool: readonly Candidate[], {first, second}: Option): Pair {
  return [pool[first]!.member.userId, pool[second]!.member.userId];
}

/**
 * Takes the most appealing pairs first, in as many passes as there are introductions a day. A
 * pass takes only pairs that help someone who has fewer than its number, so nobody gets a second
 * for their own sake while another could still get a first.
 */
export async function pairUp(pool: readonly Candidate[], today: number): Promise<Pair[]> {
  const options = await shortlisted(pool, today);
  const counts = pool.map(candidate => candidate.introducedToday);
  const taken = new Set<Option>();
  for (let pass = 1; pass <= INTRODUCTIONS_PER_DAY; pass++) {
    for (const option of options) {
      const {first, second} = option;
      const fewer = Math.min(counts[first]!, counts[second]!);
      const more = Math.max(counts[first]!, counts[second]!);
      if (fewer >= pass || more >= INTRODUCTIONS_PER_DAY || taken.has(option)) continue;
      taken.add(option);
      counts[first]!++;
      counts[second]!++;
    }
  }
  return [...taken].map(option => idsOf(pool, option));
}

/** By now nearly everyone has their day's share, so each has room for one newcomer beyond it. */
export async function pairNewcomer(
  pool: readonly Candidate[],
  userId: string,
  today: number,
): Promise<Pair[]> {
  const place = pool.findIndex(({member}) => member.userId === userId);
  const room = INTRODUCTIONS_PER_DAY - (pool[place]?.introducedToday ?? Infinity);
  if (room <= 0) return [];
  const options: Option[] = [];
  await forEachOption(pool, today, option => {
    if (option.first !== place && option.second !== place) return;
    const other = pool[option.first === place ? option.second : option.first]!;
    if (other.introducedToday <= INTRODUCTIONS_PER_DAY) options.push(option);
  });
  return options
    .sort(byAppeal)
    .slice(0, room)
    .map(option => idsOf(pool, option));
}
