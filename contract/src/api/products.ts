import { z } from 'zod';
import { marketSchema } from '../rules/markets.ts';
import { periodFiguresSchema, periodQuerySchema } from './overview.ts';
import { purchaseSchema } from './purchases.ts';
import { decimalSchema, searchQuerySchema, timeSchema } from './wire.ts';

export const productStatusSchema = z.enum(['active', 'inactive', 'blocked']);
export type ProductStatus = z.infer<typeof productStatusSchema>;

export const productsQuerySchema = z.object({
  ...periodQuerySchema.shape,
  ...searchQuerySchema.shape,
  status: productStatusSchema.optional(),
});
export type ProductsQuery = z.infer<typeof productsQuerySchema>;

export const productCountsSchema = z.record(productStatusSchema, z.int());
export type ProductCounts = z.infer<typeof productCountsSchema>;

export const productSchema = periodFiguresSchema
  .omit({ from: true, to: true, days: true })
  .extend({
    id: z.string(),
    asin: z.string(),
    ean: z.string().nullable(),
    title: z.string(),
    imageUrl: z.string().nullable(),
    packSize: z.int().nullable(),
    /** Status and stock are null until they have been read from Amazon. */
    status: productStatusSchema.nullable(),
    stockAvailable: z.int().nullable(),
    stockInbound: z.int().nullable(),
    monitored: z.boolean(),
    unreadAlerts: z.int(),
  });
export type Product = z.infer<typeof productSchema>;

export const offerSchema = z.object({
  productId: z.string(),
  market: marketSchema,
  /** Null when nobody holds the Buy Box. */
  buyBoxPrice: decimalSchema.nullable(),
  buyBoxIsOurs: z.boolean(),
  sellerCount: z.int(),
  updatedAt: timeSchema,
});
export type Offer = z.infer<typeof offerSchema>;

export const alertSchema = z.object({
  id: z.string(),
  productId: z.string(),
  market: marketSchema,
  type: z.enum(['buyBoxLost', 'newSeller', 'priceDrop']),
  /** Seller counts for `newSeller`, otherwise Buy Box prices. */
  oldValue: decimalSchema.nullable(),
  newValue: decimalSchema.nullable(),
  at: timeSchema,
  read: z.boolean(),
});
export type Alert = z.infer<typeof alertSchema>;

export const productDetailSchema = z.object({
  ...productSchema.shape,
  ...periodFiguresSchema.shape,
  offers: z.array(offerSchema),
  alerts: z.array(alertSchema),
  /** What a unit sold today costs. */
  averageCost: decimalSchema.nullable(),
  /** The newest of the purchases behind that cost. */
  purchases: z.array(purchaseSchema),
});
export type ProductDetail = z.infer<typeof productDetailSchema>;

export const monitoringSchema = z.object({ monitored: z.boolean() });

export const alertsSeenSchema = z.object({
  ids: z.array(z.uuid()).min(1).max(100),
});
