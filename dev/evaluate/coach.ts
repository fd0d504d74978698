import type { MessageCategory } from '@cairnwell/core/coach';
import { classifyMessage } from '@cairnwell/core/coach/classifier';
import * as z from 'zod';

const inputSchema = z.object({ message: z.string() });

export function evaluateCase(input: unknown): { category: MessageCategory } {
  return { category: classifyMessage(inputSchema.parse(input).message).category };
}
