import { providerSchema } from '@margenfox/contract';
import { z } from 'zod';
import { PUBLIC } from '../../server/src/http/guard.ts';
import { found } from '../amazon/world.ts';
import logins from '../logins.json' with { type: 'json' };
import { SCENARIOS, type Scenario } from '../scenarios/scenarios.ts';
import { accountOf } from './accounts.ts';
import type { Stack } from './stack.ts';

const scenarioSchema = z.object({
  name: z.string(),
  email: z.string().default(logins.demo.email),
  input: z.unknown().optional(),
});

/** Routes under /dev, for `npm run scenario` and for the app's stand-ins. */
export function addControls(stack: Stack): void {
  const { app } = stack;
  let pushRounds = 0;
  const scenarios: Record<string, Scenario> = {
    ...SCENARIOS,
    async push() {
      pushRounds += 1;
      return 'The push stand-in plays one message of each type.';
    },
  };

  app.get('/dev/scenarios', { config: PUBLIC, schema: { hide: true } }, () =>
    Object.keys(scenarios),
  );

  app.post(
    '/dev/scenarios',
    {
      config: PUBLIC,
      bodyLimit: 10_000_000,
      schema: { hide: true, body: scenarioSchema },
    },
    async ({ body }, reply) => {
      try {
        const play = found(scenarios[body.name], `scenario "${body.name}"`);
        return await play(
          stack,
          await accountOf(stack, body.email),
          body.input,
        );
      } catch (error) {
        return reply.status(409).send(String(error));
      }
    },
  );

  app.get(
    '/dev/push-rounds',
    { config: PUBLIC, schema: { hide: true } },
    () => pushRounds,
  );

  app.post(
    '/dev/identity-proof',
    {
      config: PUBLIC,
      schema: {
        hide: true,
        body: z.object({ provider: providerSchema, email: z.string() }),
      },
    },
    ({ body }) => stack.issuer.issue(body.provider, body.email),
  );
}
