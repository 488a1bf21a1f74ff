import type { Alert, Market, Match, ProductStatus } from '@margenfox/contract';
import type { Generated, JSONColumnType } from 'kysely';
import type { Fees } from '../../amazon/fees.ts';
import type { Listing } from '../../amazon/listings.ts';

export interface CatalogMatch extends Match {
  listedIn: Market[];
}

export interface QuotedFees extends Fees {
  localStock: boolean;
}

export interface ProductTables {
  products: {
    id: Generated<string>;
    sellerId: string;
    asin: string;
    title: string;
    /** Joined by spaces, for the search. */
    skus: string;
    ean: string | null;
    imageUrl: string | null;
    /** Null until the catalogue has been asked. */
    packSize: number | null;
    status: ProductStatus | null;
    stockAvailable: number | null;
    stockInbound: number | null;
    monitored: Generated<boolean>;
  };
  listings: Omit<Listing, 'title'> & { sellerId: string };
  offers: {
    productId: string;
    market: Market;
    sellerId: string;
    /** The listing that it is read through. */
    sku: string;
    buyBoxPrice: string | null;
    buyBoxIsOurs: Generated<boolean>;
    sellerCount: Generated<number>;
    /** Null until a reading has succeeded. */
    updatedAt: Date | null;
    askedAt: Date | null;
    /** Whether the product was monitored at that reading. */
    wasMonitored: Generated<boolean>;
  };
  alerts: Omit<Alert, 'id' | 'at' | 'read'> & {
    id: Generated<string>;
    at: Date;
    read: Generated<boolean>;
  };
  catalogLookups: {
    sellerId: string;
    identifier: string;
    matches: JSONColumnType<CatalogMatch[]>;
    fetchedAt: Date;
  };
  feeQuotes: {
    sellerId: string;
    asin: string;
    market: Market;
    salePrice: string | null;
    fees: QuotedFees | null;
    fetchedAt: Date;
  };
  stockChoices: { sellerId: string; market: Market; localStock: boolean };
  vatChoices: {
    sellerId: string;
    asin: string;
    market: Market;
    vatRate: string;
  };
}
