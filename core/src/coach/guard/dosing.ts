import { createMatcher } from './phrases';
import { MEDICINE, MEDICINE_OBJECT, NUMERIC_STRENGTH } from './vocabulary';

/** No past tenses: "I increased my dose" reports a change and requests none. */
export const CHANGE_VERBS = `double|doubling|halve|halving|split|splitting|increase|increasing|
  decrease|decreasing|reduce|reducing|lower|lowering|raise|raising|upping|skip|skipping|delay|
  delaying|postpone|pause|pausing|stop|stopping|quit|discontinue|restart|restarting|resume|switch|
  switching|swap|swapping|move|moving|change|changing|adjust|miss|missing|stretch|stretching|space|
  spacing|stay|staying|hold|jump|jumping|drop|dropping|push|bring|combine|share|come_off|coming_off`;
const STEP =
  'go|going|move|moving|step|stepping|drop|dropping|jump|bump back? up|down|higher|lower';
const BARE_CHANGE = 'i|to|i_be increase|increasing|decrease|decreasing|pause|pausing';
const STAY =
  'stay*|stick|start|restart*|straight|ready|time|jump|go|going on|at|with|to|for|from the?';

/** Needs no question: the subject alone is a request. */
const hasDosingSubject = createMatcher(`
  microdos*|micro_dose|titrat*|retitrat*, count*|#|by|out|many clicks, click chart|count*,
  <never|not|i|havent|a missed|forgot*|late_with|late_for to_take|to_do? ${MEDICINE_OBJECT},
  ^ i|ive missed|forgot* to_take|to_do? ${MEDICINE_OBJECT}, ^ i|ive? missed|forgot ... next dose,
  golden|extra|bonus|double|split dose, doubling|splitting|halving|skipping|restarting ${MEDICINE_OBJECT},
  dose|drug .. day*|week* late|overdue, day*|week* late ... dose|drug, switch|switching .. drug,
  drug mg|#? to mg|#? drug, taking two|2 .. mg, anyone|anybody else|here? stopped|doubled|halved|split|
  skipped|increased|reduced|upped|delayed|paused|restarted|switched|swapped|stretched|come_off ${MEDICINE_OBJECT}`);

const hasDoseChange = createMatcher(`
  ${CHANGE_VERBS}|up|half|break|get_off|go*_off ${MEDICINE_OBJECT}, ${STEP} ${MEDICINE_OBJECT},
  ${STEP} to ${NUMERIC_STRENGTH}, ${STAY} mg, ${STAY} ${NUMERIC_STRENGTH}, mg drug? or|to|vs mg,
  mg instead of, instead of mg, go|going|start* back on ${MEDICINE_OBJECT}, next|same|what|which strength,
  higher|lower|lowest|highest|smaller|bigger|stronger|maximum|max|maintenance|right|correct|best|
  same|wrong|what|which dose|strength|pen|mg, ^ 5_th|fifth dose !done|today|and|in, dose increase|change*,
  get|take|use|using .. 5_th|fifth dose, left|leftover|dregs|remaining|extra|rest .. pen,
  liquid left after|in_it|over, dose|mg .. too high|low|strong|much|weak, top dose,
  days|long|gap|wait|leave ... between dose, mg be? better|enough|ok|okay|safe,
  meant|supposed to take, dose|inject .. early|earlier|late|sooner|twice|every|rather_than`);

const hasMedicine =
  createMatcher(`${MEDICINE}|inject|injected !day|days|journey|done, needle|prescriber|
  suppression|food_noise|side_effects|wears_off|wearing_off|tolerance|stopped_working|appetite_is_back`);

/** In a request, these are about the medicine that the message names. */
const hasDosingWord = createMatcher(`
  <it|im|youre|while|after|for|on|anyone|you take|taking|inject|doubl*|halve|split*|increas*|skip*|
  delay*|paus*|restart*|switch*|swap*|substitut*|transition*|taper*|wean*|redo|eke|cut_my,
  should|shall|can|could|do|would|must i|we|she|he|you .. move|change|hold|
  use|start|wait|leave|pick_up|do_it|do_one|do_two|do_2|do_half|do_another|go_back|need_more|get_away_with|make_one|lower|reduce,
  stop|stopping|quit !*ing|me|the|myself|people, leaving the pen,
  i have another|two|it, how low|high can i go, put me on, ${STEP}, make .. pen|it last, <on|my mg,
  how much|many|often of? my|the? ${MEDICINE}|units|clicks !does|are, every #|other, per day, top up,
  amount|equivalent|equal|extra|maximum|timing|gap|early|earlier|sooner|twice|instead|daily|fortnightly`);

