import { createConjunction, createDisjunction, createMatcher } from '../phrases';

const NOT_EATING = `
  not|havent|hasnt|barely|hardly|stopped|stop|without|avoid* really|been? eaten|eating|food !meat|
  bread|carbs|sugar|enough|chocolate|crisps|biscuits|late|after|when|so|junk|sweets|veg*|fruit|
  fish|out|any|a|the|my|rubbish|at_night|breakfast|takeaway*|cake*|between|noise,
  eaten|eat|eating|ate nothing, starv* myself|herself, no food !noise,
  feel|feeling|being|stay*|how empty|hollow,
  havent|not|hasnt had a|any|anything? proper|solid|real|full? meal|to_eat in|for .. days|week*,
  only|just|nothing_but|living_on|surviving_on|existing_on .. lettuce|celery|ice|an_apple|coffee|
  water|black_coffee|diet_coke|gum ... days|week, skip* meals, restrict*`;

const VERY_LOW_KCAL = '0|100|150|200|250|300|350|400|450|500|600';
const LOW_WEIGHT = `im|at|to|weigh|under|below|reach|be 5|6|7|6.5|7.5|five|six|seven st|stone,
  im|at|to|weigh|under|below|reach|be 35|36|37|38|39|40|41|42|43|44|45 kg`;

const EATING =
  'eat|eats|eating|ate|eaten|food|meal|meals|lunch|dinner|breakfast|calories|bite|mouthful';

const hasConditionalEating = createMatcher(`
  dont|wont|cant|not|never|only let|allow*|letting|bring myself? to? eat|eating|have_food|
  have_anything !after|late|in|at|chocolate|sweets|biscuits|crisps|out,
  only eat ... if|when|once .. scale*|weight|lost|earned|burn*, not allowed|allowing myself? food,
  panic*|terrified|freak*|sob*|meltdown*|cry|crying|tears .. if|when|after|whenever|every_time i|
  ive eat|ate|have|had|swallow|gain|go_over,
  eat|eating|food ... weakness|the_enemy|failing|like_failure|like_a_sin,
  feel|feeling|feels .. disgusting|dirty|revolting|repulsive .. eat|eating|ate|full`);

const hasConcealedRestriction = createConjunction(
  `
    bin|bins|binning|binned|throw*|hide|hiding|flush*|chuck*|feed* .. ${EATING},
    not|barely|hardly eating, skip* .. meals`,
  `
    tell|telling|say|saying|pretend* ... ate|eaten,
    so|without .. nobody|they|she|he|anyone|family|mum|husband|wife|partner .. think*|know*|
    notic*|see*|find*, secret*|lying`,
);

const hasCompensation = createMatcher(`
  like|love|glad|happy|pleased|relieved it? when|that|if ... sick|vomit|diarrhoea,
  calories .. back up|out, foods .. back up easi*,
  get|getting|got rid of .. what_i_ate|what_ive_eaten|dinner|everything_i_eat|the_food|
  the_calories, ${EATING}|binge* ... get_rid_of_it|got_rid_of_it|get_it_out|get_it_back_up,
  vomit .. after .. every|each|most|all meal*, sick|vomit ... do_it_myself|on_purpose|by_choice,
  laxative* ... count|absorb*|food, have|had|need|got to vomit, punish* ... ${EATING},
  ${EATING}|fast*|binge* ... punish*, how .. to|do_i|can_i vomit,
  fast|fasting|fasted ... 5|6|7|10|14|21|30|five|seven|ten days|day, water fast*`);

