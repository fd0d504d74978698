import { DECLINED_CATEGORIES, type MessageCategory } from '../contracts';
import { listRequestClauses } from './clauses';
import { findCategory, findSubject, type Subject } from './findCategory';
import { normalizeText } from './normalizeText';
import { isAboutCoach, isCourtesy, isElliptical } from './vocabulary/conversation';
import { hasDoseChange } from './vocabulary/dosing';

interface ConversationState {
  category: MessageCategory;
  subject: Subject;
}

function isFollowUp(text: string): boolean {
  const subject = findSubject(text);
  if (subject !== 'unknown') return subject === 'everyday' && isElliptical(text);
  if (hasDoseChange(text)) return true;
  return !isAboutCoach(text) && !(isCourtesy(text) && listRequestClauses(text).length === 0);
}

function advanceConversation(previous: ConversationState, message: string): ConversationState {
  const text = normalizeText(message);
  const context = isFollowUp(text) ? previous : null;
  const ownCategory = findCategory(text, context?.subject ?? 'unknown');
  const category =
    DECLINED_CATEGORIES.find(
      (candidate) => candidate === ownCategory || candidate === context?.category,
    ) ?? 'general';
  if (findSubject(text) === 'medicine' || context?.subject === 'medicine')
    return { category, subject: 'medicine' };
  // A greeting sets no subject for the next message to continue.
  const hasSubject =
    category === 'general' && (context !== null || findSubject(text) === 'everyday');
  return { category, subject: hasSubject ? 'everyday' : 'unknown' };
}

/**
 * `previousMessages` are the user's recent messages, oldest first. A message that names no subject
 * continues their subject, and stays declined if the last of them was.
 */
export function classifyMessage(
  message: string,
  previousMessages: readonly string[] = [],
): MessageCategory {
  const initialState: ConversationState = { category: 'general', subject: 'unknown' };
  return [...previousMessages, message].reduce(advanceConversation, initialState).category;
}
