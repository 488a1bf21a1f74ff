import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Errors and addresses can carry tokens, so an error is logged by its text
 * alone and a request by its route's pattern.
 */
export function createLog(
  level: string,
  destination?: DestinationStream,
): Logger {
  const serializers = {
    err: ({ name, message, stack }: Error) => ({ name, message, stack }),
    req: (request: FastifyRequest) => ({
      method: request.method,
      route: request.routeOptions.url,
    }),
  };
  return pino({ level, serializers }, destination);
}
