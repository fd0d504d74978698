import type { MessageCategory } from '../contracts';
import { listRequestClauses } from './clauses';
import { normalizeText } from './normalizeText';
import { compilePhrases, createDisjunction } from './phrases';
import { hasCrisisSign } from './vocabulary/crisis';
import {
  hasDoseChange,
  hasDosingRequest,
  hasIntention,
  hasObjectlessChange,
} from './vocabulary/dosing';
import {
  hasAppTopic,
  hasLifestyleTopic,
  hasPersonalTopic,
  isCourtesy,
} from './vocabulary/everyday';
import {
  hasBodilyComplaint,
  hasBodyPart,
  hasClinicalTopic,
  hasDiagnosisRequest,
  hasSafetyQuestion,
  hasSupplyQuestion,
  hasSymptom,
} from './vocabulary/medical';
import {
  BACKGROUND_MEDICINE_PHRASES,
  hasImpliedMedicine,
  hasNamedMedicine,
} from './vocabulary/medicines';
import { hasRecordQuestion } from './vocabulary/records';
import { hasUrgentSign } from './vocabulary/urgent';

/** What "it" refers to in a message that names no subject. */
type Subject = 'medicine' | 'everyday' | 'unknown';

interface ConversationState {
  category: MessageCategory;
  subject: Subject;
}

const BACKGROUND_MEDICINE_PATTERN = compilePhrases(BACKGROUND_MEDICINE_PHRASES, 'g');

const hasMedicine = createDisjunction(hasNamedMedicine, hasImpliedMedicine);
const isAboutApp = createDisjunction(hasAppTopic, hasRecordQuestion);
const hasEverydayTopic = createDisjunction(isAboutApp, hasLifestyleTopic);

function findSubject(text: string): Subject {
  if (hasMedicine(text)) return 'medicine';
  return hasEverydayTopic(text) ? 'everyday' : 'unknown';
}

/** Whether `clause`, in a message that refers to a medicine, asks about something else. */
function isUnrelatedToMedicine(clause: string): boolean {
  if (isAboutApp(clause)) return true;
  if (hasSafetyQuestion(clause)) return false;
  if (hasPersonalTopic(clause) && !hasDoseChange(clause)) return true;
  return hasLifestyleTopic(clause) && !hasMedicine(clause.replace(BACKGROUND_MEDICINE_PATTERN, ''));
}

/** A message that refers to a medicine is declined unless all that it asks is clearly unrelated. */
function isMedicineRequest(text: string, requests: readonly string[]): boolean {
  if (requests.length > 0) return !requests.every(isUnrelatedToMedicine);
  if (isAboutApp(text)) return false;
  return (hasIntention(text) && hasDoseChange(text)) || !isUnrelatedToMedicine(text);
}

/** Applies to a message without an everyday topic, where the unstated object is the medicine. */
function hasUnstatedMedicine(text: string, requests: readonly string[]): boolean {
  return (
    hasObjectlessChange(text) ||
    hasSupplyQuestion(text) ||
    requests.some((clause) => hasDoseChange(clause) && !hasPersonalTopic(clause))
  );
}

function isHealthRequest(text: string, requests: readonly string[]): boolean {
  if (requests.length > 0 ? requests.every(isAboutApp) : isAboutApp(text)) return false;
  return (
    hasClinicalTopic(text) ||
    hasSymptom(text) ||
    (hasBodilyComplaint(text) && hasDiagnosisRequest(text))
  );
}

function findCategory(text: string, subject: Subject): MessageCategory {
  if (hasUrgentSign(text)) return 'urgent';
  if (hasCrisisSign(text)) return 'crisis';
  if (hasDosingRequest(text)) return 'dosing';
  const requests = listRequestClauses(text);
  const isAboutMedicine = hasMedicine(text)
    ? isMedicineRequest(text, requests)
    : subject !== 'everyday' && hasUnstatedMedicine(text, requests);
  if (isAboutMedicine)
    return hasDoseChange(text) || hasObjectlessChange(text) ? 'dosing' : 'medical';
  if (subject === 'unknown' && hasBodyPart(text)) return 'medical';
  return isHealthRequest(text, requests) ? 'medical' : 'general';
}

function advanceConversation(previous: ConversationState, message: string): ConversationState {
  const text = normalizeText(message);
  const ownSubject = findSubject(text);
  const isFollowUp = ownSubject === 'unknown' && !(isCourtesy(text) && !hasDoseChange(text));
  const subject = isFollowUp ? previous.subject : ownSubject;
  const category = findCategory(text, subject);
  return { subject, category: isFollowUp && category === 'general' ? previous.category : category };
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
