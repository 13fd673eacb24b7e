import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
  type KeyObject,
} from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Everything secret in the database is made with these keys, which are kept outside it. */
export interface Keys {
  /** A key of its own for each purpose. */
  derive(purpose: string): KeyObject;
  /** A keyed hash: equal for equal values, and useless for guessing without the key. */
  fingerprint(purpose: string, value: string): string;
  encrypt(plain: string): string;
  decrypt(sealed: string): string;
}

export function createKeys(secretKey: string): Keys {
  const derived = new Map<string, KeyObject>();
  const derive = (purpose: string): KeyObject => {
    if (!derived.has(purpose))
      derived.set(
        purpose,
        createSecretKey(Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32))),
      );
    return derived.get(purpose)!;
  };

  return {
    derive,
    fingerprint: (purpose, value) =>
      createHmac('sha256', derive(purpose)).update(value).digest('base64url'),
    encrypt(plain) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', derive('encryption'), iv);
      const encrypted = Buffer.concat([cipher.update(plain), cipher.final()]);
      return Buffer.concat([iv, cipher.getAuthTag(), encrypted]).toString('base64url');
    },
    decrypt(sealed) {
      const bytes = Buffer.from(sealed, 'base64url');
      const decipher = createDecipheriv(
        'aes-256-gcm',
        derive('encryption'),
        bytes.subarray(0, IV_BYTES),
      );
      decipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
      return Buffer.concat([
        decipher.update(bytes.subarray(IV_BYTES + TAG_BYTES)),
        decipher.final(),
      ]).toString();
    },
  };
}

export function sameSecret(one: string, other: string): boolean {
  const [a, b] = [Buffer.from(one), Buffer.from(other)];
  return a.length === b.length && timingSafeEqual(a, b);
}
