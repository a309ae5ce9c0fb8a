import type {RequestSettings} from '#contract/requests/endpoints';
import type {Db} from '../../services/database/database.ts';

const FIELDS = ['firstContact', 'hiddenWords'] as const;

export async function loadRequestSettings(db: Db, userId: string): Promise<RequestSettings> {
  const row = await db
    .selectFrom('requestSettings')
    .select(FIELDS)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row ?? {firstContact: 'anyone', hiddenWords: []};
}

export function saveRequestSettings(
  db: Db,
  userId: string,
  changes: Partial<RequestSettings>,
): Promise<RequestSettings> {
  const row = {...changes, userId};
  return db
    .insertInto('requestSettings')
    .values(row)
    .onConflict(conflict => conflict.column('userId').doUpdateSet(row))
    .returning(FIELDS)
    .executeTakeFirstOrThrow();
}
