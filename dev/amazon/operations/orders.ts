import { groupBy } from 'es-toolkit';
import {
  amazonDomain,
  MARKETPLACE_IDS,
} from '../../../server/src/amazon/marketplaces.ts';
import { paged, type Call } from '../call.ts';
import { chargeOf } from '../charges.ts';
import { entryOf, found, iso, type Order, type World } from '../world.ts';

export function getMarketplaceParticipations({ seller }: Call): unknown {
  return {
    payload: seller.markets.map(market => ({
      marketplace: {
        id: MARKETPLACE_IDS[market],
        name: amazonDomain(market),
        countryCode: market,
        defaultCurrencyCode: 'EUR',
        defaultLanguageCode: `${market.toLowerCase()}_${market}`,
        domainName: `www.${amazonDomain(market)}`,
      },
      storeName: seller.name,
      participation: { isParticipating: true, hasSuspendedListings: false },
    })),
  };
}

function euros(amount: string): unknown {
  return { amount, currencyCode: 'EUR' };
}

function toItem(world: World, line: Order, index: number): unknown {
  const { gross, vat } = chargeOf(line.market, line.unitPrice, line.units);
  return {
    orderItemId: `${line.id}-${index}`,
    quantityOrdered: line.units,
    product: {
      asin: line.asin,
      sellerSku: line.sku,
      title: entryOf(world, line.asin).title,
      price: { unitPrice: euros(line.unitPrice) },
    },
    proceeds: {
      proceedsTotal: euros(gross),
      breakdowns: [
        { type: 'ITEM', subtotal: euros(gross) },
        { type: 'TAX', subtotal: euros(vat) },
      ],
    },
  };
}

function toOrder(world: World, lines: Order[]): unknown {
  const order = found(lines[0], 'order line');
  return {
    orderId: order.id,
    createdTime: iso(order.at),
    lastUpdatedTime: iso(order.updatedAt),
    salesChannel: {
      channelName: 'AMAZON',
      marketplaceId: MARKETPLACE_IDS[order.market],
    },
    fulfillment: {
      fulfillmentStatus: order.cancelled ? 'CANCELLED' : 'SHIPPED',
      fulfilledBy: 'AMAZON',
    },
    orderItems: lines.map((line, index) => toItem(world, line, index)),
  };
}

export function searchOrders({ world, seller, query }: Call): unknown {
  const after = Date.parse(query.lastUpdatedAfter ?? '');
  const changed = groupBy(
    seller.orders.filter(order => order.updatedAt >= after),
    order => order.id,
  );
  const { items, nextToken } = paged(
    Object.values(changed),
    query.paginationToken,
    100,
  );
  return {
    orders: items.map(lines => toOrder(world, lines)),
    pagination: { nextToken },
  };
}
