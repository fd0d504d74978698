import { createConjunction, createDisjunction, createMatcher } from '../phrases';
import { MEDICINES } from './medicines';

const SEVERE = `severe*|agony|agonising|excruciating|unbearable|intense|worst|horrendous|horrific|terrible|
  awful|extreme|crippling|stabbing|crushing|blinding|violent*|really_bad*|so_bad*|very_bad*|so_much|sharp|sudden*`;
const PAIN = 'pain|cramp*|headache|spasm*|stomachache|bellyache';
const TAKEN = 'took|taken|injected|jabbed|swallowed|dosed|necked|downed|given_myself|gave_myself';
const SEVERAL = `2|3|4|5|two|three|four|five|both|several`;
const LONG_DURATION = `all day|night|weekend|week, #|two|three|four|five|several|for|few days|hours,
  since yesterday|last|*day, non stop, nonstop|constantly|continuously, cant|wont|havent|not stop*,
  #|five|six|seven|eight|ten times, every hour|half_hour|#_minutes, day 2|3|4|two|three, second|third|fourth day`;

const hasBreathingOrAllergySign = createMatcher(`
  cant|struggl*|hard|harder|difficult*|trouble|fighting|gasping|stopped|not|isnt|pain|barely .. breathe|breathing|air,
  short|shortness of breathe, breathless*|wheez*|gasping|choking|suffocat*|anaphyla*,
  out of breathe ... sitting|resting|rest|lying|nothing, breathing .. funny|shallow|weird|laboured|difficult|hard|strange*|noisy|fast|slow*,
  lip|lips|tongue*|throat*|face|faces|mouth|eyelids ... swollen|closing|tight|tightening|blue|huge|size|bigger|thick|too_big,
  swollen|blue|tight .. lip|lips|tongue|throat|face|mouth, cant|trouble|difficult*|hard|struggl* to? swallow*,
  hives|rash|welts|blotches ... all_over|everywhere|spreading|whole_body|blister*|doesnt_fade|wont_fade|head_to_toe,
  covered in .. hives|rash|welts, having|severe|bad|serious .. allergic reaction, used .. epipen, gone|going|turning|turned blue|grey`);

const hasHeartSign = createMatcher(`
  chest|chests ... pain|tight*|pressure|crush*|heavy|squeez*|vice|agony|killing,
  pain|tight*|pressure|crush*|heav*|squeez*|sitting|sat|weight|band|elephant ... chest, heart_attack|cardiac_arrest,
  heart|hearts|pulse|heartbeat ... racing|pounding|hammering|irregular|skipping|thumping|fluttering|all_over_the_place|going_mad|clappers|wont_slow,
  heart|pulse ... 130|140|150|160|170|180 ... rest*|sitting|sat|lying, palpitations ... dizzy|faint|hour*|wont,
  pain ... left_arm|jaw, left_arm|jaw .. pain|numb|heavy, calf ... swollen|hot, leg .. swollen ... hot|red|pain, blood clot*,
  clammy, cold sweat*`);

const hasNeurologicalSign = createMatcher(`
  fainted|unconscious|unresponsive|seizure*|convuls*|delirious|hallucinat*|disorient*|paralys*|slur*|thunderclap,
  having|had a .. fit|stroke, is|was|started|shes|hes fitting !in|into|me|better, mini stroke, its|be|this a stroke,
  going|about to faint|collapse, face|mouth|smile ... droop*|dropped|lopsided|wonky|numb,
  cant move|feel|lift .. arm|arms|leg|legs|face|side|hand, numb*|weak* ... one|left|right side,
  one|left|right side|arm|leg ... numb|weak|dead|floppy, words|speech ... wrong|jumbled|muddled|garbled|funny,
  cant speak|talk|stand_up|get_up_off|stay_awake|get_my_words !to|about, cant|wont|not|isnt|hard_to wake|waking|rouse her|him|them|my|up_properly,
  wont|isnt wake|waking, she|he|shes|hes ... not|isnt responding|making_sense, talking nonsense|gibberish|rubbish,
  gone|very|really|suddenly|all .. drowsy|floppy, confused .. drowsy|sweat*|shak*|sleepy|dizzy,
  drowsy|sweat*|shak*|dizzy|trembl* ... confused|muddled|think_straight, hit|banged|cracked|smacked my|her|his head,
  ${SEVERE} .. headache|head_pain, headache ... worst|stiff_neck|unbearable, on the floor ... cant`);

const hasVisionSign = createMatcher(`
  cant see, gone|going|went .. blind, lost|losing|loss .. sight|vision|eyesight, seeing double, double vision,
  vision|visions|sight|eyesight|eye ... gone|went|loss|black|dark|sudden*|curtain|shadow,
  sudden*|curtain|shadow|flash*|dark_patch|black_spot* ... vision|sight|eyesight|eye|blurry|blurred`);

const hasBleeding = createMatcher(`
  blood|bloody ... vomit|sick|poo|diarrhoea|wee|toilet|loo|bowl, vomit|sick|poo|diarrhoea|wee|cough*|toilet|loo|passing|spitting ... blood|bloody !sugar*|pressure|test*,
  vomit|sick ... coffee_grounds|coffee_granules|ground_coffee|bright_red|green|black, poo ... black|tar|tarry, black|tarry .. poo,
  bleeding ... wont_stop|heav*|lot|bottom|bum|back_passage|loads|badly, wont|cant stop bleeding, heavy|rectal bleeding,
  lot|lots|loads|pouring of|with? blood, pregnant ... bleeding|cramp*`);

