import {
  addAdjustment,
  addListing,
  addRefundedOrder,
  addReimbursement,
  addReturn,
  addSeller,
  addShipment,
  DAY,
} from '../amazon/happenings.ts';
import { listingOf, type LocalSeller, type World } from '../amazon/world.ts';
import { DEMO_PRODUCTS, SAMPLE_ASIN } from './catalog.ts';
import { catchUpSales, chance } from './sales.ts';

/** The demo seller's one product without a purchase price. */
export const UNCOSTED_SKU = 'PFO-LEINE';

const RETURN_RATE = 0.03;

/** Sells one product every day. */
export function addFreshSeller(
  world: World,
  now: number,
  days: number,
): LocalSeller {
  const seller = addSeller(world, 'Erster Laden', now - days * DAY);
  seller.dailySku = addListing(seller, {
    sku: 'KOR-SCHAUM',
    asin: SAMPLE_ASIN,
  }).sku;
  catchUpSales(world, seller, now);
  return seller;
}

/** Refunds whose units came back, so that nothing is owed. */
function addEverydayReturns(seller: LocalSeller, now: number): void {
  const returned = seller.orders.filter(
    order => order.at < now - 9 * DAY && chance(order.id) < RETURN_RATE,
  );
  for (const order of returned) {
    seller.refunds.push({
      orderId: order.id,
      sku: order.sku,
      units: order.units,
      at: order.at + 5 * DAY,
    });
    addReturn(seller, order, order.at + 8 * DAY);
  }
}

function addOpenReturns(world: World, seller: LocalSeller, now: number): void {
  addRefundedOrder(world, seller, now - 118 * DAY, { sku: 'KOR-KANNE' });
  addRefundedOrder(world, seller, now - 99 * DAY, { sku: 'TON-HOERER' });
  addRefundedOrder(world, seller, now - 88 * DAY, { sku: 'VOL-POWER' });
  addRefundedOrder(world, seller, now - 81 * DAY, {
    sku: 'LUM-LAMPE',
    market: 'FR',
    units: 2,
  });
  addRefundedOrder(world, seller, now - 73 * DAY, { sku: 'BER-STOCK' });
  const damaged = addRefundedOrder(world, seller, now - 62 * DAY, {
    sku: 'NER-MOKA',
    market: 'IT',
  });
  addReturn(seller, damaged, now - 55 * DAY, 'CARRIER_DAMAGED');
  addRefundedOrder(world, seller, now - 49 * DAY, { sku: 'KOR-MUEHLE' });
  addRefundedOrder(world, seller, now - 21 * DAY, {
    sku: 'OLM-PFANNE',
    market: 'ES',
  });
}

/** Three findings that open automatically and one that does not, among losses that are settled. */
function addStockLosses(seller: LocalSeller, now: number): void {
  addAdjustment(seller, {
    sku: 'VOL-LADER',
    reason: 'M',
    quantity: -3,
    at: now - 47 * DAY,
  });
  addAdjustment(seller, {
    sku: 'PFO-BRUNNEN',
    reason: 'E',
    quantity: -1,
    at: now - 33 * DAY,
  });
  addAdjustment(seller, {
    sku: 'PFO-BRUNNEN',
    reason: 'P',
    quantity: 1,
    at: now - 33 * DAY,
  });
  addAdjustment(seller, {
    sku: 'BER-FLASCHE',
    reason: '5',
    quantity: -2,
    at: now - 20 * DAY,
  });
  addShipment(seller, now - 40 * DAY, {
    sku: 'WIC-KLOTZ',
    shipped: 60,
    received: 54,
  });

  addAdjustment(seller, {
    sku: 'KOR-WAAGE',
    reason: 'M',
    quantity: -1,
    unreconciled: 0,
    at: now - 30 * DAY,
  });
  addAdjustment(seller, {
    sku: 'KOR-WAAGE',
    reason: 'F',
    quantity: 1,
    at: now - 24 * DAY,
  });
  addAdjustment(seller, {
    sku: 'FED-STIFTE',
    reason: 'M',
    quantity: -2,
    unreconciled: 0,
    at: now - 26 * DAY,
  });
  addReimbursement(seller, {
    sku: 'FED-STIFTE',
    reason: 'Lost_Warehouse',
    cashUnits: 2,
    amount: '18.40',
    at: now - 18 * DAY,
  });
}

export function addDemoSeller(
  world: World,
  now: number,
  days: number,
): LocalSeller {
  const seller = addSeller(world, 'Fuchsbau Handel', now - days * DAY);
  seller.dailySku = UNCOSTED_SKU;
  for (const { sku, asin, salesPerDay } of DEMO_PRODUCTS) {
    addListing(seller, {
      sku,
      asin,
      salesPerDay,
      available: Math.ceil(salesPerDay * (20 + 50 * chance(sku))),
      inbound: chance(sku, 'inbound') < 0.3 ? 48 : 0,
      sellerCount: Math.ceil(6 * chance(sku, 'rivals')),
    });
  }
  catchUpSales(world, seller, now);

  listingOf(seller, 'BER-STIRN').status = 'blocked';
  for (const sku of ['BER-PACK', 'LUM-SOLAR', 'WIC-ANGEL']) {
    Object.assign(listingOf(seller, sku), { status: 'inactive', available: 0 });
  }
  addEverydayReturns(seller, now);
  addOpenReturns(world, seller, now);
  addStockLosses(seller, now);
  return seller;
}
