import { sumOf } from '@margenfox/contract';
import Big, { type BigSource } from 'big.js';
import { MARKETPLACE_IDS } from '../../../server/src/amazon/marketplaces.ts';
import { AmazonRefusal, createPager, type Call } from '../call.ts';
import { chargeOf, unitFeesOf } from '../charges.ts';
import { createFinder } from '../finder.ts';
import { entryOf, found, iso, type LocalSeller, type Order } from '../world.ts';

const TWO_MINUTES = 120_000;

type Refund = LocalSeller['refunds'][number];

const findOrder = createFinder<Order>(({ id, sku }) => `${id} ${sku}`);
const pageOfEvents = createPager<Order | Refund>();

interface Node {
  breakdownType: string;
  breakdownAmount: { currencyAmount: number; currencyCode: string };
  breakdowns: Node[];
}

function leaf(breakdownType: string, amount: BigSource): Node {
  return {
    breakdownType,
    breakdownAmount: { currencyAmount: Number(amount), currencyCode: 'EUR' },
    breakdowns: [],
  };
}

function parent(type: string, ...breakdowns: Node[]): Node {
  return {
    ...leaf(
      type,
      sumOf(breakdowns.map(node => node.breakdownAmount.currencyAmount)),
    ),
    breakdowns,
  };
}

function priceNodes(order: Order, units: BigSource): Node[] {
  const { gross, vat } = chargeOf(order.market, order.unitPrice, units);
  return [
    parent('ProductCharges', leaf('OurPricePrincipal', Big(gross).minus(vat))),
    parent('Tax', leaf('OurPriceTax', vat)),
  ];
}

function transaction(
  type: string,
  order: Order,
  at: number,
  units: number,
  breakdowns: Node[],
): unknown {
  const totalAmount = parent('Total', ...breakdowns).breakdownAmount;
  return {
    transactionId: `${type} ${order.id} ${order.sku} ${at}`,
    transactionType: type,
    transactionStatus: 'RELEASED',
    postedDate: iso(at),
    totalAmount,
    marketplaceDetails: { marketplaceId: MARKETPLACE_IDS[order.market] },
    relatedIdentifiers: [
      { relatedIdentifierName: 'ORDER_ID', relatedIdentifierValue: order.id },
    ],
    items: [
      {
        totalAmount,
        breakdowns,
        contexts: [
          {
            contextType: 'ProductContext',
            sku: order.sku,
            asin: order.asin,
            quantityShipped: units,
          },
        ],
      },
    ],
  };
}

function shipmentOf({ world, seller }: Call, order: Order): unknown {
  const isLocal = order.market === seller.markets[0];
  const fees = found(
    unitFeesOf(
      entryOf(world, order.asin),
      order.market,
      order.unitPrice,
      isLocal,
    ),
    'fee',
  );
  const fee = (type: string, perUnit: string) =>
    parent(type, leaf('Base', Big(perUnit).times(-order.units)));
  return transaction('Shipment', order, order.postedAt, order.units, [
    ...priceNodes(order, order.units),
    parent(
      'AmazonFees',
      fee('Commission', fees.referral),
      fee('FBAPerUnitFulfillmentFee', fees.fulfilment),
      fee('VariableClosingFee', fees.closing),
    ),
  ]);
}

function refundOf({ seller }: Call, refund: Refund): unknown {
  const order = found(
    findOrder(seller.orders, `${refund.orderId} ${refund.sku}`),
    'order',
  );
  return transaction(
    'Refund',
    order,
    refund.at,
    refund.units,
    priceNodes(order, Big(refund.shareOfPrice ?? 1).times(-refund.units)),
  );
}

export function listTransactions(call: Call): unknown {
  const { seller, query, now } = call;
  const from = Date.parse(query.postedAfter ?? '');
  const to = Date.parse(query.postedBefore ?? '');
  if (to > now - TWO_MINUTES) {
    throw new AmazonRefusal(
      400,
      'InvalidInput',
      'postedBefore must be over two minutes ago',
    );
  }

  const isInSpan = (time: number) => time >= from && time < to;
  const { items, nextToken } = pageOfEvents(
    () => [
      ...seller.orders.filter(
        order => !order.cancelled && isInSpan(order.postedAt),
      ),
      ...seller.refunds.filter(refund => isInSpan(refund.at)),
    ],
    query.nextToken,
    500,
  );
  const transactions = items.map(event =>
    'orderId' in event ? refundOf(call, event) : shipmentOf(call, event),
  );
  return { payload: { transactions, nextToken } };
}