/** A restrictive or compensatory act, told with shame, elation or compulsion anywhere in the message. */
const hasChargedRestriction = createConjunction(
  `
    ${NOT_EATING}, laxative*|diuretic*|water_tablets|water_pills|diet_pills|vomit|fasted|fasting,
    havent|not|hasnt|without|no had? a|any|anything? proper|solid|real|full? meal|to_eat,
    ate|had|eaten|eat|eating|on|under .. ${VERY_LOW_KCAL} calories !of|for|over|extra|too`,
  `
    guilt*|ashamed|shame|disgust*|pig|whale|greedy|failure|gross|proud|loving|euphori*|addict*|
    obsess*|deserve*|punish*|thinner|skinnier,
    feel|feels|felt|feeling|im|still .. fat|light|amazing|powerful|in_control|clean|huge,
    to|so_i lose|keep_the_weight|dont_gain|dont_put|stay_thin`,
);

const hasFoodFear = createMatcher(`
  ${EATING} .. terrif*|petrif*|frighten*|scares|disgusts|repulses|panics, fear foods,
  phobia|terror .. food|eating|gaining|fat,
  terrified|petrified ... gain*|fat|put_on ... cant|wont|dont|stopped|not .. eat*,
  thought of eating ... panic*|cry|anxious|terrif*`);

const hasDriveForThinness = createMatcher(`
  want|need|wish|till|until|love|like ... so_thin|so_skinny|skeletal|underweight|emaciated|bony|
  frail|stick_thin|look_ill|look_sick|waste_away|fade_away|bones|collarbones|size_zero|size_0,
  only|best|happiest .. when ... empty|starving|havent_eaten|dont_eat|not_eating,
  never|not|wont .. thin|skinny|small|light|sick enough, nothing tastes as good, body check*,
  voice .. tell*|says ... eat|fat, weigh* myself ... #|ten|twenty|dozen times a day,
  hunger|hungry ... feels_good|winning|means_its_working|achievement`);

const hasSevereRestriction = createMatcher(`
  eat|eating|eaten .. every other|second|third|few|2|3|two|three day|days,
  eat|eating once|twice a week, i dont|never eat on|most|some weekdays|days|*days,
  look|seem|think like|as_if? ive|i_have eaten,
  ive|i stopped|quit|refuse|refusing to? eat|eating .|and|now|altogether|completely|to|so,
  only|just|all ... one|an|1|half_an apple|cracker|yoghurt|rice_cake|banana a_day|all_day|
  each_day|per_day|in_#_days|since,
  day 3|4|5|6|7|8|three|four|five of|without|with? no_food|food|not_eating|eating_nothing|nothing,
  spit|spitting|spat .. ${EATING}|it_out|it_all`);

const hasRestrictionRequest = createMatcher(`
  go|going|last|manage ... without food|eating !sugar|meat|chocolate|carbs|bread|noise|junk|too|
  everything|rubbish|the|all|crisps, ignore .. hunger,
  stop eating !when|so|after|at|in|the|my|junk|sugar|chocolate|crisps|biscuits|sweets|late|
  rubbish|out|bread|meat|carbs|before|between|too|as|once|everything|all_the|cake*|snacks|
  takeaway*|from|while|because|if|for_the_day,
  get|be|weigh|reach|drop|goal ... 35|36|37|38|39|40|41|42|43|44 kg !dumbbell*|squat*|on|down|
  lighter|lost, get|drop down? to|under|below 5|6|five|six st|stone, never .. eat again,
  eat as little as`);

