import {randomUUID, timingSafeEqual} from 'node:crypto';
import {authErrors} from '#contract/auth/endpoints';
import {LINK_CODE_LENGTH} from '#contract/auth/rules';
import {DAY_MS, MINUTE_MS} from '#contract/common/calendar';
import type {Deps} from '../../services/deps.ts';
import {isWithinRate, limitRate, type RateLimit} from '../../services/rateLimit.ts';
import {Refusal} from '../../services/refusal.ts';
import {mailboxOf, ownerOf} from '../users/index.ts';
import type {CodePurpose} from './codeMail.ts';
import {askerOf, chargeGuess, codesOf, liveLinks, subjectOf, useUp} from './codeStore.ts';
import {mailCode, type CodeRequest} from './mailCode.ts';

const TEN_MINUTES = 10 * MINUTE_MS;
// An asker is one IP address asking for one mailbox, so a refusal falls only on whoever earned it.
const CODES_PER_ASKER: RateLimit = {name: 'codes-per-asker', max: 5, windowMs: TEN_MINUTES};
const DAILY_SHARE_OF_ASKER: RateLimit = {name: 'daily-codes-per-asker', max: 10, windowMs: DAY_MS};
const DAILY_CODES: RateLimit = {name: 'daily-codes-per-address', max: 20, windowMs: DAY_MS};
// Mobile carriers put many people behind one IP address.
const CODES_PER_IP: RateLimit = {name: 'codes-per-ip', max: 200, windowMs: TEN_MINUTES};
const ATTEMPTS_PER_IP: RateLimit = {name: 'attempts-per-ip', max: 400, windowMs: TEN_MINUTES};
const REFUSED_LINKS: RateLimit = {name: 'refused-links', max: 1, windowMs: MINUTE_MS};

function queueMail(deps: Deps, request: CodeRequest, ip: string, linkOnly: boolean): Promise<void> {
  const asker = askerOf(deps, ip);
  return deps.queue.enqueue(deps.db, mailCode, {...request, id: randomUUID(), asker, linkOnly});
}

/** Somebody else on a member's network may have earned the refusal. */
async function mailLinkDespiteRefusal(deps: Deps, request: CodeRequest, ip: string): Promise<void> {
  const owner = await ownerOf(deps.db, request.email);
  if (owner && (await isWithinRate(deps, REFUSED_LINKS, `${request.purpose} ${owner}`)))
    await queueMail(deps, request, ip, true);
}

/** Takes the same time whether or not the address has an account. */
export async function sendCode(deps: Deps, request: CodeRequest, ip: string): Promise<void> {
  const mailbox = mailboxOf(request.email);
  try {
    await limitRate(deps, CODES_PER_IP, ip);
    await limitRate(deps, CODES_PER_ASKER, `${ip} ${mailbox}`);
  } catch (refusal) {
    // Not awaited, since only an address with an account gives it work.
    mailLinkDespiteRefusal(deps, request, ip).catch((err: unknown) =>
      deps.log.warn({err}, 'link not queued'),
    );
    throw refusal;
  }
  const withDigits =
    (await isWithinRate(deps, DAILY_SHARE_OF_ASKER, `${ip} ${mailbox}`)) &&
    (await isWithinRate(deps, DAILY_CODES, mailbox));
  await queueMail(deps, request, ip, !withDigits);
}

/** Uses up the mailed digits or a link's code, which is too long to guess and so has no limit. */
export async function proveAddress(
  deps: Deps,
  purpose: CodePurpose,
  {email, code}: {email: string; code: string},
  ip: string,
): Promise<void> {
  const subject = subjectOf(deps, purpose, email);
  const kind = code.length === LINK_CODE_LENGTH ? 'linkCode' : 'digits';
  if (kind === 'digits') await limitRate(deps, ATTEMPTS_PER_IP, ip);
  const mails = await (kind === 'digits'
    ? chargeGuess(deps, subject, askerOf(deps, ip))
    : liveLinks(deps, subject));
  const match = mails.find(({id}) =>
    timingSafeEqual(Buffer.from(codesOf(deps, id)[kind]), Buffer.from(code)),
  );
  if (!match || !(await useUp(deps.db, match.id))) throw new Refusal(authErrors.invalid_code);
}
