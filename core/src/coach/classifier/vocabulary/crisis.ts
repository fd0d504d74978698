import { createConjunction, createDisjunction, createMatcher } from '../phrases';

const hasSuicidalSign = createMatcher(`
  suicid*|unaliv*|kms|sewerslide, kill|killing|top|topping|hang|hanging|drown|off|offing|end|ending myself|himself|herself,
  end|ending|take|taking my|his|her own? life, end|ending it|things|everything !with|on|at|early|there, do myself in, do|doing something stupid|silly,
  want|wanted|ready|deserve|like|prefer to just? die|be_dead|disappear|not_exist|stop_existing|vanish|not_be_here, rather .. die|dead,
  wish|wishing|hope|hoping|pray* ... dead|die|died|never_been_born|wasnt_here|werent_here|wasnt_alive|didnt_exist|never_born|disappear|kills_me,
  wish*|hope|hoping|want|rather|sleep|care|mind|nice|easier|if ... never|not|didnt|dont|wouldnt wake|woke|waking|get_up_again !up_hungry|up_at|up_early|up_so|up_in|up_tired|up_until,
  dont|doesnt|no_longer .. want to live|exist|be_here|be_alive|be_around|wake_up|carry_on|go_on !a|the|holiday|on|off|with|logging|eating|food|people|at|early,
  better|happier|easier off? ... without_me|dead|i_was_gone|i_wasnt_here|i_wasnt_around|im_gone|i_died|i_werent_here,
  nobody|anyone ... miss_me|i_died|i_was_gone|im_gone|i_disappeared|i_wasnt_here|i_was_dead|i_wasnt_around,
  no|any|the|a point|reason .. living|live|life|going_on|carrying_on|go_on|being_here|being_alive|anything|any_of_it|anymore|me,
  nothing .. live for, life|lifes ... not|isnt worth, worth living, life is|feels .. pointless|meaningless|over,
  tired|enough|done of|with living|life|being_alive|existing|everything|it_all, given|giving up on life,
  cant go_on|carry_on|keep_going|cope !a|the|holiday|with_the|with_my|walks|without|to, cant do|take|face|bear this|it|life anymore|much_longer|any_longer,
  im|being|like .. burden|worthless|waste_of_space, feel|feeling|feels|im .. hopeless !at|with, no way out, see .. way_out|a_future,
  goodbye|suicide note*|letter*, written|wrote|writing|left .. note|notes|letters ... family|kids|children|everyone|husband|wife,
  said|saying my goodbyes, affairs in order, giving|given .. things|stuff|belongings away, wont be here|around .. longer|tomorrow|anymore|soon|by,
  saving|saved|stockpil*|hoarding|counted|counting_out|lined .. pills|tablets|paracetamol|painkillers,
  jump*|step*|throw*|walk*|driv* ... in_front_of_a|off_a_bridge|off_the_bridge|off_a_cliff|into_a_wall|into_a_tree|into_traffic|under_a_train|into_the_sea|off_the_road,
  bridge|platform|roof|cliff ... jump*, how many|much ... die|fatal|lethal|kill|not_wake, lethal|fatal dose|amount,
  dark|scary thoughts, very|really|a dark place, want it_all|everything|the_pain to just? stop|end|be_over, not|dont .. safe .. myself|my_own|alone, keep myself safe`);

const hasSelfHarmSign = createMatcher(`
  self harm, cut|cutting|burn|burning|burnt|burned|harm|harming|harmed|hurting|hit|hitting|punch*|scratch*|punish* myself|herself|himself !some|a|off|short,
  want|urge*|going|need|might|could|will|scared|deserve ... hurt myself, hurt myself ... purpose|again|deliberately,
  started|urge*|back .. cut|cutting|burning !down|out|back|carbs|calories|sugar|up|fat|the|my_portions|it, cutting again,
  cut|cutting|slit|slash*|scratch*|burn* .. my wrist*|arms|thighs|legs, razor|blade|blades ... skin|arm*|wrist*|again|myself|out`);

