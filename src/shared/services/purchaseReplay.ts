import type { Page, Purchase } from '@margenfox/contract';
import {
  focusManager,
  onlineManager,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type { PurchaseQueue } from './purchaseQueue';
import { applyWrites, type Write } from './purchaseWrites';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 30_000;

/** Replays the queue after each write, on reconnect, on return to the foreground, and after a failure. */
export function keepReplaying(queue: PurchaseQueue): () => void {
  let isRunning = true;
  let retryMs = FIRST_RETRY_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function replay(): Promise<void> {
    if (!isRunning || !onlineManager.isOnline()) {
      return;
    }
    try {
      await queue.replay();
      retryMs = FIRST_RETRY_MS;
    } catch {
      clearTimeout(retry);
      retry = setTimeout(replay, retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    }
  }

  const stops = [
    queue.store.subscribe(replay),
    onlineManager.subscribe(replay),
    focusManager.subscribe(replay),
  ];
  replay();
  return () => {
    isRunning = false;
    clearTimeout(retry);
    stops.forEach(stop => stop());
  };
}

/** Keeps a sent write in the saved list until that is read again, and refreshes what it has re-costed. */
export function showSent(queryClient: QueryClient, write: Write): void {
  const key = ['/purchases', {}];
  const { data, dataUpdatedAt } =
    queryClient.getQueryState<InfiniteData<Page<Purchase>>>(key) ?? {};
  if (data) {
    const pages = data.pages.map(page => ({
      ...page,
      items: applyWrites(page.items, [write]),
    }));
    queryClient.setQueryData(
      key,
      { ...data, pages },
      { updatedAt: dataUpdatedAt },
    );
  }
  queryClient.invalidateQueries();
}
