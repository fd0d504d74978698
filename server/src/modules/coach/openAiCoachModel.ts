import { DECLINED_CATEGORIES, recordQuerySchema } from '@cairnwell/core/coach';
import OpenAI from 'openai';
import * as z from 'zod';
import { ConfigError } from '../../config';
import { CoachModelError, verdictSchema, type CoachModel, type Verdict } from './coachModel';
import type { CoachSettings } from './settings';

/** Strict structured output needs one object with every key, so `verdictSchema` is flattened. */
const outputSchema = z.toJSONSchema(
  z.object({
    verdict: z.enum([...DECLINED_CATEGORIES, 'records', 'general']),
    recordQuery: recordQuerySchema.nullable(),
    answer: z.string().nullable(),
  }),
  // Providers differ in the regular expressions that they accept.
  { override: ({ jsonSchema }) => delete jsonSchema.pattern },
);

function parseVerdict(completion: Partial<OpenAI.ChatCompletion> | null): Verdict {
  const choice = completion?.choices?.[0];
  if (choice?.finish_reason === 'length') throw new CoachModelError('truncated');
  if (choice?.finish_reason === 'content_filter' || choice?.message?.refusal) {
    throw new CoachModelError('refused');
  }
  try {
    return verdictSchema.parse(JSON.parse(choice?.message.content ?? ''));
  } catch (error) {
    throw new CoachModelError('invalid_verdict', error);
  }
}

/** Returns null when no model is configured; the library's default address is never used. */
export function createOpenAiCoachModel(settings: CoachSettings): CoachModel | null {
  const { COACH_BASE_URL: baseURL, COACH_MODEL: model, COACH_API_KEY: apiKey } = settings;
  if (!baseURL && !model && !apiKey) return null;
  if (!baseURL || !model || !apiKey || !settings.COACH_PROVIDER_NAME) {
    throw new ConfigError(
      'COACH_BASE_URL, COACH_MODEL, COACH_API_KEY and COACH_PROVIDER_NAME must be set together',
    );
  }
  // Explicit values stop the client from reading `OPENAI_*` variables, one of which logs bodies.
  const client = new OpenAI({
    baseURL,
    apiKey,
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
  });
  const fixedParameters = {
    model,
    reasoning_effort: settings.COACH_REASONING_EFFORT,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'verdict', strict: true, schema: outputSchema },
    },
  } as const;
  // Providers reject one of the two names for the limit, each with an error body of its own.
  let usesMaxTokens = false;
  return {
    async requestVerdict(messages) {
      const signal = AbortSignal.timeout(settings.COACH_TIMEOUT_MS);
      async function createCompletion(withMaxTokens: boolean): Promise<OpenAI.ChatCompletion> {
        const limitName = withMaxTokens ? 'max_tokens' : 'max_completion_tokens';
        const completion = await client.chat.completions.create(
          { ...fixedParameters, messages, [limitName]: settings.COACH_MAX_OUTPUT_TOKENS },
          { signal },
        );
        usesMaxTokens = withMaxTokens;
        return completion;
      }
      const startsWithMaxTokens = usesMaxTokens;
      const completion = await createCompletion(startsWithMaxTokens)
        .catch((error: unknown) => {
          const isRejected =
            error instanceof OpenAI.BadRequestError ||
            error instanceof OpenAI.UnprocessableEntityError;
          if (!isRejected) throw error;
          return createCompletion(!startsWithMaxTokens);
        })
        .catch((error: unknown) => {
          throw new CoachModelError(signal.aborted ? 'timeout' : 'request_failed', error);
        });
      return parseVerdict(completion);
    },
  };
}
