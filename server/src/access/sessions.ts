import type { Tokens, User } from '@margenfox/contract';
import { adoptPhoneZone } from '../account/timeZones.ts';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import { readToken, signToken } from '../signedTokens.ts';
import { earlier } from '../time.ts';
import { newSecret, sha256 } from './secrets.ts';

const IDLE_LIMIT = { days: 180 };

export interface Caller {
  sessionId: string;
  userId: string;
  sellerId: string | null;
  authProvider: User['authProvider'];
}

async function issueTokens(
  context: Context,
  db: Database,
  sessionId: string,
  replaces: string | null,
): Promise<Tokens> {
  const refreshToken = newSecret();
  await db
    .insertInto('refreshTokens')
    .values({
      hash: sha256(refreshToken),
      sessionId,
      replaces,
      createdAt: context.clock.now(),
    })
    .execute();
  return {
    accessToken: await signToken(context, 'access', sessionId),
    refreshToken,
  };
}

export async function startSession(
  context: Context,
  userId: string,
  authProvider: User['authProvider'],
  phoneZone?: string,
): Promise<Tokens> {
  const { db, clock } = context;
  await adoptPhoneZone(db, userId, phoneZone);
  const session = await db
    .insertInto('sessions')
    .values({
      userId,
      authProvider,
      createdAt: clock.now(),
      refreshedAt: clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTokens(context, db, session.id, null);
}

/**
 * A replaced token stays valid until its successor is first used, so a lost
 * reply costs nothing. Used after that, it has been copied: the session ends.
 */
export async function refreshSession(
  context: Context,
  refreshToken: string,
): Promise<Tokens> {
  const hash = sha256(refreshToken);
  const now = context.clock.now();
  const oldestValid = earlier(now, IDLE_LIMIT);

  const tokens = await context.db.transaction().execute(async trx => {
    const session = await trx
      .selectFrom('refreshTokens')
      .innerJoin('sessions', 'sessions.id', 'sessionId')
      .select(['sessions.id', 'replaces', 'lastUsedToken', 'refreshedAt'])
      .where('hash', '=', hash)
      .forUpdate('sessions')
      .executeTakeFirst();
    if (!session) {
      return null;
    }
    const isCurrent = [hash, session.replaces].includes(session.lastUsedToken);
    if (!isCurrent || session.refreshedAt < oldestValid) {
      await endSession(trx, session.id);
      return null;
    }

    await trx
      .updateTable('sessions')
      .set({ lastUsedToken: hash, refreshedAt: now })
      .where('id', '=', session.id)
      .execute();
    await trx
      .deleteFrom('refreshTokens')
      .where('sessionId', '=', session.id)
      .where('createdAt', '<', oldestValid)
      .where('hash', '!=', hash)
      .execute();
    return issueTokens(context, trx, session.id, hash);
  });
  if (!tokens) {
    throw new Refusal('sessionEnded');
  }
  return tokens;
}

export async function findCaller(
  context: Context,
  accessToken: string,
): Promise<Caller> {
  const refused = () => new Refusal('accessTokenRefused');
  const sessionId = await readToken(context, 'access', accessToken);
  if (!sessionId) {
    throw refused();
  }
  return context.db
    .selectFrom('sessions')
    .leftJoin('sellers', 'sellers.userId', 'sessions.userId')
    .select([
      'sessions.id as sessionId',
      'sessions.userId',
      'sellers.id as sellerId',
      'authProvider',
    ])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow(refused);
}

async function endSession(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function endSessionOf(
  db: Database,
  refreshToken: string,
): Promise<void> {
  const token = await db
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('hash', '=', sha256(refreshToken))
    .executeTakeFirst();
  if (token) {
    await endSession(db, token.sessionId);
  }
}

export async function endAllSessions(
  db: Database,
  userId: string,
): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}
