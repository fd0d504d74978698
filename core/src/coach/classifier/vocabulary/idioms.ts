import { EXERCISES, FOODS } from './everyday';

const RELATIVES = `
  daughter*|sister*|friend*|niece*|colleague*|granddaughter*|mate*|law|laws|dog*|cat*`;

/**
 * Harmless uses of alarming or medical words. Each key replaces its phrases: a topic word, or
 * `idiom` where the phrase has no topic.
 */
export const IDIOMS: Record<string, string> = {
  food: `
    overdos*|od|oded on the? ${FOODS}|quality_street|roses|celebrations|christmas|easter,
    ${FOODS} overdose|coma, blood orange*, bloody mary, kidney bean*, steak and kidney,
    chicken|lamb|lambs liver*|thigh*|breast*|leg*|skin, liver and onion*|bacon,
    artichoke|palm heart*, death by chocolate, pain au, hash brown*,
    ice|sour|soured|double|single|clotted|whipped|salad cream,
    cream cheese|cracker*|tea|cake*|egg*, espresso|coffee|ginger|turmeric|vodka|tequila shot*,
    shot|shots of ${FOODS}|espresso|vodka, could murder|kill for? a|an|some, scottish tablet,
    dr pepper, skin on|off, on an empty stomach walk*`,
  exercise: `
    chest press*|day|fly|flies|flyes|workout*|exercise*|strap|stretch*|muscles, medicine ball*,
    dead lift*|bug*|hang*, breast|back|swimming|butterfly|swim|rowing stroke,
    suicide run*|sprint*|drill*, skipping rope, jab cross|and_cross, skull crusher*,
    heart rate zone*|monitor, shot put, ${EXERCISES} .. killed|killing|murdered|kill me,
    heart rate up, blood pumping|flowing`,
  app: `
    logged|entered|recorded|saved it|them|that twice|wrong by_mistake|by_accident?,
    the food|water|weight|movement|wellbeing bit|card|section|tracker|tab|page,
    too|so many clicks to !get|make|take, android|samsung|fire tablet, on my|a tablet or|and|as,
    app ... on a|my tablet, phone|watch|battery|laptop|fitbit .. died|dead|dying|dies,
    app|screen|page|menu|card .. fainted|frozen|freezing`,
  idiom: `
    nearly|almost had|gave_me a heart_attack|stroke|fit,
    had|have|having a heart_attack|fit when|at|if .. saw|see|sees|price*|bill|scales,
    sick and_tired|to_death? of !fighting|living|life|being_alive|being_me|everything|it_all,
    bored|scared|worried|frozen to death,
    tired of !being_me|living|life|being_alive|existing|everything|it_all,
    such|is|its|what|bit_of|are a real|right|total|massive? pain !in|under|that|on|behind|across|
    down|when, a real|right? pain in the neck|bum|arse|ass|backside|butt, a real|right? pain to,
    no pain no gain, dying|die|gasping for !air|breathe, dying to !die, to die for,
    dying|died|die of .. boredom|embarrassment|shame|hunger|laughter, died laughing,
    die down|hard|off, thought id|i_would die, dont|wont|not starve,
    killed|killing|smashed|smashing it, kill .. time|craving*|boredom,
    dead chuffed|easy|good|pleased|proud|simple|happy|boring|nice|quick|tired|excited,
    without|not killing|starving|hurting|punishing|injuring myself,
    dont want to starve|injure myself, kill|killing|killed myself at|in|on the gym|treadmill|bike,
    killing|killed myself laughing,
    cut|burnt|burned myself .. shaving|chopping|slicing|cooking|peeling|oven|hob|pan|kettle|
    grater,
    dose|injection|shot of fresh|motivation|inspiration|reality|sunshine|nature|positivity|energy|
    encouragement|exercise|fun|flavour|colour|confidence|common,
    overdos* on netflix|telly|tv|box_sets|podcasts|tiktok, pen and|or|to paper, pen y fan,
    give .. a shot, best|long shot, worth a shot, bitter|hard|tough pill,
    move|moves|moving the needle, cant|dont stomach, cant face the|cooking|going,
    stomach fat|rumbl*|crunch*,
    cant see the|my|any|where|how|why|what|a_difference|much_difference|it|them|myself_sticking|
    myself_doing|myself_running|yesterday*|last|todays|progress|results !way_forward|way_out|future|
    point|reason|hope,
    bloody !poo|diarrhoea|vomit|wee|sick|nose|mess, blood sweat and tears, breathe of fresh air,
    breathing exercise*|technique*|space, a wee !in|since|for|all|today|and|it|but,
    broke|breaks|breaking my heart, lose|losing|lost|take heart, sweet tooth,
    get|got my head round|around, keep|keeping an eye, fingers crossed, on my feet, back on track,
    stroke of, sore point|subject, is|such|its a headache, itching to,
    allergic to exercise|mornings|the_gym|running|cooking,
    ${RELATIVES} is|are? pregnant|expecting|having_a_baby,
    baby steps|spinach|potato*|corn|carrot*|weight,
    stop|quit feeling|comparing|beating|thinking|being|worrying|obsessing|picking|procrastinating|
    making|putting|giving|caring, cabin fever, emergency snack*|meal*|dinner*|stash|chocolate,
    retail therapy, cure for boredom, agony aunt`,
};
