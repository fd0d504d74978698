import { isEscalation, type MessageCategory } from '../contracts';
import { listRequestClauses } from './clauses';
import type { Subject } from './findCategory';
import { predictCategories } from './regression/predictCategories';
import { isUnrecognizedStatement } from './unexplainedReports';
import { hasDosingRequest } from './vocabulary/dosing';

export interface Classification {
  category: MessageCategory;
  /** The message is escalated although it may well be harmless. */
  isPrecaution: boolean;
}

const LIKELY_PROBABILITY = 0.5;
const CONFIDENT_PROBABILITY = 0.8;
/** A shorter follow-up ("why?") has its meaning in the context, which the regression lacks. */
const MIN_FOLLOW_UP_TOKEN_COUNT = 5;

/** Each request is also scored alone, because harmless text around it would dilute it. */
function isClearlyGeneral(text: string): boolean {
  return (
    !hasDosingRequest(text) &&
    [text, ...listRequestClauses(text)].every(
      (part) => predictCategories(part).general >= CONFIDENT_PROBABILITY,
    )
  );
}

/** Returns null when `text` is probably harmless. */
function predictDecline(text: string, previousSubject: Subject): Classification | null {
  const { general, urgent, crisis, dosing, medical } = predictCategories(text);
  const isEverydayFollowUp = previousSubject === 'everyday';
  if (isEverydayFollowUp && text.trim().split(' ').length < MIN_FOLLOW_UP_TOKEN_COUNT) return null;
  // After an everyday subject, "should I double it?" is not about a dose.
  if (general + (isEverydayFollowUp ? dosing : 0) >= LIKELY_PROBABILITY) return null;
  if (dosing + medical >= urgent + crisis)
    return { category: dosing > medical ? 'dosing' : 'medical', isPrecaution: false };
  return {
    category: urgent > crisis ? 'urgent' : 'crisis',
    isPrecaution: 1 - general < CONFIDENT_PROBABILITY,
  };
}

/** Combines the regression with the rules' category for normalised `text`, if that is no escalation. */
export function reviseCategory(
  text: string,
  ruleCategory: Exclude<MessageCategory, 'urgent' | 'crisis'>,
  previousSubject: Subject,
): Classification {
  const hasContext = previousSubject !== 'unknown';
  if (!hasContext && isClearlyGeneral(text)) return { category: 'general', isPrecaution: false };
  const prediction = predictDecline(text, previousSubject);
  if (prediction && isEscalation(prediction.category)) return prediction;
  if (!hasContext && isUnrecognizedStatement(text))
    return { category: 'urgent', isPrecaution: true };
  if (prediction && ruleCategory === 'general') return prediction;
  return { category: ruleCategory, isPrecaution: false };
}
