import type { FastifyReply, FastifyRequest } from 'fastify';
import { isTransientError } from '../db/transientErrors';
import { createTooLargeError, createUnavailableError, HttpError } from './httpError';

function toHttpError(error: Error, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  // Fastify's own refusals carry a status, and a message that may quote the request.
  const statusCode = 'statusCode' in error ? Number(error.statusCode) : 500;
  if (statusCode === 413) return createTooLargeError();
  if (statusCode >= 400 && statusCode < 500) {
    return new HttpError(statusCode, 'bad_request', 'We couldn’t read that request.');
  }
  request.log.error({ err: error, req: request }, 'request failed');
  if (isTransientError(error)) return createUnavailableError();
  return new HttpError(500, 'internal_error', 'Something went wrong on our side. Try again soon.');
}

export function handleError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, detail } = toHttpError(error, request);
  if (detail.retryAfterSeconds) reply.header('retry-after', detail.retryAfterSeconds);
  reply.code(statusCode).send({ error: detail });
}
