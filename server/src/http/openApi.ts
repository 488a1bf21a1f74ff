import swagger from '@fastify/swagger';
import { refusalSchema } from '@margenfox/contract';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };
import type { App } from './app.ts';
import { PUBLIC } from './guard.ts';

/** The answer of every route that declares none. */
const NO_CONTENT = { 204: z.undefined() };

/** Serves an OpenAPI description, made from the contract's schemas on the routes. */
export async function describeApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Margenfox', version: manifest.version },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform(described) {
      const isPublic = described.route.config?.access === 'public';
      const schema = {
        ...described.schema,
        response: Object.assign(
          { '4xx': refusalSchema },
          described.schema?.response ?? NO_CONTENT,
        ),
        security: isPublic ? [] : [{ session: [] }],
      };
      return jsonSchemaTransform({ ...described, schema });
    },
  });

  app.get('/openapi.json', { config: PUBLIC, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
