import { getRandomBytes } from 'expo-crypto';

const SECRET_BYTES = 32;

/** 64 hex digits. */
export function randomSecret(): string {
  return Array.from(getRandomBytes(SECRET_BYTES), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
