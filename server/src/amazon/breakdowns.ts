import { sumOf } from '@margenfox/contract';
import type Big from 'big.js';
import { z } from 'zod';
import { listField } from './fields.ts';

/** A node in the tree of amounts that Finances gives for an item. A parent is the sum of its children. */
export interface Breakdown {
  breakdownType: string;
  breakdownAmount: { currencyAmount: number };
  breakdowns: Breakdown[];
}

export const breakdownSchema: z.ZodType<Breakdown> = z.object({
  breakdownType: z.string(),
  breakdownAmount: z.object({ currencyAmount: z.number() }),
  breakdowns: listField(z.lazy(() => breakdownSchema)),
});

const CHARGE = /^(ProductCharges|Shipping|Gift[wW]rap|PromoRebates)$/;
const TAX = /^Tax$/;
/** VAT that Amazon pays over for the seller. It is still VAT, and no fee. */
const WITHHELD_VAT = /^MarketplaceFacilitator/;
const NOT_THE_ITEM = /^(Shipping|Gift[wW]rap)/;

function named(parts: Breakdown[], name: RegExp): Breakdown[] {
  return parts.filter(part => name.test(part.breakdownType));
}

function except(parts: Breakdown[], name: RegExp): Breakdown[] {
  return parts.filter(part => !name.test(part.breakdownType));
}

function leavesOf(parts: Breakdown[]): Breakdown[] {
  return parts.flatMap(part =>
    part.breakdowns.length > 0 ? leavesOf(part.breakdowns) : part,
  );
}

function total(parts: Breakdown[]): Big {
  return sumOf(parts.map(part => part.breakdownAmount.currencyAmount));
}

export interface ItemMoney {
  gross: Big;
  itemGross: Big;
  vat: Big;
  fees: Big;
}

export function readBreakdowns(parts: Breakdown[]): ItemMoney {
  const vat = except(leavesOf(named(parts, TAX)), WITHHELD_VAT);
  const paidByBuyer = [...leavesOf(named(parts, CHARGE)), ...vat];
  // Whatever else Amazon books on the item counts as a fee, known to us or not.
  const fees = except(except(parts, CHARGE), TAX);
  const vatOnFees = named(leavesOf(fees), TAX);
  return {
    gross: total(paidByBuyer),
    itemGross: total(except(paidByBuyer, NOT_THE_ITEM)),
    vat: total(vat),
    fees: total(vatOnFees).minus(total(fees)),
  };
}
