import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { randomSecret } from '@/utils/randomSecret';
import { keychainOptions } from './keychain';

export type BiometricKind = 'fingerprint' | 'face';

export interface Biometrics {
  /** What the phone has set up and can guard a secret with; null if nothing. */
  kind(): Promise<BiometricKind | null>;
  /** Makes a new credential to register with the server. Null if the user backs out. */
  enrol(prompt: string): Promise<string | null>;
  /** The credential, after one system prompt. Null means: ask for the password instead. */
  credential(prompt: string): Promise<string | null>;
  forget(): Promise<void>;
}

const KEY = 'biometric-credential';

async function guarded(prompt?: string): Promise<SecureStore.SecureStoreOptions> {
  return { ...(await keychainOptions('guarded')), authenticationPrompt: prompt };
}

// The keychain shows the prompt itself. Calling authenticateAsync as well would show a second one.
export const biometrics: Biometrics = {
  async kind() {
    // False also for Android's weak face unlock, which cannot guard a key.
    if (!SecureStore.canUseBiometricAuthentication()) return null;
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    return types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT)
      ? 'fingerprint'
      : 'face';
  },

  async enrol(prompt) {
    const secret = randomSecret();
    try {
      await biometrics.forget();
      await SecureStore.setItemAsync(KEY, secret, await guarded(prompt));
    } catch {
      return null;
    }
    // Android has just prompted in order to write. iOS prompts only to read.
    return Platform.OS === 'ios' ? biometrics.credential(prompt) : secret;
  },

  // Reads null once a fingerprint has been added, and throws on cancel or lock-out.
  credential: async (prompt) =>
    SecureStore.getItemAsync(KEY, await guarded(prompt)).catch(() => null),

  forget: async () => SecureStore.deleteItemAsync(KEY, await guarded()),
};
