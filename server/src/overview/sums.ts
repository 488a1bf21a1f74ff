import { outcomeOf, sumOf, toCents, type Figures } from '@margenfox/contract';
import { sumBy } from 'es-toolkit';
import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';

/** Net revenue, fees and cost are those of the covered units alone. */
export interface Sums {
  units: number;
  pricedUnits: number;
  coveredUnits: number;
  uncostedUnits: number;
  estimatedUnits: number;
  waitingUnits: number;
  gross: string;
  net: string;
  fees: string;
  cost: string;
}

function sum<Name extends keyof Sums>(
  name: Name,
  value: RawBuilder<unknown>,
  condition = sql`true`,
): AliasedRawBuilder<Sums[Name], Name> {
  return sql<
    Sums[Name]
  >`coalesce(sum(${value}) filter (where ${condition}), 0)`.as(name);
}

/** A sale enters profit, margin and ROI only when its price, fees and cost are all known. */
const COVERED = sql`fees is not null and unit_cost is not null`;

/** What to select from `sales` to get their `Sums`. */
export const SALE_SUMS = [
  sum('units', sql`units`),
  sum('pricedUnits', sql`units`, sql`revenue_gross is not null`),
  sum('coveredUnits', sql`units`, COVERED),
  sum('uncostedUnits', sql`units`, sql`unit_cost is null`),
  sum('estimatedUnits', sql`unposted_units`, sql`fees is not null`),
  sum('waitingUnits', sql`units`, sql`fees is null`),
  sum('gross', sql`revenue_gross`),
  sum('net', sql`revenue_net`, COVERED),
  sum('fees', sql`fees`, COVERED),
  sum('cost', sql`units * unit_cost`, COVERED),
] as const;

export function addSums(parts: Sums[]): Sums {
  return {
    units: sumBy(parts, part => part.units),
    pricedUnits: sumBy(parts, part => part.pricedUnits),
    coveredUnits: sumBy(parts, part => part.coveredUnits),
    uncostedUnits: sumBy(parts, part => part.uncostedUnits),
    estimatedUnits: sumBy(parts, part => part.estimatedUnits),
    waitingUnits: sumBy(parts, part => part.waitingUnits),
    gross: sumOf(parts.map(part => part.gross)).toFixed(),
    net: sumOf(parts.map(part => part.net)).toFixed(),
    fees: sumOf(parts.map(part => part.fees)).toFixed(),
    cost: sumOf(parts.map(part => part.cost)).toFixed(),
  };
}

const UNKNOWN_OUTCOME = { profit: null, margin: null, roi: null };

/** Where the import has not arrived, finding no sales does not mean that there were none. */
export function toFigures(sums: Sums, isImported: boolean): Figures {
  const {
    units,
    pricedUnits,
    coveredUnits,
    uncostedUnits,
    estimatedUnits,
    waitingUnits,
  } = sums;
  const soldNothing = units === 0 && isImported;
  const outcome =
    coveredUnits > 0 || soldNothing
      ? outcomeOf(sums.net, sums.fees, sums.cost)
      : UNKNOWN_OUTCOME;
  return {
    revenue: pricedUnits > 0 || soldNothing ? toCents(sums.gross) : null,
    ...outcome,
    units,
    coveredUnits,
    uncostedUnits,
    estimatedUnits,
    waitingUnits,
  };
}
