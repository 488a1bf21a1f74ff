import { purchaseSchema, type Purchase } from '@margenfox/contract';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useToast } from '../design-system/surfaces/Toast';
import { useSession } from '../shared/context/contexts';
import {
  applyWrites,
  mend,
  newestFirst,
  type Write,
} from '../shared/services/purchaseWrites';
import { today } from '../shared/utils/days';
import { useList, type ListRead } from './requests';
import { useWords } from './useWords';

const RECENT_SUPPLIERS = 4;
const EARLIER_PURCHASES = 3;

const WHILE_LOOKING_UP_MS = 3000;

export function useQueuedWrites(): Write[] {
  return useStore(useSession().queue.store, state => state.writes);
}

/** The oldest write of this purchase that the server does not have. */
export function useQueuedWrite(id: string | undefined): Write | undefined {
  return useStore(useSession().queue.store, state =>
    state.writes.find(write => write.purchase.id === id),
  );
}

function mentions(
  { title, identifier, asin, supplier, note }: Purchase,
  search: string,
): boolean {
  return [title, identifier, asin, supplier, note]
    .join(' ')
    .toLowerCase()
    .includes(search.toLowerCase());
}

function usePurchaseList(search: string): ListRead<Purchase> {
  return useList('/purchases', purchaseSchema, {
    params: search ? { search } : {},
    saved: search === '',
    pollMs: purchases =>
      purchases.some(purchase => purchase.matchState === 'lookingUp') &&
      WHILE_LOOKING_UP_MS,
  });
}

/** The server's purchases with the phone's waiting writes on top, newest first. */
export function usePurchases(search = ''): {
  read: ListRead<Purchase>;
  purchases: Purchase[];
} {
  const read = usePurchaseList(search);
  const saved = usePurchaseList('').data;
  const writes = useQueuedWrites();
  const found = read.data;

  // Until the server has answered a search, and offline, the phone searches what it has.
  const purchases = useMemo(() => {
    const foundIds = new Set(found?.map(purchase => purchase.id));
    return applyWrites(found ?? saved ?? [], writes)
      .filter(
        purchase => foundIds.has(purchase.id) || mentions(purchase, search),
      )
      .sort(newestFirst);
  }, [found, saved, writes, search]);
  return { read, purchases };
}

/** These purchases as they stand after the phone's waiting edits and deletes. */
export function useWithQueuedEdits(purchases: Purchase[]): Purchase[] {
  const ids = new Set(purchases.map(purchase => purchase.id));
  return applyWrites(purchases, useQueuedWrites()).filter(purchase =>
    ids.has(purchase.id),
  );
}

/** For an imported line, the newest other purchases of its product. */
export function useEarlierPurchases(
  line: Purchase | undefined,
  asin: string | undefined,
  identifier: string | null,
): Purchase[] {
  const isAsked = Boolean(line?.needsReview) && identifier !== null;
  const byAsin = usePurchases(isAsked ? asin : '').purchases.filter(
    other => other.asin === asin,
  );
  const byIdentifier = usePurchases(isAsked ? identifier : '').purchases.filter(
    other => other.identifier === identifier && other.asin !== asin,
  );
  const others = [...byAsin, ...byIdentifier].filter(
    other => isAsked && other.id !== line?.id,
  );
  return others.sort(newestFirst).slice(0, EARLIER_PURCHASES);
}

export function useSuppliers(): {
  recent: string[];
  lastOfToday: string | undefined;
} {
  const named = usePurchases().purchases.filter(
    purchase => purchase.supplier !== '' && !purchase.needsReview,
  );
  return {
    recent: [...new Set(named.map(purchase => purchase.supplier))].slice(
      0,
      RECENT_SUPPLIERS,
    ),
    lastOfToday: named.find(purchase => purchase.date === today())?.supplier,
  };
}

export interface PurchaseActions {
  /** Each resolves with whether the write is now stored on the phone. */
  save(write: Write): Promise<boolean>;
  remove(purchase: Purchase): Promise<boolean>;
}

export function usePurchaseActions(): PurchaseActions {
  const { queue } = useSession();
  const { t } = useWords();
  const toast = useToast();

  function refusedWriteOf({ id }: Purchase): Write | undefined {
    return queue.store
      .getState()
      .writes.find(write => write.purchase.id === id && write.refusal);
  }

  async function stored(change: Promise<void>): Promise<boolean> {
    try {
      await change;
      return true;
    } catch {
      toast({ text: t('purchases.notStored') });
      return false;
    }
  }

  function save(write: Write): Promise<boolean> {
    const refused = refusedWriteOf(write.purchase);
    return stored(
      refused
        ? queue.add(mend(refused, write), write.purchase.id)
        : queue.add(write),
    );
  }

  async function remove(purchase: Purchase): Promise<boolean> {
    const refused = refusedWriteOf(purchase);
    const isStored = await stored(
      refused
        ? queue.discard(purchase.id)
        : queue.add({ kind: 'delete', purchase }),
    );
    if (isStored) {
      const undo = () =>
        stored(
          queue.add(
            refused ? { ...refused, purchase } : { kind: 'restore', purchase },
          ),
        );
      toast({
        text: t(refused ? 'purchases.discarded' : 'purchases.deleted'),
        action: { label: t('common.undo'), onPress: undo },
      });
    }
    return isStored;
  }

  return { save, remove };
}