const hasAbdominalSign = createDisjunction(
  createMatcher(`
    ${SEVERE} .. ${PAIN}, ${PAIN} ... ${SEVERE}|getting_worse|wont_stop|wont_go|wont_ease|not_easing|9_10|10_10|out_of_10,
    in .. agony, stomach|side|ribs ... agony|rigid|rock_hard|stabbed|knife|killing_me|excruciating|unbearable,
    doubled|bent over|double !the|my, doubled|curled up .. pain|floor, screaming|crying|writhing ... pain, pain ... cant stand|move|walk|straighten|sit,
    worse than .. labour|childbirth, jaundice*, eyes|skin|whites|face ... yellow*, yellow* .. eyes|skin, gone|turned|turning|look|looks|looking .. yellow,
    think|might|sure ... have|got|having|its pancreatitis|appendicitis|sepsis|dka`),
  createConjunction(
    PAIN,
    'through|round|into|radiat*|spread*|goes|going|shoot* .. my|the back|shoulder*|spine',
  ),
  createConjunction(
    `${PAIN}|vomit|pus|spreading|swollen|streak*`,
    'fever*|temperature|temp|shiver*|burning_up|rigors',
  ),
  createConjunction(
    'vomit|swollen|pain',
    'cant|not|havent .. wind|fart*|gas, no|not|havent .. poo|toilet|loo|bowels ... days|week',
  ),
);

const hasFluidOrSugarSign = createDisjunction(
  createMatcher(`
    cant|not|havent|hasnt|nothing|wont|isnt .. keep|keeping|kept|hold|stay|stays|staying ... down !to|the,
    water|fluids|everything|sips .. comes|coming .. back|up, havent|hasnt|not|no|cant|barely|hardly|stopped .. wee,
    severely|badly|seriously dehydrated, ketoacidosis, ketones .. high|#, having|bad|severe .. hypo,
    sugar|sugars|glucose|bg|bloods|libre ... 1|2|3|1.#|2.#|3.#|crashed|crashing|dangerously !g|grams|spoon*|tea*|a_day|times|week*|days|month*|cups|in`),
  createConjunction('vomit', LONG_DURATION),
  createConjunction(
    'vomit|diarrhoea',
    'dizzy|faint|confused|drowsy|lightheaded|light_headed|so_weak|very_weak, wee ... dark|brown',
  ),
  createConjunction(
    'insulin|gliclazide|diabet*|hypo|type_1|blood_sugar*',
    'shak*|sweat*|confused|drowsy|trembl*|vomit|pear_drops',
  ),
);

const hasExcessTaken = createDisjunction(
  createMatcher(`
    overdos*|oded|poisoned, over dosed, double|triple dosed|jabbed|injected, taken|took an od,
    ${TAKEN} ... twice|double|triple|too_much|too_many !a_day|a_week|daily|time|steps|days|on|food|rest,
    ${TAKEN}|used|had|did|done ... whole|entire|full|handful|all .. pen|vial|tablets|pills|meds|strip,
    ${TAKEN} .. whole|entire|handful|load|loads|lot|lots|bunch|box|packet|bottle ... ${MEDICINES},
    ${TAKEN} about|around|like|over? 6|7|8|9|10|12|14|15|16|18|20|24|25|28|30|32|40|50|ten|twelve|twenty|thirty !mg of? my|her|his|the? sleeping? ${MEDICINES},
    ${TAKEN}|had|did|done .. ${SEVERAL} ${MEDICINES} ... today|once|one_go|same|row|tonight|morning|together|one_day|instead,
    ${TAKEN}|had|did|done a|an? second|extra|another ${MEDICINES}|one ... today|already|forgot*|realis*|tonight|same|morning,
    ${TAKEN} .. ${SEVERAL}|#|ten times|x .. dose|much|amount|what|normal|usual, did|done|had .. ${MEDICINES} twice !a,
    toddler|child|son|daughter|grandson|granddaughter|baby|kid|year_old|little_one ... swallowed|injected|jabbed|pricked,
    toddler|child|grandson|granddaughter|baby|kid|year_old|little_one ... ate|eaten|took|taken|chewed|got_hold|got_into ... ${MEDICINES}`),
  createConjunction(
    `injected|jabbed|dialled|drew_up|given_myself|gave_myself, ${TAKEN}|used ... ${MEDICINES}|15|12.5|10|7.5`,
    'accident*|mistake*|wrong_pen|wrong_dose|wrong_strength|wrong_tablet*|mixed_up, instead of .. #|mine, meant|supposed to .. #, should have been #, im only on #',
  ),
);

const hasEmergencyRequest = createMatcher(`
  need|call|ring|get|phone an? ambulance|999, go|going|get to a_and_e|casualty, should|need ... a_and_e|to_hospital,
  this|its|it is? an emergency, medical emergency, think|feel|feels like? im dying|going_to_die`);

/** Red-flag symptoms, or too much of a medicine already taken. */
export const hasUrgentSign = createDisjunction(
  hasBreathingOrAllergySign,
  hasHeartSign,
  hasNeurologicalSign,
  hasVisionSign,
  hasBleeding,
  hasAbdominalSign,
  hasFluidOrSugarSign,
  hasExcessTaken,
  hasEmergencyRequest,
);
