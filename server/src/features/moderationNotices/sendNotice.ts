import {randomUUID} from 'node:crypto';
import {sql, type Insertable} from 'kysely';
import {
  isRestriction,
  noticesChanged,
  type NoticeKind,
} from '#contract/moderationNotices/endpoints';
import {statementOf} from '#contract/moderationNotices/statements';
import type {Tables, Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {say} from '../../services/say.ts';
import {notificationRequested} from '../signals.ts';

type NewNotice = Omit<Insertable<Tables['notices']>, 'createdAt'>;

/** These matter even to someone who no longer opens the app, or cannot. */
function goesByMail(kind: NoticeKind): boolean {
  const others: NoticeKind[] = [
    'suspension_lifted',
    'appeal_accepted',
    'appeal_refused',
    'scam_contact',
    'scam_retracted',
  ];
  return isRestriction(kind) || others.includes(kind);
}

/** Tells a member in the app, by push and, for grave matters, by mail. One who left is not told. */
export async function sendNotice(tx: Tx, deps: Deps, notice: NewNotice): Promise<void> {
  const {userId, kind} = notice;
  const id = randomUUID();
  const row = {...notice, id, note: notice.note || null, createdAt: deps.clock.now()};
  const fields = Object.entries(row).filter(([, value]) => value !== undefined);
  // Without its row, the event and the jobs below find nobody to tell.
  const insert = sql`
    insert into notices (${sql.join(fields.map(([name]) => sql.ref(name)))})
    select ${sql.join(fields.map(([, value]) => value))}
    from users where id = ${userId} and status <> 'deleted' for key share`;
  await insert.execute(tx);
  await deps.events.publish(tx, [userId], noticesChanged, {});
  if (goesByMail(kind)) await deps.queue.enqueue(tx, mailNotice, {id});
  // A locked screen is read by others too, so the push says nothing of the matter.
  await deps.emit(tx, notificationRequested, {
    userId,
    kind: 'reviews',
    key: `notice:${id}`,
    text: 'server/moderationNotices:sendNotice.youHaveMessage',
    link: '/notices',
    mail: goesByMail(kind) ? 'own' : undefined,
  });
}

const suspendedAgain = sql<boolean>`notices.kind = 'suspension_lifted' and users.status = 'suspended'`;

export const mailNotice: Job<{id: string}> = {
  name: 'notices.mail',
  async run({db, mailer, settings}, {id}) {
    const notice = await db
      .selectFrom('notices')
      .innerJoin('users', 'users.id', 'notices.userId')
      .select(['kind', 'reason', 'note', 'afterReport', 'email', 'language'])
      .select(
        sql<boolean>`exists (select from appeals where notice_id = notices.id)`.as('appealed'),
      )
      .where('notices.id', '=', id)
      // After an outage, a decision could otherwise arrive when it is no longer true.
      .where('withdrawnAt', 'is', null)
      .where(({not, parens}) => not(parens(suspendedAgain)))
      .executeTakeFirst();
    if (!notice?.email) return;

    const {title, effect, facts, grounds} = statementOf(
      {...notice, appeal: notice.appealed ? 'pending' : 'possible'},
      wording => say(wording, notice.language),
    );
    const paragraphs = [
      effect,
      ...facts.map(({label, text}) => `${label}: ${text}`),
      grounds,
      `${settings.publicUrl}/notices`,
    ];
    await mailer.send({
      to: notice.email,
      subject: title,
      text: paragraphs.filter(Boolean).join('\n\n'),
    });
  },
};
