import AsyncStorage from '@react-native-async-storage/async-storage';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { phone } from './phone';

const fileOf = (release: string, name: string) =>
  join(__dirname, '../../../fixtures', release, `${name}.json`);
const read = (release: string, name: string) =>
  JSON.parse(readFileSync(fileOf(release, name), 'utf8'));

/** The people and the shop in a release's saved database. */
export const contentsOf = (release: string) => read(release, 'contents');

export async function savePhone(release: string) {
  const storage = Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  const saved = { storage, keychain: Object.fromEntries(phone.keychain) };
  writeFileSync(fileOf(release, 'phone'), `${JSON.stringify(saved, null, 2)}\n`);
}

export async function restorePhone(release: string) {
  const { storage, keychain } = read(release, 'phone');
  await AsyncStorage.multiSet(Object.entries(storage));
  phone.keychain = new Map(Object.entries(keychain));
}
