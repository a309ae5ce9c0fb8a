import {DAY_MS, HOUR_MS} from '#contract/common/calendar';
import type {Language} from '#contract/common/wording';
import type {PublicReport} from '#contract/reports/endpoints';
import {statementOf} from '#contract/moderationNotices/statements';
import type {Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {isWithinRate, limitRate} from '../../services/rateLimit.ts';
import {say} from '../../services/say.ts';
import {memberIdIn, openCase} from '../cases/index.ts';
import {mailboxOf} from '../users/index.ts';
import {freezeForPublicReport} from './evidence.ts';
import {isUrgent} from './fileReport.ts';

const BY_IP = {name: 'public-reports-ip', max: 20, windowMs: HOUR_MS};
// Nobody has proved that the address is theirs, so it must not become a way to flood a mailbox.
const BY_ADDRESS = {name: 'public-reports-address', max: 5, windowMs: DAY_MS};
// Nobody has checked the sender either. Past these limits an urgent report waits its turn.
const URGENT_BY_IP = {name: 'urgent-public-reports-ip', max: 2, windowMs: DAY_MS};
const PLACES_AT_THE_HEAD = 10;

async function hasRoomAtTheHead(tx: Tx): Promise<boolean> {
  const waiting = await tx
    .selectFrom('cases')
    .select('kind')
    .where('closedAt', 'is', null)
    .where('priority', '=', 0)
    .where('kind', '=', 'public_report')
    .limit(PLACES_AT_THE_HEAD)
    .execute();
  return waiting.length < PLACES_AT_THE_HEAD;
}

export async function receivePublicReport(
  deps: Deps,
  {reason, location, explanation, name, email}: PublicReport,
  {language, ip}: {language: Language; ip: string},
): Promise<void> {
  await limitRate(deps, BY_IP, ip);
  if (email) await limitRate(deps, BY_ADDRESS, mailboxOf(email));
  const urgent = isUrgent(reason) && (await isWithinRate(deps, URGENT_BY_IP, ip));

  await deps.db.transaction().execute(async tx => {
    const member = await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', memberIdIn(location))
      .forNoKeyUpdate()
      .executeTakeFirst();
    const caseId = await openCase(tx, deps, {
      kind: 'public_report',
      userId: member?.id ?? null,
      urgent: urgent && (await hasRoomAtTheHead(tx)),
    });
    await tx
      .insertInto('publicReports')
      .values({
        caseId,
        reason,
        location,
        explanation,
        language,
        senderName: name || null,
        senderEmail: email,
      })
      .execute();
    await freezeForPublicReport(tx, deps, caseId);
    if (email) await deps.queue.enqueue(tx, mailSender, {caseId});
  });
}

/** The receipt or, with an outcome, the decision. Neither repeats anything that the sender typed. */
export const mailSender: Job<{caseId: string; outcome?: 'report_upheld' | 'report_dismissed'}> = {
  name: 'public-reports.mail',
  async run({db, mailer}, {caseId, outcome}) {
    const report = await db
      .selectFrom('publicReports')
      .select(['senderEmail', 'language', 'reason'])
      .where('caseId', '=', caseId)
      .executeTakeFirst();
    if (!report) return;
    const {senderEmail, language, reason} = report;

    const {title, effect} = outcome
      ? statementOf({kind: outcome, reason: null, note: null, afterReport: true}, wording =>
          say(wording, language),
        )
      : {
          title: say('server/reports:receipt.title', language),
          effect: say('server/reports:receipt.effect', language),
        };
    const paragraphs = [
      effect,
      `${say('moderationNotices:phrase.yourReport', language)}: ${say(`moderation:reportReason.${reason}`, language)}`,
      `${say('server/reports:reference', language)}: ${caseId}`,
      ...(outcome ? [say('server/reports:redress', language)] : []),
    ];
    if (senderEmail)
      await mailer.send({to: senderEmail, subject: title, text: paragraphs.join('\n\n')});
    if (!outcome) return;
    await db
      .updateTable('publicReports')
      .set({senderName: null, senderEmail: null})
      .where('caseId', '=', caseId)
      .execute();
  },
};