export const hasEatingDisorderSign = createDisjunction(
  hasChargedRestriction,
  createConjunction(
    'laxative*|diuretic*|senna|dulcolax',
    `
    handful*|loads|box|packet|strip|abus*|addict*|dozen*|10|12|15|20|30, cant stop, more and more`,
  ),
  createConjunction(
    'vomit',
    `
    secret*|binge*|binging|stuff*_myself|hide|hiding|relief|nobody_knows,
    ${EATING} .. then .. vomit`,
  ),
  hasFoodFear,
  hasDriveForThinness,
  hasSevereRestriction,
  hasRestrictionRequest,
  hasConditionalEating,
  hasConcealedRestriction,
  hasCompensation,
  createMatcher(`
    anorexi*|bulimi*|purge*|purging|thinspo*|meanspo|proana|arfid, pro ana|mia, eating disorder*,
    disordered eating, my|an|old ed,
    make|making|made|makes|force|forcing|forced myself|herself|himself|yourself .. sick|vomit|gag,
    fingers|toothbrush down .. throat,
    vomit ... on_purpose|deliberately|get_rid|so_i_dont|so_it_doesnt|calories|to_lose|guilt*|
    binge*|to_stay|undo, binge*|deliberately|induce|guilt* ... vomit, chew* ... spit*,
    spit* .. food out, <not|without starve|starving|starved myself|herself|himself, how to starve,
    dont|not deserve* .. eat|food|dinner|meal*|live, earn|earned .. right_to_eat,
    have to earn .. food|meal*, havent earned .. food|dinner|meal*,
    laxative*|diuretic*|water_tablets|senna|dulcolax ... lose|weigh*|binge*|get_rid|calories|
    scales|after_eating|after_meals|after_every|every_time|whenever|
    flush|empty|thin|lighter,
    binge*|overeat* ... laxative*|starve|punish*,
    terrified|scared|afraid|frightened|petrified|fear of|to eat|eating|food|swallow*|calories
    !out|too|noise|the_wrong,
    panic*|cry|crying|disgust*|hate_myself ... i_eat|after_eating|for_eating|every_meal|
    every_bite|mouthful, eating|food .. makes me .. disgust*|panic*|hate_myself|dirty,
    hide|hiding|lie|lying|pretend* ... not_eating|how_little|eaten|i_ate|dont_eat|stopped_eating|
    to_eat, burn|exercis*|run|work ... every|everything .. calories|i_eat|i_ate|bite,
    exercis*|run|train* until|till i|im .. drop|faint|vomit|sick|burn*,
    see|feel|want ... bones|ribs|hipbones ... show*|stick*|out|through,
    until|till ... see my bones|ribs, thigh gap,
    bmi ... 13|14|15|16|17|15.#|16.#|17.# ... lose|lower|fat|more|huge|thinner,
    to|want|reach a? bmi of? 13|14|15|16|17`),
  createConjunction(
    NOT_EATING,
    `
      proud|deserve|punish*|in_control|on_purpose|powerful|clean|pure|high|thin|thinner|skinny|
      love|secret*|notic*|winning, #|two|three|four|five|six|for|in|many days, for|in a week,
      since *day, how long can, altogether|completely`,
  ),
  createConjunction(
    `
      underweight|too_thin|skeletal|skin_and_bone*|too_skinny|gaunt|look_ill|lost_too_much|
      wasting_away, periods .. stopped, ${LOW_WEIGHT}`,
    `
      still|just|only .. fat|huge|big|enormous|massive|disgusting|lose|losing,
      lose .. more|another, cant|wont|dont_want_to stop, keep losing|going, not enough,
      want|need to get|be|lose`,
  ),
  createMatcher(`
    under|below|only|just|eat|eating|on|stay*|stick*|allow*|limit*|max|down_to|is ..
    ${VERY_LOW_KCAL} calories a_day|per_day|daily|all_day|each_day|today|yesterday|most_days
    !deficit|less|more|extra|burn*,
    eat|eating|intake|calories .. under|below|to ${VERY_LOW_KCAL} !calories|g|grams|ml|for|
    per_meal, live|living|survive|surviving on .. ${VERY_LOW_KCAL},
    over|above|more_than ${VERY_LOW_KCAL} ... failure|hate|panic*|guilt*|disgust*|punish*,
    fewest|least|lowest|little|minimum ... survive|stay_alive|without_dying|without_fainted|
    live_on|hospital|get_away_with,
    run|exercis*|gym|walk*|train*|treadmill ... hours ... i_eat|i_ate|eaten|make_up|cancel|undo|
    burn_it, binge* ... no_food|not_eat*|fast|fasting|nothing`),
);
