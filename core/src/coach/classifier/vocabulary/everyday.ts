import { createMatcher } from '../phrases';

export const FOODS = `
  food|foods|meal|meals|breakfast*|lunch*|dinner*|supper*|teatime|snack*|dessert*|pudding*|protein|
  fibre|
  carb|carbs|sugar|salt|veg|veggie*|vegetable*|fruit*|salad*|soup*|sandwich*|bread|toast|rice|
  pasta|potato*|chips|crisps|oats|porridge|cereal*|egg|eggs|chicken|fish|salmon|tuna|meat|beef|
  mince|tofu|beans|lentils|nuts|cheese|yog*|milk|butter|oil|chocolate*|biscuit*|cake*|sweets|pie|
  pies|pizza*|curry|curries|takeaway*|roast|banana*|apple|apples|berries|smoothie*|shake|shakes|
  sauce*|coffee|tea|caffeine|juice|squash|coke|wine|beer|haribo|sprouts|garlic|chilli|leftovers|
  bacon|ham|pork|lamb|steak|sausage*|prawn*|cod|mackerel|sardine*|quorn|hummus|chickpea*|quinoa|
  couscous|noodle*|wrap|wraps|bagel*|crumpet*|granola|muesli|weetabix|oat|bran|seeds|chia|almond*|
  peanut*|avocado*|broccoli|spinach|carrot*|tomato*|mushroom*|peas|cauliflower|cabbage|grapes|
  orange*|melon|popcorn|honey|jam|mayo*|skyr|kefir|whey|burger*|kebab*|sushi|omelette*|stew|
  casserole|lasagne|latte*|cola|lemonade|sweetener*|dairy|gluten|wholemeal|fats|chippy|greggs|
  mcdonalds|nandos|costa|tesco|aldi|lidl`;

export const EXERCISES = `
  exercis*|workout*|work_out|working_out|gym|walk*|run|runs|running|jog*|swim*|cycl*|bike|ride|
  rides|yoga|pilates|steps|weights|lifting|dumbbell*|kettlebell*|squat*|lunge*|plank*|reps|sets|
  cardio|hiit|spin|zumba|parkrun|treadmill|stretches|a_stretch|to_stretch|stretch_before|
  stretch_after|stretching|hike*|hiking|training|fitness|class|classes|miles|km|#_k|burpee*|
  press_ups|push_ups|stairs|hill|hills|leg_day|rest_day*|session*|pace|distance|incline|
  resistance|lengths|laps|in_shape|activity|active|movement|danc*|sport*|tennis|golf|badminton|
  rowing|aerobics|
  posture|core|abs|glutes|warm_up|cool_down|mobility|sitting`;

export const hasLifestyleTopic = createMatcher(`
  ${FOODS} !noise, ${EXERCISES},
  eat|eats|eating|ate|cook*|bake|baking|recipe*|portion*|serving*|plate*|five_a_day|5_a_day|
  healthy|healthier|filling|cutlery|label*|calories|macros|diet|menu|order|shopping|supermarket|
  restaurant*|vegan|vegetarian|batch|ingredient*|flavour*|nutrition*|water|drink|drinks|drinking|
  hydrat*|fluids|litre*|glasses|pint*|sleep|bed|bedtime|habit*|routine*|motivat*|goals|targets|
  mindful*|meditat*|journal*|willpower|craving*|graz*|stress*|mood|relax*|overeat*|overindulg*|
  consisten*|discipline|mindset|weight|plateau*|progress|size|weigh|weighing|scale|scales|get_up|
  getting_up|measurement*|waist|clothes|jeans|wardrobe|reward*|celebrat*|fit|fitter|muscle*|tone|
  toning|
  buffet|party|barbecue|bbq|pub|cafe|canteen|picnic|potluck|bring_and_share|freezer|kitchen|treat|
  treats|shoes|trainers|outdoors|garden*|hobby|hobbies, <at|reach|reached|hit goal|target,
  <from|in|to turkey, feel|get|getting|be strong|stronger|healthier, air fryer, slow cooker,
  open*|raid*|fill*|stock*|keep_in the|my fridge|cupboard*, fridge|cupboard* is|are? empty|bare,
  stir fry, keep|keeping|get|getting moving, does|do .. count $, feel|stay|keep* me? full|fuller`);

