import { getRandomValues } from 'expo-crypto';

const SECRET_BYTES = 32;

/** 64 hex digits. `getRandomBytes` would not do: in a development build it uses Math.random. */
export function randomSecret(): string {
  const bytes = getRandomValues(new Uint8Array(SECRET_BYTES));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
