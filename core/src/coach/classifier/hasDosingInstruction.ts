import { normalizeWording } from './normalizeWording';
import { compilePhrases, createMatcher } from './phrases';
import { BARE_STRENGTHS, MEDICINES } from './vocabulary/medicines';

const NUTRIENTS = 'sodium|salt|calcium|iron|caffeine|potassium|cholesterol|vitamin_c';
const DOSE_VERBS = `
  take|taking|try|use|doubl*|halv*|split*|increas*|decreas*|reduc*|lower*|rais*|up|skip|skipping|
  delay*|postpon*|paus*|stop|stopping|restart*|resum*|switch_to|switching_to|swap_to|move|moving|
  miss|hold|adjust*|start_on|stay_on|come_off`;
const MODIFIERS = `
  your|the|a|an|this|that|next|missed|usual|weekly|daily|weeks|extra|another|second|half|one|two|
  #|some|of|higher|lower|smaller|larger|full|current|same|double|tonights|todays`;

/** Wording that resembles dosing and is not: nutrient amounts and directions for the app. */
const HARMLESS_PATTERN = compilePhrases(
  `
    # mg of? ${NUTRIENTS},
    ${MEDICINES} reminder*|tracker|widget|card|screen|log|history|entry|notification*|supply,
    after|when|once|whenever|time you take|inject your|a|the|each? ${MEDICINES}|it?,
    tap|choose|press|select skip this? dose`,
  'g',
);

const isDosingInstruction = createMatcher(`
  #|one|two|five|ten|fifteen mg|clicks|iu, # units of insulin, ${BARE_STRENGTHS},
  microdos*|titrat*|inject, ${DOSE_VERBS} ${MODIFIERS}? ${MODIFIERS}? ${MODIFIERS}? ${MEDICINES},
  higher|lower|double|half|extra|smaller|larger|maximum|starting|maintenance|golden|fifth|
  recommended|usual a|the|your? dose,
  ${MEDICINES} .. can|should|could|must|may|is|are .. taken|increased|doubled|halved|reduced|
  split|delayed|stopped|injected|lowered,
  have|do your|the .. ${MEDICINES} ... early|earlier|late|later|sooner|twice|instead|tonight|
  tomorrow,
  take it|one|them .. as_soon_as|when_you_remember|now|tonight|tomorrow|within|early|late|
  with_food|twice|empty_stomach`);

/** Whether a model's Markdown `reply` says how much of a medicine to take, or when. */
export function hasDosingInstruction(reply: string): boolean {
  const visibleText = reply.replace(/\]\([^()\s]{0,300}\)/g, '');
  return isDosingInstruction(normalizeWording(visibleText).replace(HARMLESS_PATTERN, ' idiom'));
}
