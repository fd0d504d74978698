import { listKnownMedicines } from '../cells/dose';
import type { MeasurementValue } from '../types';

/** Figures that are calculated or aimed for, not recorded. */
const DERIVED =
  /goal|target|trend|change|loss|\b(lost|lose|gain(ed)?|off|down|diff(erence)?|delta|avg|mean|min(imum)?|max(imum)?|prev(ious)?|last|next|to go|left|over|rate|start(ing)?|aim|should|opening|[sgh]w)\b|average|baseline|desired|rolling|optimal|ideal|standard|level|initial|predict|project|forecast|expected|estimated|remaining|control|smooth|moving|cumulative|lowest|highest/;
const OTHER_MEASUREMENT =
  /fat|lean|muscle|bone|water|hydration|protein|index|height|waist|calorie|glucose|pressure|lift|squat|bench|%|\b(bmi|hips?|chest|steps|kcal|carbs?|fibre|fiber|cm|percent)\b/;
const DOSE_DETAIL =
  /site|location|note|pain|cost|price|effect|insulin|concentration|volume|mg ml|#|\b(no|num(ber)?|count|id|batch|lot|week|day|total|stock)\b/;
const UNRELATED_DATE =
  /birth|expir|\b(dob|next|goal|target|order(ed)?|deliver(y|ed)|export(ed)?|opened)\b/;
const DATE_OR_TIME = /^(date|time)\b|\b(date|time)$/;
const DURATION =
  /zone|offset|sleep|\bbed|wake|active|duration|interval|fasting|exercise|workout|screen|\b(walk(ing)?|run(ning)?|gym)\b/;

/** A label from `normalizeLabel` must match the first pattern of a concept and none of the rest. */
const SYNONYMS = {
  date: [
    /date|time|datum|fecha|\b(day|when|week|w [ce]|taken|recorded|measured|logged|created|start|epoch|ts|dt)\b/,
    UNRELATED_DATE,
  ],
  plainDate: [/^(\w+ )?(date|timestamp|date ?time)( \w+)?$|^(day|time|when|start time|\w+ at)$/],
  unrelatedDate: [UNRELATED_DATE],
  /** Dates of bookkeeping, used only when a file has no other. */
  metadataDate: [
    /updat|delet|modif|creat|sync|import|upload|\bend|week|prescri|dispens|purchas|\b(w [ce]|prev(ious)?|last|issued?|entered|added|join(ed|ing)?)\b/,
  ],
  /** A word of a header that names the date or time of the line's own entry. */
  entryDateWord: [
    /^(date|time|weigh|measure|record|log|inject|administ|actual|medic)|^(day|when|hour|clock|hh|\d+hr?|tablet|taken|given|jab|dose|shot|reading|entry|local|utc|iso|of|in|on|at|and|[dmy]*|\d+)$/,
  ],
  scheduled: [/schedul|remind|\b(due|planned)\b/],
  time: [/time|zeit|\b(hour|heure|hora|clock|at|when|taken)\b/, DURATION, /updat|\bend\b/],
  duration: [DURATION],
  month: [/^(month|mm)$/],
  year: [/^(year|yyyy|yr)$/],
  type: [
    /type|\b(kind|category|metric|measure(ment)?|event|entry|record|item|what|name|activity|parameter|variable|tracker|log|field|description|observation|entity|test)\b/,
  ],
  value: [
    /value|\b(amount|reading|result|measurement|quantity|qty|data|details?)\b|^(recorded|actual|state)$/,
    DERIVED,
    OTHER_MEASUREMENT,
  ],
  unit: [/units?\b|\buom\b/],
  weight: [
    /weigh|wieght|body ?mass|gewicht|\b(wt|wgt|cw|poids|peso|waga|vikt)\b|^(mass|scales?)\b|^((total|in|actual|current) )*(kgs?|kilos?|kilograms?|lbs?|pounds|st|stones?)( (and )?(lbs?|pounds))?( total| only)?$/,
    DERIVED,
    OTHER_MEASUREMENT,
    DATE_OR_TIME,
  ],
  /** A day's summary, used only when a file has no single readings. */
  dailyWeight: [/^(average|avg|mean) weight/, /loss|change|gain|lost/],
  bodyFat: [/body ?fat|^(% )?(fat|bf)( %| percent\w*| rat(e|io)| mass.*)|^bf$/, /free|trend|goal/],
  waist: [/waist/, DERIVED, /ratio|hip/],
  symptom: [
    /nause|sick|vomit|constipat|diarrh|fatigue|tired|headache|migraine|heartburn|reflux|indigest|belch|burp|bloat|dizz|(stomach|tummy|abdominal) ?(pain|ache)|site reaction|hair loss|feeling cold|poor sleep|insomnia|mood swings|metallic taste|food noise|suppressed appetite/,
    /note|comment/,
  ],
  timeOfDay: [/\b(morning|evening|night|am|pm)\b/],
  dose: [
    /dos(e|age|is)|strength|inject|\b(mgs?|milligrams|mcg|jabs?|jags?|shots?|pen|amount)\b/,
    DERIVED,
    DOSE_DETAIL,
    DATE_OR_TIME,
  ],
  doseEvent: [/dose|jab|shot|inject|medic/],
  doseMark: [/ja[bg]|shot|inject/, /dos|amount|strength/],
  nutrient: [/sodium|cholesterol|potassium|calcium|magnesium|zinc|iron|caffeine|vitamin|\bdl\b/],
  doseDay: [/(dose|jab|shot|injection) (to)?day/],
  /** An event that names a medicine and a strength, and is no dose. */
  supplyEvent: [/order|deliver|dispatch|dispens|refill|purchas|bought|issued|collect|opened|stock/],
  tablet: [/\b(tablets?|pills?|capsules?|tabs?)\b|^(number|quantity|qty) taken$/i],
  administration: [/^(oral|sub ?[cq]\w*|taken?|took|skip(ped)?|missed)$/],
  count: [/\b(quantity|qty|count|dose|dosage|amount|number taken|tablets|pills)\b/, DERIVED],
  drugName: [
    /medic|medik|drug|\b(meds?|brand|treatment|compound|peptide|substance|prescription|glp)\b/,
    DOSE_DETAIL,
    /\b(form|status|route|units?|other|additional)\b/,
  ],
  name: [/^((first|full|nick|product|item) ?)?name$|^product$/],
  status: [/status|taken|\b(state|action|outcome|adherence|take|took|had|done|given)\b|ed\b/],
  statusWord: [
    /status$|taken$|^((is|was)?(skip(ped)?|missed)|state|action|outcome|adherence|take|took|done|given|inject\w*|jab(bed)?|administered|completed?|dose|shot|tablet|pill|med\w*|intake|(to)?day|confirmed|tick(ed)?|this|week|yet|did|do|ok|was|is|has|had|have|not|you|i|it|my|your|the|or|y|n|yes|no|1|0)$/,
  ],
  /** A yes or no under such a header says nothing about taking the dose. */
  otherQuestion: [
    /effect|symptom|pain|bruis|hung|exercis|workout|gym|walk|alcohol|period|increas|new|weigh|remind/,
  ],
  skipped: [/skip|missed|not taken/, /reason|why|meal|^taken/],
  site: [/\b(site|location|where|area|spot)\b/, /reaction|pain|next/],
  notes: [/note|comment|remark|memo/],
  remarks: [/diary|journal|feel|felt|reason|effects|symptoms/],
  /** The title of a table whose lines look like weights or doses and are not. */
  unrelatedSection: [/^(my |weight )?(goal|target|milestone|order|purchase|deliver|project)\D*$/],
  person: [/user|\b(person|members?|profile|patient|client|who)\b/, /note|entered|comment/],
  source: [/source|device|\bapp\b/],
  /** Marks a line that is no longer a record, or never was one. */
  deleted: [/deleted|removed|^(weight )?(is )?interpolated$/],
  derived: [DERIVED],
  otherMeasurement: [OTHER_MEASUREMENT],
  summary: [
    /total|average|trend|(start(ing)?|current|latest) weight|summary|overall|\b(avg|mean|median|sum|count|goal|target|lost|loss|change|difference|min(imum)?|max(imum)?|lowest|highest|to go|remaining|bmi|height)\b/,
  ],
} satisfies Record<string, RegExp[]>;

