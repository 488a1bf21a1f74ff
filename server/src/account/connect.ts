import { tokenBelongsToSeller } from '../amazon/listings.ts';
import { fetchMarkets } from '../amazon/marketplaces.ts';
import {
  encryptToken,
  redeemConsent,
} from '../amazon/transport/authorization.ts';
import type { Context } from '../context.ts';
import { incoming } from '../db/rows.ts';
import { newMailbox } from '../imports/mailbox.ts';
import { SYNC_ROUTINES } from '../jobs/routine.ts';
import { requestRoutines } from '../jobs/schedule.ts';
import { earlier } from '../time.ts';

/** The orders report can lag, so the first poll reaches back this far. */
const FIRST_POLL_SPAN = { hours: 6 };

export type ConnectOutcome =
  | 'connected'
  | 'takenByOtherAccount'
  | 'otherSellerId'
  | 'noMarkets'
  | 'consentFailed';

export function redirectUri({ publicUrl }: Context): string {
  return `${publicUrl}/connect/done`;
}

/** Links, or links again, the Amazon account whose consent the user has just given. */
export async function connectAmazon(
  context: Context,
  userId: string,
  { amazonSellerId, code }: { amazonSellerId: string; code: string },
): Promise<ConnectOutcome> {
  const { db, clock } = context;
  const refreshToken = await redeemConsent(
    context.amazonSettings,
    code,
    redirectUri(context),
  );
  const amazon = context.amazon.trialClient(amazonSellerId, refreshToken);
  const marketplaces = await fetchMarkets(amazon);
  const [homeMarket] = marketplaces;
  if (!homeMarket) {
    return 'noMarkets';
  }
  if (!(await tokenBelongsToSeller(amazon, homeMarket))) {
    return 'consentFailed';
  }

  const known = await db
    .selectFrom('sellers')
    .select(['userId', 'amazonSellerId'])
    .where(eb => eb.or({ userId, amazonSellerId }))
    .execute();
  if (known.some(seller => seller.amazonSellerId !== amazonSellerId)) {
    return 'otherSellerId';
  }
  if (known.some(seller => seller.userId !== userId)) {
    return 'takenByOtherAccount';
  }

  const now = clock.now();
  const encryptedRefreshToken = await encryptToken(
    refreshToken,
    context.encryptionKey,
  );
  await db.transaction().execute(async trx => {
    const seller = await trx
      .insertInto('sellers')
      .values({
        userId,
        amazonSellerId,
        encryptedRefreshToken,
        marketplaces,
        homeMarket,
        connectedAt: now,
        ordersReadTo: earlier(now, FIRST_POLL_SPAN),
        financesReadTo: now,
        mailbox: newMailbox(),
      })
      .onConflict(conflict =>
        conflict
          .column('userId')
          .doUpdateSet(incoming(['encryptedRefreshToken', 'needsReconnect']))
          .where('sellers.amazonSellerId', '=', amazonSellerId),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('automation')
      .values({ sellerId: seller.id })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await requestRoutines(trx, seller.id, [...SYNC_ROUTINES, 'dailySummary']);
  });
  return 'connected';
}
