import {
  isAsin,
  type CountedIn,
  type Match,
  type MatchState,
} from '@margenfox/contract';
import type { NotNull } from 'kysely';
import type { Context } from '../context.ts';
import { cachedMatches } from '../quotes/matches.ts';

interface Named {
  identifier: string;
  asin: string | null;
  title: string | null;
  countedIn: CountedIn | null;
}

export interface Matched {
  matchState: MatchState;
  asin: string | null;
  title: string | null;
  packSize: number | null;
  /** As JSON, ready to store. */
  candidates: string;
}

/** What to look a purchase up by: its ASIN where it has one, otherwise its EAN. */
export function lookupKeyOf({
  identifier,
  asin,
}: Pick<Named, 'identifier' | 'asin'>): string {
  return isAsin(identifier) ? identifier : (asin ?? identifier);
}

/** The products under that key, if they are known without asking Amazon. */
export async function knownMatches(
  context: Context,
  sellerId: string,
  key: string,
): Promise<Match[] | null> {
  const product = await context.db
    .selectFrom('products')
    .select(['asin', 'title', 'imageUrl', 'packSize'])
    .where('sellerId', '=', sellerId)
    .where('asin', '=', key)
    .where('packSize', 'is not', null)
    .$narrowType<{ packSize: NotNull }>()
    .executeTakeFirst();
  return product ? [product] : cachedMatches(context, sellerId, key);
}

function unmatchedState(matches: Match[] | null): MatchState {
  if (!matches) {
    return 'lookingUp';
  }
  return matches.length === 0 ? 'notFound' : 'chooseProduct';
}

/** A purchase counts once it has one product and, for a multipack, says what it counted. */
export function matchPurchase(
  purchase: Named,
  matches: Match[] | null,
): Matched {
  const [match] = matches ?? [];
  if (!match || matches?.length !== 1) {
    const key = lookupKeyOf(purchase);
    return {
      matchState: unmatchedState(matches),
      asin: isAsin(key) ? key : null,
      title: purchase.title,
      packSize: null,
      candidates: JSON.stringify(matches ?? []),
    };
  }
  const { asin, title, packSize } = match;
  const matchState =
    packSize > 1 && !purchase.countedIn ? 'chooseCountedIn' : 'matched';
  return { matchState, asin, title, packSize, candidates: '[]' };
}
