import { randomBytes } from 'node:crypto';
import type { OrderMail } from '@margenfox/contract';
import { loadSeller } from '../account/seller.ts';
import type { Context } from '../context.ts';

/** Whoever knows the address can add lines for review, so it cannot be guessed. */
export function newMailbox(): string {
  return randomBytes(10).toString('hex');
}

export async function readOrderMail(
  { db, orderMail }: Context,
  sellerId: string,
): Promise<OrderMail> {
  const { mailbox } = await loadSeller(db, sellerId);
  return { address: orderMail ? `${mailbox}@${orderMail.domain}` : null };
}

export async function sellerIdOfAddress(
  { db, orderMail }: Context,
  address: string,
): Promise<string | null> {
  const [mailbox = '', domain] = address.toLowerCase().split('@');
  if (domain !== orderMail?.domain) {
    return null;
  }
  const seller = await db
    .selectFrom('sellers')
    .select('id')
    .where('mailbox', '=', mailbox)
    .executeTakeFirst();
  return seller?.id ?? null;
}
