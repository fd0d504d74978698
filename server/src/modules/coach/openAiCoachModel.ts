import OpenAI from 'openai';
import { ConfigError, type ServerConfig } from '../../config';
import type { CoachModel } from './coachModel';

const MAX_COMPLETION_TOKEN_COUNT = 1200;

/** Returns null when no model is configured; the library's default address is never used. */
export function createOpenAiCoachModel({
  COACH_BASE_URL: baseURL,
  COACH_MODEL: model,
  COACH_API_KEY: apiKey,
}: ServerConfig): CoachModel | null {
  if (!baseURL && !model && !apiKey) return null;
  if (!baseURL || !model || !apiKey) {
    throw new ConfigError('COACH_BASE_URL, COACH_MODEL and COACH_API_KEY must be set together');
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
  return {
    async generateReply(messages, signal) {
      const completion = await client.chat.completions.create(
        { model, messages, max_completion_tokens: MAX_COMPLETION_TOKEN_COUNT },
        { signal },
      );
      return completion.choices[0]?.message.content ?? '';
    },
  };
}
