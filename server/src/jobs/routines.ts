import { homeMarketRoutine, marketplacesRoutine } from '../account/markets.ts';
import { autoOpenRoutine } from '../cases/automation.ts';
import { handOversRoutine } from '../cases/handOver.ts';
import { supportCasesRoutine } from '../cases/supportSync.ts';
import { documentsRoutine } from '../imports/reading.ts';
import { lossCheckRoutine } from '../losses/check.ts';
import { inboundShipmentsRoutine } from '../losses/inboundSync.ts';
import { REPORT_ROUTINES } from '../losses/reportSync.ts';
import { dailySummaryRoutine } from '../notifications/dailySummary.ts';
import { reimbursementNoticesRoutine } from '../notifications/reimbursementNotices.ts';
import { saleNoticesRoutine } from '../notifications/saleNotices.ts';
import { catalogRoutine } from '../products/catalogSync.ts';
import { listingsRoutine } from '../products/listingSync.ts';
import { offersRoutine } from '../products/offerSync.ts';
import { stockRoutine } from '../products/stockSync.ts';
import { purchaseLookupsRoutine } from '../purchases/lookups.ts';
import { feeEstimatesRoutine } from '../sales/feeEstimates.ts';
import { historyRoutine } from '../sales/history.ts';
import { financesRoutine, ordersRoutine } from '../sales/polling.ts';
import type { Routine } from './routine.ts';

export const ROUTINES: Routine[] = [
  marketplacesRoutine,
  homeMarketRoutine,

  historyRoutine,
  ordersRoutine,
  financesRoutine,
  feeEstimatesRoutine,

  listingsRoutine,
  catalogRoutine,
  stockRoutine,
  offersRoutine,

  purchaseLookupsRoutine,
  documentsRoutine,

  ...REPORT_ROUTINES,
  inboundShipmentsRoutine,
  lossCheckRoutine,
  autoOpenRoutine,
  handOversRoutine,
  supportCasesRoutine,

  saleNoticesRoutine,
  reimbursementNoticesRoutine,
  dailySummaryRoutine,
];