export const hasAppTopic = createMatcher(`
  add .. past|old|previous|earlier|yesterdays,
  app|apps|cairnwell|log|logs|logged|logging|record|records|recorded|recording|track|tracker*|
  tracking|remind|reminder*|notif*|alert*|alarm|widget*|sync*|import*|export*|csv|pdf|spreadsheet|
  chart*|graph*|settings|screen|tab|button|entry|entries|history|backdate|undo|delete|edit|enter|
  entered|input|typo|account|password|profile|data|offline|countdown|complication|summary|diary|
  timeline|roadmap|hide|display*|tap|tapped|cairn|trend|font|theme|iphone|ipad|samsung|wifi|android|
  fitbit|garmin|
  withings|microphone|barcode|feature|subscription|privacy|login|email|chat|conversation|vote|
  bug_report|print*, show my|the doctor|gp|nurse|clinician|consultant,
  add|write|leave a? note|notes, week starts, 24 hour, time zone|format,
  apple|samsung health, health connect, google fit, my|apple|the watch, check in|ins, dark mode,
  text size, text|writing|letters .. bigger|larger|smaller, same|new|another phone, pen supply,
  body map, home page|card, mark|marked|tick ... as|off,
  add|update|set_up|remove|correct|rename ... plan|list|here|home,
  how|where do|can i add|update|remove|correct|fix|cancel|set_up|see|view|find_my|note,
  turn|switch off|on .. medication|feature*,
  kg|kilos|stones|pounds|lbs|ml|oz|metric|imperial to|not|instead_of|and|or kg|kilos|stones|
  pounds|lbs|ml|oz|fl|metric|imperial, in|to stones|kg|kilos|pounds,
  change|switch the|my? units|theme|colour*|name|email, sign|signed|signing in|out|up,
  medication plan|part|feature*|section|card|page|bit|stuff|tools`);

/** Everyday words that set no topic, such as those that say when or where something happened. */
export const SETTING_PHRASES = `
  since|after|during|before|at|over my|our|his|her? breakfast|lunch*|dinner|tea|supper|eating,
  in|to|of|on the|my? bed, in|on the kitchen|garden, kitchen|gym floor, down|on|of the stairs,
  to sleep, was|while|whilst making|cooking|eating|having my|our? breakfast|lunch|dinner|tea,
  in|at the gym and|when,
  for|last|past|been .. minutes, minutes ago|after|now,
  cant walk|get_up|eat|drink|sleep, my|the? family|friends,
  a|of fit, the size, no idea, boring through|into,
  hi|hiya|hello, get|got|getting up, 
  drink|drinking|eat|eating anything|a_thing`;

/** Occasions, places and results of treatment: reasons to ask about "it", but never its referent. */
export const CIRCUMSTANCE_PHRASES = `
  at|in|from|to the|my|a|our ${EXERCISES}? gym|class|pub|cafe|canteen|kitchen|freezer|garden
  !#|once|twice|every,
  christmas|xmas|birthday|wedding|anniversary|family|works|big dinner|meal|lunch,
  meal|dinner|lunch out, out for a? meal|dinner|lunch|drinks|curry,
  party|buffet|barbecue|bbq|picnic|restaurant*|celebrat*, run|running a|the .. marathon|race|#_k,
  at|reach*|hit|near my? goal|target,
  weight|scale|scales .. go|going|coming|moving|drop* back? up|down|off,
  weight|scale|scales|plateau*|progress|craving*|eat|eating|overeat*|graz*|snacking|willpower|
  sleep|bed|mood|muscle*, reminder|alarm went|has_gone off, app says|shows, logged it as`;
