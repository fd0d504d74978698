import type { FastifyRequest } from 'fastify';

const MAX_CAUSE_DEPTH = 3;

type SerializedError = {
  type: string;
  message: string;
  stack: string;
  code?: string;
  cause?: SerializedError;
};

/** Omits the message, in which Drizzle, PostgreSQL and SMTP servers quote bound values. */
function serializeError(error: unknown, depth = 0): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '[redacted]', stack: '' };
  const stackFrames = (error.stack ?? '')
    .split('\n')
    .slice(error.message.split('\n').length)
    .filter((line) => line.startsWith('    at '));
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    message: '[redacted]',
    stack: stackFrames.join('\n'),
    code: 'code' in error ? String(error.code) : undefined,
    cause: hasCause ? serializeError(error.cause, depth + 1) : undefined,
  };
}

/** An allowlist: a request is logged by route pattern, without URL, headers, address or body. */
export const logSerializers = {
  req: (request: FastifyRequest): { method: string; url?: string } => ({
    method: request.method,
    url: request.routeOptions.url,
  }),
  err: (error: unknown): SerializedError => serializeError(error),
};
