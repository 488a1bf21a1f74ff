import { toCents, type Market } from '@margenfox/contract';
import { z } from 'zod';
import { later, type TimeSpan } from '../time.ts';
import { breakdownSchema, readBreakdowns } from './breakdowns.ts';
import { expectEuros, listField, required, timeField } from './fields.ts';
import { marketOf } from './marketplaces.ts';
import type { SaleKey } from './orderLine.ts';
import { AmazonError, hasFault } from './transport/amazonError.ts';
import type { AmazonClient } from './transport/client.ts';
import { eachPage } from './transport/paging.ts';

/** Money that Amazon has booked for one item. In a refund the amounts are negative. */
export interface Posting extends SaleKey {
  transactionRef: string;
  position: number;
  kind: 'sale' | 'refund';
  market: Market;
  postedAt: Date;
  units: number;
  gross: string;
  /** The gross without shipping and gift wrap. */
  itemGross: string;
  /** Null where Amazon states none. */
  vat: string | null;
  /** Net of VAT. */
  fees: string;
}

/** Amazon answers a span of over 180 days with nothing, and no error. */
const LONGEST_SPAN = { days: 179 };
const SHORTEST_SPAN = { days: 4 };

const KINDS: Record<string, Posting['kind']> = {
  Shipment: 'sale',
  Refund: 'refund',
};

const marketplaceSchema = z
  .object({ marketplaceId: z.string().nullish() })
  .nullish();

const transactionSchema = z.object({
  transactionId: z.string().nullish(),
  transactionType: z.string().nullish(),
  postedDate: timeField,
  totalAmount: z.object({ currencyCode: z.string().nullish() }).nullish(),
  marketplaceDetails: marketplaceSchema,
  sellingPartnerMetadata: marketplaceSchema,
  relatedIdentifiers: listField(
    z.object({
      relatedIdentifierName: z.string().nullish(),
      relatedIdentifierValue: z.string().nullish(),
    }),
  ),
  items: listField(
    z.object({
      contexts: listField(
        z.object({
          contextType: z.string().nullish(),
          sku: z.string().nullish(),
          quantityShipped: z.int().nullish(),
        }),
      ),
      breakdowns: listField(breakdownSchema),
    }),
  ),
});
type Transaction = z.infer<typeof transactionSchema>;

function relatedId(
  transaction: Transaction,
  name: string,
): string | null | undefined {
  return transaction.relatedIdentifiers.find(
    related => related.relatedIdentifierName === name,
  )?.relatedIdentifierValue;
}

function postingsOf(transaction: Transaction): Posting[] {
  const { marketplaceDetails, sellingPartnerMetadata } = transaction;
  const kind = KINDS[transaction.transactionType ?? ''];
  const market = marketOf(
    marketplaceDetails?.marketplaceId ?? sellingPartnerMetadata?.marketplaceId,
  );
  // Money that was held back is listed a second time when it is released.
  const isReleaseCopy = Boolean(
    relatedId(transaction, 'DEFERRED_TRANSACTION_ID'),
  );
  if (!kind || !market || isReleaseCopy) {
    return [];
  }

  const transactionRef = required(
    transaction.transactionId,
    'the id of a transaction',
  );
  const where = `transaction ${transactionRef}`;
  expectEuros(transaction.totalAmount?.currencyCode, where);

  return transaction.items.map((item, position) => {
    const product = item.contexts.find(
      context => context.contextType === 'ProductContext',
    );
    // A refund of shipping alone names no quantity.
    const quantity = product?.quantityShipped ?? (kind === 'refund' ? 0 : null);
    required(item.breakdowns[0], `the amounts in ${where}`);
    const { gross, itemGross, vat, fees } = readBreakdowns(item.breakdowns);
    // A price under a name that we do not know would count as a negative fee.
    if (kind === 'sale' && fees.lt(0) && gross.eq(vat)) {
      throw new AmazonError('unreadable', `Found no price in ${where}`);
    }
    return {
      transactionRef,
      position,
      kind,
      orderRef: required(
        relatedId(transaction, 'ORDER_ID'),
        `the order of ${where}`,
      ),
      sku: required(product?.sku, `a SKU in ${where}`),
      market,
      postedAt: transaction.postedDate,
      units: Math.abs(required(quantity, `a quantity in ${where}`)),
      gross: toCents(gross),
      itemGross: toCents(itemGross),
      vat: vat.eq(0) ? null : toCents(vat),
      fees: toCents(fees),
    };
  });
}

const pageSchema = z.object({
  payload: z.object({
    transactions: listField(transactionSchema),
    nextToken: z.string().nullish(),
  }),
});

function postingPages(
  amazon: AmazonClient,
  span: TimeSpan,
): AsyncGenerator<Posting[]> {
  return eachPage(async nextToken => {
    const { payload } = await amazon.call({
      operation: 'listTransactions',
      query: { postedAfter: span.from, postedBefore: span.to, nextToken },
      answer: pageSchema,
    });
    return {
      items: payload.transactions.flatMap(postingsOf),
      nextToken: payload.nextToken,
    };
  });
}

async function* inHalves(
  amazon: AmazonClient,
  { from, to }: TimeSpan,
): AsyncGenerator<Posting[]> {
  const middle = new Date((from.getTime() + to.getTime()) / 2);
  yield* fetchPostings(amazon, { from, to: middle });
  yield* fetchPostings(amazon, { from: middle, to });
}

/** Sales and refunds posted in the span, page by page. A posting can come twice. */
export async function* fetchPostings(
  amazon: AmazonClient,
  span: TimeSpan,
): AsyncGenerator<Posting[]> {
  if (span.to > later(span.from, LONGEST_SPAN)) {
    return yield* inHalves(amazon, span);
  }
  try {
    yield* postingPages(amazon, span);
  } catch (error) {
    // Amazon fails on a range that holds too much, and answers shorter ones.
    if (
      !hasFault(error, 'unavailable') ||
      span.to <= later(span.from, SHORTEST_SPAN)
    ) {
      throw error;
    }
    yield* inHalves(amazon, span);
  }
}
