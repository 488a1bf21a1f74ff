import type { DurationLike } from 'luxon';
import type { Context } from '../context.ts';

/** These read from Amazon: while one of them fails, the seller's figures may be behind. */
export const SYNC_ROUTINES = [
  'marketplaces',
  'history',
  'orders',
  'finances',
  'feeEstimates',
  'listings',
  'catalog',
  'stock',
  'offers',
  'returnsReport',
  'replacementsReport',
  'reimbursementsReport',
  'ledgerReport',
  'inboundShipments',
  'supportCases',
] as const;

export type RoutineName =
  | (typeof SYNC_ROUTINES)[number]
  | 'homeMarket'
  | 'purchaseLookups'
  | 'documents'
  | 'lossCheck'
  | 'autoOpen'
  | 'handOvers'
  | 'saleNotices'
  | 'reimbursementNotices'
  | 'dailySummary';

/** What a run returns when it has left work for the next. */
export const AT_ONCE = new Date(0);

/** Each lane has its own workers, so a long import never holds up a new sale. */
export type Lane = 'quick' | 'slow' | 'history' | 'documents';

/**
 * Background work for one seller. It finds what is to do in the database, so
 * a run that is cut short or repeated does no harm.
 */
export interface Routine {
  name: RoutineName;
  lane: Lane;
  /** Without this it runs once, and again when requested. */
  every?: DurationLike;
  /** It also runs whenever one of these has succeeded. */
  follows?: RoutineName[];
  /** How long to wait after a failure, where a minute is too soon. */
  retryAfter?: DurationLike;
  /** May return when it is due again, in place of `every`. */
  run(context: Context, sellerId: string): Promise<Date | void>;
}
