import {
  missingCostSchema,
  overviewSchema,
  type Market,
  type MissingCost,
  type Overview,
} from '@margenfox/contract';
import { usePeriod } from '../shared/context/contexts';
import { WHILE_SYNCING_MS } from './account';
import { useList, useRead, type ListRead, type Read } from './requests';

const REFRESH_MS = 60_000;

export function useOverview(market: Market | undefined): Read<Overview> {
  const [period] = usePeriod();
  return useRead('/overview', overviewSchema, {
    params: { ...period, market },
    // A custom period can begin before anything that will ever be imported.
    pollMs: overview =>
      overview.missingBefore && period.period !== 'custom'
        ? WHILE_SYNCING_MS
        : REFRESH_MS,
  });
}

export function useMissingCosts(): ListRead<MissingCost> {
  return useList('/missing-costs', missingCostSchema);
}

/** The sales of one product that no purchase covers. */
export function useUncostedSales(
  identifier: string | null,
): MissingCost | undefined {
  return useList('/missing-costs', missingCostSchema, {
    params: { identifier },
    enabled: identifier !== null,
    saved: false,
  }).data?.[0];
}
