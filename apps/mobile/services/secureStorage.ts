import * as SecureStore from 'expo-secure-store';
import { keychainOptions } from './keychain';

/** Keys hold letters, digits, `.`, `-` and `_` only. */
export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export const secureStorage: SecureStorage = {
  get: async (key) => SecureStore.getItemAsync(key, await keychainOptions('plain')),
  set: async (key, value) => SecureStore.setItemAsync(key, value, await keychainOptions('plain')),
  remove: async (key) => SecureStore.deleteItemAsync(key, await keychainOptions('plain')),
};
