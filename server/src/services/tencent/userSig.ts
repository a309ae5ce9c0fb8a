import {createRequire} from 'node:module';

interface Signer {
  genUserSig(userId: string, lifetimeSeconds: number): string;
}

// Tencent's signer ships without types.
const {Api} = createRequire(import.meta.url)('tls-sig-api-v2') as {
  Api: new (sdkAppId: number, key: string) => Signer;
};

const LIFETIME_SECONDS = 24 * 60 * 60;

export function signUser(sdkAppId: number, secretKey: string, accountId: string): string {
  return new Api(sdkAppId, secretKey).genUserSig(accountId, LIFETIME_SECONDS);
}

/** Tencent's ids hold 32 bytes, which a UUID fits only without its hyphens. */
export function accountIdOf(userId: string): string {
  return userId.replaceAll('-', '');
}
