import type { FastifySchemaCompiler } from 'fastify';
import type * as z from 'zod';
import { createTooLargeError, createValidationError } from './httpError';

const MAX_NESTING_DEPTH = 16;
/** Bounds validation work. The longest workout route has 80,000 values. */
const MAX_VALUE_COUNT = 200_000;

function isWithinStructureLimits(input: unknown): boolean {
  let valueCount = 0;
  function visitValue(value: unknown, depth: number): boolean {
    valueCount += 1;
    if (valueCount > MAX_VALUE_COUNT || depth > MAX_NESTING_DEPTH) return false;
    if (typeof value !== 'object' || value === null) return true;
    return Object.values(value).every((child) => visitValue(child, depth + 1));
  }
  return visitValue(input, 0);
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input: unknown) => {
    if (!isWithinStructureLimits(input)) return { error: createTooLargeError() };
    const result = schema.safeParse(input);
    return result.success
      ? { value: result.data }
      : { error: createValidationError(result.error.issues) };
  };
