import { REFUSAL_STATUS } from '@toptan/contract/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

function refusalOf(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const fields = error.validation.slice(0, 20).map(({ instancePath, message = 'Invalid' }) => ({
      path: instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'request'),
      message,
    }));
    const message = fields.map((field) => `${field.path}: ${field.message}`).join('; ');
    return new Refusal('INVALID_REQUEST', message, { fields });
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('TOO_LARGE', error.message);
  return status < 500 ? new Refusal('INVALID_REQUEST', error.message) : undefined;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalOf(error);
  if (!refusal) {
    // Not the whole error: a database error's other members quote the row, which may hold an address.
    request.log.error({ route: request.routeOptions.url, code: error.code, stack: error.stack }, 'request failed');
    void reply.code(500).send({ code: 'SERVER_ERROR', message: 'Something went wrong on our side. Try again' });
    return;
  }
  const { code, message, details } = refusal;
  if (typeof details.retryAfter === 'number') void reply.header('retry-after', details.retryAfter);
  void reply.code(REFUSAL_STATUS[code]).send({ code, message, ...details });
}
