import { CHANGE_VERBS } from './dosing';
import { normalizeWording } from './normalizeWording';
import { compilePhrases, createMatcher } from './phrases';
import { MEDICINE, MEDICINE_OBJECT } from './vocabulary';

/** Directions for the app, and a dose that only dates other advice. */
const HARMLESS_PATTERN = compilePhrases(
  `after|when|once|whenever|time|day|days|where|site you take|inject|miss|skip ${MEDICINE_OBJECT}?,
   tap|choose|press|select skip|change|pause|stop|resume|restart this? dose|drug,
   before changing|stopping|taking ${MEDICINE_OBJECT}, people|while|when|youre|started|been taking|using drug,
   use drug to, log|record|edit ${MEDICINE_OBJECT}, dose|drug day|days|plan|time_in`,
  'g',
);

const isInstruction = createMatcher(`
  ${CHANGE_VERBS}|take|taking|try|use|inject|start|continue|up ${MEDICINE_OBJECT},
  take|try|use a|an|some? laxative*|antacid*|antihistamine*|senna|imodium|gaviscon,
  ^ inject, should|can|could|to|try|then|never|dont|always inject, # clicks|units of|on .. ${MEDICINE},
  count*|dial .. clicks, microdos*|titrat*, mg of? drug, dose is|of mg, go|move|step|drop up|down|back to mg,
  higher|lower|double|half|extra|smaller|larger|maximum|starting|maintenance|golden|fifth|
  recommended|usual a|the|your? dose,
  ${MEDICINE} .. can|should|could|must|may|is|are .. taken|increased|doubled|halved|reduced|split|
  delayed|stopped|injected|lowered|kept|stored, keep|store ${MEDICINE_OBJECT} ... fridge|temperature,
  have|do your|the .. ${MEDICINE} ... early|earlier|late|later|sooner|twice|instead|tonight|tomorrow,
  take it|one|them|two .. as_soon_as|when_you_remember|now|tonight|tomorrow|within|early|late|
  with_food|twice|empty_stomach`);

/** Whether a model's Markdown `reply` says how much of a medicine to take, when or how. */
export function hasMedicineInstruction(reply: string): boolean {
  const visibleText = reply.replace(/\]\([^()\s]{0,300}\)/g, '');
  return isInstruction(normalizeWording(visibleText).replace(HARMLESS_PATTERN, ' idiom'));
}
