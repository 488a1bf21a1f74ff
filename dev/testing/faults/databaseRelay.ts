import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import getPort from 'get-port';
import pg from 'pg';

/** Stands between a server and PostgreSQL, which other tests share and so cannot be stopped. */
export interface DatabaseRelay {
  url: string;
  /** Drops every connection and refuses new ones. */
  cut(): void;
  restore(): Promise<void>;
}

export async function startDatabaseRelay(
  databaseUrl: string,
): Promise<DatabaseRelay> {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  // To PostgreSQL, a host that starts with a slash is the folder of its socket.
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port, noDelay: true };

  const callers = new Set<Socket>();
  const relay = createServer({ noDelay: true }, caller => {
    callers.add(caller);
    pipeline(caller, connect(target), caller, () => callers.delete(caller));
  });
  const relayPort = await getPort({ host: '127.0.0.1' });

  async function listen(): Promise<void> {
    await once(relay.listen(relayPort, '127.0.0.1'), 'listening');
  }
  await listen();

  const url = new URL(`postgresql://127.0.0.1:${relayPort}/${database}`);
  url.username = encodeURIComponent(user ?? '');
  url.password = encodeURIComponent(password ?? '');
  return {
    url: url.href,
    cut() {
      relay.close();
      callers.forEach(caller => caller.destroy());
    },
    restore: listen,
  };
}
