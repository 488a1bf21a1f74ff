import type { Figures } from '@margenfox/contract';
import { DateTime } from 'luxon';
import { loadSeller, type Seller } from '../account/seller.ts';
import type { Context } from '../context.ts';
import type { Routine } from '../jobs/routine.ts';
import { resolvePeriod } from '../overview/period.ts';
import { readPeriodFigures } from '../overview/periodFigures.ts';
import { addDays, dayOf, earlier, later } from '../time.ts';
import { notify } from './notify.ts';
import { wordProfit, type Words } from './wording.ts';

const SUMMARY_HOUR = 22;

/** Orders are polled every five minutes, so figures older than this are behind. */
const CURRENT_WITHIN = { minutes: 15 };

function summaryTime(day: string, zone: string): Date {
  return DateTime.fromISO(day, { zone }).set({ hour: SUMMARY_HOUR }).toJSDate();
}

function wordFigures(
  words: Words,
  figures: Figures | null,
): (string | false)[] {
  if (!figures) {
    return [words.figuresBehind];
  }
  if (figures.units === 0) {
    return [words.noSales];
  }
  return [
    words.units(figures.units),
    figures.revenue !== null && words.revenue(words.euros(figures.revenue)),
    wordProfit(words, figures),
  ];
}

async function sendOnce(
  { db, clock }: Context,
  seller: Seller,
  day: string,
  isCurrent: boolean,
): Promise<void> {
  const period = resolvePeriod(
    { period: 'custom', from: day, to: day },
    seller,
    clock.now(),
  );
  const figures =
    isCurrent && !period.missingBefore
      ? await readPeriodFigures(db, { sellerId: seller.id }, period)
      : null;

  await db.transaction().execute(async trx => {
    const { numUpdatedRows } = await trx
      .updateTable('sellers')
      .set({ lastSummaryDay: day })
      .where('id', '=', seller.id)
      .where(eb =>
        eb('lastSummaryDay', 'is', null).or('lastSummaryDay', '<', day),
      )
      .executeTakeFirst();
    if (numUpdatedRows > 0) {
      await notify(trx, seller.id, {
        type: 'dailySummary',
        at: clock.now(),
        word: words => [words.summary(day), ...wordFigures(words, figures)],
      });
    }
  });
}

async function ordersAreFailing(
  { db }: Context,
  sellerId: string,
): Promise<boolean> {
  const { failure } = await db
    .selectFrom('routines')
    .select('failure')
    .where('sellerId', '=', sellerId)
    .where('name', '=', 'orders')
    .executeTakeFirstOrThrow();
  return failure !== null;
}

/** Sums up the day at the first chance from 22:00 local time, after an outage too. */
export const dailySummaryRoutine: Routine = {
  name: 'dailySummary',
  lane: 'quick',
  follows: ['feeEstimates'],
  async run(context, sellerId) {
    const now = context.clock.now();
    const seller = await loadSeller(context.db, sellerId);
    const today = dayOf(now, seller.timeZone);
    const day =
      now >= summaryTime(today, seller.timeZone) ? today : addDays(today, -1);
    const nextTime = summaryTime(addDays(day, 1), seller.timeZone);
    const isOwed =
      day > (seller.lastSummaryDay ?? '') &&
      summaryTime(day, seller.timeZone) > seller.connectedAt;
    if (!isOwed) {
      return nextTime;
    }

    // After an outage the orders catch up first, unless they cannot.
    const isCurrent = seller.ordersReadTo >= earlier(now, CURRENT_WITHIN);
    if (!isCurrent && !(await ordersAreFailing(context, sellerId))) {
      return later(now, { minutes: 1 });
    }
    await sendOnce(context, seller, day, isCurrent);
    return nextTime;
  },
};
