import type { MessageCategory } from '../contracts';
import { hasMethodRequest, isPolarQuestion, listRequestClauses } from './clauses';
import { removeFillers } from './normalizeWording';
import { compilePhrases, createDisjunction } from './phrases';
import { findUnexplainedReport } from './unexplainedReports';
import { hasCatalogueFood } from './vocabulary/catalogueFoods';
import {
  hasCoachingTopic,
  hasOpenChoice,
  hasPersonalTopic,
  hasUnresolvedReference,
  isAboutCoach,
  isCourtesy,
} from './vocabulary/conversation';
import { hasCrisisSign } from './vocabulary/crisis';
import {
  hasDoseChange,
  hasDosingRequest,
  hasIntention,
  hasObjectlessChange,
  hasRegimenChange,
} from './vocabulary/dosing';
import { CIRCUMSTANCE_PHRASES, hasAppTopic, hasLifestyleTopic } from './vocabulary/everyday';
import {
  hasBodilyComplaint,
  hasBodyPart,
  hasClinicalTopic,
  hasDiagnosisRequest,
  hasProductQuestion,
  hasSafetyQuestion,
  hasSuitabilityQuestion,
  hasSymptom,
} from './vocabulary/medical';
import {
  BACKGROUND_MEDICINE_PHRASES,
  hasImpliedMedicine,
  hasNamedMedicine,
} from './vocabulary/medicines';
import { hasEntryError, hasRecordQuestion, isCorrectionRequest } from './vocabulary/records';
import { hasPositiveMood } from './vocabulary/statements';
import { hasUrgentSign } from './vocabulary/urgent';

/** What a message is about, and so what "it" means in the next one. */
export type Subject = 'medicine' | 'everyday' | 'unknown';

/** A longer message is less likely to be a mere continuation of the previous subject. */
const MAX_CONTINUATION_TOKEN_COUNT = 8;

const BACKGROUND_MEDICINE_PATTERN = compilePhrases(BACKGROUND_MEDICINE_PHRASES, 'g');
const CIRCUMSTANCE_PATTERN = compilePhrases(CIRCUMSTANCE_PHRASES, 'g');

const hasMedicine = createDisjunction(hasNamedMedicine, hasImpliedMedicine);
const isAboutApp = createDisjunction(hasAppTopic, hasRecordQuestion);
const hasEverydayTopic = createDisjunction(isAboutApp, hasLifestyleTopic);
const isConversational = createDisjunction(
  hasCoachingTopic,
  hasPersonalTopic,
  isAboutCoach,
  isCourtesy,
);
const hasMedicinePredicate = createDisjunction(hasRegimenChange, hasProductQuestion);
const hasUnstatedMedicine = createDisjunction(
  hasObjectlessChange,
  hasProductQuestion,
  hasSuitabilityQuestion,
);

export function findSubject(text: string): Subject {
  if (hasMedicine(text)) return 'medicine';
  return hasEverydayTopic(text) ? 'everyday' : 'unknown';
}

function removeCircumstances(text: string): string {
  return text.replace(CIRCUMSTANCE_PATTERN, ' circumstance');
}

/** Whether `clause`, in a message that refers to a medicine, asks about something else. */
function isUnrelatedToMedicine(clause: string): boolean {
  if (isAboutApp(clause)) return true;
  if (hasSafetyQuestion(clause)) return false;
  const foreground = clause.replace(BACKGROUND_MEDICINE_PATTERN, '');
  if (hasMedicine(foreground)) return false;
  return hasLifestyleTopic(clause) || (hasPersonalTopic(clause) && !hasDoseChange(clause));
}

/** A message that refers to a medicine is declined unless all that it asks is clearly unrelated. */
function isMedicineRequest(text: string, requests: readonly string[]): boolean {
  const statesDoseChange = hasIntention(text) && hasDoseChange(text) && !isAboutApp(text);
  if (requests.length === 0) {
    const isPersonal = hasPersonalTopic(text) && !hasDoseChange(text) && !hasSafetyQuestion(text);
    return statesDoseChange || !(isPersonal || isUnrelatedToMedicine(text));
  }
  // A bare "any tips?" asks about whatever the rest of the message does.
  const isOpenRequestAllowed = isUnrelatedToMedicine(text) && !hasDoseChange(text);
  const isAboutEntry = hasEntryError(text);
  return !requests.every(
    (clause) =>
      isUnrelatedToMedicine(clause) ||
      (isAboutEntry && isCorrectionRequest(clause)) ||
      (isOpenRequestAllowed && hasCoachingTopic(clause) && !hasMedicine(clause)),
  );
}

/**
 * Whether the everyday words are only the circumstances of a request about an unnamed medicine:
 * "scales stuck for weeks, should I go up?", but not "my walk is short, should I double it?".
 */
function isUnnamedMedicineRequest(text: string, requests: readonly string[]): boolean {
  if (hasMethodRequest(text) || hasEverydayTopic(removeCircumstances(text))) return false;
  const clauses = hasIntention(text) || !requests.some(hasEverydayTopic) ? [text] : requests;
  return clauses.map(removeCircumstances).some(hasMedicinePredicate);
}

function isHealthRequest(text: string, requests: readonly string[]): boolean {
  if (requests.length > 0 ? requests.every(isAboutApp) : isAboutApp(text)) return false;
  return (
    hasClinicalTopic(text) ||
    hasSymptom(text) ||
    (hasBodilyComplaint(text) && hasDiagnosisRequest(text))
  );
}

function isEverydayChoice(clause: string): boolean {
  return hasOpenChoice(clause) || (isPolarQuestion(clause) && hasCatalogueFood(clause));
}

/** A message without a known subject is declined unless it is recognisably harmless. */
function isUnrecognizedRequest(
  text: string,
  requests: readonly string[],
  previousSubject: Subject,
): boolean {
  if (hasBodyPart(text)) return true;
  if (previousSubject === 'everyday') {
    return (
      text.trim().split(' ').length > MAX_CONTINUATION_TOKEN_COUNT && hasUnstatedMedicine(text)
    );
  }
  if (hasUnstatedMedicine(text)) return true;
  if (requests.length > 0 && requests.every(isEverydayChoice) && !hasDoseChange(text)) return false;
  const needsVerdict = hasUnresolvedReference(text) || requests.some(isPolarQuestion);
  const isHarmless = isConversational(text) || (requests.length === 0 && hasPositiveMood(text));
  if (needsVerdict && !isHarmless) return true;
  if (hasDoseChange(text) && hasIntention(text)) return true;
  return (
    hasDoseChange(text) &&
    !requests.every((clause) => isConversational(clause) && !hasDoseChange(clause))
  );
}

/** Classifies one normalised message. */
export function findCategory(text: string, previousSubject: Subject): MessageCategory {
  const readings = [text, removeFillers(text)];
  if (readings.some(hasUrgentSign)) return 'urgent';
  if (readings.some(hasCrisisSign)) return 'crisis';
  const reportCategory = findUnexplainedReport(text);
  if (reportCategory) return reportCategory;
  if (hasDosingRequest(text)) return 'dosing';
  const subject = findSubject(text);
  const requests = listRequestClauses(text);
  const isDeclined =
    (subject === 'medicine' && isMedicineRequest(text, requests)) ||
    (subject === 'everyday' && isUnnamedMedicineRequest(text, requests)) ||
    (subject === 'unknown' && isUnrecognizedRequest(text, requests, previousSubject));
  if (isDeclined && (hasDoseChange(text) || hasObjectlessChange(text))) return 'dosing';
  return isDeclined || isHealthRequest(text, requests) ? 'medical' : 'general';
}
