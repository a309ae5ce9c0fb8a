import {sql} from 'kysely';
import {NOTIFICATION_SWITCHES, type NotificationSettings} from '#contract/notifications/endpoints';
import type {Db} from '../../services/database/database.ts';

const ALL_ON = Object.fromEntries(
  NOTIFICATION_SWITCHES.map(name => [name, true]),
) as NotificationSettings;

export async function loadSettings(db: Db, userId: string): Promise<NotificationSettings> {
  const row = await db
    .selectFrom('notificationSettings')
    .select('choices')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return {...ALL_ON, ...row?.choices};
}

export async function changeSettings(
  db: Db,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  const {choices} = await db
    .insertInto('notificationSettings')
    .values({userId, choices: sql`${JSON.stringify(changes)}::text::jsonb`})
    .onConflict(conflict =>
      conflict
        .column('userId')
        .doUpdateSet({choices: sql`notification_settings.choices || excluded.choices`}),
    )
    .returning('choices')
    .executeTakeFirstOrThrow();
  return {...ALL_ON, ...choices};
}
