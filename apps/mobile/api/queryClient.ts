import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { DAY_MS } from '@voucher/core';
import { isUnknownOutcome } from './errors';

const CACHE_KEY = 'queryCache';
/** Raise this when a kept reply changes shape: an older copy is then dropped, not misread. */
const CACHE_VERSION = 1;
/** The copy is one AsyncStorage entry, and Android cannot read one that is over 2 MB. */
const KEPT_PAGES = 3;
const KEPT_UNREAD_MS = 14 * DAY_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: (failures, error) => failures < 1 && isUnknownOutcome(error) },
    // A change made offline must fail now, not run by surprise when the network is back.
    mutations: { networkMode: 'always' },
  },
});

/** Spread into a query's options to keep its reply on the device, for reading offline. */
export const keptOffline = { meta: { keptOffline: true }, gcTime: Infinity } as const;

function isWorthKeeping(query: Query): boolean {
  const { meta, state } = query;
  const isInUse =
    query.getObserversCount() > 0 || Date.now() - state.dataUpdatedAt < KEPT_UNREAD_MS;
  return meta?.keptOffline === true && state.data !== undefined && isInUse;
}

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = Object(data) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) }
    : data;
}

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
      shouldDehydrateQuery: isWorthKeeping,
      serializeData: firstPages,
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
