import { loadSeller } from '../account/seller.ts';
import { fetchClosedShipments, fetchShipmentItems } from '../amazon/inbound.ts';
import { lock } from '../db/locks.ts';
import { insertAll } from '../db/rows.ts';
import type { Routine } from '../jobs/routine.ts';
import { earlier } from '../time.ts';
import { LEDGER_SPAN_DAYS } from './reportSync.ts';

export const inboundShipmentsRoutine: Routine = {
  name: 'inboundShipments',
  lane: 'slow',
  every: { days: 1 },
  async run({ db, amazon, clock }, sellerId) {
    const { marketplaces } = await loadSeller(db, sellerId);
    const client = await amazon.clientFor(sellerId);
    const span = {
      from: earlier(clock.now(), { days: LEDGER_SPAN_DAYS }),
      to: clock.now(),
    };
    const shipments = await Promise.all(
      marketplaces.map(market => fetchClosedShipments(client, market, span)),
    );

    for (const shipmentRef of new Set(shipments.flat())) {
      const items = await fetchShipmentItems(client, shipmentRef);
      await db.transaction().execute(async trx => {
        await lock(trx, sellerId, 'claims');
        await trx
          .deleteFrom('inboundItems')
          .where(eb => eb.and({ sellerId, shipmentRef }))
          .execute();
        await insertAll(
          trx,
          'inboundItems',
          items.map(item => ({ ...item, sellerId })),
        );
      });
    }
  },
};
