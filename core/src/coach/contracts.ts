import * as z from 'zod';
import { emptyResponseSchema, type Endpoint } from '../api';
import { createTextSchema, idSchema, localDateSchema, timestampSchema } from '../entities';

export const MAX_COACH_MESSAGE_LENGTH = 2000;
export const CHAT_ROLES = ['user', 'assistant'] as const;
export const REPORT_REASONS = ['medicalAdvice', 'harmful', 'incorrect', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** Most serious first. */
export const DECLINED_CATEGORIES = ['urgent', 'crisis', 'dosing', 'medical'] as const;
export type DeclinedCategory = (typeof DECLINED_CATEGORIES)[number];

/** Every kind but `model` is a fixed reply. `replaced` stands for a reply that failed the check. */
export const REPLY_KINDS = [...DECLINED_CATEGORIES, 'records', 'replaced', 'model'] as const;
export type ReplyKind = (typeof REPLY_KINDS)[number];

export function isEscalation(kind: string): kind is 'urgent' | 'crisis' {
  return kind === 'urgent' || kind === 'crisis';
}

export const coachMessageTextSchema = createTextSchema(
  MAX_COACH_MESSAGE_LENGTH,
  'Type a question.',
);

const chatMessageSchema = z.object({ id: idSchema, text: z.string(), at: timestampSchema });

const exchangeSchema = z.object({
  question: chatMessageSchema,
  reply: chatMessageSchema.extend({
    kind: z.enum(REPLY_KINDS),
    isReported: z.boolean(),
    /** Read with `datedQuerySchema`. An app that cannot shows `text`, which links to the tracker. */
    recordQuery: z.looseObject({}).nullish(),
  }),
  /** The guard replied without consent or past a limit. Repeating the request may store it. */
  isUnstored: z.boolean().optional(),
});
/** A user's message and its reply, which are stored together or not at all. */
export type CoachExchange = z.infer<typeof exchangeSchema>;

export const listCoachMessagesEndpoint = {
  method: 'GET',
  path: '/coach/messages',
  summary: 'List questions with their replies, newest first',
  access: 'active',
  query: z.object({
    cursor: z
      .string()
      .regex(/^\d{1,15}$/)
      .optional(),
  }),
  response: z.object({ exchanges: z.array(exchangeSchema), nextCursor: z.string().nullable() }),
} satisfies Endpoint;

/** Error codes: `coach_consent_required`, `coach_unavailable`, `rate_limited`, `id_conflict`. */
export const postCoachMessageEndpoint = {
  method: 'POST',
  path: '/coach/messages',
  summary: 'Ask the coach; a repeated id returns the stored reply',
  access: 'active',
  body: z.object({ id: idSchema, text: coachMessageTextSchema, today: localDateSchema.optional() }),
  response: exchangeSchema,
} satisfies Endpoint;

export const clearCoachMessagesEndpoint = {
  method: 'DELETE',
  path: '/coach/messages',
  summary: 'Delete the conversation',
  access: 'active',
  response: emptyResponseSchema,
} satisfies Endpoint;

export const reportCoachReplyEndpoint = {
  method: 'PUT',
  path: '/coach/messages/:id/report',
  summary: 'Copy a reply and its question to the reports that staff read',
  access: 'active',
  params: z.object({ id: idSchema }),
  body: z.object({ reason: z.enum(REPORT_REASONS) }),
  response: emptyResponseSchema,
} satisfies Endpoint;
