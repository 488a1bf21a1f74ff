import { netOf, sumOf } from '@margenfox/contract';
import Big, { type BigSource } from 'big.js';
import { sumBy } from 'es-toolkit';
import type { Posting } from '../amazon/finances.ts';
import type { OrderMoney } from '../amazon/orderLine.ts';

/** For all units of a sale, unrounded. What is not known yet is null. */
export interface SaleFigures {
  revenueGross: string | null;
  revenueNet: string | null;
  fees: string | null;
  unpostedUnits: number;
}

interface Order extends OrderMoney {
  units: number;
  isBusiness: boolean;
  unitFeeEstimate: string | null;
}

export interface VatRule {
  /** The product's rate in the sale's market. */
  rate: string;
  /** Whether Amazon works out the VAT for this seller at all. */
  amazonStatesVat: boolean;
}

type PostedMoney = Pick<Posting, 'units' | 'gross' | 'vat' | 'fees'>;

function netByOrder(gross: BigSource, order: Order, rate: string): Big {
  if (order.orderVat === null || order.orderGross === null) {
    return netOf(gross, rate);
  }
  return Big(gross).minus(
    Big(gross).times(order.orderVat).div(order.orderGross),
  );
}

/** Posted units count as Amazon posted them, the others as ordered and estimated. */
export function figuresOf(
  order: Order,
  postings: PostedMoney[],
  vat: VatRule,
): SaleFigures {
  // Where Amazon states VAT otherwise, a business sale without any is reverse-charged: net already.
  const isReverseCharged =
    order.isBusiness && order.orderVat === null && vat.amazonStatesVat;

  function orderedNet(gross: Big): Big {
    return isReverseCharged ? gross : netByOrder(gross, order, vat.rate);
  }

  function postedNet(posting: PostedMoney): Big {
    const gross = Big(posting.gross);
    return posting.vat === null ? orderedNet(gross) : gross.minus(posting.vat);
  }

  const unpostedUnits = Math.max(
    order.units - sumBy(postings, posting => posting.units),
    0,
  );
  if (unpostedUnits > 0 && order.orderGross === null) {
    return { revenueGross: null, revenueNet: null, fees: null, unpostedUnits };
  }

  const unpostedShare = (amount: BigSource) =>
    Big(amount).times(unpostedUnits).div(order.units);
  const unpostedGross = unpostedShare(order.orderGross ?? 0);
  const estimatedFees = Big(order.unitFeeEstimate ?? 0)
    .times(unpostedUnits)
    .plus(orderedNet(unpostedShare(order.orderExtras)));
  const fees = sumOf(postings.map(posting => posting.fees)).plus(estimatedFees);
  const feesAreKnown = unpostedUnits === 0 || order.unitFeeEstimate !== null;

  return {
    revenueGross: sumOf(postings.map(posting => posting.gross))
      .plus(unpostedGross)
      .toFixed(),
    revenueNet: sumOf(postings.map(postedNet))
      .plus(orderedNet(unpostedGross))
      .toFixed(),
    fees: feesAreKnown ? fees.toFixed() : null,
    unpostedUnits,
  };
}
