export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

/** A language model that receives text and returns text. It has no tools. */
export interface CoachModel {
  /** Rejects when `signal` aborts. */
  generateReply(messages: ModelMessage[], signal: AbortSignal): Promise<string>;
}
