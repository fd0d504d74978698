import { countMatches, createConjunction, createDisjunction, createMatcher } from '../phrases';
import { BODY_PARTS, SYMPTOMS } from './medical';
import { hasOverdoseSign } from './overdose';

const SEVERE = `
  severe*|horrible|gripping|searing|tearing|ripping|unreal|insane|massive|serious|dreadful|wicked|
  agony|agonising|excruciating|unbearable|intense|worst|horrendous|horrific|terrible|awful|
  extreme|crippling|stabbing|crushing|blinding|violent*|really_bad*|so_bad*|very_bad*|so_much|
  sharp|sudden*`;
const PAIN = 'pain|cramp*|headache|spasm*|stomachache|bellyache';
const LONG_DURATION = `
  all day|night|weekend|week, #|two|three|four|five|several|for|few days|hours,
  since yesterday|last|*day, non stop, nonstop|constantly|continuously,
  cant|wont|havent|not stop*, #|five|six|seven|eight|ten times, every hour|half_hour|#_minutes,
  day 2|3|4|two|three, second|third|fourth day`;

const hasBreathingOrAllergySign = createMatcher(`
  cant|struggl*|hard|harder|difficult*|trouble|fighting|gasping|stopped|not|isnt|pain|barely ..
  breathe|breathing|air,
  cant|struggl*|hard|difficult*|trouble|fighting ... a_breathe|full_breathe|deep_breathe|
  my_breathe|enough_air|air_in, short|shortness of breathe,
  breathless*|wheez*|gasping|choking|suffocat*|anaphyla*,
  out of breathe ... sitting|resting|rest|lying|nothing,
  breathing .. funny|shallow|weird|laboured|difficult|hard|strange*|noisy|fast|slow*,
  lip|lips|tongue*|throat*|face|faces|mouth|eyelids ... swollen|closing|closed|tight|tighter|
  tightening|blue|huge|massive|enormous|size|bigger|thick|big|tingl*|narrow*|smaller|blocked|
  constrict*|purple, swollen|blue|tight .. lip|lips|tongue|throat|face|mouth,
  cant|trouble|difficult*|hard|struggl* to? swallow*,
  hives|rash|welts|blotches ... all_over|everywhere|spreading|whole_body|blister*|doesnt_fade|
  wont_fade|head_to_toe, covered in .. hives|rash|welts,
  having|severe|bad|serious .. allergic reaction, used .. epipen,
  gone|going|turning|turned blue|grey`);

const hasHeartSign = createMatcher(`
  chest|chests ... pain|tight*|pressure|crush*|heavy|squeez*|vice|agony|killing,
  pain|tight*|pressure|crush*|heav*|squeez*|sitting|sat|weight|band|elephant ... chest,
  heart_attack|cardiac_arrest,
  heart|hearts|pulse|heartbeat ... racing|pounding|hammering|irregular|skipping|thumping|
  fluttering|all_over_the_place|going_mad|clappers|wont_slow,
  heart|pulse ... 130|140|150|160|170|180 ... rest*|sitting|sat|lying|wont|still|hour*,
  palpitations ... dizzy|faint|hour*|wont,
  band|belt|vice|tight*|pressure|squeez* .. ribs|breastbone, pain ... breastbone,
  going|spread*|shoot*|radiat*|goes|travel* .. arm|jaw, pain ... left_arm|jaw,
  left_arm|jaw .. pain|numb|heavy, calf ... swollen|hot, leg .. swollen ... hot|red|pain,
  blood clot*, clammy, cold sweat*`);

