import { CompiledQuery } from 'kysely';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import { sha256 } from './secrets.ts';

const LIMITS = {
  signIn: { points: 10, duration: 15 * 60 },
  mail: { points: 3, duration: 60 * 60 },
  mailsFromOneCaller: { points: 30, duration: 60 * 60 },
};
type Action = keyof typeof LIMITS;

function limiterFor(db: Database, action: Action): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...LIMITS[action],
    keyPrefix: action,
    storeType: 'client',
    storeClient: {
      query: ({ text, values }: { text: string; values: unknown[] }) =>
        db.executeQuery(CompiledQuery.raw(text, values)),
    },
    tableName: 'attempts',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

/** `who` holds the caller's IP, so that a stranger's attempts cannot lock an address's owner out. */
export async function countAttempt(
  db: Database,
  action: Action,
  who: string[],
): Promise<void> {
  await db.deleteFrom('attempts').where('expire', '<', Date.now()).execute();
  try {
    await limiterFor(db, action).consume(sha256(who.join(' ')));
  } catch (error) {
    throw error instanceof RateLimiterRes
      ? new Refusal('tooManyRequests')
      : error;
  }
}

export async function forgetAttempts(
  db: Database,
  action: Action,
  who: string[],
): Promise<void> {
  await limiterFor(db, action).delete(sha256(who.join(' ')));
}
