import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { WHEN_UNLOCKED_THIS_DEVICE_ONLY, type SecureStoreOptions } from 'expo-secure-store';

const INSTALLATION_KEY = 'installation';
let installation: Promise<string> | undefined;

async function loadInstallation(): Promise<string> {
  const saved = await AsyncStorage.getItem(INSTALLATION_KEY);
  if (saved) return saved;
  const created = randomUUID();
  await AsyncStorage.setItem(INSTALLATION_KEY, created);
  return created;
}

/**
 * iOS keeps keychain entries after an uninstall. They are filed under an id that the uninstall
 * does remove, so a new installation starts signed out. Android cannot mix guarded and plain
 * entries under one service name.
 */
export async function keychainOptions(kind: 'plain' | 'guarded'): Promise<SecureStoreOptions> {
  installation ??= loadInstallation();
  return {
    keychainService: `${kind}.${await installation}`,
    keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    requireAuthentication: kind === 'guarded',
  };
}
