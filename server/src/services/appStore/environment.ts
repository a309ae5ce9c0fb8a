import {
  APIException,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type Environment,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import {STORE_TIMEOUT_MS, StoreOutage, StoreRejection} from '../stores/errors.ts';

/** Apple's other two environments are left out: their verifiers skip the signature check. */
export type EnvironmentName = Environment.PRODUCTION | Environment.SANDBOX;

export interface AppStoreEnvironment {
  name: EnvironmentName;
  verifier: SignedDataVerifier;
  client: AppStoreServerAPIClient;
}

function translate(error: unknown): Error {
  if (!(error instanceof VerificationException)) {
    const status = error instanceof APIException ? error.httpStatusCode : undefined;
    return new StoreOutage('The App Store', status);
  }
  switch (error.status) {
    case VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
      return new StoreOutage('The App Store', 'certificate check');
    case VerificationStatus.INVALID_APP_IDENTIFIER:
      return new StoreRejection('wrong_app');
    default:
      return new StoreRejection('invalid_purchase');
  }
}

/**
 * Gives a call to Apple's library a deadline and our errors. Any failure of the API is an outage,
 * "not found" included: we only ask about ids that Apple signed, and a new one can lag behind.
 */
export async function ask<Answer>(call: Promise<Answer>): Promise<Answer> {
  const deadline = Promise.withResolvers<never>();
  const timer = setTimeout(deadline.reject, STORE_TIMEOUT_MS);
  try {
    return await Promise.race([call, deadline.promise]);
  } catch (error) {
    throw translate(error);
  } finally {
    clearTimeout(timer);
  }
}

/** Tries our environments in our order, so that a payload never picks its own verifier. */
export async function inAnyEnvironment<Decoded>(
  environments: AppStoreEnvironment[],
  verify: (verifier: SignedDataVerifier) => Promise<Decoded>,
): Promise<[AppStoreEnvironment, Decoded]> {
  let rejection = new StoreRejection('invalid_purchase');
  for (const environment of environments) {
    try {
      return [environment, await ask(verify(environment.verifier))];
    } catch (error) {
      if (!(error instanceof StoreRejection)) throw error;
      rejection = error;
    }
  }
  throw rejection;
}
