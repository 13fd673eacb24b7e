import AsyncStorage from '@react-native-async-storage/async-storage';
import { closeCache, keptOffline, openCache, queryClient } from './queryClient';

const load = (key: string, data: unknown) =>
  queryClient.fetchQuery({ queryKey: [key], queryFn: async () => data, ...keptOffline });
const letItSave = () => jest.advanceTimersByTimeAsync(3000);

beforeEach(async () => {
  jest.useFakeTimers();
  await openCache('first');
});
afterEach(async () => {
  await closeCache();
  jest.useRealTimers();
});

it('restores a kept reply with the time it was read, and nothing else', async () => {
  await load('wallet', { balance: 5000 });
  await queryClient.fetchQuery({ queryKey: ['search'], queryFn: async () => 'private' });
  const readAt = Date.now();
  await letItSave();
  await openCache('first');
  expect(queryClient.getQueryState(['wallet'])).toMatchObject({
    data: { balance: 5000 },
    dataUpdatedAt: readAt,
  });
  expect(queryClient.getQueryData(['search'])).toBeUndefined();
});

it('keeps the last good reply when a refresh fails', async () => {
  await load('wallet', { balance: 5000 });
  await expect(
    queryClient.fetchQuery({
      queryKey: ['wallet'],
      queryFn: () => Promise.reject(new Error()),
      ...keptOffline,
    }),
  ).rejects.toThrow();
  await letItSave();
  await openCache('first');
  expect(queryClient.getQueryState(['wallet'])).toMatchObject({
    status: 'success',
    error: null,
    data: { balance: 5000 },
  });
});

it('keeps only the first pages of a long list', async () => {
  await load('history', { pages: [1, 2, 3, 4, 5], pageParams: [null, 'b', 'c', 'd', 'e'] });
  await letItSave();
  await openCache('first');
  expect(queryClient.getQueryData(['history'])).toEqual({
    pages: [1, 2, 3],
    pageParams: [null, 'b', 'c'],
  });
});

it("never shows one sign-in's copy to another", async () => {
  await load('wallet', { balance: 5000 });
  await letItSave();
  await openCache('second');
  expect(queryClient.getQueryData(['wallet'])).toBeUndefined();
  expect(await AsyncStorage.getItem('queryCache')).toBeNull();
});

it('leaves nothing behind at sign-out, even with a write still waiting', async () => {
  await load('wallet', { balance: 5000 });
  await closeCache();
  await letItSave();
  expect(await AsyncStorage.getItem('queryCache')).toBeNull();
});

it('starts empty when the saved copy is damaged', async () => {
  await AsyncStorage.setItem('queryCache', '{"clientState":');
  await openCache('first');
  expect(await AsyncStorage.getItem('queryCache')).toBeNull();
});