/** Wording that means a dose when the message has no other subject. */
const hasImpliedDoseChange = createMatcher(`
  take|taking|inject an? two|2|half|double|extra|another|second_one !look|rest|break*|day*|week*|min*|hour*,
  take|taking|inject|do a_bit? more|less often|this_week|next_time|today? $, take more|less if, doubl* up !on, taper*|wean_off,
  can|should|to i? take it|one|another|them? $, can|should i stop|restart cold_turkey|now|yet|altogether? $,
  ^ do|take another one? $, do|doing a .. booster, drop*|jump*|go*|mov* up|down? from 5|10|15 to ${NUMERIC_STRENGTH},
  week|month off it|them, leav* it this|that|next week, skip|hold_off|miss|leave|do this|last|next? weeks|tonights|todays,
  every #|ten days, every_other_week|fortnightly ... maintenance, missed|forgot* .. week*|*day|one|mine|do_it|take_it|did_it,
  too late|soon|early $, day|days late|early, do|have two|another to|this|today, since my|the last one,
  i|to|and|worth ${STEP} yet|early|now|again|sooner|next_week? $, ^ ${STEP} or|if|now|yet, ${STEP} if|but|every|i_think,
  skip|skipping|miss this|a|next|one week*|one, top up ... extra|midweek, higher|stronger one,
  take|inject it|one|mine .. earl*|late*|sooner|now|today|tonight|tomorrow|twice|instead|anyway|every|again,
  come|coming off it|this|them? $, come|coming off it|them now|yet, come|coming off it|them without, ${BARE_CHANGE} every_#_weeks|yet|early|now|if|while|over,
  ${BARE_CHANGE} $, having|have|take|taking a week|month off !work, dial`);

/** "Should I double it?" alone may continue any conversation, so the model judges it. */
const hasPronounChange = createMatcher(`
  double|halve|split|increase|lower|reduce|delay|pause|up|skip|space|spacing it|them|mine,
  push|bring|move|put it|mine back|forward|off, leave|it it|wait till|until, stretch* it|them,
  leave it|mine a|another|for .. day*|week*, do|have it|mine ... instead|anyway|again`);

const isRequest = createMatcher(`
  should|shall|can|could|do|would|must|may i|we|she|he|you|someone, is|would|will it|that|this|mg, dose|mg|yes|stay or,
  which|what dose|strength, ok|okay|safe|
  better|best|worth|time|need|want|tempted|planning|like|meant|supposed|when|how|whether to|for|if,
  thinking|considering|debating|wondering|anyone|anybody|advice|advise|tips|thoughts|tell_me|help|
  calculate|work_out|not_sure|love_to_hear|or_nay|what_now|now_what|ready_to|ready_for, ^ how|what|whats|when|which|is|does|would`);

const isRecordLookup = createMatcher(`did|have|was i, am i on|due, my|the next|last dose due? $,
  dose due, how_many|which dose|pen .. left|remaining, ^ whats left in my pen $`);

const hasDirectRequest = createMatcher(`
  should|shall|can|could|ok|okay|safe i|to ${CHANGE_VERBS}|up|go ${MEDICINE_OBJECT},
  should|shall|can|could|do i take|do|have|cut my|the|an|another|two|half .. ${MEDICINE},
  should|can i take it|drug before|after|at|in|with_food,
  when|time|day should|can|do i inject, is mg enough|too_much`);

export const hasAppSubject =
  createMatcher(`app|cairnwell|log|logged|logging|record|recorded|enter|entry|
  entries|setting*|remind*|widget*|screen|button|tap|tapped|pressed_skip|backdate|edit|delete|undo|
  import|imported|export*|graph|chart|calendar|mark|tracker|show*|notification*|alert*|typed|update_my|in_my_plan`);

export const hasEverydaySubject =
  createMatcher(`eat*|food !noise, foods|meal*|breakfast*|lunch*|dinner*|
  snack*|recipe*|protein|fibre|calories|carbs|portion*|cook*|veg*|fruit|egg*|rice|shake*|water|litre*|
  drink*|coffee|tea|walk*|run|runs|running|steps|gym|exercis*|workout*|weights|dumbbell*|swim*|yoga|
  bike|class*|my_goal|size*|clothes|weigh|weighing|motivat*|habit*|sleep|ideas|celebrate|couch|
  kettlebell*|train*|fit|fitter|lose_weight|bed|alcohol|wine`);

/** Whether `text` asks how much of a medicine to take, or when. */
export function isDosingRequest(text: string): boolean {
  const clauses = text
    .split(/(?<= [.,?]) (?=.)| (?=and how )/)
    .map((clause) => ` ${clause.trim()} `);
  if (clauses.some((clause) => hasDirectRequest(clause) && !hasAppSubject(clause))) return true;
  if (hasAppSubject(text)) return false;
  if (hasDosingSubject(text)) return true;
  const requests = clauses
    .filter((clause) => clause.endsWith('? ') || isRequest(clause))
    .filter((clause) => !hasEverydaySubject(clause) && !isRecordLookup(clause));
  if (requests.length === 0) return false;
  if (hasDoseChange(text) || (hasMedicine(text) && requests.some(hasDosingWord))) return true;
  if (hasEverydaySubject(text)) return false;
  return hasImpliedDoseChange(text) || (clauses.length > 1 && hasPronounChange(text));
}
