import { loadSeller, updateSeller } from '../account/seller.ts';
import { SETTLING_TIME } from '../amazon/fields.ts';
import { readChangedOrders } from '../amazon/orders.ts';
import type { Routine } from '../jobs/routine.ts';
import { earlier } from '../time.ts';
import { storeOrderLines, syncPostings } from './store.ts';

const ORDERS_OVERLAP = { minutes: 10 };

/** The last 48 hours can be missing from an answer of Finances. */
const FINANCES_OVERLAP = { days: 3 };

export const ordersRoutine: Routine = {
  name: 'orders',
  lane: 'quick',
  every: { minutes: 5 },
  // Amazon grants one call in three minutes; quicker retries would use up the burst.
  retryAfter: { minutes: 5 },
  async run({ db, amazon, clock }, sellerId) {
    const { ordersReadTo, connectedAt } = await loadSeller(db, sellerId);
    const startedAt = clock.now();
    const readTo = await readChangedOrders(
      await amazon.clientFor(sellerId),
      earlier(ordersReadTo, ORDERS_OVERLAP),
      lines => storeOrderLines(db, sellerId, lines, connectedAt),
    );
    await updateSeller(db, sellerId, { ordersReadTo: readTo ?? startedAt });
  },
};

export const financesRoutine: Routine = {
  name: 'finances',
  lane: 'slow',
  every: { hours: 1 },
  async run(context, sellerId) {
    const { financesReadTo } = await loadSeller(context.db, sellerId);
    const to = earlier(context.clock.now(), SETTLING_TIME);
    await syncPostings(context, sellerId, {
      from: earlier(financesReadTo, FINANCES_OVERLAP),
      to,
    });
    await updateSeller(context.db, sellerId, { financesReadTo: to });
  },
};
