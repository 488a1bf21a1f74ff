import Big, { type BigSource } from 'big.js';

const RELIABLE_PLACES = 7;

export interface Outcome {
  profit: string;
  /** Per cent of net revenue; null when there is no revenue. */
  margin: string | null;
  /** Per cent of cost; null when the cost is 0. */
  roi: string | null;
}

export interface PricedOffer {
  salePrice: string;
  vatRate: string;
  referralFee: string;
  fulfilmentFee: string;
  otherFees: string;
}

function toPlaces(amount: BigSource, places: number): string {
  // Rounding first keeps a tiny loss from reading "-0.00".
  return Big(amount).round(places, Big.roundHalfUp).toFixed(places);
}

/** The one rounding of a result: two places, halves away from zero. */
export function toCents(amount: BigSource): string {
  return toPlaces(amount, 2);
}

/** Four places, so that a shelf price converts back to itself. */
export function toUnitCost(amount: BigSource): string {
  return toPlaces(amount, 4);
}

export function netOf(gross: BigSource, vatRate: BigSource): Big {
  return Big(gross).div(Big(vatRate).plus(1));
}

export function grossOf(net: BigSource, vatRate: BigSource): Big {
  return Big(net).times(Big(vatRate).plus(1));
}

export function vatIn(gross: BigSource, vatRate: BigSource): Big {
  return Big(gross).minus(netOf(gross, vatRate));
}

export function sumOf(amounts: BigSource[]): Big {
  return amounts.reduce<Big>((sum, amount) => sum.plus(amount), Big(0));
}

/** Thirds that were cut off add up to 0.99999…, which must not decide a cent. */
function withoutResidue(amount: Big): Big {
  return amount.round(RELIABLE_PLACES, Big.roundHalfUp);
}

function percentOf(part: Big, whole: Big): string | null {
  return whole.eq(0) ? null : toCents(part.times(100).div(whole));
}

export function outcomeOf(
  netRevenue: BigSource,
  fees: BigSource,
  cost: BigSource,
): Outcome {
  const profit = Big(netRevenue).minus(fees).minus(cost);
  return {
    profit: toCents(withoutResidue(profit)),
    margin: percentOf(profit, Big(netRevenue)),
    roi: percentOf(profit, Big(cost)),
  };
}

export function feesOf(offer: PricedOffer): Big {
  return sumOf([offer.referralFee, offer.fulfilmentFee, offer.otherFees]);
}

export function outcomeOfOffer(
  offer: PricedOffer,
  unitCostNet: BigSource,
): Outcome {
  const netPrice = netOf(offer.salePrice, offer.vatRate);
  return outcomeOf(netPrice, feesOf(offer), unitCostNet);
}

/**
 * The highest purchase price, with that VAT on top, that makes no loss.
 * It is a ceiling, so it rounds down. Null when the fees alone make a loss.
 */
export function breakEvenPrice(
  offer: PricedOffer,
  purchaseVatRate: BigSource,
): string | null {
  const net = netOf(offer.salePrice, offer.vatRate).minus(feesOf(offer));
  if (net.lt(0)) {
    return null;
  }
  const gross = withoutResidue(grossOf(net, purchaseVatRate));
  return gross.toFixed(2, Big.roundDown);
}
