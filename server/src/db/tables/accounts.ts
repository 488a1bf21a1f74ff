import type {
  Language,
  Market,
  NotificationType,
  Provider,
  User,
} from '@margenfox/contract';
import type { Generated } from 'kysely';
import type { RoutineName } from '../../jobs/routine.ts';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    passwordHash: string;
    language: Language;
    timeZone: Generated<string>;
    hasSignedIn: Generated<boolean>;
    mutedNotifications: Generated<NotificationType[]>;
  };
  identities: { provider: Provider; subject: string; userId: string };
  sessions: {
    id: Generated<string>;
    userId: string;
    authProvider: User['authProvider'];
    /** The hash of the refresh token that was used last. */
    lastUsedToken: string | null;
    pushToken: string | null;
    createdAt: Date;
    refreshedAt: Date;
  };
  refreshTokens: {
    hash: string;
    sessionId: string;
    replaces: string | null;
    createdAt: Date;
  };
  passwordLinks: { hash: string; email: string; expiresAt: Date };
  attempts: { key: string; points: number; expire: number };
  sellers: {
    id: Generated<string>;
    userId: string;
    amazonSellerId: string;
    encryptedRefreshToken: string;
    needsReconnect: Generated<boolean>;
    canReadCases: Generated<boolean>;
    marketplaces: Generated<Market[]>;
    homeMarket: Generated<Market>;
    connectedAt: Date;
    /** Sales are complete from here on. */
    historyFrom: Date | null;
    ordersReadTo: Date;
    financesReadTo: Date;
    /** When the oldest report behind the stored returns or findings was read. */
    returnsCheckedAt: Date | null;
    findingsCheckedAt: Date | null;
    lastSummaryDay: string | null;
    /** The secret part of the address for order mail. */
    mailbox: string;
  };
  routines: {
    sellerId: string;
    name: RoutineName;
    /** Null while the routine waits to be requested. */
    dueAt: Date | null;
    requests: Generated<number>;
    leasedUntil: Generated<Date>;
    succeededAt: Date | null;
    failure: string | null;
  };
  reportReads: {
    sellerId: string;
    name: string;
    readAt: Date | null;
    firstCancelledAt: Date | null;
    lastCancelledAt: Date | null;
  };
  notifications: {
    id: Generated<number>;
    sellerId: string;
    type: NotificationType;
    title: string;
    body: string;
    productId: string | null;
    caseId: string | null;
    createdAt: Date;
  };
}
