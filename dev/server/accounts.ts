import type { Credentials } from '@margenfox/contract';
import {
  createPasswordLink,
  setPassword,
} from '../../server/src/access/passwords.ts';
import { connectAmazon } from '../../server/src/account/connect.ts';
import { SYNC_ROUTINES } from '../../server/src/jobs/routine.ts';
import { requestRoutines } from '../../server/src/jobs/schedule.ts';
import { consentCode } from '../amazon/authorization.ts';
import { found, type LocalSeller } from '../amazon/world.ts';
import type { Stack } from './stack.ts';

/** One seller on both sides: in our database, and at the local Amazon. */
export interface Account {
  sellerId: string;
  local: LocalSeller;
}

export async function createUser(
  { context }: Stack,
  { email, password }: Credentials,
): Promise<string> {
  return found(
    await setPassword(
      context,
      await createPasswordLink(context, email),
      password,
      'en',
    ),
    'user',
  );
}

export async function connectSeller(
  { context }: Stack,
  userId: string,
  local: LocalSeller,
): Promise<Account> {
  await connectAmazon(context, userId, {
    amazonSellerId: local.id,
    code: consentCode(local, context.clock.now().getTime()),
  });
  const seller = await context.db
    .selectFrom('sellers')
    .select('id')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return { sellerId: seller.id, local };
}

export async function accountOf(
  { context, world }: Stack,
  email: string,
): Promise<Account> {
  const seller = await context.db
    .selectFrom('sellers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['sellers.id', 'amazonSellerId'])
    .where('email', '=', email)
    .executeTakeFirst();
  const { id, amazonSellerId } = found(seller, `seller account for ${email}`);
  return {
    sellerId: id,
    local: found(
      world.sellers.find(local => local.id === amazonSellerId),
      'such seller at the local Amazon',
    ),
  };
}

/** Reads everything from the local Amazon now, instead of when it falls due. */
export async function syncNow(
  stack: Stack,
  { sellerId }: Account,
): Promise<void> {
  const { db } = stack.context;
  await stack.settle();
  const products = db
    .selectFrom('products')
    .select('id')
    .where(eb => eb.and({ sellerId, monitored: true }));
  await db
    .updateTable('offers')
    .set({ askedAt: null })
    .where('productId', 'in', products)
    .execute();
  await requestRoutines(db, sellerId, [...SYNC_ROUTINES]);
  await stack.settle();
}
