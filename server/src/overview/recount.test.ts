import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MARKETS } from '@margenfox/contract';
import fc from 'fast-check';
import { addListing } from '../../../dev/amazon/happenings.ts';
import { addTestSeller, ASIN } from '../../../dev/testing/harness.ts';
import { assertFields } from '../../../dev/testing/sales/assertFields.ts';
import {
  dayIn,
  recount,
  type PlainPurchase,
  type PlainSale,
} from '../../../dev/testing/sales/recount.ts';
import {
  buy,
  HOUR,
  overviewOf,
  purchaseOf,
  startServerAt,
} from '../../../dev/testing/sales/seller.ts';
import {
  clearSalesAndPurchases,
  orderLine,
  storeSale,
} from '../../../dev/testing/sales/storedSale.ts';

const SECOND_ASIN = 'B0SAMPLE07';
const DAYS_AROUND_CLOCK_CHANGE = {
  spring: ['2026-03-28', '2026-03-29', '2026-03-30'],
  autumn: ['2026-10-24', '2026-10-25', '2026-10-26'],
};

/** A purchase goes into its slot, as an edit if that is taken. Null deletes it. */
type Step =
  { sale: PlainSale } | { slot: number; purchase: PlainPurchase | null };
type Slots = Map<number, PlainPurchase & { id: string }>;

const stack = await startServerAt('2026-11-15T11:00:00Z');
const { db } = stack.context;
const seller = await addTestSeller(stack, local =>
  addListing(local, { sku: 'ATLAS', asin: SECOND_ASIN }),
);

function stepsOn(days: string[]): fc.Arbitrary<Step[]> {
  const day = fc.constantFrom(...days);
  const asin = fc.constantFrom(ASIN, SECOND_ASIN);
  const euros = fc
    .integer({ min: 0, max: 9999 })
    .map(cents => (cents / 100).toFixed(2));
  // On, or just before, each hour that is midnight in one of the zones.
  const soldAt = fc
    .tuple(day, fc.constantFrom(-2, -1, 0, 4, 22, 23), fc.constantFrom(0, -1))
    .map(
      ([date, hours, milliseconds]) =>
        new Date(Date.parse(date) + hours * HOUR + milliseconds),
    );
  const sale = fc.record({
    asin,
    market: fc.constantFrom(...MARKETS),
    soldAt,
    units: fc.integer({ min: 1, max: 3 }),
    gross: euros,
    fees: euros,
  });
  const purchase = fc.record({
    identifier: asin,
    date: day,
    quantity: fc.integer({ min: 1, max: 50 }),
    unitCostNet: euros,
  });
  return fc.array(
    fc.oneof(
      fc.record({ sale }),
      fc.record({
        slot: fc.nat(3),
        purchase: fc.option(purchase, { freq: 4 }),
      }),
    ),
    { minLength: 12, maxLength: 20 },
  );
}

async function changePurchase(
  slots: Slots,
  slot: number,
  purchase: PlainPurchase | null,
): Promise<void> {
  const id = slots.get(slot)?.id ?? randomUUID();
  if (!purchase) {
    await seller.api.delete(`/purchases/${id}`);
    slots.delete(slot);
    return;
  }
  if (slots.has(slot)) {
    await seller.api.put(`/purchases/${id}`, purchaseOf(purchase));
  } else {
    await buy(seller, { ...purchase, id });
  }
  slots.set(slot, { ...purchase, id });
}

async function play(
  steps: Step[],
): Promise<{ sales: PlainSale[]; purchases: PlainPurchase[] }> {
  await clearSalesAndPurchases(db);
  const sales: PlainSale[] = [];
  const slots: Slots = new Map();
  for (const step of steps) {
    if ('sale' in step) {
      const { gross, fees, ...details } = step.sale;
      await storeSale(
        db,
        seller.sellerId,
        orderLine({ ...details, orderGross: gross }),
        fees,
      );
      sales.push(step.sale);
    } else {
      await changePurchase(slots, step.slot, step.purchase);
    }
  }
  return { sales, purchases: [...slots.values()] };
}

for (const [season, days] of Object.entries(DAYS_AROUND_CLOCK_CHANGE)) {
  test(`the overview equals a plain recount over edits, deletes and the clock change in ${season}`, async () => {
    const zones = fc.constantFrom(
      'Europe/Berlin',
      'Atlantic/Canary',
      'America/New_York',
    );
    const property = fc.asyncProperty(
      stepsOn(days),
      zones,
      async (steps, timeZone) => {
        await db.updateTable('users').set({ timeZone }).execute();
        const { sales, purchases } = await play(steps);

        for (const market of [undefined, ...MARKETS]) {
          const overview = await overviewOf(seller, {
            period: 'custom',
            from: days[0],
            to: days.at(-1),
            market,
          });
          const inMarket = sales.filter(
            sale => !market || sale.market === market,
          );
          const byDay = days.map(day =>
            inMarket.filter(sale => dayIn(timeZone, sale.soldAt) === day),
          );

          assertFields(overview, recount(byDay.flat(), purchases));
          assert.deepEqual(
            overview.days.map(day => day.profit),
            byDay.map(ofDay => recount(ofDay, purchases).profit),
          );
        }
      },
    );
    await fc.assert(property, { seed: 20261025, numRuns: 12 });
  });
}
