import { readFileSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createRequire } from 'node:module';
import Metro from 'metro';

const { resolve } = createRequire(import.meta.url);

const BUNDLE_PATH = '/dev/app/preview.bundle?platform=web&dev=true';

/** Serves the app to a browser, bundled by Metro with the phone's own Babel setup. */
export async function startPreview(
  port: number,
  serverUrl: string,
): Promise<void> {
  const page = readFileSync(resolve('./index.html'), 'utf8')
    .replace('SERVER_URL', serverUrl)
    .replace('BUNDLE_PATH', BUNDLE_PATH);
  const files: Record<string, [type: string, content: string | Buffer]> = {
    '/': ['text/html', page],
    '/logo.svg': [
      'image/svg+xml',
      readFileSync(resolve('../../assets/logo.svg')),
    ],
    '/roboto.woff2': [
      'font/woff2',
      readFileSync(
        resolve(
          '@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2',
        ),
      ),
    ],
  };

  function serveFiles(
    request: IncomingMessage,
    response: ServerResponse,
    next: () => void,
  ): void {
    const file = files[request.url ?? ''];
    if (!file) {
      return next();
    }
    response.setHeader('content-type', file[0]).end(file[1]);
  }

  const config = await Metro.loadConfig({
    config: resolve('./metro.config.cjs'),
    port,
  });
  await Metro.runServer(
    { ...config, reporter: { update() {} } },
    { host: '127.0.0.1', unstable_extraMiddleware: [serveFiles] },
  );

  // Builds the bundle once, so that the first visit is quick and a fault shows here.
  const bundle = await fetch(`http://127.0.0.1:${port}${BUNDLE_PATH}`);
  const text = await bundle.text();
  if (!bundle.ok) {
    console.error(`The preview does not build: ${text}`);
  }
}
