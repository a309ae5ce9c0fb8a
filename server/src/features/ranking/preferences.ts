import type {Db} from '../../services/database/database.ts';
import {discoverCriteria, todayAt} from './criteria.ts';
import {matchableJson} from './listings.ts';
import {birthLimits, birthSpan} from './memory/ages.ts';
import {countryOf, kmBetween, townNumber} from './memory/places.ts';
import {answerTraits} from './memory/traits.ts';

/** Whether an approved member is of the gender, age, place and answers that the seeker asks for. */
export async function isWithinPreferences(
  db: Db,
  seekerId: string,
  memberId: string,
  now: Date,
): Promise<boolean> {
  const {seeker, member} = await db
    .selectNoFrom([
      matchableJson(seekerId, 'latestRevisionId').as('seeker'),
      matchableJson(memberId, 'approvedRevisionId').as('member'),
    ])
    .executeTakeFirstOrThrow();
  if (!seeker || !member) return false;

  const {refused, ages, area, country, today} = discoverCriteria(seeker, todayAt(now));
  const {after, by} = birthLimits(ages, today);
  const {earliest, latest} = birthSpan(member);
  const town = townNumber(member);
  return (
    latest > after &&
    earliest <= by &&
    !answerTraits(member).some(trait => refused.includes(trait)) &&
    (!area || kmBetween(townNumber(seeker), town) <= area.km) &&
    (!country || countryOf(town) === country)
  );
}
