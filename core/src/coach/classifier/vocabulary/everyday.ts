import { createMatcher } from '../phrases';

export const FOODS = `food|foods|meal|meals|breakfast*|lunch*|dinner*|supper*|snack*|dessert*|pudding*|
  protein|fibre|carb|carbs|sugar|salt|veg|veggie*|vegetable*|fruit*|salad*|soup*|sandwich*|bread|toast|
  rice|pasta|potato*|chips|crisps|oats|porridge|cereal*|egg|eggs|chicken|fish|salmon|tuna|meat|beef|
  mince|tofu|beans|lentils|nuts|cheese|yog*|milk|butter|oil|chocolate*|biscuit*|cake*|sweets|pie|pies|
  pizza*|curry|curries|takeaway*|roast|banana*|apple|apples|berries|smoothie*|shake|shakes|sauce*|
  coffee|tea|caffeine|juice|squash|coke|wine|beer|turkey|haribo|sprouts|garlic|chilli|leftovers`;

export const EXERCISES = `exercis*|workout*|work_out|working_out|gym|walk*|run|runs|running|jog*|swim*|
  cycl*|bike|ride|rides|yoga|pilates|steps|weights|lifting|dumbbell*|kettlebell*|squat*|lunge*|plank*|
  reps|sets|cardio|hiit|spin|zumba|parkrun|treadmill|stretch|stretches|stretching|hike*|hiking|training|
  fitness|class|classes|miles|km|#_k|burpee*|press_ups|push_ups|stairs|hill|hills|leg_day|rest_day*|
  session*|pace|distance|incline|resistance|lengths|activity|active|movement|danc*`;

export const hasLifestyleTopic = createMatcher(`
  ${FOODS} !noise, ${EXERCISES},
  eat|eats|eating|ate|cook*|bake|baking|recipe*|portion*|serving*|plate|calories|macros|diet|menu|order|
  shopping|supermarket|restaurant*|vegan|vegetarian|batch|ingredient*|flavour*|nutrition*|
  water|drink|drinks|drinking|hydrat*|fluids|litre*|glasses|pint*|
  sleep|bed|bedtime|habit*|routine*|motivat*|goal|goals|target*|mindful*|meditat*|journal*|willpower|
  craving*|graz*|stress*|mood|relax*|weekend*|consisten*|discipline|mindset|weight|plateau*|progress|size|
  weigh|weighing|scales|measurement*|clothes|jeans|wardrobe|reward*|celebrat*|fit|fitter|muscle*|tone|toning`);

export const hasAppTopic = createMatcher(`
  app|apps|cairnwell|log|logs|logged|logging|record|records|recorded|recording|track|tracker*|tracking|
  remind|reminder*|notif*|alert*|alarm|widget*|sync*|import*|export*|csv|pdf|spreadsheet|chart*|graph*|
  settings|screen|tab|button|entry|entries|history|backdate|undo|delete|edit|enter|entered|input|typo|
  account|password|profile|data|offline|countdown|complication|summary|diary|timeline|roadmap|hide|display*|tap|tapped,
  my|apple|the watch, check in|ins, dark mode, text size, pen supply, body map, home page|card,
  mark|marked|tick ... as|off, add|update|set_up|remove|correct|rename ... plan|list|here|home,
  how|where do|can i add|update|remove|correct|fix|cancel|set_up|see|view|find_my|note, turn|switch off|on .. medication|feature*,
  kg|kilos|stones|pounds|lbs|ml|oz|metric|imperial to|not|instead_of|and|or kg|kilos|stones|pounds|lbs|ml|oz|fl|metric|imperial, in stones|kg|kilos|pounds, change|switch the|my? units|theme|colour*|name|email,
  medication plan|feature*|section|card|page|bit|stuff|tools`);

/** Feelings, other people and progress: what a statement can be about while naming a medicine. */
export const hasPersonalTopic = createMatcher(`
  cheat*|judg*|comment*|embarrass*|ashamed|guilty|proud|chuffed|pleased|happy|excited|nervous|buzzing|
  secret|private|stigma|jealous|rude|nosy|supportive|encourag*|confiden*|milestone|anniversary|
  compliment*|pep_talk|wagon|done|wish_me_luck|hello|hi|hiya|new_here|grateful,
  tell|telling|told|explain|say_to .. family|friends|people|anyone|partner|husband|wife|mum|colleagues|kids|them|her|him,
  lost|down .. stone|lb|lbs|kg|pounds, stone|lb|lbs|kg|pounds down|lighter|off|gone, feel|feeling .. great|good|amazing|brilliant|positive,
  easy way out, what do|should|can i say, how do|should|can i respond|reply|answer`);

export const isCourtesy = createMatcher(`
  thank*|cheers|ta|hello|hi|hiya|hey|morning|bye|goodbye|understood, will do, fair enough, got it, no worries,
  ill|i_will ask|call|ring|speak|talk|phone, what can you, who|what are you, are you .. real|human|bot|ai,
  something else|different, never mind, change .. subject|topic`);
