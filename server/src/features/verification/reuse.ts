import {sql} from 'kysely';
import type {Db} from '../../services/database/database.ts';
import {lookalikesIn} from '../photos/index.ts';

const LATEST_SELFIES = 5;
const ACCOUNTS_SHOWN = 3;

/** Other accounts that sent a copy of one of the member's latest selfies. */
export async function accountsWithSameSelfie(db: Db, userId: string): Promise<string[]> {
  const {rows} = await sql<{userId: string}>`
    select distinct match.user_id
    from (select * from selfie_hashes where user_id = ${userId} order by sent_at desc limit ${sql.lit(LATEST_SELFIES)}) own,
      lateral (select user_id from ${lookalikesIn('selfie_hashes')}) match
    order by match.user_id limit ${sql.lit(ACCOUNTS_SHOWN)}`.execute(db);
  return rows.map(row => row.userId);
}