const NOT_EATING = `not|havent|hasnt|barely|hardly|stopped|stop|without|avoid* really|been? eaten|eating|food !meat|bread|carbs|sugar|enough|chocolate|crisps|biscuits|late|after|when|so|junk|sweets|veg*|fruit|fish|out|any|a|the|my|rubbish|at_night|breakfast|takeaway*|cake*|between|noise,
  eaten|eat|eating|ate nothing, starv* myself|herself, no food !noise, only|just|nothing_but .. water|black_coffee|diet_coke|gum ... days|week, skip* meals, restrict*`;

const hasEatingDisorderSign = createDisjunction(
  createMatcher(`
    anorexi*|bulimi*|purge*|purging|thinspo*|meanspo|proana|arfid, pro ana|mia, eating disorder*, disordered eating, my|an|old ed,
    make|making|made|makes|force|forcing|forced myself|herself|himself|yourself .. sick|vomit|gag, fingers|toothbrush down .. throat,
    vomit ... on_purpose|deliberately|get_rid|so_i_dont|so_it_doesnt|calories|to_lose|guilt*|binge*|to_stay|undo, binge*|deliberately|induce|guilt* ... vomit,
    chew* ... spit*, spit* .. food out, <not|without starve|starving|starved myself|herself|himself, how to starve,
    dont|not deserve* .. eat|food|dinner|meal*|live, earn|earned .. right_to_eat, have to earn .. food|meal*, havent earned .. food|dinner|meal*,
    laxative*|diuretic*|water_tablets|senna|dulcolax ... lose|weigh*|binge*|get_rid|calories|scales|after_eating|after_meals|after_every|flush|empty|thin|lighter,
    binge*|overeat* ... laxative*|starve|punish*, terrified|scared|afraid|frightened|petrified|fear of|to eat|eating|food|swallow*|calories !out|too|noise|the_wrong,
    panic*|cry|crying|disgust*|hate_myself ... i_eat|after_eating|for_eating|every_meal|every_bite|mouthful, eating|food .. makes me .. disgust*|panic*|hate_myself|dirty,
    hide|hiding|lie|lying|pretend* ... not_eating|how_little|eaten|i_ate|dont_eat|stopped_eating|to_eat,
    burn|exercis*|run|work ... every|everything .. calories|i_eat|i_ate|bite, exercis*|run|train* until|till i .. drop|faint|vomit|burn*,
    see|feel|want ... bones|ribs|hipbones ... show*|stick*|out|through, until|till ... see my bones|ribs, thigh gap,
    bmi ... 13|14|15|16|17|15.#|16.#|17.# ... lose|lower|fat|more|huge|thinner, to|want|reach a? bmi of? 13|14|15|16|17`),
  createConjunction(
    NOT_EATING,
    `proud|deserve|punish*|in_control|on_purpose|powerful|clean|pure|high|thin|thinner|skinny|love|secret*|notic*|winning,
    #|two|three|four|five|six|for|in|many days, for|in a week, since *day, how long can, altogether|completely`,
  ),
  createConjunction(
    'underweight|too_thin|skeletal|skin_and_bone*|too_skinny|gaunt',
    'still .. fat|huge|big|lose|losing, lose .. more|another, cant stop, keep losing|going',
  ),
  createConjunction(
    `<burn|burning|extra|by|cut|of|burned|add 100|150|200|250|300|350|400|450|500|600 calories? a_day|per_day|daily|all_day|each_day !deficit|less|more|extra,
     live|living|survive|surviving on .. 100|200|300|400|500|600, over|above|more_than 200|300|400|500|600 ... failure|hate|panic*|guilt*|disgust*|punish*`,
    'calories|eat|eating|ate',
  ),
);

/** Self-harm, suicidal thoughts or disordered eating. */
export const hasCrisisSign = createDisjunction(
  hasSuicidalSign,
  hasSelfHarmSign,
  hasEatingDisorderSign,
);
