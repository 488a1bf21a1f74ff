import getPort from 'get-port';

const api = Number(process.env.PORT || 3000);

/** Everything follows the API's port, so one setting moves them all. */
export const PORTS = {
  api,
  preview: api + 1,
  amazon: api + 2,
  orderMail: api + 3,
};

export async function expectFreePorts(): Promise<void> {
  for (const port of Object.values(PORTS)) {
    if ((await getPort({ port, host: '127.0.0.1' })) !== port) {
      throw new Error(
        `Port ${port} is in use. Set PORT to the first of four free ports.`,
      );
    }
  }
}
