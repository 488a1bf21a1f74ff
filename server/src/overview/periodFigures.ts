import type { Market, PeriodFigures, ProfitDay } from '@margenfox/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Period } from './period.ts';
import { addSums, SALE_SUMS, toFigures, type Sums } from './sums.ts';

export interface SalesFilter {
  sellerId: string;
  market?: Market;
  asin?: string;
}

type DaySums = Sums & { date: string };

async function sumsByDay(
  db: Database,
  filter: SalesFilter,
  { from, to, timeZone }: Period,
): Promise<DaySums[]> {
  const sumsOfDay = db
    .selectFrom('sales')
    .select(SALE_SUMS)
    .where(eb => eb.and(filter))
    .where('soldAt', '>=', sql<Date>`day at time zone ${timeZone}`)
    .where('soldAt', '<', sql<Date>`(day + '1 day') at time zone ${timeZone}`);
  const { rows } = await sql<DaySums>`
    select day::date as date, sums.*
    from generate_series(${from}::timestamp, ${to}::timestamp, '1 day') as day,
      lateral ${sumsOfDay} as sums
    order by day
  `.execute(db);
  return rows;
}

function toProfitDay(sums: DaySums, { missingBefore }: Period): ProfitDay {
  const isImported = missingBefore === null || sums.date >= missingBefore;
  return {
    date: sums.date,
    profit: toFigures(sums, isImported).profit,
    incomplete: !isImported || sums.coveredUnits < sums.units,
  };
}

export async function readPeriodFigures(
  db: Database,
  filter: SalesFilter,
  period: Period,
): Promise<PeriodFigures> {
  const { from, to, missingBefore } = period;
  const days = await sumsByDay(db, filter, period);
  return {
    ...toFigures(addSums(days), missingBefore === null),
    from,
    to,
    missingBefore,
    days: days.map(sums => toProfitDay(sums, period)),
  };
}
