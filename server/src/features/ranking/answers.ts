import {sql} from 'kysely';
import type {Deps} from '../../services/deps.ts';
import {liveIndex, type Opened} from './liveIndex.ts';

declare module '../../services/database/database.ts' {
  interface Tables {
    /** Triggers keep here the profile numbers of whom a member has answered, in at most 64 rows. */
    answeredProfiles: {ownerId: string; part: number; numbers: number[]};
  }
}

/** The index, and a viewer whose lists leave out whom they have liked, passed or written to. */
export async function openDiscover(deps: Deps, userId: string): Promise<Opened> {
  const [{index, viewer}, {answered}] = await Promise.all([
    deps.use(liveIndex).openFor(userId),
    deps.db
      .selectFrom('answeredProfiles')
      .select(sql<number[][]>`coalesce(json_agg(numbers), '[]')`.as('answered'))
      .where('ownerId', '=', userId)
      .executeTakeFirstOrThrow(),
  ]);
  return {index, viewer: {...viewer, answered}};
}
