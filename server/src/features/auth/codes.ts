import {authErrors} from '#contract/auth/endpoints';
import {DAY_MS, MINUTE_MS} from '#contract/common/calendar';
import type {Language} from '#contract/common/wording';
import type {Deps, Job} from '../../services/deps.ts';
import {limitRate, type RateLimit} from '../../services/rateLimit.ts';
import {Refusal} from '../../services/refusal.ts';
import {codeMail, type CodePurpose} from './codeMail.ts';
import {AddressProven, identityProviders} from './identityProvider.ts';

const TEN_MINUTES = 10 * MINUTE_MS;
const CODES_PER_ADDRESS: RateLimit = {name: 'codes-per-address', max: 5, windowMs: TEN_MINUTES};
const DAILY_CODES_PER_ADDRESS: RateLimit = {
  name: 'daily-codes-per-address',
  max: 20,
  windowMs: DAY_MS,
};
// Mobile carriers put many people behind one IP address.
const CODES_PER_IP: RateLimit = {name: 'codes-per-ip', max: 200, windowMs: TEN_MINUTES};
const ATTEMPTS_PER_IP: RateLimit = {name: 'attempts-per-ip', max: 400, windowMs: TEN_MINUTES};

interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  language: Language;
}

/** The code is made here rather than in the request, so that it never lies in the queue. */
export const mailCode: Job<CodeRequest> = {
  name: 'auth.mail-code',
  // Nobody is still waiting for a code after a few minutes.
  options: {retryLimit: 12, retryDelayMax: 45, deleteAfterSeconds: 60},
  async run(deps, {email, purpose, language}) {
    const provider = await deps.use(identityProviders[purpose]);
    const code = await provider.createVerificationOTP({body: {email, type: 'sign-in'}});
    await deps.mailer.send(codeMail(email, code, purpose, language));
  },
};

/** Does the same work whether or not the address has an account. */
export async function sendCode(deps: Deps, request: CodeRequest, ip: string): Promise<void> {
  await limitRate(deps, CODES_PER_IP, ip);
  await limitRate(deps, CODES_PER_ADDRESS, request.email);
  await limitRate(deps, DAILY_CODES_PER_ADDRESS, request.email);
  await deps.queue.enqueue(deps.db, mailCode, request);
}

/** Uses the code up, and resolves to the subject that stands for the address. */
export async function proveAddress(
  deps: Deps,
  purpose: CodePurpose,
  {email, code}: {email: string; code: string},
  ip: string,
): Promise<string> {
  await limitRate(deps, ATTEMPTS_PER_IP, ip);
  const provider = await deps.use(identityProviders[purpose]);
  try {
    await provider.signInEmailOTP({body: {email, otp: code}});
  } catch (error) {
    if (error instanceof AddressProven) return deps.signer.sign('subject', email);
    const {statusCode = 500} = error as {statusCode?: number};
    if (statusCode >= 500) throw error;
  }
  throw new Refusal(authErrors.invalid_code);
}
