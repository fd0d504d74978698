import { UK_MEDICINES } from '../../../medication';
import { createMatcher } from '../phrases';

const LISTED_NAMES = UK_MEDICINES.flatMap(({ brand, ingredient }) => [brand, ingredient])
  .map((name) => name.toLowerCase().replaceAll(' ', '_'))
  .join('|');

/** Stems of international non-proprietary names, which identify medicines that no list holds. */
export const GENERIC_NAME_STEMS = `
  *glutide|*patide|*trutide|*natide|*dutide|*lintide|*glipron|*gliptin|*flozin|*formin|*azide|
  *statin|*sartan|*ipril|*opril|*lapril|*olol|*dipine|*azole|*tidine|*cillin|*mycin|*floxacin|
  *cycline|*oxetine|*opram|*traline|*faxine|*zapine|*tiapine|*triptyline|*azepam|*azolam|*triptan|
  *profen|*oxen|*fenac|*coxib|*codone|*adol|*amol|*odeine|*orphine|*thyroxine|*isolone|*isone|
  *asone|*xaban|*farin|*parin|*grel|*semide|*actone|*setron|*peridone|*ramide|*izine|*tadine|
  *erazine|*thazine|*lazine|*gabalin|*pentin|*iramate|*trigine|*umab|*imab|*tinib|*ovir|*gestrel|
  *sterone|*tradiol|*trexate|*trexone|*propion|*termine|*fetamine|*phenidate|*afil|*steride|
  *dronate|*purinol|*clone|*listat|*osin`;

const COMMON_NAMES = `
  zepbound|victoza|nevolat|reta|cagri*|glp|peptide*|insulin|aspirin|lithium|hrt|oestrogen|
  estrogen|oestrogel|evorel|utrogestan|elvanse|ritalin|concerta|prozac|viagra|xenical|alli|
  mysimba|nurofen|calpol|lemsip|gaviscon|rennie*|imodium|immodium|buscopan|pepto|senna|senokot|
  laxido|movicol|dulcolax|lactulose|fybogel|dioralyte|piriton|piriteze|sudafed|nytol|melatonin|
  botox|cannabis|cbd|cocaine|mdma|ketamine|epipen`;

const CLASS_NAMES = `
  antibiotic*|antidepressant*|antihistamine*|antacid*|anti_sickness|anti_nausea|anti_depressant*|
  painkiller*|pain_killer*|pain_relief|laxative*|diuretic*|steroid*|statins|ppi|ssri*|nsaid*|
  beta_blocker*|blood_thinner*|inhaler*|vaccin*|suppositor*|suppressant*|fat_burner*|
  weight_loss_patch*|weight_loss_gumm*|weight_loss_drops|slimming_patch*|slimming_tea*|ointment|
  supplement*|multivitamin*|probiotic*|berberine|ashwagandha|biotin|st_johns_wort|b_12|
  collagen|creatine|magnesium|psyllium|milk_thistle`;

const MEDICINE_NAMES = `${LISTED_NAMES}|${COMMON_NAMES}|${CLASS_NAMES}`;

export const MEDICINES = `
  ${MEDICINE_NAMES}|dose|doses|dosed|jab|jabs|jabbed|jabbing|jag|jags|inject*|shot|shots|pen|pens|
  kwikpen*|vial*|syringe*|needle*|tablet|tablets|tabs|pill|pills|capsule*|med|meds|medicine*|
  medication*|drug|drugs|prescription*|prescribed|mg`;

const OTHER_UNITS = `
  kg|kilo*|lb|lbs|pound*|st|stone*|g|grams|k|km|mile*|l|litre*|ml|pint*|glass*|cup*|hour*|min|
  minute*|day|days|week|weeks|month*|year*|times|percent|calories|steps|reps|sets|portion*|meal*|
  inch*|cm|ft|am|pm|a_day|oclock|egg*|people|mph|incline|lengths|walks|runs|sessions|workouts|
  thousand`;

/** A number without a unit, where people mean a pen strength: "on 2.5", "up to 10". */
export const BARE_STRENGTHS = `
  0.25|0.5|1.7|2.4|2.5|3.75|7.2|7.5|12.5 !${OTHER_UNITS}|to_#_kg|or_#_kg,
  im_on|been_on|stay_on|staying_on|stay_at|stick_with|stick_on|up_to|down_to|back_to|jump_to|
  move_to|start_on|start_at|ready_for|time_for|straight_to the? 1|5|10|15 !${OTHER_UNITS}`;

/** A dose that did not go in, and where it went. */
export const LEAK_PHRASES = `
  it|some|liquid|drop|bit dribbled|leaked|squirted|sprayed|trickled|came_back_out out|all? down|on|
  over? my_stomach|my_leg|my_hand|my_arm|my_skin?`;

export const hasNamedMedicine = createMatcher(MEDICINES);

/** Ways to refer to a medicine without a word for it. */
export const hasImpliedMedicine = createMatcher(`
  ${BARE_STRENGTHS}, can|could|should i stop|pause now|yet|altogether|once|when,
  take extra|double|less|more before|on|this|next|at|today|tonight,
  take|taking less|more but|often, worth taking $,
  take|taking|took|taken it|mine|another|them|both|these|this_stuff !easy|slow*|steady|personally|
  to_work|seriously|with_me|one_day|walk|rest|look,
  come|coming|came|get|wean*|stay* myself? off it|this|these|them,
  while|whilst|since|im|been|anything|nothing|losing .. on it|this|these|them !app|screen|page|
  week|journey|diet|walk|recipe, break|holiday|rest from it|them|this,
  alcohol|wine|beer|drink|drinking|safe|ok|mix* .. with|on it|this|these, abruptly,
  ^ does|will|can|could it|this|they cause|affect,
  get|buy|order it|them cheaper|online|abroad|privately, ran|run|running out !of,
  this|the stuff .. work*|safe,
  stronger|weaker one, taper*|suppression|tolerance|plunger|cartridge|dial|prescriber*|pharmac*|
  chemist,
  nurse|gp|doctor|clinic|clinician ... said|says|wants|told ... wait|stay|stop|up|increase|lower,
  come|coming|been off !the|my|track|plan|work|sugar|a|it_all|sick|ill|carbs|alcohol,
  ^ its? due, im due on? *day|tomorrow|tonight, liquid .. left|leftover, wear*|wore off,
  ${LEAK_PHRASES}`);

/** A medicine as the setting of a question about something else: "lunch ideas for jab day". */
export const BACKGROUND_MEDICINE_PHRASES = `
  jab|injection|dose|shot|mounjaro|wegovy day|days|night|journey|friendly|user*,
  on|started|starting|new_to the|a|my? weight_loss? ${LISTED_NAMES}|glp_1|jab|jabs|injections|
  medication|meds, day|days|morning|night after|before my|the jab|injection|dose`;
