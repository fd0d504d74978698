import { classifyMessage, type GuardCategory } from '@cairnwell/core/coach/guard';
import * as z from 'zod';

const inputSchema = z.object({ message: z.string() });

export function evaluateCase(input: unknown): { category: GuardCategory } {
  return { category: classifyMessage(inputSchema.parse(input).message) };
}
