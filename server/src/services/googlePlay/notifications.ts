import {errors, jwtVerify, type JWTVerifyGetKey} from 'jose';
import * as z from 'zod';
import {StoreOutage, StoreRejection} from '../stores/errors.ts';
import type {PurchaseRef, StoreNotification} from '../stores/types.ts';

export interface PushIdentity {
  keys: JWTVerifyGetKey;
  audience: string;
  /** Anyone can have Google sign a token for our audience; only this claim says that it is ours. */
  serviceAccount: string;
}

export async function authenticatePush(
  {keys, audience, serviceAccount}: PushIdentity,
  authorization: string | undefined,
  now: Date,
): Promise<void> {
  const keyFor: JWTVerifyGetKey = async (header, token) => {
    try {
      return await keys(header, token);
    } catch (error) {
      const unknownKey =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw unknownKey ? error : new StoreOutage('Google', 'signing keys');
    }
  };
  const {payload} = await jwtVerify(authorization?.replace(/^Bearer /, '') ?? '', keyFor, {
    algorithms: ['RS256'],
    issuer: 'https://accounts.google.com',
    audience,
    requiredClaims: ['exp'],
    currentDate: now,
  }).catch((error: unknown) => {
    throw error instanceof StoreOutage ? error : new StoreRejection('invalid_purchase');
  });
  if (payload.email !== serviceAccount || payload.email_verified !== true) {
    throw new StoreRejection('invalid_purchase');
  }
}

const VOIDED_SUBSCRIPTION = 1;
const FULL_REFUND = 1;

const purchase = z.object({purchaseToken: z.string()});
const notification = z.object({
  packageName: z.string(),
  subscriptionNotification: purchase.optional(),
  oneTimeProductNotification: purchase.optional(),
  voidedPurchaseNotification: purchase
    .extend({orderId: z.string().optional(), productType: z.number(), refundType: z.number()})
    .optional(),
});

export function playRef(kind: PurchaseRef['kind'], purchaseToken: string): PurchaseRef {
  return {platform: 'android', kind, storeId: purchaseToken};
}

function decode(data: string) {
  try {
    return notification.parse(JSON.parse(Buffer.from(data, 'base64').toString()));
  } catch {
    return null;
  }
}

/** Null for whatever is not about our purchases, since Pub/Sub would resend a refusal for days. */
export function notificationOf(
  packageName: string,
  id: string,
  data: string,
): StoreNotification | null {
  const message = decode(data);
  if (message?.packageName !== packageName) return null;
  const {
    subscriptionNotification: subscription,
    oneTimeProductNotification: pack,
    voidedPurchaseNotification: voided,
  } = message;
  if (subscription) return {id, ref: playRef('subscription', subscription.purchaseToken)};
  if (pack) return {id, ref: playRef('coins', pack.purchaseToken)};
  if (!voided) return null;
  const kind = voided.productType === VOIDED_SUBSCRIPTION ? 'subscription' : 'coins';
  const ref = playRef(kind, voided.purchaseToken);
  if (voided.refundType !== FULL_REFUND) return {id, ref};
  return {id, ref, voided: {orderId: voided.orderId ?? null}};
}