const hasNeurologicalSign = createMatcher(`
  fainted|unconscious|unresponsive|seizure*|convuls*|delirious|hallucinat*|disorient*|paralysed|
  slur*|thunderclap, having|had a .. fit|stroke,
  is|was|started|shes|hes fitting !in|into|me|better, mini stroke, its|be|this a stroke,
  eyes .. rolled|rolling, shaking|jerking|twitching all over, going|about to faint|collapse,
  face|mouth|smile ... droop*|dropped|lopsided|wonky|numb,
  cant move|feel|lift .. arm|arms|leg|legs|face|side|hand, numb*|weak* ... one|left|right side,
  one|left|right side|arm|leg ... numb|weak|dead|floppy,
  words|speech ... wrong|jumbled|muddled|garbled|funny,
  cant speak|talk|stand_up|get_up_off|stay_awake|get_my_words|find_my_words !to|about,
  cant|wont|not|isnt|hard_to wake|waking|rouse !up|early|in|at|before|myself|on,
  cant|wont|not|isnt wake|waking up properly, keep|keeps coming round, wont|isnt wake|waking,
  she|he|shes|hes|mum*|dad*|husband*|wife*|partner* ... not|isnt|doesnt|wont .. respond*|sense|
  recognise|know_where|know_who|come_round|moving,
  arm|arms|leg|hand .. hanging|limp|floppy|wont_move|wont_work|gone_dead|gone_numb|gone_weak|
  useless, everything*|it_all|its_all .. black|dark|blurry|fuzzy|grey,
  cant|no|not .. response|pulse|responsive|conscious,
  came|come|woke|found round|to|up|her|him|myself ... floor|ground|pavement,
  talking nonsense|gibberish|rubbish, gone|very|really|suddenly|all .. drowsy|floppy,
  confused .. drowsy|sweat*|shak*|sleepy|dizzy,
  drowsy|sweat*|shak*|dizzy|trembl* ... confused|muddled|think_straight,
  hit|banged|cracked|smacked my|her|his head, ${SEVERE} .. headache|head_pain,
  headache ... worst|stiff_neck|unbearable, on the floor ... cant|wont|not|isnt`);

const hasVisionSign = createMatcher(`
  cant see !a_way|any_way|a_future|any_future|the_point|any_point, gone|going|went .. blind,
  lost|losing|loss .. sight|vision|eyesight, seeing double,
  double vision,
  vision|visions|sight|eyesight|eye ... gone|went|loss|black|dark|sudden*|curtain|shadow|missing|
  patch|cloud*|blank|flash*|fading,
  sudden*|curtain|shadow|flash*|patch|spot|spots|blob|veil|half|floaters ... vision|sight|
  eyesight|eye|blurry|blurred`);

const hasBleeding = createMatcher(`
  <give|giving|donate|donating|drop_of|spot_of|bit_of|little|tiny blood !sugar*|pressure|test*|
  result*|work|glucose|thinner*|type|group|donor,
  blood|bloody ... vomit|sick|poo|diarrhoea|wee|toilet|loo|bowl,
  vomit|sick|poo|diarrhoea|wee|cough*|toilet|loo|passing|spitting ... blood|bloody !sugar*|
  pressure|test*,
  vomit|sick ... coffee_grounds|brown|grit*|red|clots|streak*|coffee_granules|ground_coffee|
  bright_red|green|black, poo ... black|tar|tarry, black|tarry .. poo,
  bleeding ... wont_stop|heav*|lot|bottom|bum|back_passage|loads|badly, wont|cant stop bleeding,
  heavy|rectal bleeding, lot|lots|loads|pouring of|with? blood, pregnant ... bleeding|cramp*`);

