import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Credentials, Tokens } from '@margenfox/contract';
import axios, { type AxiosInstance } from 'axios';

/** The real server on a throw-away database, for the tests of the app. */
export interface ServerProcess {
  url: string;
  previewUrl: string;
  /** A new account like that test login's, with this many days of sales. */
  newAccount(
    kind: 'demo' | 'fresh' | 'unlinked',
    days?: number,
  ): Promise<Credentials>;
  play(scenario: string, login: Credentials, input?: unknown): Promise<void>;
  /** The API as a second phone of that user. */
  apiOf(login: Credentials): Promise<AxiosInstance>;
  lastMailTo(email: string): Promise<string | undefined>;
  stop(): Promise<void>;
}

const HISTORY_DAYS = 5;

/** With `--no-history`, Amazon withholds the orders report, so no first sync ends. */
export type ServerFlag = '--preview' | '--no-desk' | '--no-history';

export async function startServerProcess(
  ...flags: ServerFlag[]
): Promise<ServerProcess> {
  const child = fork('dev/testing/serve.ts', flags, {
    execArgv: ['--import', 'tsx'],
  });
  const addresses = await new Promise<{ url: string; previewUrl: string }>(
    (resolve, reject) => {
      child.once('message', resolve);
      child.once('exit', () =>
        reject(new Error('The test server did not start')),
      );
    },
  );
  const http = axios.create({ baseURL: addresses.url });

  return {
    ...addresses,
    newAccount: async (kind, days = HISTORY_DAYS) =>
      (await http.post('/dev/accounts', { kind, days })).data,
    async play(name, { email }, input) {
      await http.post('/dev/scenarios', { name, email, input });
    },
    async apiOf(login) {
      const { data } = await http.post<Tokens>('/auth/login', login);
      return axios.create({
        baseURL: addresses.url,
        headers: { authorization: `Bearer ${data.accessToken}` },
      });
    },
    async lastMailTo(email) {
      const { data } =
        await http.get<{ to: string; text: string }[]>('/dev/mails');
      return data.filter(mail => mail.to === email).at(-1)?.text;
    },
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
