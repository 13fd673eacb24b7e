import type { SecureStorage } from './secureStorage';

// A browser has no keychain. The web build is for demonstration, not for real money.
export const secureStorage: SecureStorage = {
  get: async (key) => localStorage.getItem(`secure.${key}`),
  set: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  remove: async (key) => localStorage.removeItem(`secure.${key}`),
};