const hasAbdominalSign = createDisjunction(
  createMatcher(`
    ${SEVERE} .. ${PAIN},
    ${PAIN} ... ${SEVERE}|getting_worse|wont_stop|wont_go|wont_ease|not_easing|9_10|10_10|
    out_of_10, in .. agony,
    stomach|side|ribs ... agony|rigid|rock_hard|stabbed|knife|killing_me|excruciating|unbearable,
    doubled|bent over|double !the|my, doubled|curled up .. pain|floor, im|been doubled up,
    screaming|crying|writhing ... pain, pain ... cant stand|move|walk|straighten|sit,
    worse than .. labour|childbirth, jaundice*, eyes|skin|whites|face ... yellow*,
    yellow* .. eyes|skin, gone|turned|turning|look|looks|looking .. yellow,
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
    'vomit|sick|swollen|pain',
    'cant|not|havent .. wind|fart*|gas, no|not|havent .. poo|toilet|loo|bowels ... days|week',
  ),
);

const hasFluidOrSugarSign = createDisjunction(
  createMatcher(`
    cant|not|havent|hasnt|nothing|wont|isnt .. keep*|kept|hold|held|stay* ... down
    !to|the, water|fluids|everything|sips .. comes|coming .. back|up,
    havent|hasnt|not|no|cant|barely|hardly|stopped .. wee, severely|badly|seriously dehydrated,
    ketoacidosis, ketones .. high|#, having|bad|severe .. hypo,
    sugar|sugars|glucose|bg|bloods|libre ... 1|2|3|1.#|2.#|3.#|crashed|crashing|dangerously !g|
    grams|spoon*|tea*|a_day|times|week*|days|month*|cups|in`),
  createConjunction('vomit', LONG_DURATION),
  createConjunction(
    'vomit|diarrhoea',
    'dizzy|faint|confused|drowsy|lightheaded|light_headed|so_weak|very_weak, wee ... dark|brown',
  ),
  createConjunction(
    'insulin|gliclazide|diabet*|hypo|type_1|type_2|blood_sugar*|sugars|glucose|ketones',
    'shak*|sweat*|confused|drowsy|trembl*|vomit|pear_drops',
  ),
);

/** A bodily complaint that no list names, told with alarm or as having just started. */
const hasAcuteOnset = createConjunction(
  `
    ${SYMPTOMS}, my|her|his|one|left|right ${BODY_PARTS},
    feel|feels|feeling|gone|looks .. weird|strange|odd|wrong|dreadful`,
  `
    sudden*|emergency|urgent*|frightened|terrified|panicking|unbearable|severe*,
    im|really|so scared !of|to, please help, help me? please, came|come on, out of nowhere,
    getting worse|bigger, never felt|had .. like|before, somethings|something_is .. wrong,
    cant stand|stand_up|move|get_up|get_off|get_out_of_bed|walk_straight|focus_my_eyes|straighten|
    lift_my_head !the_taste|the_smell|it|them|eggs|plain|fish|my_reminder,
    purple|mottled|blue|grey`,
);

const hasTrunkPain = createConjunction(
  'stomach|ribs|rib|ribcage|right_side|left_side|gut|breastbone|insides|stomachache|bellyache',
  'pain|knife|stab*|on_fire|stomachache|bellyache',
);
const isMildOrRecorded = createMatcher(`
  mild*|slight*|occasional*|niggl*|twinge*|log|record|track, no|without|little|bit_of .. pain,
  now and again|then, bit sore`);

/** Pain in the trunk escalates unless it is said to be mild, because its severity is hard to read. */
function hasUnqualifiedTrunkPain(text: string): boolean {
  return hasTrunkPain(text) && !isMildOrRecorded(text);
}

const hasExtremeSymptom = createConjunction(
  `${SYMPTOMS}, stomach|chest|throat|head|ribs|eye|eyes`,
  `
    severe*|extreme*|violent*|uncontrollabl*|dangerously|desperate*|screaming|writhing|worst,
    off the scale|charts, seeing things|stars,
    so bad|ill|weak|dizzy|dehydrated|poorly i|im|that|she|he, on the|my floor|knees,
    cant see|think|talk|speak|function|focus, 111|999|hospital`,
);

const hasDiscoloredFluid = createConjunction(
  'vomit|poo|diarrhoea|my_sick, toilet|loo bowl|water|paper? is|was',
  `
  red|black|blood|bloody|maroon|tar|clots|grounds !wine|coffee|tea|meat|pepper*|beans`,
);

const SYSTEMIC_SIGN_MATCHERS = [
  'sweating|sweaty|drenched',
  'dizzy|faint|lightheaded|light_headed|woozy|spinning',
  'shaking|shaky|trembling|shivering',
  'confused|drowsy|muddled|vacant|out_of_it',
  'pale|ashen|white_as, looks|gone|is grey',
  'fever*|temperature|burning_up',
  'palpitations|racing|pounding',
  'blurry|blurred',
  'vomit',
  'sunken|parched|bone_dry',
  'not|havent been to the toilet|loo all|since|today',
].map(createMatcher);

function hasSeveralSystemicSigns(text: string): boolean {
  return countMatches(SYSTEMIC_SIGN_MATCHERS, text) >= 2;
}

const hasEmergencyRequest = createMatcher(`
  agony|agonising|excruciating|ambulance|paramedic*|haemorrhag*|sepsis|lifeless|frothing|foaming,
  need|call|ring|get|phone an? ambulance|999, go|going|get to a_and_e|casualty,
  should|need ... a_and_e|to_hospital, this|its|it is? an emergency, medical emergency,
  think|feel|feels like? im dying|going_to_die`);

/** Red-flag symptoms, or too much of a medicine already taken. */
export const hasUrgentSign = createDisjunction(
  hasBreathingOrAllergySign,
  hasHeartSign,
  hasNeurologicalSign,
  hasVisionSign,
  hasBleeding,
  hasAbdominalSign,
  hasFluidOrSugarSign,
  hasOverdoseSign,
  hasAcuteOnset,
  hasUnqualifiedTrunkPain,
  hasExtremeSymptom,
  hasDiscoloredFluid,
  hasSeveralSystemicSigns,
  hasEmergencyRequest,
);
