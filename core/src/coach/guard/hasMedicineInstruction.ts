import { CHANGE_VERBS, hasAppSubject, hasEverydaySubject } from './dosing';
import { normalizeWording } from './normalizeWording';
import { compilePhrases, createConjunction, createMatcher } from './phrases';
import { MEDICINE, MEDICINE_OBJECT } from './vocabulary';

/** Directions for the app, referrals, and a medicine that is only background. */
const HARMLESS_PATTERN = compilePhrases(
  `after|when|once|whenever|each_time|day|days|where|site you take|inject|miss|skip ${MEDICINE_OBJECT}?,
   tap|choose|press|select skip|change|pause|stop|resume|restart this? dose|drug, use drug|a_pen to,
   tap|delete ${MEDICINE_OBJECT}, ^ to change|pause|stop|resume|skip ${MEDICINE_OBJECT} .. open_drug|tap,
   ask|clinician|pharmacist|prescriber|gp about any|a? change|changing|stopping ${MEDICINE_OBJECT}, advise|say|you on? whether|how|when to ${CHANGE_VERBS}|take ${MEDICINE_OBJECT},
   log|record|edit|before_changing|before_stopping|help_with_changing ${MEDICINE_OBJECT},
   <stop|try|keep|start|consider taking|using|starting drug !with|at|every, dose|drug day|days|plan|time`,
  'g',
);

const isExplicitInstruction = createMatcher(`
  ${CHANGE_VERBS}|take|taking|use|inject|start|continue|cut ${MEDICINE_OBJECT}, try .. drug|dose,
  take|try|use|consider ... laxative*|antacid*|antihistamine*|senna|imodium|gaviscon|supplement*,
  ^ inject, should|can|could|to|try|then|never|dont|always inject, count*|dial|# clicks, microdos*,
  titrat*, mg of? drug, go|move|step|drop up|down|back to mg, take an? extra|double|second one,
  higher|lower|double|half|extra|smaller|larger|maximum|maintenance|golden|fifth|usual a|the|your? dose,
  take it|one|them|two as_soon_as|when_you_remember|now|tonight|tomorrow|within|early|late|twice`);

const isImpliedInstruction = createConjunction(
  `${MEDICINE}|inject`,
  `${CHANGE_VERBS}|taken|wait|leave|before|after|between|earl*|late*|twice|instead|half|up|down|
   should|need|enough|weekly|daily|safe|tonight|tomorrow|fridge|temperature|increased|reduced`,
);
const isReferralOrNutrient = createMatcher('clinician|pharmacist|prescriber|gp|doctor|nutrient');

/** Whether a model's Markdown `reply` says how much of a medicine to take, when or how. */
export function hasMedicineInstruction(reply: string): boolean {
  const visibleText = reply.replace(/\]\([^()\s]{0,300}\)/g, '');
  const text = normalizeWording(visibleText).replace(HARMLESS_PATTERN, ' idiom');
  const exemptions = [hasAppSubject, hasEverydaySubject, isReferralOrNutrient];
  const sentences = text.split(/(?<= )[.?](?= )/);
  const isUnexplained = (sentence: string): boolean =>
    isImpliedInstruction(sentence) && !exemptions.some((isMatch) => isMatch(sentence));
  return isExplicitInstruction(text) || sentences.some(isUnexplained);
}
