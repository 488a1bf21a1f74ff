import { createHash } from 'node:crypto';
import type { Market } from '@margenfox/contract';
import { range } from 'es-toolkit';
import { dayOf, MARKET_ZONE } from '../../server/src/time.ts';
import { addOrder, DAY } from '../amazon/happenings.ts';
import type { Listing, LocalSeller, World } from '../amazon/world.ts';

const MARKET_MIX: Market[] = [
  'DE',
  'DE',
  'DE',
  'DE',
  'DE',
  'DE',
  'FR',
  'FR',
  'IT',
  'ES',
];
const HOUR = DAY / 24;

/** From 0 up to 1, and the same each time for one occasion. */
export function chance(...occasion: (string | number)[]): number {
  return (
    createHash('sha256').update(occasion.join(' ')).digest().readUInt32BE() /
    2 ** 32
  );
}

function sellOnDay(
  world: World,
  seller: LocalSeller,
  { sku, salesPerDay }: Listing,
  day: number,
  now: number,
): void {
  const least = sku === seller.dailySku ? 1 : 0;
  const busyness = 0.6 + 0.8 * chance(day);
  const count = Math.max(
    Math.floor(salesPerDay * busyness + chance(sku, day)),
    least,
  );
  for (const number of range(count)) {
    const at =
      day * DAY +
      Math.floor((6 + 15 * chance(sku, day, number, 'time')) * HOUR);
    const market =
      MARKET_MIX[
        Math.floor(chance(sku, day, number, 'market') * MARKET_MIX.length)
      ];
    const units = chance(sku, day, number, 'units') < 0.1 ? 2 : 1;
    if (at > seller.salesUntil && at <= now) {
      addOrder(world, seller, { sku, at, market, units });
    }
  }
}

/** Lets the seller's made-up sales run on until now. */
export function catchUpSales(
  world: World,
  seller: LocalSeller,
  now: number,
): void {
  const onSale = seller.listings.filter(listing => listing.status === 'active');
  for (const day of range(
    Math.floor(seller.salesUntil / DAY),
    Math.floor(now / DAY) + 1,
  )) {
    onSale.forEach(listing => sellOnDay(world, seller, listing, day, now));
  }
  seller.salesUntil = now;

  // However early in the day it is, the daily product has already sold.
  const sku = seller.dailySku;
  const lastSale = new Date(
    seller.orders.findLast(order => order.sku === sku)?.at ?? 0,
  );
  const soldToday = [MARKET_ZONE, 'system'].every(
    zone => dayOf(lastSale, zone) === dayOf(new Date(now), zone),
  );
  if (sku && !soldToday) {
    addOrder(world, seller, { sku, at: now - 1 });
  }
}
