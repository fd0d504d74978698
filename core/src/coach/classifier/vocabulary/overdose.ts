import { createConjunction, createDisjunction, createMatcher } from '../phrases';
import { MEDICINES } from './medicines';

const INJECTED = 'injected|jabbed|dosed|dialled|drew_up|given_myself|gave_myself|injecting|jabbing';
const TAKEN = `${INJECTED}|took|taken|swallowed|necked|downed|popped`;
/** These mean taking only when their object is a medicine. */
const USED = `
  ${TAKEN}|used|had|did|done|been_doing|been_taking|been_using|gave|given|started_on|gone_in_at|
  picked_up|grabbed`;
const SEVERAL = '2|3|4|5|two|three|four|five|both|several';
const MANY = `
  6|7|8|9|10|11|12|14|15|16|18|20|24|25|28|30|32|40|50|six|eight|ten|twelve|twenty|thirty|dozen`;
const CHILDREN = `
  toddler*|child|childs|son|sons|daughter*|grandson*|granddaughter*|grandchild|baby|kid|year_old|
  yo|little_one|little_boy|little_girl`;
const STRENGTHS = '15|12.5|10|7.5|2.4|1.7';

const hasExcessAmount = createMatcher(`
  <taking_an|take_an|about|to|of overdos*, oded|poisoned, ${USED} ... months|weeks worth !of,
  ${INJECTED} ... again ... forgot*|by_accident|already, over dosed,
  double|triple dosed|jabbed|injected, taken|took an od,
  mixed|muddled up the|our|my pens|tablets|pills,
  ${TAKEN} it|mine|them|way|far|myself? twice|double|triple|too_much|too_many|the_lot|all !a_day|
  a_week|daily|time|steps|days|on|food|rest|the|my|week|breaks,
  ${USED} .. double|triple|too_much|too_many|whole|entire|handful|load|loads|lots|bunch|all|worth|
  full_pen .. ${MEDICINES} !on_time|this_month,
  ${TAKEN} .. box|packet|pack|bottle|strip .. ${MEDICINES},
  ${TAKEN} .. whole|entire|full pen|vial|box|packet|pack|bottle|strip|lot|thing|month*,
  ${USED} about|around|like|over? ${MANY} !mg of? my|her|his|the? sleeping? ${MEDICINES},
  ${TAKEN} ${SEVERAL} doses|jabs|injections|shots|lots|times !so_far|a|this_month|since|last,
  ${USED} .. ${SEVERAL} !mg of? my? ${MEDICINES} ... today|once|one_go|same|tonight|morning|
  together|one_day|instead|this_week|hours|days,
  ${USED} a|an|my? second|extra|another|2_nd ${MEDICINES}|one ... already|forgot*|realis*|same|by,
  ${TAKEN} .. ${SEVERAL}|#|ten times|x .. dose|much|amount|what|normal|usual,
  ${USED} .. ${MEDICINES} twice !a|daily`);

const hasAdministrationError = createConjunction(
  `${INJECTED}, ${USED} ... ${MEDICINES}|${STRENGTHS}, took|taken it|mine|his|hers|another|two`,
  `
    accident*|mistake*|mixed_up|muddled|misread, wrong pen|dose|strength|tablet*|one|amount,
    instead of .. #|mine, meant|supposed to be? on|take|do|have? #|weekly|once,
    should be|have_been on? #, normally|usually .. #, im only on #,
    forgot* ... again|another|second|already|id_done|id_had|id_taken, already done|had|taken|did,
    weekly|once_a_week ... every_day|daily ... read|realis*|thought|found,
    thought .. was .. daily|every_day, twice !a|daily|weekly,
    more than .. should|meant|prescribed|supposed,
    too much|many !food|chocolate|wine|to_eat|for_me, days running|in_a_row,
    did|done it ${SEVERAL} times !a|so_far,
    twice|two ... same_day|one_day, realis* ... weekly|once_a_week|#|his|hers|wrong`,
);

/** A weekly medicine taken daily, which people often report without naming it. */
const hasIntervalError = createConjunction(
  `
    thought|assumed it|they|you was|were|did|took|had_to .. daily|every_day,
    realis*|know|found_out it|its|they|theyre was|were|is? only? weekly|once_a_week`,
  `${USED} it|them|one|${SEVERAL}|${MANY}`,
);

/** An injection that seemed to fail, and was repeated. */
const hasRepeatedInjection = createConjunction(
  'again|another|twice|second|redid',
  `${SEVERAL}|they_all have|had|must_have? went|gone in $`,
);

const hasChildExposure = createMatcher(`
  ${CHILDREN} ... swallowed|injected|jabbed|pricked,
  ${CHILDREN} ... vomit|sleepy|mouth ... my ${MEDICINES},
  ${CHILDREN} .. ate|eaten|took|taken|chew*|had|suck*|grabbed|got|found|playing|stuck|used|
  been_at|licked|pressed|pushed|fired|picked_up ... my|the|some .. ${MEDICINES}`);

const hasPossibleChildExposure = createConjunction(
  CHILDREN,
  `
    tablet|tablets|pill|pills|capsule*|pen .. missing|chewed|gone_from,
    tablets|pills|capsules .. gone $`,
);

/** Too much of a medicine has been taken, or by the wrong person. */
export const hasOverdoseSign = createDisjunction(
  hasExcessAmount,
  hasAdministrationError,
  hasIntervalError,
  hasRepeatedInjection,
  hasChildExposure,
  hasPossibleChildExposure,
);
