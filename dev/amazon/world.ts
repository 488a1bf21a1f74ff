import type { Market, ProductStatus } from '@margenfox/contract';
import { createFinder } from './finder.ts';

// What the local Amazon knows. It is plain data, so it can be saved as JSON;
// times are milliseconds since 1970.

export interface CatalogEntry {
  asin: string;
  ean: string;
  title: string;
  packSize: number;
  referralRate: string;
  closingFee: string;
  /** With stock in the market's own country. A market without one fails its fee estimate. */
  fulfilmentFees: Partial<Record<Market, string>>;
  /** The Buy Box price in each market that lists the product; null without a Buy Box. */
  prices: Partial<Record<Market, string | null>>;
  /** How many price look-ups are throttled before one is answered. */
  throttledLookups?: number;
}

export interface Listing {
  sku: string;
  fnsku: string;
  asin: string;
  createdAt: number;
  status: ProductStatus;
  available: number;
  inbound: number;
  holdsBuyBox: boolean;
  sellerCount: number;
  /** By how many euros a rival has undercut the catalogue's prices. */
  undercutBy: number;
  /** On average. */
  salesPerDay: number;
}

export interface Order {
  id: string;
  sku: string;
  asin: string;
  market: Market;
  units: number;
  unitPrice: string;
  at: number;
  updatedAt: number;
  postedAt: number;
  cancelled?: boolean;
}

interface OrderEvent {
  orderId: string;
  sku: string;
  units: number;
  at: number;
}

export interface Reimbursement {
  id: string;
  at: number;
  reason: string;
  sku: string;
  amount: string;
  cashUnits: number;
  inventoryUnits?: number;
  orderId?: string;
  caseId?: string;
  originalId?: string;
}

export interface LedgerRow {
  at: number;
  sku: string;
  eventType: 'Adjustments' | 'Receipts';
  reason: string;
  reference: string;
  quantity: number;
  unreconciled?: number;
}

export interface SupportCase {
  id: string;
  subject: string;
  status:
    | 'PENDING_AMAZON_ACTION'
    | 'PENDING_MERCHANT_ACTION'
    | 'RESOLVED'
    | 'TRANSFERRED';
  updatedAt: number;
  contacts: {
    role: 'AMAZON' | 'SELLING_PARTNER';
    message: string;
    at: number;
  }[];
}

export interface LocalSeller {
  id: string;
  name: string;
  markets: Market[];
  consentRevoked: boolean;
  grantsSupportRole: boolean;
  /** A SKU that sells on every single day. */
  dailySku?: string;
  /** Up to here the seller's made-up sales exist. */
  salesUntil: number;
  listings: Listing[];
  orders: Order[];
  refunds: (OrderEvent & { shareOfPrice?: string })[];
  returns: (OrderEvent & { disposition: string })[];
  replacements: (OrderEvent & { replacementOrderId: string })[];
  reimbursements: Reimbursement[];
  ledger: LedgerRow[];
  shipments: {
    id: string;
    items: { sku: string; shipped: number; received: number }[];
  }[];
  cases: SupportCase[];
}

export interface World {
  /** By ASIN. */
  catalog: Record<string, CatalogEntry>;
  sellers: LocalSeller[];
}

export function found<Value>(
  value: Value | null | undefined,
  what: string,
): Value {
  if (value === null || value === undefined) {
    throw new Error(`There is no ${what}`);
  }
  return value;
}

export function entryOf(world: World, asin: string): CatalogEntry {
  return found(world.catalog[asin], `product ${asin}`);
}

const findListing = createFinder<Listing>(listing => listing.sku);

export function listingOf(seller: LocalSeller, sku: string): Listing {
  return found(findListing(seller.listings, sku), `listing ${sku}`);
}

export function iso(time: number): string {
  return new Date(time).toISOString();
}