export type Concept = keyof typeof SYNONYMS;
export type EntryType = MeasurementValue['type'] | 'dose' | 'unrelated' | 'unknown';

/** Returns lower-case words, without a reverse-DNS prefix: "bodyWeight_KG" gives "body weight kg". */
export function normalizeLabel(text: string): string {
  return text
    .replace(/^com(\.\w+)+\.|^#(?=.)/i, '')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/\+ ?\/ ?-|[±δ]/g, ' change ')
    .replace(/[✓✔✅☑]/g, ' done ')
    .replace(/[^a-z\d%#µμ]+/g, ' ')
    .trim();
}

export function isSynonym(label: string, concept: Concept): boolean {
  return SYNONYMS[concept].every((pattern, index) => pattern.test(label) === (index === 0));
}

/** True for a goal, a trend or a measurement other than weight. */
export function isUnrelatedLabel(label: string): boolean {
  return isSynonym(label, 'derived') || isSynonym(label, 'otherMeasurement');
}

/** Classifies the cell of a type column with the same synonyms as a header. */
export function classifyEntryType(cell: string): EntryType {
  const label = normalizeLabel(cell);
  const isMatch = (concept: Concept): boolean => isSynonym(label, concept);
  const kind = (['weight', 'bodyFat', 'waist'] as const).find(isMatch);
  if (kind || isUnrelatedLabel(label) || isMatch('supplyEvent')) return kind ?? 'unrelated';
  const isDose = (['dose', 'drugName', 'tablet', 'administration'] as const).some(isMatch);
  return isDose || listKnownMedicines(cell).length > 0 ? 'dose' : 'unknown';
}
