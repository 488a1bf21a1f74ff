import type { IdentityProof, Provider } from '@margenfox/contract';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import { verifyIdentity } from './identityTokens.ts';

async function ownerOf(
  db: Database,
  provider: Provider,
  subject: string,
): Promise<string | undefined> {
  const identity = await db
    .selectFrom('identities')
    .select('userId')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
  return identity?.userId;
}

/**
 * The id of the user behind an identity token. It never creates an account:
 * the first time, it matches an address that the provider has verified.
 */
export async function checkIdentity(
  context: Context,
  provider: Provider,
  proof: IdentityProof,
): Promise<string> {
  const { db } = context;
  const { subject, verifiedEmail } = await verifyIdentity(
    context,
    provider,
    proof,
  );
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', verifiedEmail)
    .executeTakeFirst();
  if (user) {
    await db
      .insertInto('identities')
      .values({ provider, subject, userId: user.id })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }

  const userId = await ownerOf(db, provider, subject);
  if (!userId) {
    throw new Refusal('noAccount');
  }
  return userId;
}

export async function linkIdentity(
  context: Context,
  userId: string,
  provider: Provider,
  proof: IdentityProof,
): Promise<void> {
  const { db } = context;
  const { subject } = await verifyIdentity(context, provider, proof);
  const owner = await ownerOf(db, provider, subject);
  if (owner && owner !== userId) {
    throw new Refusal('identityTaken');
  }
  await db
    .insertInto('identities')
    .values({ provider, subject, userId })
    .onConflict(conflict =>
      conflict.columns(['userId', 'provider']).doUpdateSet({ subject }),
    )
    .execute();
}
