import { issueCode, type ErrorBody } from '@vetpractice/contract/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import { queryFailure } from '../database/results';
import { InvalidField, Refusal } from '../refusal';

export const MAX_JSON_BYTES = 1024 * 1024;
const MAX_FIELD_ERRORS = 20;

function invalidInput({ issues }: ZodError): ErrorBody {
  const fields = issues.slice(0, MAX_FIELD_ERRORS).map((issue) => ({
    path: issue.path.join('.'),
    code: issueCode(issue),
    message: issue.message,
  }));
  const message = fields.map((field) => `${field.path || 'body'}: ${field.message}`).join('; ');
  return { code: 'invalid_input', message, fields };
}

function answerFor(error: FastifyError): [number, ErrorBody] {
  if (error instanceof Refusal) {
    const { status, code, message, details } = error;
    const fields =
      error instanceof InvalidField ? [{ path: error.path, code, message }] : undefined;
    return [status, { code, message, details, fields }];
  }
  if (error.validationContext === 'params') {
    return [404, { code: 'not_found', message: 'Nothing has that id' }];
  }
  if (error instanceof ZodError && 'validationContext' in error) return [400, invalidInput(error)];
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return [413, { code: 'body_too_large', message: 'A JSON body is at most 1 MB' }];
  }
  if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
    return [error.statusCode, { code: 'bad_request', message: error.message }];
  }
  // Class 22 is a value that its column can't hold.
  if (queryFailure(error).code?.startsWith('22')) {
    return [400, { code: 'invalid_input', message: 'A value is malformed or out of range' }];
  }
  return [500, { code: 'server_error', message: 'Something went wrong on the server' }];
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const [status, body] = answerFor(error);
  const callerLeft = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (status >= 500 && !callerLeft) request.log.error({ err: error }, 'request failed');
  if (status === 429) reply.header('retry-after', body.details?.retryAfterSeconds);
  void reply.code(status).type('application/json').send(body);
}
