import type {
  CountedIn,
  Import,
  ImportFailure,
  Match,
  MatchState,
  PurchaseSource,
} from '@margenfox/contract';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

export interface PurchaseTables {
  purchases: {
    sellerId: string;
    id: string;
    identifier: string | null;
    asin: string | null;
    title: string | null;
    quantity: number | null;
    unitCostNet: string;
    packSize: number | null;
    countedIn: CountedIn | null;
    vatRate: string | null;
    supplier: string;
    date: string;
    note: string;
    source: PurchaseSource;
    needsReview: boolean;
    matchState: MatchState;
    candidates: ColumnType<Match[], string | undefined, string>;
    importId: string | null;
    lineTotal: string | null;
    createdAt: Date;
    editedAt: Date;
    /** A deleted purchase stays, so that a repeated create cannot bring it back. */
    deletedAt: Date | null;
    /** Whether it enters the cost average. */
    counts: GeneratedAlways<boolean>;
  };
  imports: {
    id: Generated<string>;
    sellerId: string;
    source: Import['source'];
    state: Import['state'];
    /** The file or mail, kept only until it is read. */
    content: Buffer | null;
    contentHash: string;
    /** Of what was read, which two files of one document share. */
    fingerprint: string | null;
    /** The earlier import of the same document. */
    repeats: string | null;
    attempts: Generated<number>;
    progress: Generated<number>;
    failure: ImportFailure | null;
    supplier: string | null;
    date: string | null;
    printedTotal: string | null;
    gap: string | null;
    otherCharges: string | null;
    createdAt: Date;
  };
}
