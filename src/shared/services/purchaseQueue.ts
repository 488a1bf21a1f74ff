import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { isRefusal } from './apiError';
import { writeSchema, type Write } from './purchaseWrites';

/** A later format has to keep opening this one: see docs/architecture.md. */
const storedSchema = z.object({
  version: z.literal(1),
  writes: z.array(writeSchema),
});

export interface PurchaseQueue {
  /** The writes that the server does not have yet, oldest first. */
  store: StoreApi<{ writes: Write[] }>;
  /** Resolves once the write is stored on the phone. It can take the place of one purchase's queued writes. */
  add(write: Write, insteadOfId?: string): Promise<void>;
  discard(purchaseId: string): Promise<void>;
  /** Sends what waits, in order. Rejects at the first write that does not get through. */
  replay(): Promise<void>;
}

async function load(key: string): Promise<Write[]> {
  const stored = await AsyncStorage.getItem(key);
  return stored ? storedSchema.parse(JSON.parse(stored)).writes : [];
}

/** A refused write holds back the later ones of its own purchase, and no others. */
function nextToSend(writes: Write[]): Write | undefined {
  const refusedIds = writes
    .filter(write => write.refusal)
    .map(write => write.purchase.id);
  return writes.find(write => !refusedIds.includes(write.purchase.id));
}

function keyOf(userId: string): string {
  return `purchase-queue/${userId}`;
}

/** One user's queue. It outlives restarts and an expired session. */
export async function openPurchaseQueue(
  userId: string,
  send: (write: Write) => Promise<void>,
): Promise<PurchaseQueue> {
  const key = keyOf(userId);
  const loaded = await load(key);
  const store = createStore(() => ({ writes: loaded }));
  let lastChange: Promise<unknown> = Promise.resolve();
  let replaying: Promise<void> | null = null;

  /** Changes happen one after another, and show only once they are stored. */
  function change(next: (writes: Write[]) => Write[]): Promise<void> {
    const changed = lastChange.then(async () => {
      const writes = next(store.getState().writes);
      await AsyncStorage.setItem(key, JSON.stringify({ version: 1, writes }));
      store.setState({ writes });
    });
    lastChange = Promise.allSettled([changed]);
    return changed;
  }

  function without(writes: Write[], purchaseId: string | undefined): Write[] {
    return writes.filter(write => write.purchase.id !== purchaseId);
  }

  async function sendOne(write: Write): Promise<void> {
    try {
      await send(write);
      await change(writes => writes.filter(other => other !== write));
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      const refused = writeSchema.parse({ ...write, refusal: error.code });
      await change(writes =>
        writes.map(other => (other === write ? refused : other)),
      );
    }
  }

  async function sendAll(): Promise<void> {
    const write = nextToSend(store.getState().writes);
    if (write) {
      await sendOne(write);
      await sendAll();
    }
  }

  return {
    store,
    add: (write, insteadOfId) =>
      change(writes => [
        ...without(writes, insteadOfId),
        writeSchema.parse(write),
      ]),
    discard: purchaseId => change(writes => without(writes, purchaseId)),
    replay() {
      replaying ??= sendAll().finally(() => {
        replaying = null;
      });
      return replaying;
    },
  };
}

export function erasePurchaseQueue(userId: string): Promise<void> {
  return AsyncStorage.removeItem(keyOf(userId));
}
