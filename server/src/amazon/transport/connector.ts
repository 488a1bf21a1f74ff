import { setTimeout as sleep } from 'node:timers/promises';
import { asyncNoop, noop } from 'es-toolkit';
import type { Context } from '../../context.ts';
import { later } from '../../time.ts';
import { AmazonError, hasFault } from './amazonError.ts';
import { decryptToken, requestAccessToken } from './authorization.ts';
import { createClient, type AmazonClient } from './client.ts';
import type { Operation, Pace } from './operations.ts';
import { bookTurn } from './turns.ts';

const RENEW_EARLY_SECONDS = 60;

export interface AmazonSettings {
  apiUrl: string;
  tokenUrl: string;
  consentUrl: string;
  applicationId: string;
  clientId: string;
  clientSecret: string;
  pace: Pace;
}

export interface AmazonConnector {
  clientFor(sellerId: string): Promise<AmazonClient>;
  /** For checking a consent before anything of it is stored. */
  trialClient(amazonSellerId: string, refreshToken: string): AmazonClient;
}

export function createAmazonConnector(
  context: Omit<Context, 'amazon' | 'documents'>,
): AmazonConnector {
  const { db, clock, stopping, amazonSettings: settings } = context;
  const common = { apiUrl: settings.apiUrl, pace: settings.pace, stopping };
  const accessTokens = new Map<string, { token: string; renewAt: Date }>();

  async function accessToken(
    sellerId: string,
    encryptedRefreshToken: string,
  ): Promise<string> {
    const known = accessTokens.get(sellerId);
    if (known && clock.now() < known.renewAt) {
      return known.token;
    }
    try {
      const refreshToken = await decryptToken(
        encryptedRefreshToken,
        context.encryptionKey,
      );
      const { token, seconds } = await requestAccessToken(
        settings,
        refreshToken,
      );
      const renewAt = later(clock.now(), {
        seconds: seconds - RENEW_EARLY_SECONDS,
      });
      accessTokens.set(sellerId, { token, renewAt });
      return token;
    } catch (error) {
      if (hasFault(error, 'consentRevoked')) {
        await db
          .updateTable('sellers')
          .set({ needsReconnect: true })
          .where('id', '=', sellerId)
          .where('encryptedRefreshToken', '=', encryptedRefreshToken)
          .execute();
      }
      throw error;
    }
  }

  async function awaitTurn(
    sellerId: string,
    operation: Operation,
    nowOrNever: boolean,
  ): Promise<void> {
    const rate = settings.pace.rateOf(operation);
    const waitMs = await bookTurn(db, {
      sellerId,
      operation,
      rate,
      nowOrNever,
    });
    if (waitMs === null) {
      throw new AmazonError('throttled', `${operation} has no free turn`);
    }
    await sleep(waitMs, undefined, { signal: stopping });
  }

  return {
    async clientFor(sellerId) {
      const seller = await db
        .selectFrom('sellers')
        .select(['amazonSellerId', 'encryptedRefreshToken', 'needsReconnect'])
        .where('id', '=', sellerId)
        .executeTakeFirstOrThrow();
      if (seller.needsReconnect) {
        throw new AmazonError(
          'consentRevoked',
          'The seller has to connect Amazon again',
        );
      }
      return createClient({
        ...common,
        amazonSellerId: seller.amazonSellerId,
        accessToken: () => accessToken(sellerId, seller.encryptedRefreshToken),
        forgetAccessToken: () => accessTokens.delete(sellerId),
        awaitTurn: (operation, nowOrNever) =>
          awaitTurn(sellerId, operation, nowOrNever),
      });
    },

    trialClient: (amazonSellerId, refreshToken) =>
      createClient({
        ...common,
        amazonSellerId,
        accessToken: async () =>
          (await requestAccessToken(settings, refreshToken)).token,
        forgetAccessToken: noop,
        awaitTurn: asyncNoop,
      }),
  };
}
