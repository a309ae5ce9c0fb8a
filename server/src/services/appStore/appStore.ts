import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  type JWSTransactionDecodedPayload as Transaction,
} from '@apple/app-store-server-library';
import {isPack, isPlan} from '#contract/billing/products';
import {StoreOutage, StoreRejection} from '../stores/errors.ts';
import type {AppStore, PurchaseRef, PurchaseState, StoreNotification} from '../stores/types.ts';
import {ask, inAnyEnvironment, type AppStoreEnvironment} from './environment.ts';
import {coinsState, subscriptionState} from './states.ts';

/** Ids are unique only within an environment, so the store id names both. */
function refOf({name}: AppStoreEnvironment, transaction: Transaction): PurchaseRef | null {
  const {productId, transactionId, originalTransactionId} = transaction;
  if (isPack(productId)) {
    return {platform: 'ios', kind: 'coins', storeId: `${name}:${transactionId}`};
  }
  if (isPlan(productId)) {
    return {platform: 'ios', kind: 'subscription', storeId: `${name}:${originalTransactionId}`};
  }
  return null;
}

async function lookUpCoins({client, verifier}: AppStoreEnvironment, id: string) {
  const {signedTransactionInfo = ''} = await ask(client.getTransactionInfo(id));
  return coinsState(await ask(verifier.verifyAndDecodeTransaction(signedTransactionInfo)));
}

async function lookUpSubscription({client, verifier}: AppStoreEnvironment, id: string) {
  const {data = []} = await ask(client.getAllSubscriptionStatuses(id));
  const {status, signedTransactionInfo, signedRenewalInfo} =
    data
      .flatMap(group => group.lastTransactions ?? [])
      .find(item => item.originalTransactionId === id) ?? {};
  if (!status || !signedTransactionInfo || !signedRenewalInfo) {
    throw new StoreOutage('The App Store', 'subscription not listed yet');
  }
  return subscriptionState(
    status,
    await ask(verifier.verifyAndDecodeTransaction(signedTransactionInfo)),
    await ask(verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)),
  );
}

async function readNotification(
  environments: AppStoreEnvironment[],
  signedPayload: string,
): Promise<StoreNotification | null> {
  const [environment, {notificationUUID, data}] = await inAnyEnvironment(environments, verifier =>
    verifier.verifyAndDecodeNotification(signedPayload),
  );
  if (!notificationUUID || !data?.signedTransactionInfo) return null;
  const {verifier} = environment;
  const transaction = await ask(verifier.verifyAndDecodeTransaction(data.signedTransactionInfo));
  const ref = refOf(environment, transaction);
  return ref && {id: notificationUUID, ref};
}

async function* undelivered(environment: AppStoreEnvironment, since: Date, now: Date) {
  const request = {startDate: since.getTime(), endDate: now.getTime(), onlyFailures: true};
  let token: string | undefined;
  do {
    const page = await ask(environment.client.getNotificationHistory(token ?? null, request));
    for (const {signedPayload} of page.notificationHistory ?? []) {
      const notification = signedPayload && (await readNotification([environment], signedPayload));
      if (notification) yield notification;
    }
    token = page.hasMore ? page.paginationToken : undefined;
  } while (token);
}

export function createAppStore(environments: AppStoreEnvironment[]): AppStore {
  return {
    async identify({token}) {
      const [environment, transaction] = await inAnyEnvironment(environments, verifier =>
        verifier.verifyAndDecodeTransaction(token),
      );
      const ref = refOf(environment, transaction);
      if (!ref) throw new StoreRejection('unknown_product');
      return ref;
    },

    // A signed transaction stays valid after a refund, so only the API knows the present state.
    async lookUp({kind, storeId}): Promise<PurchaseState> {
      const [name, id] = storeId.split(':');
      const environment = environments.find(candidate => candidate.name === name);
      if (!environment || !id) throw new StoreRejection('invalid_purchase');
      return (kind === 'coins' ? lookUpCoins : lookUpSubscription)(environment, id);
    },

    readNotification: ({signedPayload}) => readNotification(environments, signedPayload),

    async *missedNotifications(since, now) {
      // Production answers 401 until the app's first release, while testers buy in Sandbox.
      const failures: unknown[] = [];
      for (const environment of environments) {
        try {
          yield* undelivered(environment, since, now);
        } catch (error) {
          failures.push(error);
        }
      }
      if (failures.length > 0) throw failures[0];
    },
  };
}

interface Credentials {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
}

/** Sandbox too, since App Review and testers buy there with the released app. */
export function connectAppStore(credentials: Credentials): AppStore {
  const {bundleId, appAppleId, issuerId, keyId, privateKey, rootCertificates} = credentials;
  const checkRevocation = true;
  return createAppStore(
    ([Environment.PRODUCTION, Environment.SANDBOX] as const).map(name => ({
      name,
      verifier: new SignedDataVerifier(
        rootCertificates,
        checkRevocation,
        name,
        bundleId,
        appAppleId,
      ),
      client: new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, name),
    })),
  );
}
