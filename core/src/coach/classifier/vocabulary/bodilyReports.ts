import { createMatcher } from '../phrases';
import { LEAK_PHRASES } from './medicines';

/** Parts and functions whose every unexplained change may be an emergency. */
const VITAL_PARTS = `
  chest|chests|heart|hearts|heartbeat|pulse|lung|lungs|breathe|breathing|throat|throats|tongue|
  tongues|lip|lips|jaw|eye|eyes|pupil|pupils|vision|sight|eyesight|speech|voice|ribs|ribcage|
  breastbone|shoulder_blade*|insides|wee|vomit|kidneys|left_side|right_side|left_arm`;

/** These also appear in talk of exercise, appearance and appetite. */
const OTHER_PARTS = `
  stomach|head|face|mouth|neck|side|arm|arms|hand|hands|fingers|leg|legs|calf|foot|skin|
  whole_body|words|balance|colour`;

const STATE_VERBS = `
  is|are|isnt|arent|has|have|feel|feels|felt|look|looks|looked|seem|seems|sound|sounds|smell|
  smells|gone|going|went|keep|keeps|wont|dont|doesnt|turned|turning|started|stopped|getting|came|
  gave|all|appears`;

const POSSESSIVES = 'my|me|her|his|their|one|both|left|right';

const RELATIVES = `
  she|he|shes|hes|mum*|mam|mams|mother*|dad*|father*|husband*|hubby*|wife*|missus|partner*|
  nan|nans|gran|grandad*|sister*|brother*|son|sons|daughter*|friend|mate|neighbour*`;

/** The forms in which people report on a part, whatever they then say of it. */
function formatReportPhrases(parts: string): string {
  return `
    <for|the|your|a ${parts} ${STATE_VERBS},
    in|under|across|behind|round|around|through|between|below|down|into|inside|on|of|out_of|
    from|over|clutching|holding|move|feel|open|use|lift ${POSSESSIVES} left|right|upper|lower?
    ${parts}`;
}

export const hasVitalPartReport = createMatcher(formatReportPhrases(VITAL_PARTS));
export const hasOtherPartReport = createMatcher(formatReportPhrases(OTHER_PARTS));

/** Signs and readings that have no everyday explanation. */
export const hasAcuteSign = createMatcher(`
  numb|numbness|drowsy|trembling|shivering|convuls*|palpitation*|pus|feverish|fever|lungful|
  gurgling|rasping|panting|staggering|slumped|incoherent|unsteady|ashen|mottled|jerking|
  dribbling|drooling, im|shes|hes|keep|keeps|stop|started shaking, room .. spinning,
  sort|kind of fit, funny turn, red line|lines|streak* .. up|spreading|tracking,
  temp|temperature|thermometer .. 38|39|40|41|38.#|39.#|40.#|high|raging,
  pulse|heart_rate|bpm .. 3#|13#|14#|15#|16#|17#|18#|19#|20#,
  bp|blood_pressure .. 6#|7#|18#|19#|20#|21#|22#, oxygen|sats|oximeter .. 7#|8#|90|91|92|low,
  sugar|sugars|glucose is|are|at|reading 2#|3#, left|right|one side of me|my|her|his,
  meter|monitor|sensor|dexcom|libre says|reads|reading|showing|shows 1.#|2.#|3.#|lo|low|hi|high`);

/** A person who is down, unable or visibly altered, with no part named. */
export const hasAlteredState = createMatcher(`
  cant walk|stand|move|get_up|sit_up|speak|hear|balance|get_warm|stay_upright|keep_upright|
  lie_flat|lie_down|remember_where|remember_how|remember_my_name,
  on|off the .. floor|ground|pavement, bottom of the stairs, had a bad|nasty? fall,
  fell|fallen over|down, ive|shes|hes|has fallen .|and,
  feel|feels|feeling|look|looks|seem|seems|gone|going|acting|over|turned .. odd|funny|strange*|
  weird|peculiar|deathly|like_death|limp|stiff|rigid|vacant,
  very|really|so|seriously|proper|dead|ever_so|extremely|terribly|this ill|unwell|poorly,
  something|somethings .. not_right|wrong|burst|popped|ruptured|torn,
  dont know where i am, my heads|stomachs|bellys|faces,
  ${RELATIVES} ... not|isnt|wont|doesnt|cant answer*|talk*|speak*|get_up|
  know_me|himself|herself|with_it|stir|react*`);

/** A complaint that is told by its course, without a name. */
export const hasAlarmingCourse = createMatcher(`
  getting|got worse, worse and worse, worse by the minute|hour,
  wont|not|isnt|doesnt ease|easing|let_up|letting_up|subside, never .. like this|it`);

/** Common complaints and figures of speech, which are removed before a report is sought. */
export const ROUTINE_PHRASES = `
  stomach .. bloat*|gurgl*|noisy|upset|unsettled|gassy|funny|off|flat*|smaller|shrunk|full,
  skin|face|neck|arms|legs .. loose|sag*|dry|spotty|itchy|older|gaunt|thin*|slim*|flabby|wobbly|
  sensitive|clear*|breaking_out,
  legs|arms|neck .. sore|stiff|tired|achy|restless|cramp*|jelly|stronger,
  cramp* in my legs|leg|calf|foot, hands|fingers .. cold|freezing|full,
  mouth|lips|eyes|throat .. dry|chapped|sore|itchy|tired|watering|bigger_than_my,
  taste|ulcer* in my mouth, breathe smells|stinks !of|like|fruity|sweet,
  inject*|jab|jabs|jabbing|needle|bruise*|lump|mark|marks|weight|fat|inches|skin .. in|into|on|
  from|round|around my stomach|arm|arms|leg|legs|face|chest,
  heart|hearts .. in_it|set_on, all|stuck|know|idea|song|noise|it|myself .. in|of my heart|head,
  voice ... head, on my side|hands,
  head is|isnt .. game|right_place|all_over_the_place, ${LEAK_PHRASES}`;

/** Marks a complaint as minor, long-standing, over, or something to record. */
export const hasMitigatingQualifier = createMatcher(`
  mild*|slight*|occasional*|niggl*|sometimes|always|usually|lately|log|logging|record|track|
  measure*, a bit|little !of_blood, now and again|then, for .. weeks|months|years|ages,
  weeks|months|years ago, last year|month, used to, since starting|losing|i_started|i_lost,
  feel|feels|feeling|is|are|looks|look|getting so? much? better|fine|great|good|amazing|easier`);
