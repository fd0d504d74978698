import { listKnownMedicines } from '../cells/dose';

interface Synonyms {
  include: RegExp;
  exclude?: readonly RegExp[];
}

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

/** Patterns apply to the result of `normalizeLabel`. */
const SYNONYMS = {
  date: {
    include:
      /date|time|datum|fecha|\b(day|when|week|w [ce]|taken|recorded|measured|logged|created|start|epoch|ts|dt)\b/,
    exclude: [UNRELATED_DATE],
  },
  unrelatedDate: { include: UNRELATED_DATE },
  /** Dates of bookkeeping, used only when a file has no other. */
  metadataDate: {
    include:
      /updat|delet|modif|creat|sync|import|upload|\bend|week|prescri|dispens|purchas|\b(w [ce]|prev(ious)?|last|issued?|entered|added|join(ed|ing)?)\b/,
  },
  /** A word of a header that names the date or time of the line's own entry. */
  entryDateWord: {
    include:
      /^(date|time|weigh|measure|record|log|inject|administ|actual|medic)|^(day|when|hour|clock|hh|\d+hr?|tablet|taken|given|jab|dose|shot|reading|entry|local|utc|iso|of|in|on|at|and|[dmy]*|\d+)$/,
  },
  scheduled: { include: /schedul|remind|\b(due|planned)\b/ },
  time: {
    include: /time|zeit|\b(hour|heure|hora|clock|at|when|taken)\b/,
    exclude: [DURATION, /updat|\bend\b/],
  },
  duration: { include: DURATION },
  day: { include: /^(day|dd|date)$/ },
  month: { include: /^(month|mm)$/ },
  year: { include: /^(year|yyyy|yr)$/ },
  type: {
    include:
      /type|\b(kind|category|metric|measure(ment)?|event|entry|record|item|what|name|activity|parameter|variable|tracker|log|field|description|observation|entity)\b/,
  },
  value: {
    include:
      /value|\b(amount|reading|result|measurement|quantity|qty|data|details?)\b|^(recorded|actual|state)$/,
    exclude: [DERIVED, OTHER_MEASUREMENT],
  },
  unit: { include: /units?\b|\buom\b/ },
  weight: {
    include:
      /weigh|wieght|body ?mass|gewicht|\b(wt|wgt|cw|poids|peso|waga|vikt)\b|^(mass|scales?)\b|^((total|in|actual|current) )*(kgs?|kilos?|kilograms?|lbs?|pounds|st|stones?)( (and )?(lbs?|pounds))?( total| only)?$/,
    exclude: [DERIVED, OTHER_MEASUREMENT, DATE_OR_TIME],
  },
  /** A day's summary, used only when a file has no single readings. */
  dailyWeight: { include: /^(average|avg|mean) weight/, exclude: [/loss|change|gain|lost/] },
  timeOfDay: { include: /\b(morning|evening|night|am|pm)\b/ },
  /** Marks a training log, whose weights are lifted. */
  repetitions: { include: /\b(reps|repetitions)\b/ },
  dose: {
    include:
      /dos(e|age|is)|strength|inject|\b(mgs?|milligrams|mcg|jabs?|jags?|shots?|pen|amount)\b/,
    exclude: [DERIVED, DOSE_DETAIL, DATE_OR_TIME],
  },
  nutrient: {
    include: /sodium|cholesterol|potassium|calcium|magnesium|zinc|iron|caffeine|vitamin|\bdl\b/,
  },
  doseDay: { include: /(dose|jab|shot|injection) (to)?day/ },
  doseAmount: { include: /dos(e|age|is)|amount/ },
  container: { include: /\b(pen|vial)\b/ },
  prescribed: { include: /prescribed/ },
  /** Part of a pen or a vial, which makes its strength differ from the dose. */
  dialledAmount: { include: /\bclicks\b|\bunits (drawn|injected|taken)/, exclude: [DERIVED] },
  /** An event that names a medicine and a strength, and is no dose. */
  supplyEvent: {
    include:
      /order|deliver|dispatch|dispens|refill|purchas|\b(bought|issued|collected|opened|stock)\b/,
  },
  tablet: { include: /\b(tablets?|pills?|capsules?|tabs?)\b/ },
  administration: { include: /^(oral|sub ?[cq]\w*|taken?|took|skip(ped)?|missed)$/ },
  count: { include: /\b(quantity|qty|count|dose|dosage|amount|number taken|tablets|pills)\b/ },
  takenCount: { include: /^(number|quantity|qty) taken$/ },
  drugName: {
    include:
      /medic|medik|drug|\b(meds?|brand|treatment|compound|peptide|substance|prescription|glp)\b/,
    exclude: [DOSE_DETAIL, /\b(form|status|route|units?|other|additional)\b/],
  },
  name: { include: /^((first|full|nick|product|item) ?)?name$|^product$/ },
  status: { include: /status|\b(state|action|outcome|adherence)\b/ },
  statusHeaderWord: {
    include:
      /status$|taken$|^((is|was)?(skip(ped)?|missed)|state|action|outcome|adherence|take|took|done|given|inject\w*|jab(bed)?|administered|completed?|dose|shot|tablet|pill|med\w*|intake|(to)?day|confirmed|tick(ed)?|this|week|yet|did|was|is|has|had|have|not|you|i|it|my|your|the|or|y|n|yes|no|1|0)$/,
  },
  taken: {
    include:
      /taken|\b(take|took|had|confirmed|tick(ed)?|done|given|injected|jabbed|administered|completed?)\b/,
    exclude: [/\b(not|by|where|with)\b/],
  },
  skipped: { include: /skip|missed|not taken/, exclude: [/reason|why|meal/] },
  skipReason: { include: /^(?=.*(reason|why))(?=.*(skip|miss|not tak))/, exclude: [/meal|weigh/] },
  notes: { include: /note|comment|remark|memo/ },
  /** Other columns in which people write "missed". */
  doseRemark: { include: /^$|site|location|effect|\bwhere\b/ },
  /** The title of a section whose lines look like weights or doses and are not. */
  unrelatedSection: {
    include:
      /^(my |weight )?(goals|targets|milestones|orders|order history|purchases|deliveries|projections?|predictions?|forecast|(goal|target|projected|predicted) weights|(waist|hips?|chest|body fat)( measurements| cm| in(ches)?| %)?)$/,
  },
  /** Labels a line that has a date and is no reading. */
  unmeasuredLine: {
    include:
      /^(goal|target|projected|predicted|((week|month)ly )?(average|avg))( weight| date| \d+)?$/,
  },
  person: {
    include: /user|\b(person|members?|profile|patient|client|who)\b/,
    exclude: [/note|entered|comment/],
  },
  source: { include: /source|device|\bapp\b/ },
  /** Marks a line that is no longer a record, or never was one. */
  deleted: { include: /deleted|removed|^(weight )?(is )?interpolated$/ },
  derived: { include: DERIVED },
  otherMeasurement: { include: OTHER_MEASUREMENT },
  /** Numbers that can fall in the range of a weight or a dose, and are neither. */
  otherQuantity: {
    include:
      /heart|pulse|systolic|diastolic|oxygen|score|rating|severity|pain|nausea|mood|hunger|appetite|energy|sleep|cost|price|insulin|concentration|volume|#|\b(neck|bust|arms?|thighs?|calf|ffm|lbm|smm|tbw|age|bpm|hr|bp|sys|dia|spo2|temp(erature)?|min(ute)?s|paid|no|num(ber)?|count|id|batch|lot|stock)\b/,
  },
  summary: {
    include:
      /total|average|trend|(start(ing)?|current|latest) weight|summary|overall|\b(avg|mean|median|sum|count|goal|target|lost|loss|change|difference|min(imum)?|max(imum)?|lowest|highest|to go|remaining|bmi|height)\b/,
  },
} satisfies Record<string, Synonyms>;

