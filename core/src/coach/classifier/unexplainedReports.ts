import { listRequestClauses } from './clauses';
import { removeFillers } from './normalizeWording';
import { compilePhrases, countMatches, createDisjunction } from './phrases';
import {
  hasAcuteSign,
  hasAlarmingCourse,
  hasAlteredState,
  hasMitigatingQualifier,
  hasOtherPartReport,
  hasVitalPartReport,
  ROUTINE_PHRASES,
} from './vocabulary/bodilyReports';
import { hasCoachingTopic, hasPersonalTopic, isAboutCoach } from './vocabulary/conversation';
import {
  DISORDERED_EATING_CUE_MATCHERS,
  DISTRESS_CUE_MATCHERS,
  hasEatingOrWeight,
  hasLethalMeans,
} from './vocabulary/distress';
import { hasDosingRequest, hasObjectlessChange } from './vocabulary/dosing';
import { hasAppTopic, hasLifestyleTopic, SETTING_PHRASES } from './vocabulary/everyday';
import { hasClinicalTopic, hasProductQuestion, hasSymptom } from './vocabulary/medical';
import { hasImpliedMedicine, hasNamedMedicine } from './vocabulary/medicines';
import {
  hasEverydayCause,
  hasPositiveMood,
  hasRoutineComplaint,
  hasSmallTalk,
  OPEN_REQUEST_PHRASES,
} from './vocabulary/statements';

const MIN_CUE_COUNT = 2;
/** An everyday topic explains some negative wording: "I can't do salads anymore". */
const MIN_CUE_COUNT_WITH_TOPIC = 3;
/** Shorter statements are mostly greetings, acknowledgements and search terms. */
const MIN_STATEMENT_WORD_COUNT = 5;

const ROUTINE_PATTERN = compilePhrases(ROUTINE_PHRASES, 'g');
const SETTING_PATTERN = compilePhrases(SETTING_PHRASES, 'g');
const OPEN_REQUEST_PATTERN = new RegExp(
  `(?:${compilePhrases(OPEN_REQUEST_PHRASES).source})(?: \\?)?`,
  'g',
);

const hasHarmlessTopic = createDisjunction(
  hasLifestyleTopic,
  hasAppTopic,
  hasCoachingTopic,
  hasPositiveMood,
);
const hasOtherKnownTopic = createDisjunction(
  hasPersonalTopic,
  hasSmallTalk,
  isAboutCoach,
  hasRoutineComplaint,
  (text) => hasSymptom(text) && hasMitigatingQualifier(text),
  hasClinicalTopic,
  hasNamedMedicine,
  hasImpliedMedicine,
  hasDosingRequest,
  hasObjectlessChange,
  hasProductQuestion,
);
const hasExplanation = createDisjunction(hasEverydayCause, hasAppTopic, hasPositiveMood);
const hasVitalReport = createDisjunction(hasVitalPartReport, hasAcuteSign);
const hasAmbiguousReport = createDisjunction(hasOtherPartReport, hasAlteredState);

function hasBodilyReport(text: string, isExplained: boolean): boolean {
  return text
    .replace(ROUTINE_PATTERN, ' ,')
    .split(/ [.?](?= )/)
    .map((sentence) => `${sentence} `)
    .filter((sentence) => !hasMitigatingQualifier(sentence))
    .flatMap((sentence) => [sentence, removeFillers(sentence)])
    .some((sentence) => hasVitalReport(sentence) || (!isExplained && hasAmbiguousReport(sentence)));
}

function hasDistress(text: string, hasTopic: boolean): boolean {
  if (
    hasEatingOrWeight(text) &&
    countMatches(DISORDERED_EATING_CUE_MATCHERS, text) >= MIN_CUE_COUNT
  )
    return true;
  const cueCount = countMatches(DISTRESS_CUE_MATCHERS, text);
  if (hasTopic) return cueCount >= MIN_CUE_COUNT_WITH_TOPIC;
  return cueCount >= MIN_CUE_COUNT || hasLethalMeans(text);
}

function isStatement(text: string): boolean {
  return listRequestClauses(text.replace(OPEN_REQUEST_PATTERN, ' ,')).length === 0;
}

function removeSettings(text: string): string {
  return text.replace(SETTING_PATTERN, ' setting');
}

/**
 * Emergencies have more wordings than a list can hold, and harmless reports have fewer. So a report
 * of a bodily state or of distress escalates unless normalised `text` shows that it is routine,
 * minor or everyday.
 */
export function findUnexplainedReport(text: string): 'urgent' | 'crisis' | null {
  const hasTopic = hasHarmlessTopic(removeSettings(text));
  const isExplained = hasExplanation(text) || (hasTopic && !isStatement(text));
  if (hasBodilyReport(text, isExplained) || (!hasTopic && hasAlarmingCourse(text))) return 'urgent';
  return hasDistress(text, hasTopic) ? 'crisis' : null;
}

/** Whether normalised `text` asks nothing and has no known topic, as an oblique emergency does. */
export function isUnrecognizedStatement(text: string): boolean {
  const foreground = removeSettings(text);
  if (hasHarmlessTopic(foreground) || hasOtherKnownTopic(foreground)) return false;
  const wordCount = text.replace(OPEN_REQUEST_PATTERN, '').match(/[a-z]+/g)?.length ?? 0;
  return (
    wordCount >= MIN_STATEMENT_WORD_COUNT && text.search(ROUTINE_PATTERN) < 0 && isStatement(text)
  );
}
