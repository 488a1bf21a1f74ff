import type { FastifyError, FastifyRequest } from 'fastify';
import pg from 'pg';
import { AmazonError } from '../amazon/transport/amazonError.ts';
import type { App } from './app.ts';
import { notFound, Refusal } from './refusal.ts';

const IDENTIFIER_FIELDS = ['querystring/id', 'body/identifier'];

/** PostgreSQL's class for values it cannot take, such as a NUL in a text. */
const DATA_EXCEPTION = '22';

function validationRefusal(error: FastifyError): Refusal {
  const { validation = [], validationContext, message } = error;
  if (validationContext === 'params') {
    return notFound();
  }
  const namesIdentifier = validation.some(issue =>
    IDENTIFIER_FIELDS.includes(`${validationContext}${issue.instancePath}`),
  );
  return new Refusal(namesIdentifier ? 'invalidIdentifier' : 'invalidRequest', {
    message,
  });
}

function refusalFor(error: FastifyError): Refusal {
  const { message, statusCode = 500 } = error;
  if (error instanceof Refusal) {
    return error;
  }
  if (error.validation) {
    return validationRefusal(error);
  }
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
    return new Refusal('fileTooLarge');
  }
  if (error instanceof AmazonError) {
    return new Refusal('amazonUnavailable');
  }
  if (
    error instanceof pg.DatabaseError &&
    error.code.startsWith(DATA_EXCEPTION)
  ) {
    return new Refusal('invalidRequest', {
      message: 'The request holds a value that cannot be stored',
    });
  }
  return statusCode < 500
    ? new Refusal('invalidRequest', { message })
    : new Refusal('serverFault');
}

/** How to answer a failure. One that is not the caller's fault is logged. */
export function reportRefusal(
  error: FastifyError,
  request: FastifyRequest,
): Refusal {
  const refusal = refusalFor(error);
  if (refusal.status >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  return refusal;
}

/** Makes every failure answer as `{ code, message }`. */
export function answerErrors(app: App): void {
  app.setNotFoundHandler(() => {
    throw notFound();
  });
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, body } = reportRefusal(error, request);
    return reply.status(status).send(body);
  });
}
