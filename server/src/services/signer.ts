import {createHmac, hkdfSync, timingSafeEqual} from 'node:crypto';

/** Keyed hashes. Each purpose has its own key, so one kind of signature never passes as another. */
export interface Signer {
  keyFor(purpose: string): Buffer;
  sign(purpose: string, text: string): string;
  verify(purpose: string, text: string, signature: string): boolean;
}

export function createSigner(secret: string): Signer {
  const keys = new Map<string, Buffer>();

  function keyFor(purpose: string): Buffer {
    const key = keys.get(purpose) ?? Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
    keys.set(purpose, key);
    return key;
  }

  function sign(purpose: string, text: string): string {
    return createHmac('sha256', keyFor(purpose)).update(text).digest('base64url');
  }

  return {
    keyFor,
    sign,
    verify(purpose, text, signature) {
      const expected = Buffer.from(sign(purpose, text));
      const given = Buffer.from(signature);
      return expected.length === given.length && timingSafeEqual(expected, given);
    },
  };
}
