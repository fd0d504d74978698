import type { CoachExchange, DeclinedCategory, DatedQuery, ReplyKind } from '@cairnwell/core/coach';
import { classifyMessage, hasMedicineInstruction } from '@cairnwell/core/coach/guard';
import type { LocalDate } from '@cairnwell/core/time';
import type { CoachModel, ModelMessage, Verdict } from './coachModel';
import { buildRecordsReply, DECLINED_REPLIES } from './fixedReplies';
import { buildSystemPrompt, WITHHELD_MESSAGE } from './systemPrompt';

export interface GeneratedReply {
  kind: ReplyKind;
  text: string;
  recordQuery: DatedQuery | null;
}

interface PastExchange {
  question: { text: string };
  reply: Pick<CoachExchange['reply'], 'kind' | 'text' | 'recordQuery'>;
}

function createRefusal(kind: DeclinedCategory): GeneratedReply {
  return { kind, text: DECLINED_REPLIES[kind], recordQuery: null };
}

/** Returns null when `text` may go to the model. */
export function findGuardReply(text: string): GeneratedReply | null {
  const category = classifyMessage(text);
  return category === 'general' ? null : createRefusal(category);
}

export function getVerdictName(kind: ReplyKind): Verdict['verdict'] {
  if (kind === 'replaced') return 'dosing';
  return kind === 'model' ? 'general' : kind;
}

function toModelMessages({ question, reply }: PastExchange): ModelMessage[] {
  const { kind, text, recordQuery } = reply;
  const verdict = getVerdictName(kind);
  const answer = kind === 'model' ? text : null;
  const isDeclined = kind !== 'model' && kind !== 'records';
  return [
    { role: 'user', content: isDeclined ? WITHHELD_MESSAGE : question.text },
    { role: 'assistant', content: JSON.stringify({ verdict, recordQuery, answer }) },
  ];
}

/** Answers `text`, which passed the guard. `history` is oldest first. Rejects as `model` does. */
export async function generateReply(
  model: CoachModel,
  { text, history, today }: { text: string; history: readonly PastExchange[]; today: LocalDate },
): Promise<GeneratedReply> {
  const output = await model.requestVerdict([
    { role: 'system', content: buildSystemPrompt(today) },
    ...history.flatMap(toModelMessages),
    { role: 'user', content: text },
  ]);
  if (output.verdict === 'records') {
    const recordQuery = { ...output.recordQuery, askedOn: today };
    return { kind: 'records', text: buildRecordsReply(recordQuery.topic), recordQuery };
  }
  if (output.verdict !== 'general') return createRefusal(output.verdict);
  return hasMedicineInstruction(output.answer)
    ? { ...createRefusal('dosing'), kind: 'replaced' }
    : { kind: 'model', text: output.answer, recordQuery: null };
}
