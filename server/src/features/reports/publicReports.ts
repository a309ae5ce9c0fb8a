import {DAY_MS, HOUR_MS} from '#contract/common/calendar';
import type {Language, Wording} from '#contract/common/wording';
import type {PublicReport} from '#contract/reports/endpoints';
import {statementOf} from '#contract/moderationNotices/statements';
import type {Deps, Job} from '../../services/deps.ts';
import {limitRate} from '../../services/rateLimit.ts';
import {memberIdIn, openCase} from '../cases/index.ts';
import {isUrgent} from './fileReport.ts';

const BY_IP = {name: 'public-reports-ip', max: 20, windowMs: HOUR_MS};
// Nobody has proved that the address is theirs, so it must not become a way to flood a mailbox.
const BY_ADDRESS = {name: 'public-reports-address', max: 5, windowMs: DAY_MS};

const RECEIPT: Record<'title' | 'effect', Wording> = {
  title: {en: 'We received your report', pl: 'Otrzymaliśmy Twoje zgłoszenie'},
  effect: {
    en: 'A moderator will read it, and we will write to you with the decision. If someone is in danger, call 112.',
    pl: 'Przeczyta je moderator, a o decyzji poinformujemy Cię e-mailem. Jeśli komuś grozi niebezpieczeństwo, zadzwoń pod 112.',
  },
};
const REFERENCE: Wording = {en: 'Reference', pl: 'Numer zgłoszenia'};
const REDRESS: Wording = {
  en: 'A person made this decision. If you disagree, send a new report with this reference, or go to a certified out-of-court dispute body or to a court.',
  pl: 'Decyzję podjął człowiek. Jeśli się z nią nie zgadzasz, wyślij nowe zgłoszenie z tym numerem albo zwróć się do certyfikowanego organu pozasądowego rozstrzygania sporów lub do sądu.',
};

export async function receivePublicReport(
  deps: Deps,
  {reason, location, explanation, name, email}: PublicReport,
  {language, ip}: {language: Language; ip: string},
): Promise<void> {
  await limitRate(deps, BY_IP, ip);
  if (email) await limitRate(deps, BY_ADDRESS, email);

  await deps.db.transaction().execute(async tx => {
    const member = await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', memberIdIn(location))
      .forKeyShare()
      .executeTakeFirst();
    const caseId = await openCase(tx, deps, {
      kind: 'public_report',
      userId: member?.id ?? null,
      urgent: isUrgent(reason),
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
    if (email) await deps.queue.enqueue(tx, mailSender, {caseId});
  });
}

/** The receipt or, with an outcome, the decision. Neither repeats anything that the sender typed. */
export const mailSender: Job<{caseId: string; outcome?: 'report_upheld' | 'report_dismissed'}> = {
  name: 'public-reports.mail',
  async run({db, mailer}, {caseId, outcome}) {
    const report = await db
      .selectFrom('publicReports')
      .select(['senderEmail', 'language'])
      .where('caseId', '=', caseId)
      .executeTakeFirst();
    if (!report) return;
    const {senderEmail, language} = report;

    const {title, effect} = outcome
      ? statementOf({kind: outcome, reason: null, note: null, afterReport: true}, language)
      : {title: RECEIPT.title[language], effect: RECEIPT.effect[language]};
    const paragraphs = [
      effect,
      `${REFERENCE[language]}: ${caseId}`,
      ...(outcome ? [REDRESS[language]] : []),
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
