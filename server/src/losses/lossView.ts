import { toCents, type Loss } from '@margenfox/contract';
import Big from 'big.js';
import type { Selectable } from 'kysely';
import type { Tables } from '../db/database.ts';
import { windowOn } from './windows.ts';

export type LossDetails = Selectable<Tables['lossDetails']>;

export function amountFor(
  units: number,
  unitAmount: string | null,
): string | null {
  return unitAmount && toCents(Big(unitAmount).times(units));
}

export function toLoss(loss: LossDetails, today: string): Loss {
  return { ...loss, units: loss.owedUnits, window: windowOn(today, loss) };
}
