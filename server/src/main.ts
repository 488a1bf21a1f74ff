import closeWithGrace from 'close-with-grace';
import { describeProblems, readEnvironment } from './environment.ts';
import { createServer } from './server.ts';
import { setupFrom } from './setup.ts';

const environment = readEnvironment(process.env);
if (!environment.success) {
  console.error(describeProblems(environment.error));
  process.exit(1);
}

const server = await createServer(setupFrom(environment.data));
const { log } = server.context;

closeWithGrace({ delay: 20_000, logger: log }, async ({ err }) => {
  if (err) {
    log.error({ err }, 'Stopping after an unhandled error');
  }
  await server.stop();
});

await server.start();
