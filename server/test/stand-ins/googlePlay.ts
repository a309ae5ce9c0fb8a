import {randomUUID} from 'node:crypto';
import {auth, type androidpublisher_v3 as Play} from '@googleapis/androidpublisher';
import Fastify from 'fastify';
import {createRemoteJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload} from 'jose';
import type {PackId, PlanId} from '#contract/billing/products';
import {DAY_MS} from '#contract/common/calendar';
import {createGooglePlay} from '../../src/services/googlePlay/googlePlay.ts';

const PACKAGE = 'example.dating';
const ACCESS_TOKEN = 'play-access-token';
const PUSH = {audience: 'https://dating.example/push', serviceAccount: 'push@project.example'};
const PURCHASES = `/androidpublisher/v3/applications/${PACKAGE}/purchases`;

/** The real adapter, pointed at a stand-in. */
export function googlePlayAt(rootUrl: string) {
  const client = new auth.OAuth2();
  client.setCredentials({access_token: ACCESS_TOKEN});
  return createGooglePlay({
    packageName: PACKAGE,
    api: {rootUrl, auth: client},
    push: {...PUSH, keys: createRemoteJWKSet(new URL('/certs', rootUrl))},
  });
}

/** The Play Developer API and Pub/Sub's signing keys, over HTTP on the loopback address. */
export async function startGooglePlay(now: () => Date) {
  const packs = new Map<string, Play.Schema$ProductPurchaseV2>();
  const subscriptions = new Map<string, Play.Schema$SubscriptionPurchaseV2>();
  const voided: Play.Schema$VoidedPurchase[] = [];
  const control: {failWith: number | null} = {failWith: null};
  const {publicKey, privateKey} = await generateKeyPair('RS256');

  const server = Fastify({forceCloseConnections: true});
  server.get('/certs', async () => ({
    keys: [{...(await exportJWK(publicKey)), kid: 'key', alg: 'RS256', use: 'sig'}],
  }));
  server.all<{
    Params: {'*': string};
    Querystring: {type?: string; token?: string; startTime?: string};
  }>(`${PURCHASES}/*`, async ({method, params, query, headers}, reply) => {
    const fail = (code: number, message: string, reason = 'invalid') =>
      reply
        .code(code)
        .send({error: {code, message, errors: [{message, domain: 'global', reason}]}});
    if (control.failWith) return fail(control.failWith, 'Try again later.', 'backendError');
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`)
      return fail(401, 'No credentials.', 'authError');

    const path = params['*'].split('/');
    if (path[0] === 'voidedpurchases') {
      if (Number(query.startTime) < now().getTime() - 30 * DAY_MS) {
        return fail(400, 'Start time must be within 30 days.');
      }
      const listed = voided.filter(one => query.type === '1' || packs.has(one.purchaseToken!));
      const index = Number(query.token ?? 0);
      // Google leaves out whatever is empty.
      const voidedPurchase = listed[index] && {
        kind: 'androidpublisher#voidedPurchase',
        ...listed[index],
      };
      return {
        ...(voidedPurchase && {voidedPurchases: [voidedPurchase]}),
        ...(index + 1 < listed.length && {tokenPagination: {nextPageToken: String(index + 1)}}),
      };
    }

    const [token = '', action] = path.at(-1)!.split(':');
    if (method !== (action ? 'POST' : 'GET')) return fail(404, 'Not Found', 'notFound');
    if (token === 'of-another-app') {
      return fail(
        400,
        'The purchase token does not match the package name.',
        'purchaseTokenDoesNotMatchPackageName',
      );
    }
    const pack = packs.get(token);
    const subscription = subscriptions.get(token);
    if (pack && path[0] === 'productsv2') return pack;
    if (subscription && path[0] === 'subscriptionsv2') return subscription;
    const packItem = pack?.productLineItem![0];
    if (action === 'consume' && packItem && packItem.productId === path[1]) {
      packItem.productOfferDetails!.consumptionState = 'CONSUMPTION_STATE_CONSUMED';
      return reply.code(204).send();
    }
    if (action === 'acknowledge' && subscription?.lineItems![0]!.productId === path[1]) {
      subscription!.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return reply.code(204).send();
    }
    return fail(400, 'Invalid Value');
  });
  const rootUrl = await server.listen({host: '127.0.0.1', port: 0});

  return {
    control,
    voided,
    close: () => server.close(),
    url: rootUrl,
    store: googlePlayAt(rootUrl),

    buyPack(productId: PackId, accountId: string | undefined, quantity = 1) {
      const token = randomUUID();
      const offer = {
        quantity,
        refundableQuantity: quantity,
        consumptionState: 'CONSUMPTION_STATE_YET_TO_BE_CONSUMED',
      };
      const purchase: Play.Schema$ProductPurchaseV2 = {
        kind: 'androidpublisher#productPurchaseV2',
        regionCode: 'PL',
        orderId: `GPA.${randomUUID()}`,
        obfuscatedExternalAccountId: accountId,
        purchaseStateContext: {purchaseState: 'PURCHASED'},
        productLineItem: [{productId, productOfferDetails: offer}],
      };
      packs.set(token, purchase);
      return {purchase, offer, token, claim: {platform: 'android' as const, productId, token}};
    },

    subscribe(productId: PlanId, accountId: string | undefined, days: number) {
      const token = randomUUID();
      const item: Play.Schema$SubscriptionPurchaseLineItem = {
        productId,
        expiryTime: new Date(now().getTime() + days * DAY_MS).toISOString(),
        autoRenewingPlan: {autoRenewEnabled: true},
        latestSuccessfulOrderId: `GPA.${randomUUID()}`,
      };
      const purchase: Play.Schema$SubscriptionPurchaseV2 = {
        kind: 'androidpublisher#subscriptionPurchaseV2',
        regionCode: 'PL',
        startTime: now().toISOString(),
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: accountId
          ? {obfuscatedExternalAccountId: accountId}
          : undefined,
        lineItems: [item],
      };
      subscriptions.set(token, purchase);
      return {purchase, item, token, claim: {platform: 'android' as const, productId, token}};
    },

    /** A Pub/Sub push, as its body and its Authorization header. */
    async push(notification: object, claims: JWTPayload = {}) {
      const jwt = await new SignJWT({
        iss: 'https://accounts.google.com',
        aud: PUSH.audience,
        email: PUSH.serviceAccount,
        email_verified: true,
        exp: Math.floor(now().getTime() / 1000) + 3600,
        ...claims,
      })
        .setProtectedHeader({alg: 'RS256', kid: 'key'})
        .sign(privateKey);
      const content = {
        version: '1.0',
        packageName: PACKAGE,
        eventTimeMillis: String(now().getTime()),
        ...notification,
      };
      const data = Buffer.from(JSON.stringify(content)).toString('base64');
      const body = {
        message: {data, messageId: randomUUID(), publishTime: now().toISOString()},
        subscription: 'projects/dating/subscriptions/purchases',
      };
      return {body, authorization: `Bearer ${jwt}`};
    },
  };
}
