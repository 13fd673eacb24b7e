import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { isUnknownOutcome } from './errors';

const CACHE_KEY = 'queryCache';
/** Raise this when a kept reply changes shape: an older copy is then dropped, not misread. */
const CACHE_VERSION = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: (failures, error) => failures < 1 && isUnknownOutcome(error) },
    // A change made offline must fail now, not run by surprise when the network is back.
    mutations: { networkMode: 'always' },
  },
});

/** Spread into a query's options to keep its reply on the device, for reading offline. */
export const keptOffline = { meta: { keptOffline: true }, gcTime: Infinity } as const;

/** A refresh that failed leaves the last good reply, and that is what gets saved. */
function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

let stopSaving = (): void => {};

/** Loads what this sign-in saved, drops anybody else's copy, and saves from now on. */
export async function openCache(sessionId: string): Promise<void> {
  stopSaving();
  queryClient.clear();

  let isOpen = true;
  const persister = createAsyncStoragePersister({
    key: CACHE_KEY,
    serialize,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one may still be waiting at sign-out.
      setItem: async (key, value) => isOpen && AsyncStorage.setItem(key, value),
    },
  });
  const options = { queryClient, persister, buster: `${CACHE_VERSION}:${sessionId}` };

  await persistQueryClientRestore({
    ...options,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: keptOffline.gcTime } } },
    // The library has removed a copy that it could not read, and the server has it all.
  }).catch(() => {});

  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.keptOffline === true && state.data !== undefined,
    },
  });
  stopSaving = () => {
    isOpen = false;
    unsubscribe();
  };
}

export async function closeCache(): Promise<void> {
  stopSaving();
  queryClient.clear();
  await AsyncStorage.removeItem(CACHE_KEY);
}
