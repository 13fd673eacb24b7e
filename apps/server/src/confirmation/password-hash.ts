import { hash, verify } from '@node-rs/argon2';
import type { Keys } from '../platform/keys';

/** argon2id with a pepper: six digits are too few to stand a leaked hash without one. */
export function hashPassword(keys: Keys, password: string): Promise<string> {
  return hash(password, { secret: keys.derive('pepper').export() });
}

export function isPassword(keys: Keys, passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password, { secret: keys.derive('pepper').export() });
}
