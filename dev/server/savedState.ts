import pg from 'pg';
import type { World } from '../amazon/world.ts';

/** Kept in the dev database itself, so that the two can never part ways. */
export interface SavedState {
  world: World;
  clockAheadMs: number;
}

async function query<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(
      'create table if not exists dev_state (id boolean primary key, state json not null)',
    );
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function loadState(
  databaseUrl: string,
): Promise<SavedState | undefined> {
  const [row] = await query<{ state: SavedState }>(
    databaseUrl,
    'select state from dev_state',
  );
  return row?.state;
}

export async function saveState(
  databaseUrl: string,
  state: SavedState,
): Promise<void> {
  await query(
    databaseUrl,
    'insert into dev_state values (true, $1) on conflict (id) do update set state = $1',
    [state],
  );
}
