import {POPULAR_DOMAINS, run} from '@zootools/email-spell-checker';
import {cleanEmail, emailRule} from '#contract/auth/rules';

const DOMAINS = [
  ...POPULAR_DOMAINS,
  ...'gmail.com outlook.com hotmail.com icloud.com yahoo.com proton.me mail.com email.com ymail.com'.split(
    ' ',
  ),
  ...'wp.pl o2.pl op.pl vp.pl onet.pl onet.eu interia.pl interia.eu gazeta.pl tlen.pl poczta.fm'.split(
    ' ',
  ),
];

/** Any two names this short are a slip apart, as `uw.pl` and `wp.pl` are. */
const SHORT_NAME = 3;

const domainNameIn = (email: string) => /@([^.@]*)[^@]*$/.exec(email)?.[1] ?? '';

/** The address that was probably meant, when a well-known domain is a slip of the finger away. */
export function likelyAddress(typed: string): string | undefined {
  if (emailRule(typed)) return undefined;
  const email = cleanEmail(typed);
  // Whole domains only: guessing at a name or an ending alone would "correct" real ones.
  const likely = run({email, domains: DOMAINS, secondLevelDomains: [], topLevelDomains: []})?.full;
  const name = domainNameIn(email);
  return likely && (name.length > SHORT_NAME || name === domainNameIn(likely)) ? likely : undefined;
}
