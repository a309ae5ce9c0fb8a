import {
  androidpublisher,
  auth,
  type androidpublisher_v3 as Play,
} from '@googleapis/androidpublisher';
import {createRemoteJWKSet} from 'jose';
import * as z from 'zod';
import {isPack, isPlan} from '#contract/billing/products';
import {STORE_TIMEOUT_MS, StoreOutage, StoreRejection} from '../stores/errors.ts';
import type {GooglePlay, StoreNotification} from '../stores/types.ts';
import {authenticatePush, notificationOf, playRef, type PushIdentity} from './notifications.ts';
import {coinsState, subscriptionState} from './states.ts';

/** A token becomes part of a URL path. */
const PURCHASE_TOKEN = /^[\w-][\w.-]{0,1999}$/;

/** Any other status, 401 and 403 among them, is a fault of ours or Google's and not the buyer's. */
const UNKNOWN_TOKEN = [400, 404, 410];

const failure = z.object({status: z.number(), message: z.string()});

async function ask<Data>(call: Promise<{data: Data}>): Promise<Data> {
  try {
    return (await call).data;
  } catch (error) {
    const {data: answer} = failure.safeParse(error);
    // Google's sign-in service also answers 400, to a service account key that was revoked.
    if (!answer || !UNKNOWN_TOKEN.includes(answer.status) || /invalid_grant/.test(answer.message)) {
      throw new StoreOutage('Google Play', answer?.status);
    }
    const otherApp = /does not match the package name/.test(answer.message);
    throw new StoreRejection(otherApp ? 'wrong_app' : 'invalid_purchase');
  }
}

interface Connection {
  packageName: string;
  api: Pick<Play.Options, 'auth' | 'rootUrl'>;
  push: PushIdentity;
}

export function createGooglePlay({packageName, api, push}: Connection): GooglePlay {
  // The app and the job queue do the retrying.
  const options = {timeout: STORE_TIMEOUT_MS, retry: false};
  const {purchases} = androidpublisher({version: 'v3', ...options, ...api});

  async function voidedSince(since: Date, withSubscriptions: boolean) {
    const voided: Play.Schema$VoidedPurchase[] = [];
    let token: string | undefined;
    do {
      const page = await ask(
        purchases.voidedpurchases.list({
          packageName,
          startTime: String(since.getTime()),
          type: withSubscriptions ? 1 : 0,
          includeQuantityBasedPartialRefund: true,
          token,
        }),
      );
      voided.push(...(page.voidedPurchases ?? []));
      token = page.tokenPagination?.nextPageToken ?? undefined;
    } while (token);
    return voided;
  }

  return {
    async identify({productId, token}) {
      if (!PURCHASE_TOKEN.test(token)) throw new StoreRejection('invalid_purchase');
      if (isPlan(productId)) return playRef('subscription', token);
      if (isPack(productId)) return playRef('coins', token);
      throw new StoreRejection('unknown_product');
    },

    async lookUp({kind, storeId: token}) {
      return kind === 'coins'
        ? coinsState(await ask(purchases.productsv2.getproductpurchasev2({packageName, token})))
        : subscriptionState(await ask(purchases.subscriptionsv2.get({packageName, token})));
    },

    async acknowledge({storeId: token}, {kind, productId}) {
      await ask(
        kind === 'coins'
          ? purchases.products.consume({packageName, productId, token})
          : purchases.subscriptions.acknowledge({packageName, subscriptionId: productId, token}),
      );
    },

    async readNotification({authorization, data, messageId}, now) {
      await authenticatePush(push, authorization, now);
      return notificationOf(packageName, messageId, data);
    },

    // The list does not say what kind each purchase is, so it is read with and without
    // subscriptions. The longer one goes first: a pack voided in between is then in both or neither.
    async *missedNotifications(since): AsyncIterable<StoreNotification> {
      const all = await voidedSince(since, true);
      const packs = await voidedSince(since, false);
      const packTokens = new Set(packs.map(pack => pack.purchaseToken));
      for (const {purchaseToken, orderId = null, voidedQuantity, voidedTimeMillis} of all) {
        if (!purchaseToken) continue;
        yield {
          id: `voided:${orderId}:${voidedTimeMillis}`,
          ref: playRef(packTokens.has(purchaseToken) ? 'coins' : 'subscription', purchaseToken),
          ...(!voidedQuantity && {voided: {orderId}}),
        };
      }
    },
  };
}

interface Credentials {
  packageName: string;
  serviceAccountKey: {client_email: string; private_key: string};
  pushAudience: string;
  pushServiceAccount: string;
}

export function connectGooglePlay(credentials: Credentials): GooglePlay {
  const {packageName, serviceAccountKey, pushAudience, pushServiceAccount} = credentials;
  const serviceAccount = new auth.JWT({
    email: serviceAccountKey.client_email,
    key: serviceAccountKey.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
  });
  return createGooglePlay({
    packageName,
    api: {auth: serviceAccount},
    push: {
      keys: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
      audience: pushAudience,
      serviceAccount: pushServiceAccount,
    },
  });
}
