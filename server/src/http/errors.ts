import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ZodError } from 'zod';
import { outageOf } from '../adapters/outages';
import { invalid, Refusal, tooLarge } from '../errors';

/** The contract's own messages are sentences that name their field; zod's need the field put before them. */
const describe = (field: string, message = 'Invalid input'): Refusal =>
  invalid(message.endsWith('.') || !field ? message : `${field}: ${message}`);

/** What to tell a person about any error. A status of 500 or more is worth logging. */
export function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError)
    return describe(error.issues[0]?.path.join('.') ?? '', error.issues[0]?.message);
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    return describe(issue?.instancePath.slice(1).replaceAll('/', '.') ?? '', issue?.message);
  }
  const { statusCode = 500, code, message } = error as FastifyError;
  if (code?.startsWith('FST_') && statusCode < 500) return new Refusal(statusCode, 'invalid', message);
  // PostgreSQL's class 22: a value that does not fit its column.
  if (/^22[0-9A-Z]{3}$/.test(code)) return invalid('One of those values is out of range.');
  return outageOf(error) ?? new Refusal(500, 'internal', 'Something went wrong on the server. Try again.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal =
    error.code === 'FST_ERR_CTP_BODY_TOO_LARGE'
      ? tooLarge(`That is larger than the limit of ${request.routeOptions.bodyLimit / 2 ** 20} MB.`)
      : refusalOf(error);
  if (refusal.status >= 500) request.log.error({ err: error, req: request }, 'a request failed');
  return reply
    .code(refusal.status)
    .type('application/json')
    .send({ ...refusal.details, code: refusal.code, message: refusal.message });
}
