import {CODE_LENGTH, CODE_LIFETIME_MINUTES} from '#contract/auth/rules';
import type {Deps} from '../../services/deps.ts';
import type {CodePurpose} from './codeMail.ts';
import {codeStore} from './codeStore.ts';

export const CODE_ATTEMPTS = 5;

/** Stops better-auth when it has accepted a code and would store a user. Accounts and sessions are ours. */
export class AddressProven extends Error {}

/** better-auth issues and checks the codes. None of its HTTP routes is mounted. */
async function providerFor(deps: Deps, purpose: CodePurpose) {
  const {signer, settings} = deps;
  const [{betterAuth}, {emailOTP}] = await Promise.all([
    import('better-auth'),
    import('better-auth/plugins/email-otp'),
  ]);
  const {api} = betterAuth({
    baseURL: settings.publicUrl,
    secret: signer.keyFor('identity').toString('base64'),
    secondaryStorage: codeStore(deps),
    databaseHooks: {user: {create: {before: () => Promise.reject(new AddressProven())}}},
    rateLimit: {enabled: false},
    logger: {disabled: true},
    telemetry: {enabled: false},
    plugins: [
      emailOTP({
        otpLength: CODE_LENGTH,
        expiresIn: CODE_LIFETIME_MINUTES * 60,
        allowedAttempts: CODE_ATTEMPTS,
        // A plain hash of six digits is undone in a second.
        storeOTP: {hash: code => Promise.resolve(signer.sign('code', `${purpose} ${code}`))},
        sendVerificationOTP: () => Promise.reject(new Error('Codes are mailed by a job.')),
      }),
    ],
  });
  return api;
}

/** A code does only what its mail said, so nobody is talked out of a sign-in code under another name. */
export const identityProviders = {
  signIn: (deps: Deps) => providerFor(deps, 'signIn'),
  changeEmail: (deps: Deps) => providerFor(deps, 'changeEmail'),
  deleteAccount: (deps: Deps) => providerFor(deps, 'deleteAccount'),
};
