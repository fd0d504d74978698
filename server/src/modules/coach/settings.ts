import * as z from 'zod';

const countSchema = z.coerce.number().int().positive();

export const coachSettingsSchema = z.object({
  COACH_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s):// URL' }).optional(),
  COACH_MODEL: z.string().optional(),
  COACH_API_KEY: z.string().optional(),
  COACH_PROVIDER_NAME: z.string().optional(),
  /** The app abandons a request after 15 s. */
  COACH_TIMEOUT_MS: countSchema.max(14_000).default(12_000),
  /** Includes reasoning tokens. An answer alone needs about 300. */
  COACH_MAX_OUTPUT_TOKENS: countSchema.default(8000),
  COACH_REASONING_EFFORT: z.enum(['none', 'minimal', 'low', 'medium', 'high']).optional(),
  COACH_DAILY_LIMIT_PER_ACCOUNT: countSchema.default(100),
  /** Model requests in 24 hours, over all accounts and replicas. */
  COACH_DAILY_BUDGET: countSchema.default(5000),
});
export type CoachSettings = z.output<typeof coachSettingsSchema>;
