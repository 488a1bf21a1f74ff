import type { Logger } from 'pino';
import type { IdentityIssuers } from './access/identityTokens.ts';
import type {
  AmazonConnector,
  AmazonSettings,
} from './amazon/transport/connector.ts';
import type { CaseDesk } from './cases/desk.ts';
import type { Database } from './db/database.ts';
import type { DocumentReader } from './documents/documentReader.ts';
import type { Mailer } from './mailer.ts';
import type { Clock } from './time.ts';

/** What an entry point hands to the server. */
export interface ServerSetup {
  databaseUrl: string;
  host: string;
  port: number;
  /** Where users reach this server, for links in mail and on pages. */
  publicUrl: string;
  /** How many proxies in front of the server may name the caller's address. */
  proxyHops: number;
  /** Signs access tokens and links. */
  signingKey: Uint8Array;
  /** Encrypts Amazon's refresh tokens at rest. */
  encryptionKey: Uint8Array;
  amazonSettings: AmazonSettings;
  identityIssuers: IdentityIssuers;
  mailer: Mailer;
  /** Null where sellers file their claims themselves. */
  caseDesk: CaseDesk | null;
  /** Null where the server receives no order mail. */
  orderMail: { domain: string; port: number } | null;
  clock: Clock;
  log: Logger;
}

/** What routes and routines work with. */
export interface Context extends ServerSetup {
  db: Database;
  amazon: AmazonConnector;
  documents: DocumentReader;
  /** Aborts when the server shuts down. */
  stopping: AbortSignal;
}
