import {CODE_LENGTH, CODE_LIFETIME_MINUTES} from '#contract/auth/rules';
import type {Deps} from '../../services/deps.ts';

export const CODE_ATTEMPTS = 5;

/** better-auth issues and checks the codes. None of its HTTP routes is mounted. */
export async function identityProvider({db, signer, settings}: Deps) {
  const [{betterAuth}, {emailOTP}] = await Promise.all([
    import('better-auth'),
    import('better-auth/plugins/email-otp'),
  ]);
  const {api} = betterAuth({
    baseURL: settings.publicUrl,
    secret: signer.keyFor('identity').toString('base64'),
    database: {db, type: 'postgres'},
    user: {modelName: 'authIdentities'},
    session: {modelName: 'authSessions'},
    verification: {modelName: 'authCodes'},
    // It would also ask for the table of passwords and social accounts, which we do not have.
    advanced: {database: {validateSchema: false}},
    logger: {disabled: true},
    telemetry: {enabled: false},
    plugins: [
      emailOTP({
        otpLength: CODE_LENGTH,
        expiresIn: CODE_LIFETIME_MINUTES * 60,
        allowedAttempts: CODE_ATTEMPTS,
        // A plain hash of six digits is undone in a second.
        storeOTP: {hash: code => Promise.resolve(signer.sign('code', code))},
        sendVerificationOTP: () => Promise.reject(new Error('Codes are mailed by a job.')),
      }),
    ],
  });
  return api;
}
