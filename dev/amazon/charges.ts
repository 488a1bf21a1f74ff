import {
  standardVatRate,
  toCents,
  vatIn,
  type Market,
} from '@margenfox/contract';
import Big, { type BigSource } from 'big.js';
import { memoize } from 'es-toolkit';
import type { CatalogEntry } from './world.ts';

const CROSS_BORDER_FACTOR = '1.4';

export interface UnitFees {
  referral: string;
  fulfilment: string;
  closing: string;
}

export function unitFeesOf(
  entry: CatalogEntry,
  market: Market,
  price: BigSource,
  localStock: boolean,
): UnitFees | null {
  const fulfilment = entry.fulfilmentFees[market];
  if (!fulfilment) {
    return null;
  }
  return {
    referral: toCents(Big(price).times(entry.referralRate)),
    fulfilment: toCents(
      Big(fulfilment).times(localStock ? 1 : CROSS_BORDER_FACTOR),
    ),
    closing: entry.closingFee,
  };
}

/** Exact division is slow, and the same few amounts come up again and again. */
const vatInMarket = memoize((market: Market) =>
  memoize((gross: string) => toCents(vatIn(gross, standardVatRate(market)))),
);

export function chargeOf(
  market: Market,
  unitPrice: BigSource,
  units: BigSource,
): { gross: string; vat: string } {
  const gross = toCents(Big(unitPrice).times(units));
  return { gross, vat: vatInMarket(market)(gross) };
}
