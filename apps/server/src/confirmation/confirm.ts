import {
  checkNotLocked,
  countWrongTry,
  type AuthMethod,
  type Refusal,
  type Tries,
} from '@voucher/core';
import type { Confirmation } from '@voucher/core/api';
import { eq } from 'drizzle-orm';
import { wallets } from '../ledger/tables';
import { sameSecret, type Keys } from '../platform/keys';
import type { Books } from '../platform/operation';
import type { Caller } from '../sign-in/guard';

/**
 * What the server keeps to check a method on one device. It takes the device's secret and a key
 * that is not in the database, so it is fast to check and cannot be guessed from a leaked table.
 */
export function verifierOf(
  keys: Keys,
  deviceId: string,
  { method, deviceSecret, credential }: Confirmation,
): string {
  return keys.fingerprint('verifier', `${deviceId}:${method}:${deviceSecret}:${credential}`);
}

export function storedVerifier(caller: Caller, method: AuthMethod): string | null {
  return caller[`${method}Verifier`];
}

/** Counts a try under the wallet's lock, so that racing guesses get no more than their share. */
export function judgeTry(books: Books, userId: string, isRight: boolean): Refusal | null {
  const wallet = books.wallet(userId);
  const locked = checkNotLocked(wallet, books.now);
  if (locked) return locked;

  const save = (tries: Tries): void =>
    books.write((db) => db.update(wallets).set(tries).where(eq(wallets.userId, userId)));
  if (isRight) {
    if (wallet.wrongTries > 0) save({ wrongTries: 0, lockedUntil: null });
    return null;
  }
  const { tries, refusal } = countWrongTry(wallet, books.now);
  save(tries);
  return refusal;
}

/** The caller must let the operation commit when this objects, or the wrong try would not count. */
export function confirm(
  books: Books,
  keys: Keys,
  caller: Caller,
  auth: Confirmation,
): Refusal | null {
  const stored = storedVerifier(caller, auth.method);
  const isRight = stored !== null && sameSecret(stored, verifierOf(keys, caller.deviceId, auth));
  // A biometric secret is too long to guess, so a stale one is the phone's doing and costs no try.
  if (!isRight && (stored === null || auth.method === 'biometric')) {
    return checkNotLocked(books.wallet(caller.userId), books.now) ?? { code: 'METHOD_UNAVAILABLE' };
  }
  return judgeTry(books, caller.userId, isRight);
}
