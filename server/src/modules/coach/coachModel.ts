import { DECLINED_CATEGORIES, recordQuerySchema } from '@cairnwell/core/coach';
import { createTextSchema } from '@cairnwell/core/entities';
import * as z from 'zod';

const MAX_ANSWER_LENGTH = 8000;

/** Discards what does not belong to the verdict, such as an answer beside a refusal. */
export const verdictSchema = z.discriminatedUnion('verdict', [
  z.object({ verdict: z.enum(DECLINED_CATEGORIES) }),
  z.object({ verdict: z.literal('records'), recordQuery: recordQuerySchema }),
  z.object({ verdict: z.literal('general'), answer: createTextSchema(MAX_ANSWER_LENGTH) }),
]);
export type Verdict = z.infer<typeof verdictSchema>;

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

/** A language model without tools. */
export interface CoachModel {
  /** Rejects with a `CoachModelError` unless the model gives a whole, valid verdict in time. */
  requestVerdict(messages: ModelMessage[]): Promise<Verdict>;
}

export class CoachModelError extends Error {
  override readonly name = 'CoachModelError';

  /** The provider may charge for every `code` but `request_failed`. */
  constructor(
    readonly code: 'request_failed' | 'timeout' | 'truncated' | 'refused' | 'invalid_verdict',
    cause?: unknown,
  ) {
    super(`coach model request failed with code=${code}`, { cause });
  }
}
