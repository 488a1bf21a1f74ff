import { readFileSync } from 'node:fs';
import { eanCheckDigit, toCents } from '@margenfox/contract';
import Big from 'big.js';
import { parse } from 'csv-parse/sync';
import { keyBy } from 'es-toolkit';
import { z } from 'zod';
import type { CatalogEntry, World } from '../amazon/world.ts';
import samples from '../samples.json' with { type: 'json' };

// Made-up brands and products. The EANs are from the range kept for in-store use.

const FULFILMENT_FEES = {
  envelope: { DE: '2.42', FR: '3.77', IT: '3.64', ES: '3.45' },
  small: { DE: '3.14', FR: '5.07', IT: '4.54', ES: '3.74' },
  parcel: { DE: '3.41', FR: '5.79', IT: '4.95', ES: '3.95' },
};

const productSchema = z.object({
  title: z.string(),
  sku: z.string(),
  price: z.string(),
  cost: z.string(),
  salesPerDay: z.coerce.number(),
  size: z.enum(['envelope', 'small', 'parcel']),
});

export const DEMO_PRODUCTS = z
  .array(productSchema)
  .parse(
    parse(readFileSync(new URL('products.tsv', import.meta.url)), {
      delimiter: '\t',
      columns: true,
    }),
  )
  .map((product, index) => ({ ...product, asin: `B0DEMO${1001 + index}` }));

export const SAMPLE_ASIN = 'B0SAMPLE01';

export function catalogEntry(
  asin: string,
  title: string,
  price: string,
  details: Partial<CatalogEntry> = {},
): CatalogEntry {
  const eanBody = `2002${asin.replace(/\D/g, '').padStart(8, '0').slice(-8)}`;
  const dearerBy = (euros: number) => toCents(Big(price).plus(euros));
  return {
    asin,
    title,
    ean: `${eanBody}${eanCheckDigit(eanBody)}`,
    packSize: 1,
    referralRate: '0.15',
    closingFee: '0.00',
    fulfilmentFees: FULFILMENT_FEES.small,
    prices: { DE: price, FR: dearerBy(5), IT: dearerBy(4), ES: dearerBy(3) },
    ...details,
  };
}

/** One product for each state of the calculator. */
function sampleEntries(): CatalogEntry[] {
  return [
    catalogEntry(
      SAMPLE_ASIN,
      'Kornblum Milchaufschäumer, elektrisch',
      '29.99',
      { ean: samples.priced.code },
    ),
    catalogEntry('B0SAMPLE02', 'Grünfink Regenmesser aus Glas', '17.99', {
      ean: samples.gaps.code,
      prices: { DE: '17.99', IT: null, ES: '19.99' },
      fulfilmentFees: { DE: '3.14' },
    }),
    catalogEntry(
      'B0SAMPLE03',
      'Maison Clairet Gel douche Verveine, 250 ml',
      '12.90',
      { ean: samples.several.code },
    ),
    catalogEntry(
      'B0SAMPLE04',
      'Maison Clairet Gel douche Verveine, 3 × 250 ml',
      '27.90',
      { ean: samples.several.code, packSize: 3 },
    ),
    catalogEntry(
      'B0SAMPLE05',
      'Bottega Nerini Espressobohnen, 6 × 250 g',
      '39.99',
      { ean: samples.multipack.code, packSize: 6 },
    ),
    catalogEntry('B0SAMPLE06', 'Tonarte Radiowecker mit DAB+', '42.00', {
      ean: samples.waiting.code,
      throttledLookups: 2,
    }),
    catalogEntry('B0SAMPLE07', 'Federleicht Taschenatlas Europa', '14.00', {
      ean: samples.short.code,
      closingFee: '1.01',
    }),
  ];
}

export function newWorld(): World {
  const demoEntries = DEMO_PRODUCTS.map(({ asin, title, price, size }) =>
    catalogEntry(asin, title, price, { fulfilmentFees: FULFILMENT_FEES[size] }),
  );
  return {
    catalog: keyBy([...demoEntries, ...sampleEntries()], entry => entry.asin),
    sellers: [],
  };
}
