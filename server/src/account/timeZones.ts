import { sql } from 'kysely';
import { IANAZone } from 'luxon';
import type { Database } from '../db/database.ts';

/**
 * Days are cut both here and in SQL, so a zone has to mean the same to both.
 * PostgreSQL reads a name such as CET as a fixed offset, without summer time.
 */
async function zonesKnownToBoth(
  db: Database,
  names: string[],
): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from pg_timezone_names
    where name = any(${names}) and (name like '%/%' or name in ('UTC', 'GMT'))
    order by name
  `.execute(db);
  return rows.map(row => row.name);
}

export async function isTimeZone(db: Database, name: string): Promise<boolean> {
  return (
    IANAZone.isValidZone(name) &&
    (await zonesKnownToBoth(db, [name])).length > 0
  );
}

export function listTimeZones(db: Database): Promise<string[]> {
  return zonesKnownToBoth(db, Intl.supportedValuesOf('timeZone'));
}

/** The user's zone starts as that of the phone they first sign in on. */
export async function adoptPhoneZone(
  db: Database,
  userId: string,
  phoneZone = '',
): Promise<void> {
  const firstSignIn = await db
    .updateTable('users')
    .set({ hasSignedIn: true })
    .where('id', '=', userId)
    .where('hasSignedIn', '=', false)
    .returning('id')
    .executeTakeFirst();
  if (firstSignIn && (await isTimeZone(db, phoneZone))) {
    await db
      .updateTable('users')
      .set({ timeZone: phoneZone })
      .where('id', '=', userId)
      .execute();
  }
}
