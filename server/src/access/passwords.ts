import type { Credentials, Language } from '@margenfox/contract';
import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../context.ts';
import { later } from '../time.ts';
import { countAttempt, forgetAttempts } from './attempts.ts';
import { newSecret, sha256 } from './secrets.ts';
import { endAllSessions } from './sessions.ts';

const LINK_LIFETIME = { hours: 1 };

/** Checked for an unknown address, so that it takes as long as a known one. */
const NOBODYS_HASH = await hash(newSecret());

/** The id of the user with these credentials, or null. */
export async function checkPassword(
  { db }: Context,
  { email, password }: Credentials,
  ip: string,
): Promise<string | null> {
  await countAttempt(db, 'signIn', [email, ip]);
  const user = await db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const matches = await verify(
    user?.passwordHash ?? NOBODYS_HASH,
    password.normalize(),
  );
  if (!user || !matches) {
    return null;
  }
  await forgetAttempts(db, 'signIn', [email, ip]);
  return user.id;
}

/** The token for a link that sets the address's password, whether or not it has an account. */
export async function createPasswordLink(
  { db, clock }: Context,
  email: string,
): Promise<string> {
  const token = newSecret();
  await db
    .deleteFrom('passwordLinks')
    .where('expiresAt', '<', clock.now())
    .execute();
  await db
    .insertInto('passwordLinks')
    .values({
      hash: sha256(token),
      email,
      expiresAt: later(clock.now(), LINK_LIFETIME),
    })
    .execute();
  return token;
}

export async function emailOfLink(
  { db, clock }: Context,
  token: string,
): Promise<string | null> {
  const link = await db
    .selectFrom('passwordLinks')
    .select('email')
    .where('hash', '=', sha256(token))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  return link?.email ?? null;
}

/** Uses the link up, creating the account or signing it out everywhere. Returns the user's id. */
export async function setPassword(
  context: Context,
  token: string,
  password: string,
  language: Language,
): Promise<string | null> {
  const email = await emailOfLink(context, token);
  if (!email) {
    return null;
  }
  const passwordHash = await hash(password.normalize());

  return context.db.transaction().execute(async trx => {
    const links = await trx
      .deleteFrom('passwordLinks')
      .where('email', '=', email)
      .returning('hash')
      .execute();
    if (!links.some(link => link.hash === sha256(token))) {
      return null;
    }
    const user = await trx
      .insertInto('users')
      .values({ email, passwordHash, language })
      .onConflict(conflict =>
        conflict.column('email').doUpdateSet({ passwordHash }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    await endAllSessions(trx, user.id);
    // Whoever held a lost phone can have linked an Apple or Google id of their own.
    await trx.deleteFrom('identities').where('userId', '=', user.id).execute();
    return user.id;
  });
}
