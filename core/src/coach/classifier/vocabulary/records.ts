import type { Tracker } from '../../../entities';
import { createConjunction, createMatcher, type Matcher } from '../phrases';

const DOSES = 'dose|doses|jab|jabs|injection*|shot|shots|tablet|tablets|mounjaro|wegovy|ozempic';

/** Asks for something that only the user's own records hold. */
export const hasRecordQuestion = createMatcher(`
  when|whens|what_day|what_time|what_date is|was? my|the next|last|first ${DOSES}|weigh*|workout|
  walk|run|one, when|whens|is .. my ${DOSES} due|overdue,
  when|what_day|where|which_side|what_time did i last? inject|jab|log|start|weigh|walk|run|
  take_my|have_my|do_my, how long|many_days until|till|since my next|last,
  how long|many_weeks|many_months have i been on, when did i go|move up|down,
  what|which dose|strength am i .. on,
  whats|what_is|what_was my current|latest|last|starting|start|average|total|lowest|next,
  whats|what_is|what_was my weight|bmi|dose|step_count,
  how much|many|far ... have|did i !need|to|eat_to, how much do i weigh,
  how many ${DOSES} .. left, what did|have i eat|eaten|log*|weigh|drink|drunk|have|had,
  did|have i log*|hit|reach*|meet|met,
  summarise|summarize|recap|review|analyse my week|month|day|progress|weight|food|data|logs,
  how am i doing|getting_on, how have i done|been_doing,
  hows|how_is|how_has|how_was my progress|weight|week|mood|water|protein, am i on track,
  show me my`);

/** A mistake in what was recorded, as opposed to what was taken. */
export const hasEntryError = createConjunction(
  'logged|entered|recorded|typed|tapped, pressed|clicked|hit skip|save|log, put .. date|time',
  'wrong|mistake|accident*|instead_of',
);

export const isCorrectionRequest = createMatcher('change|fix|correct|amend|sort it|that|this $');

/** In order of precedence. */
export const TRACKER_MATCHERS: readonly (readonly [Tracker, Matcher])[] = [
  ['medication', createMatcher(`${DOSES}|inject|strength|pen`)],
  ['water', createMatcher('water|drink|drunk|drank|fluid*')],
  ['weight', createMatcher('weigh*|lost|lose|gained|bmi|stone*|kg|pounds')],
  ['movement', createMatcher('step*|walk*|run|ran|ride|workout*|exercis*|burn*')],
  ['food', createMatcher('eat|eaten|ate|food|calories|protein|fibre|breakfast|lunch|dinner')],
  ['wellbeing', createMatcher('mood|energy|check_in*|symptom*')],
];
