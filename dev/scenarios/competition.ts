import { setMonitoring } from '../../server/src/products/monitoring.ts';
import { found, type Listing } from '../amazon/world.ts';
import { syncNow, type Account } from '../server/accounts.ts';
import type { Stack } from '../server/stack.ts';
import type { Scenario } from './scenarios.ts';

/** The listings of the monitored products. Where there is none, the first product's monitoring goes on. */
async function monitoredListings(
  stack: Stack,
  { sellerId, local }: Account,
): Promise<Listing[]> {
  const { db } = stack.context;
  const products = await db
    .selectFrom('products')
    .selectAll()
    .where('sellerId', '=', sellerId)
    .orderBy('asin')
    .execute();
  const monitored = products.filter(product => product.monitored);
  if (monitored.length === 0) {
    const first = found(products[0], 'product');
    await setMonitoring(db, sellerId, first.id, true);
    monitored.push(first);
  }
  await stack.settle();
  return local.listings.filter(listing =>
    monitored.some(product => product.asin === listing.asin),
  );
}

function competition(
  what: string,
  change: (listing: Listing) => Partial<Listing>,
): Scenario {
  return async (stack, account) => {
    const listings = await monitoredListings(stack, account);
    listings.forEach(listing => Object.assign(listing, change(listing)));
    await syncNow(stack, account);
    return `${what}: ${listings.map(listing => listing.asin).join(', ')}.`;
  };
}

const buyBoxWon = competition('We hold the Buy Box', () => ({
  holdsBuyBox: true,
}));
const buyBoxTaken = competition('A rival took the Buy Box', () => ({
  holdsBuyBox: false,
}));

export const buyBoxLost: Scenario = async (stack, account) => {
  await buyBoxWon(stack, account);
  return buyBoxTaken(stack, account);
};

export const newSeller = competition('A new seller joined', listing => ({
  sellerCount: listing.sellerCount + 1,
}));

export const priceDrop = competition('The Buy Box price fell', listing => ({
  undercutBy: listing.undercutBy + 0.5,
}));
