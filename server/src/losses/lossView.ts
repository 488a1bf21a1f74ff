import { toCents, type Loss } from '@margenfox/contract';
import Big from 'big.js';
import { keyBy } from 'es-toolkit';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../db/database.ts';
import { isAnyOf } from '../db/rows.ts';
import { windowOn } from './windows.ts';

export type LossDetails = Selectable<Tables['lossDetails']>;

/** The ids come from a query on one seller's rows. */
export async function loadLossesById(
  db: Database,
  ids: string[],
): Promise<Record<string, LossDetails>> {
  const losses = await db
    .selectFrom('lossDetails')
    .selectAll()
    .where(isAnyOf('id', ids))
    .execute();
  return keyBy(losses, loss => loss.id);
}

export function amountFor(
  units: number,
  unitAmount: string | null,
): string | null {
  return unitAmount && toCents(Big(unitAmount).times(units));
}

export function toLoss(loss: LossDetails, today: string): Loss {
  return { ...loss, units: loss.owedUnits, window: windowOn(today, loss) };
}
