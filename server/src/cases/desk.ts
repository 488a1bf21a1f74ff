import type { Mailer } from '../mailer.ts';

/** A claim, answer or follow-up that is to be put into Seller Central. */
export interface DeskFiling {
  /** The same when a hand-over is repeated after a crash. */
  id: string;
  amazonSellerId: string;
  /** Null for a claim, which opens the case. */
  caseNumber: string | null;
  subject: string;
  body: string;
  /** Shows the text as it stands, says whether it is still to be filed, and takes the case number. */
  pageUrl: string;
}

/** Amazon has no call that opens or answers a case, so the service's staff do, as the seller's invited user. */
export interface CaseDesk {
  handOver(filing: DeskFiling): Promise<void>;
}

export function createMailDesk(mailer: Mailer, address: string): CaseDesk {
  return {
    // The mail holds only the link, so that nothing is filed from a stale copy.
    handOver: filing =>
      mailer.send({
        to: address,
        subject: `To file: ${filing.subject}`,
        text: `Seller ${filing.amazonSellerId} has something to file with Amazon:\n\n${filing.pageUrl}\n`,
        messageId: `<${filing.id}@${new URL(filing.pageUrl).hostname}>`,
      }),
  };
}
