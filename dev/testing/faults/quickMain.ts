import { environmentSchema } from '../../../server/src/environment.ts';
import { createServer } from '../../../server/src/server.ts';
import { setupFrom } from '../../../server/src/setup.ts';
import { createClock } from '../../server/clock.ts';
import { QUICK_PACE } from '../../server/stack.ts';

// The production server, but at a quick pace and on a clock that its parent moves.

const setup = setupFrom(environmentSchema.parse(process.env));
const clock = createClock(Number(process.env.CLOCK_AHEAD_MS));
process.on('message', aheadMs => {
  clock.aheadMs = Number(aheadMs);
});

const server = await createServer({
  ...setup,
  amazonSettings: { ...setup.amazonSettings, pace: QUICK_PACE },
  clock,
});
await server.start();
