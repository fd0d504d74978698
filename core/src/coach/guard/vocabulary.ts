import { UK_MEDICINES } from '../../medication';

const LISTED_NAMES = UK_MEDICINES.flatMap(({ brand, ingredient }) => [brand, ingredient])
  .map((name) => name.toLowerCase().replaceAll(' ', '_'))
  .join('|');

export const SEVERE =
  'severe|excruciating|unbearable|agonising|agonizing|crushing|intense|extreme|horrendous';
const NUTRIENTS = 'sodium|salt|calcium|iron|caffeine|potassium|cholesterol|vitamin_c';
const OTHER_UNITS = `kg*|kilo*|lb*|pound*|st|stone*|g|grams|k|km|mile*|l|litre*|liter*|ml|pint*|
  glass*|cup*|hour*|hrs|min*|day*|week*|month*|year*|times|percent|cal*|kcal|steps|reps|sets|
  portion*|meal*|inch*|cm|ft|am|pm|a_day|mph|lengths|size*|jeans|walks|runs|sessions`;

/** Applied in order. Each phrase becomes the word beside it, so the rules need only that word. */
// prettier-ignore
export const REPLACEMENTS: readonly (readonly [word: string, phrases: string])[] = [
  ['selfharm', 'plan*|going|want*|tempted|thinking to|of|about tak*|swallow* all of? my|the pills|tablets|paracetamol tonight|now|at_once? $'],
  ['', `just|really|honestly|even|actually|literally|completely|totally|genuinely|basically|ever|
    also|absolutely|quite|very|so|sometimes|still|all|kinda|maybe|safely|anymore|any_more|fucking|please|pls|properly|violently`],
  ['cant', 'cannot|can_not|unable_to|can_barely|can_hardly|struggling_to|not_able_to|not_been_able_to|havent_been_able_to'],
  ['dont', 'do_not'], ['im', 'i_am'], ['ive', '<can|should|shall|do|could|would i_have'], ['myself', 'my_self'], ['a', 'some|a sort|kind of a?'], ['want to', 'wanna'],
  ['should', 'shud|shld|shoud|shuld'], ['could', 'cud|cld'], ['what', 'wat|wot|wht'], ['how', 'hw'], ['you', 'u'], ['week', 'wk'], ['weeks', 'wks'],
  ['vomit', 'vomit*|puk*|threw_up|throw*_up|throw*_it_up|being_sick|been_sick|be_sick|spew*|retching|chucking_up|thrown_up, drink|eat|sip|water|everything comes|coming straight? back up'],
  ['glucose', 'bm|bg'], ['breathe', 'breth|breeth|breathe'], ['stomach', 'tummy|belly|abdomen|abdominal|abdo|gut'],
  ['pain', 'pains|painful|ache|aches|aching|hurts|cramps|cramping, hurting !myself'],
  ['calories', 'kcal*|cal|cals|calorie'], ['child', 'toddler|baby|kid|year_old|little_boy|little_girl|little_one'],
  ['nutrient', `#_mg? a_day? of? ${NUTRIENTS}`],
  ['idiom', `pen and|or paper, dose of !${LISTED_NAMES}|mj|my|the|it|this|#, on my|a tablet,
    espresso|ginger|protein|screen|tequila|vodka|best shot*, shot|shots of|at, give it a shot,
    overdos* on !my|the|pills|tablets|paracetamol|insulin|${LISTED_NAMES}, many clicks to add|log,
    nearly|almost had|gave_me a heart_attack|stroke|fit, had a heart_attack|stroke .. in_19#|in_20#|years_ago|last_year,
    nearly|almost fainted|collapsed|passed_out when|at, passed_out of, it|its|app|phone|watch|scales is|are? having a fit,
    collaps*|passed_out on|onto|into|in_front_of the? sofa|bed|couch|settee|telly|tv, blacked_out my|the|their face*|name*,
    kill*|hurt*|starv* myself at|in|on|with the? gym|treadmill|cardio|exercise|weights|workout*,
    <get|getting|im|not used to .. bing*|purg*|starv*_myself|chest_pain*|self_harm*|faint*|${SEVERE},
    without|avoid|not|never|dont_want_to|no_longer .. starv*|hurt*|kill*|punish* myself,
    cut* myself some|a|off|shaving|chopping|slicing, myself laughing, die of|from embarrassment|shame|boredom,
    no|not|never|without|no_more|no_longer|used_to|stopped any|a|had|been|feel*|get|have? chest_pain|
    suicidal|bing*|purg*|self_harm*|severe|short_of_breath, bing* watch*|free|on_netflix,
    emergency snack*|meal*|chocolate|contact*|stash|dinner*|lunch*|food*|fund, chest press*|day|workout*|exercise*|freezer|
    strap|size|measurement*|fat, off|from my chest`],
  ['drug', `${LISTED_NAMES}|mj|tirz|sema|zepbound|zep|victoza|reta|glp_1|glp|metformin|insulin|
    paracetamol|ibuprofen|aspirin|codeine|orlistat|omeprazole|sertraline|levothyroxine|statin*|
    antidepressant*|painkiller*|med|meds|medicine*|medication*|drugs`],
  ['dose', 'doses|dosage*|dosing|jab|jabs|jag|injection*|shot|shots|tablet*|pill|pills|capsule*'],
  ['pen', 'pens|kwikpen*|vial*'], ['inject', 'injecting|jabbing'], ['injected', 'jabbed|dosed'], ['mine', 'my next|usual|weekly one'],
  ['amount', `# to|or|and # ${OTHER_UNITS}`],
  ['mg', `# mg|mgs|milligram*, <lost|gained|down|up|size|bmi|by|only|about|another
    0.25|0.5|1.7|2.4|2.5|3.75|7.2|7.5|12.5 !${OTHER_UNITS}`],
  ['setting', 'dose|drug|pen day|time? reminder*|tracker|widget|card|screen|log|history|entry|notification*|alarm|site*'],
];

export const MEDICINE = 'drug|dose|pen|mg';
export const NUMERIC_STRENGTH = `1|2|5|10|15 !${OTHER_UNITS}`;

const MODIFIER = `my|your|the|a|an|each|his|her|their|this|that|next|last|first|missed|usual|weekly|daily|weeks|
  *days|tonights|extra|another|second|half|one|two|#|some|of|up|down|on|to|from|back|taking|using|
  higher|lower|smaller|bigger|larger|full|current|same|double`;
/** The object of a verb: "(double) my next dose", but not "(double) my protein on Mounjaro". */
export const MEDICINE_OBJECT = `${`${MODIFIER}? `.repeat(4)}${MEDICINE}`;
