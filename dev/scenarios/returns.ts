import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { updateSeller } from '../../server/src/account/seller.ts';
import {
  addDays,
  MARKET_ZONE,
  marketDayOf,
  startOfDay,
} from '../../server/src/time.ts';
import {
  addListing,
  addOrder,
  addReimbursement,
  DAY,
} from '../amazon/happenings.ts';
import { found, type LocalSeller, type World } from '../amazon/world.ts';
import { syncNow } from '../server/accounts.ts';
import type { Scenario } from './scenarios.ts';

const eventSchema = z.object({
  sku: z.string(),
  daysAgo: z.int().min(0),
  units: z.int(),
});

const storySchema = z.object({
  orderRef: z.string(),
  refunds: z.array(eventSchema.extend({ shareOfPrice: z.string().optional() })),
  returns: z.array(eventSchema.extend({ disposition: z.string() })).default([]),
  /** With negative units, the reversal of the one before. */
  reimbursements: z.array(eventSchema).default([]),
});
type Story = z.infer<typeof storySchema>;

const EUROS_PER_UNIT = 10;

function tell(
  world: World,
  seller: LocalSeller,
  story: Story,
  now: Date,
): void {
  const { orderRef: orderId, refunds, returns, reimbursements } = story;
  const timeOf = (daysAgo: number) =>
    startOfDay(addDays(marketDayOf(now), -daysAgo), MARKET_ZONE).getTime();
  const events = [...refunds, ...returns, ...reimbursements];
  const orderedAt =
    timeOf(Math.max(...events.map(event => event.daysAgo))) - 7 * DAY;

  for (const sku of uniq(events.map(event => event.sku))) {
    if (!seller.listings.some(listing => listing.sku === sku)) {
      addListing(seller, {
        sku,
        asin: found(seller.listings[0], 'listing').asin,
        available: 0,
      });
    }
    const refunded = refunds
      .filter(refund => refund.sku === sku)
      .reduce((units, refund) => units + refund.units, 0);
    addOrder(world, seller, {
      id: orderId,
      sku,
      units: Math.max(refunded, 1),
      at: orderedAt,
      updatedAt: now.getTime(),
    });
  }
  seller.refunds.push(
    ...refunds.map(refund => ({
      ...refund,
      orderId,
      at: timeOf(refund.daysAgo),
    })),
  );
  seller.returns.push(
    ...returns.map(arrival => ({
      ...arrival,
      orderId,
      at: timeOf(arrival.daysAgo),
    })),
  );

  for (const { sku, units, daysAgo } of reimbursements) {
    const paid = seller.reimbursements.findLast(
      earlier =>
        earlier.orderId === orderId &&
        earlier.sku === sku &&
        earlier.cashUnits > 0,
    );
    const kind =
      units < 0
        ? { reason: 'Reimbursement_Reversal', originalId: paid?.id }
        : { reason: 'CustomerReturn' };
    addReimbursement(seller, {
      ...kind,
      orderId,
      sku,
      at: timeOf(daysAgo),
      cashUnits: units,
      amount: String(units * EUROS_PER_UNIT),
    });
  }
}

/** Plays a list of orders with their refunds, returns and reimbursements. An order that exists is left as it is. */
export const playReturns: Scenario = async (stack, account, input) => {
  const { local, sellerId } = account;
  const stories = z
    .array(storySchema)
    .parse(found(input, 'file: npm run scenario -- returns FILE'));
  const untold = stories.filter(
    story => !local.orders.some(order => order.id === story.orderRef),
  );
  await stack.settle();
  untold.forEach(story => tell(stack.world, local, story, stack.clock.now()));

  // The real Amazon never posts into the past, so the server has to be told to look back.
  const added = local.orders.filter(order =>
    untold.some(story => story.orderRef === order.id),
  );
  const earliest = Math.min(
    stack.clock.now().getTime(),
    ...added.map(order => order.at),
  );
  await updateSeller(stack.context.db, sellerId, {
    financesReadTo: new Date(earliest),
  });
  await syncNow(stack, account);
  return `Played ${untold.length} of ${stories.length} orders.`;
};
