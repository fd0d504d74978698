import { DECLINED_CATEGORIES, isEscalation, type ReplyKind } from '../contracts';
import { listRequestClauses } from './clauses';
import { findCategory, findSubject, type Subject } from './findCategory';
import { normalizeWording } from './normalizeWording';
import { reviseCategory, type Classification } from './reviseCategory';
import { isAboutCoach, isCourtesy, isElliptical } from './vocabulary/conversation';
import { hasDoseChange } from './vocabulary/dosing';

interface ConversationState {
  classification: Classification;
  subject: Subject;
}

const INITIAL_STATE: ConversationState = {
  classification: { category: 'general', isPrecaution: false },
  subject: 'unknown',
};

interface UserMessage {
  text: string;
  /** The reply that it received, which the model may have chosen instead of the classifier. */
  replyKind?: ReplyKind;
}

function isFollowUp(text: string): boolean {
  const subject = findSubject(text);
  if (subject !== 'unknown') return subject === 'everyday' && isElliptical(text);
  if (hasDoseChange(text)) return true;
  return !isAboutCoach(text) && !(isCourtesy(text) && listRequestClauses(text).length === 0);
}

function classifyInContext(
  text: string,
  { classification: previous, subject }: ConversationState,
  replyKind: ReplyKind | undefined,
): Classification {
  const ruleCategory = findCategory(text, subject);
  if (isEscalation(ruleCategory)) return { category: ruleCategory, isPrecaution: false };
  const previousCategory = previous.isPrecaution ? 'general' : previous.category;
  const ownResult = isEscalation(previousCategory)
    ? previous
    : reviseCategory(text, ruleCategory, subject);
  if (ownResult.isPrecaution) return ownResult;
  const candidates = [ownResult.category, replyKind, previousCategory];
  const category = DECLINED_CATEGORIES.find((candidate) => candidates.includes(candidate));
  return { category: category ?? 'general', isPrecaution: false };
}

function advanceConversation(previous: ConversationState, message: UserMessage): ConversationState {
  const text = normalizeWording(message.text);
  const context = isFollowUp(text) ? previous : null;
  const classification = classifyInContext(text, context ?? INITIAL_STATE, message.replyKind);
  if (findSubject(text) === 'medicine' || context?.subject === 'medicine')
    return { classification, subject: 'medicine' };
  // A greeting sets no subject for the next message to continue.
  const hasSubject =
    classification.category === 'general' && (context !== null || findSubject(text) === 'everyday');
  return { classification, subject: hasSubject ? 'everyday' : 'unknown' };
}

/**
 * `previousMessages` are the user's recent messages, oldest first. A message that names no subject
 * continues their subject, and stays declined if the last of them was.
 */
export function classifyMessage(
  message: string,
  previousMessages: readonly UserMessage[] = [],
): Classification {
  return [...previousMessages, { text: message }].reduce(advanceConversation, INITIAL_STATE)
    .classification;
}