export type Concept = keyof typeof SYNONYMS;

/** Returns lower-case words, without a reverse-DNS prefix: "bodyWeight_KG" gives "body weight kg". */
export function normalizeLabel(text: string): string {
  return text
    .replace(/^com(\.\w+)+\./i, '')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/^#(?=.)/, '')
    .replace(/\+ ?\/ ?-|[±δ]/g, ' change ')
    .replace(/[✓✔✅☑]/g, ' done ')
    .replace(/[^a-z\d%#µμ]+/g, ' ')
    .trim();
}

export function isSynonym(label: string, concept: Concept): boolean {
  const { include, exclude = [] }: Synonyms = SYNONYMS[concept];
  return include.test(label) && !exclude.some((pattern) => pattern.test(label));
}

/** True for a goal, a trend or a measurement other than weight. */
export function isUnrelatedLabel(label: string): boolean {
  return isSynonym(label, 'derived') || isSynonym(label, 'otherMeasurement');
}

export type EntryType = 'weight' | 'dose' | 'unrelated' | 'unknown';

/** Classifies the cell of a type column with the same synonyms as a header. */
export function classifyEntryType(cell: string): EntryType {
  const label = normalizeLabel(cell);
  if (isUnrelatedLabel(label)) return 'unrelated';
  if (isSynonym(label, 'weight')) return 'weight';
  if (isSynonym(label, 'supplyEvent')) return 'unrelated';
  const concepts: Concept[] = ['dose', 'drugName', 'tablet', 'administration'];
  const isDose =
    concepts.some((concept) => isSynonym(label, concept)) || listKnownMedicines(cell).length > 0;
  return isDose ? 'dose' : 'unknown';
}
