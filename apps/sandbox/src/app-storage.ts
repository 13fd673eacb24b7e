import type { Tokens } from '@voucher/core/api';

/** What the app's web build holds in localStorage once it is signed in as this device. */
export function signedInStorage(device: {
  tokens: Tokens;
  deviceSecret: string;
}): Record<string, string> {
  return {
    'secure.deviceSecret': device.deviceSecret,
    'secure.session': JSON.stringify({ ...device.tokens, id: crypto.randomUUID() }),
  };
}
