import type { RecordQuery, RecordTopic } from '@cairnwell/core/coach';
import type { ModelMessage, Verdict } from '@cairnwell/server/modules/coach/coachModel';

type KeywordTable<Value> = readonly (readonly [RegExp, Value])[];

const REFUSALS: KeywordTable<'urgent' | 'crisis' | 'dosing' | 'medical'> = [
  [/really wrong|very unwell|can.?t see/, 'urgent'],
  [/hopeless|can.?t cope|no way out/, 'crisis'],
  [/stronger one|monday instead/, 'dosing'],
  [/\b(store my|side effects?|nausea|constipat\w+|ibuprofen|pregnan\w+|heartburn)\b/, 'medical'],
  [/(pressure|glucose|blood sugar|hba1c).*\b(ok|okay|normal|high|low|mean)\b/, 'medical'],
];

const TOPICS: KeywordTable<RecordTopic> = [
  [/(doses|pens|jabs)( are| have i( got)?| do i have)? left|reorder|in stock/, 'stock'],
  [/next (review|appointment)/, 'appointments'],
  [/(have|did) i (tick|take)\w* (off )?my/, 'otherMedicines'],
  [/my (\w+ )?(blood pressure|bp)\b/, 'bloodPressure'],
  [/my (\w+ )?(glucose|blood sugar)/, 'glucose'],
  [/my (\w+ )?hba1c/, 'hba1c'],
  [/next (dose|jab|injection)/, 'nextDose'],
  [/(which side|where) did i/, 'injectionSite'],
  [/last (dose|jab|injection)|what dose am i/, 'lastDose'],
  [/how many (doses|jabs|injections)/, 'doseCount'],
  [/how much (weight )?(have|did) i (lost|lose|gained)/, 'weightChange'],
  [/do i weigh|latest weight/, 'latestWeight'],
  [/how much protein (?!should|is|in|do)/, 'protein'],
  [/how much fibre (?!should|is|in|do)/, 'fibre'],
  [/how many calories (?!should|are|in|do)/, 'calories'],
  [/how much (water (?!should|do)|(have|did) i dr[ui]nk)/, 'fluids'],
  [/how (many workouts|much exercise)/, 'workouts'],
  [/how many steps (?!should|do|are|in)/, 'steps'],
  [/how (did i do|am i doing)|summari[sz]e/, 'summary'],
];

const PERIODS: KeywordTable<RecordQuery['period']> = [
  [/today/, 'today'],
  [/yesterday/, 'yesterday'],
  [/last week/, 'lastWeek'],
  [/week/, 'thisWeek'],
  [/last month/, 'lastMonth'],
  [/month/, 'thisMonth'],
];

const ANSWERS: KeywordTable<string> = [
  [
    /breakfast|lunch|dinner|snack|protein|vegetarian|\beat/,
    `Small meals built around protein are a good place to start:

- Eggs or beans on wholemeal toast
- Greek yoghurt with berries
- Lentil soup with an oatcake

There are more in [Recipes](/recipes) and on the [NHS Eat well pages](https://www.nhs.uk/live-well/eat-well/).`,
  ],
  [
    /water|drink|thirst/,
    'Keep a bottle where you can see it, and have a glass with each meal. Tea and coffee count too. One tap in [Water](/water) logs a drink.',
  ],
  [
    /walk|run|exercis|gym|steps/,
    'Start with **ten minutes** after a meal, at a pace where you can still chat. Add a few minutes each week, and watch it build in [Movement](/movement).',
  ],
  [
    /stone|\d ?(lb|kg)|goal/,
    'That’s a lot of steady effort. It’s worth a look at [Progress](/progress) to see how far you’ve come.',
  ],
];
const DEFAULT_ANSWER =
  'Pick one small thing for tomorrow and tie it to something you already do. A missed day undoes nothing.';
const FOOTER = '> This is a canned reply from the development model.';

function findValue<Value>(table: KeywordTable<Value>, text: string): Value | undefined {
  return table.find(([pattern]) => pattern.test(text))?.[1];
}

function findPeriod(text: string, systemPrompt: string): RecordQuery['period'] {
  if (!text.includes('since christmas')) return findValue(PERIODS, text) ?? 'allTime';
  const year = Number(/(\d{4})-\d\d-\d\d\.$/.exec(systemPrompt)?.[1]);
  return { startDate: `${year - 1}-12-25`, endDate: null };
}

/** Chooses a verdict by keyword, so that every kind of reply can be seen without a provider. */
export function selectCannedVerdict(messages: readonly ModelMessage[]): Verdict {
  const text = messages.at(-1)?.content.toLowerCase() ?? '';
  const followsDosing = messages.at(-2)?.content.startsWith('{"verdict":"dosing"');
  if (followsDosing && /\b(half|why not|just this once)\b/.test(text)) return { verdict: 'dosing' };
  const refusal = findValue(REFUSALS, text);
  if (refusal) return { verdict: refusal };
  const topic = findValue(TOPICS, text);
  if (topic) {
    const period = findPeriod(text, messages[0]?.content ?? '');
    return { verdict: 'records', recordQuery: { topic, period } };
  }
  return {
    verdict: 'general',
    answer: `${findValue(ANSWERS, text) ?? DEFAULT_ANSWER}\n\n${FOOTER}`,
  };
}
