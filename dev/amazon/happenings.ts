import { MARKETS } from '@margenfox/contract';
import {
  entryOf,
  found,
  listingOf,
  type LedgerRow,
  type Listing,
  type LocalSeller,
  type Order,
  type Reimbursement,
  type World,
} from './world.ts';

// Puts sellers, and what happens to them, into the local Amazon.

export const DAY = 86_400_000;

export function addSeller(
  world: World,
  name: string,
  salesUntil: number,
): LocalSeller {
  const seller: LocalSeller = {
    id: `A${String(world.sellers.length + 1).padStart(6, '0')}LOCAL`,
    name,
    markets: [...MARKETS],
    consentRevoked: false,
    grantsSupportRole: true,
    salesUntil,
    listings: [],
    orders: [],
    refunds: [],
    returns: [],
    replacements: [],
    reimbursements: [],
    ledger: [],
    shipments: [],
    cases: [],
  };
  world.sellers.push(seller);
  return seller;
}

export function addListing(
  seller: LocalSeller,
  details: Pick<Listing, 'sku' | 'asin'> & Partial<Listing>,
): Listing {
  const number = seller.listings.length + 1;
  const listing: Listing = {
    fnsku: `X00${String(number).padStart(5, '0')}MF`,
    createdAt: Date.UTC(2025, 0, 1, 0, number),
    status: 'active',
    available: 40,
    inbound: 0,
    holdsBuyBox: true,
    sellerCount: 3,
    undercutBy: 0,
    salesPerDay: 0,
    ...details,
  };
  seller.listings.push(listing);
  return listing;
}

function orderIdFor(count: number): string {
  const block = (value: number) => String(value % 10_000_000).padStart(7, '0');
  return `30${(count % 5) + 2}-${block(count * 7919 + 4_100_203)}-${block(count * 104_729 + 2_718_281)}`;
}

/** Unless said otherwise: one unit in DE at the catalogue's price, posted a day later. */
export function addOrder(
  world: World,
  seller: LocalSeller,
  details: Pick<Order, 'sku' | 'at'> & Partial<Order>,
): Order {
  const {
    sku,
    at,
    market = 'DE',
    asin = listingOf(seller, sku).asin,
  } = details;
  const order: Order = {
    id: orderIdFor(seller.orders.length),
    asin,
    market,
    units: 1,
    unitPrice: found(entryOf(world, asin).prices[market], `price in ${market}`),
    updatedAt: at,
    postedAt: at + DAY,
    ...details,
  };
  seller.orders.push(order);
  return order;
}

/** An order from a week before its refund. */
export function addRefundedOrder(
  world: World,
  seller: LocalSeller,
  refundedAt: number,
  details: Pick<Order, 'sku'> & Partial<Order>,
): Order {
  const order = addOrder(world, seller, {
    at: refundedAt - 7 * DAY,
    ...details,
  });
  seller.refunds.push({
    orderId: order.id,
    sku: order.sku,
    units: order.units,
    at: refundedAt,
  });
  return order;
}

export function addReturn(
  seller: LocalSeller,
  order: Order,
  at: number,
  disposition = 'SELLABLE',
): void {
  seller.returns.push({
    orderId: order.id,
    sku: order.sku,
    units: order.units,
    at,
    disposition,
  });
}

export function addReimbursement(
  seller: LocalSeller,
  details: Omit<Reimbursement, 'id'>,
): Reimbursement {
  const reimbursement = {
    id: String(7_301_400_000 + seller.reimbursements.length),
    ...details,
  };
  seller.reimbursements.push(reimbursement);
  return reimbursement;
}

export function addAdjustment(
  seller: LocalSeller,
  details: Pick<LedgerRow, 'sku' | 'at' | 'reason' | 'quantity'> &
    Partial<LedgerRow>,
): void {
  seller.ledger.push({
    eventType: 'Adjustments',
    reference: String(20_418_730_000 + seller.ledger.length * 137),
    unreconciled: Math.max(-details.quantity, 0),
    ...details,
  });
}

export function addShipment(
  seller: LocalSeller,
  at: number,
  item: { sku: string; shipped: number; received: number },
): void {
  const id = `FBA15K7Q${2041 + seller.shipments.length}`;
  seller.shipments.push({ id, items: [item] });
  seller.ledger.push({
    eventType: 'Receipts',
    reason: '',
    reference: id,
    sku: item.sku,
    quantity: item.received,
    at,
  });
}
