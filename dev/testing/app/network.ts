import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';

/** What happens to one request on its way. A number is a foreign answer with that status, as from a proxy. */
export type Fate = 'arrives' | 'requestLost' | 'replyLost' | 'hangs' | number;

/** Stands between the app and the server, as a poor mobile network does. */
export interface Network {
  url: string;
  /** Gets the request as "GET /overview". */
  fateOf(request: string): Fate;
  requests: string[];
  stop(): void;
}

export async function startNetwork(serverUrl: string): Promise<Network> {
  const proxy = createServer((incoming, outgoing) => {
    const { method, url = '', headers } = incoming;
    const request = `${method} ${url.split('?')[0]}`;
    const fate = network.fateOf(request);
    network.requests.push(request);

    if (typeof fate === 'number') {
      outgoing.writeHead(fate).end('<html>Not our server</html>');
    } else if (fate === 'requestLost') {
      outgoing.destroy();
    } else if (fate !== 'hangs') {
      const upstream = forward(serverUrl + url, { method, headers }, reply => {
        if (fate === 'replyLost') {
          reply.resume();
          outgoing.destroy();
        } else {
          reply.pipe(
            outgoing.writeHead(reply.statusCode ?? 502, reply.headers),
          );
        }
      });
      incoming.pipe(upstream).on('error', () => outgoing.destroy());
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const address = proxy.address();
  const network: Network = {
    url: `http://127.0.0.1:${typeof address === 'object' && address?.port}`,
    fateOf: () => 'arrives',
    requests: [],
    stop() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
  return network;
}
