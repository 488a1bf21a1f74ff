import type { Alert } from '@margenfox/contract';
import Big from 'big.js';
import type { OfferReading } from '../amazon/offers.ts';

type Change = Pick<Alert, 'type' | 'oldValue' | 'newValue'>;

export function alertsBetween(
  before: OfferReading,
  now: OfferReading,
): Change[] {
  const prices = { oldValue: before.buyBoxPrice, newValue: now.buyBoxPrice };
  const alerts: Change[] = [];
  if (before.buyBoxIsOurs && !now.buyBoxIsOurs) {
    alerts.push({ type: 'buyBoxLost', ...prices });
  }
  if (now.sellerCount > before.sellerCount) {
    alerts.push({
      type: 'newSeller',
      oldValue: String(before.sellerCount),
      newValue: String(now.sellerCount),
    });
  }
  if (
    before.buyBoxPrice &&
    now.buyBoxPrice &&
    Big(now.buyBoxPrice).lt(before.buyBoxPrice)
  ) {
    alerts.push({ type: 'priceDrop', ...prices });
  }
  return alerts;
}
