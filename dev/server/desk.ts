import type { CaseDesk } from '../../server/src/cases/desk.ts';
import type { Clock } from '../../server/src/time.ts';
import { openCase, writeAsSeller } from '../amazon/sellerCentral.ts';
import { found, type World } from '../amazon/world.ts';

/** Does at once what the desk's staff do: files with the local Amazon, and reports back on the desk's page. */
export function createInstantDesk(world: World, clock: Clock): CaseDesk {
  return {
    async handOver({ amazonSellerId, caseNumber, subject, body, pageUrl }) {
      const seller = found(
        world.sellers.find(candidate => candidate.id === amazonSellerId),
        `seller ${amazonSellerId}`,
      );
      const now = clock.now().getTime();
      if (caseNumber) {
        writeAsSeller(seller, caseNumber, body, now);
      }
      const externalCaseId =
        caseNumber ??
        seller.cases.find(filed => filed.subject === subject)?.id ??
        openCase(seller, subject, body, now);

      const page = await fetch(pageUrl, {
        method: 'POST',
        body: new URLSearchParams({ externalCaseId }),
      });
      if (!page.ok) {
        throw new Error(`The desk's page answered ${page.status}`);
      }
    },
  };
}
