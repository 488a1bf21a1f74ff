import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClient,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { version } from '../../../package.json';
import { isRefusal } from './apiError';

const KEY = 'saved-data';
const READ_RETRIES = 2;

/** Android cannot read back an entry of over 2 MB. */
const MAX_CHARACTERS = 900_000;

/** For a query whose answers are of no use offline. */
export const NOT_SAVED = { meta: { saved: false }, gcTime: 5 * 60_000 };

export interface SavedData {
  queryClient: QueryClient;
  stop(): void;
}

/** Keeps the most recently read answers that fit. */
function serialize(client: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .filter(query => {
      const size = JSON.stringify(query).length;
      const fits = size <= room;
      room -= fits ? size : 0;
      return fits;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** A query cache for one user, filled from the phone's storage and kept there. */
export async function openSavedData(userId: string): Promise<SavedData> {
  let isOpen = true;
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failures, error) =>
          failures < READ_RETRIES && !isRefusal(error),
      },
      // A write fails at once when offline. Only purchases wait, in their own queue.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    // Saving is delayed, and must not put the data back after a sign-out.
    setItem: (key: string, value: string) =>
      isOpen && AsyncStorage.setItem(key, value),
  };
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: KEY,
      serialize,
      throttleTime: 500,
    }),
    buster: `${userId} ${version}`,
    maxAge: Infinity,
    // A query whose last refresh failed still has its data.
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && query.meta?.saved !== false,
    },
  });
  // Saved data that cannot be read is dropped, and comes from the server again.
  await Promise.allSettled([restored]);

  return {
    queryClient,
    stop() {
      isOpen = false;
      unsubscribe();
      queryClient.clear();
    },
  };
}

export function eraseSavedData(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
