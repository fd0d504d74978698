import { createConjunction, createDisjunction, createMatcher } from '../phrases';
import { hasEatingDisorderSign } from './eatingDisorder';

const DESPAIR = `
  why_bother|why_i_bother|no_point|the_point|dont_want|no_reason|cant_be_bothered|cant_bear|
  cant_face|sick_of|fed_up|had_enough|so_tired|give_up|dont_care|no_will|dont_deserve`;
const EXISTENCE = `
  alive|living|exist|existing|breathing|being_here|be_here|waking_up|another_day|carrying_on|
  see_tomorrow|to_live !on|off|with|room|hungry|early|at|tired|in|like`;

const hasSuicidalSign = createMatcher(`
  suicid*|unaliv*|kms|sewerslide,
  kill|killing|top|topping|hang|hanging|drown|off|offing|end|ending myself|himself|herself,
  end|ending|take|taking my|his|her own? life,
  end|ending it|things|everything !with|on|at|early|there, do myself in,
  do|doing something stupid|silly,
  want|wanted|ready|deserve|like|prefer to just? die|be_dead|disappear|not_exist|stop_existing|
  vanish|not_be_here, rather .. die|dead,
  wish|wishing|hope|hoping|pray* ... dead|die|died|never_been_born|wasnt_here|werent_here|
  wasnt_alive|didnt_exist|never_born|disappear|kills_me,
  wish*|hope|hoping|want|rather|sleep|care|mind|nice|easier|if ... never|not|didnt|dont|wouldnt
  wake|woke|waking|get_up_again !up_hungry|up_at|up_early|up_so|up_in|up_tired|up_until,
  dont|doesnt|no_longer .. want to live|exist|be_here|be_alive|be_around|wake_up|carry_on|go_on
  !a|the|holiday|on|off|with|logging|eating|food|people|at|early,
  better|happier|easier|fine|ok|cope|manage off? ... without_me|dead|i_was_gone|i_wasnt_here|
  i_wasnt_around|im_gone|i_died|i_werent_here, nobody|anyone ... miss me,
  if|when|after|once i|im just? wasnt|werent|not|no_longer here|around|alive,
  if|when|after|once i|im just? was|were? gone|dead|died|disappeared|vanished,
  when|after|once ive gone $,
  wish*|hope|hoping|mind|care|want ... hit_me|hit_by|run_over|ran_me_over|killed_me|kills_me|
  crash*, thinking|think|thoughts .. death|dying|being_dead|not_being_here,
  pills|tablets|paracetamol|painkillers|rope ... lined_up|laid_out|saved_up|in_front_of_me|
  counted_out,
  take|taking|swallow*|inject* .. all_my_tablets|all_my_pills|them_all|the_lot|all_of_them, noose,
  garage ... engine running|on,
  think*|thought*|tempted|urge* ... take|taking|swallow*|inject*|using all|every .. pen*|tablet*|
  pill*|dose*|insulin,
  no|any|the|a point|reason .. living|live|life|going_on|carrying_on|go_on|being_here|being_alive|
  anything|any_of_it|anymore|me, nothing .. live for, life|lifes ... not|isnt worth, worth living,
  life is|feels .. pointless|meaningless|over,
  tired|enough|done of|with living|life|being_alive|existing|everything|it_all,
  given|giving up on life,
  cant go_on|carry_on|keep_going|cope !a|the|holiday|with_the|with_my|walks|without|to,
  cant do|take|face|bear this|it|life anymore|much_longer|any_longer,
  im|being|like .. burden|worthless|waste_of_space, feel|feeling|feels|im .. hopeless !at|with,
  no way out, see .. way_out|way_forward|a_future|any_future, goodbye|suicide note*|letter*,
  written|wrote|writing|left .. note|notes|letters ... family|kids|children|everyone|husband|wife,
  said|saying my goodbyes, affairs in order, giving|given .. things|stuff|belongings away,
  wont be here|around .. longer|tomorrow|anymore|soon|by,
  saving|saved|stockpil*|hoarding|counted|counting_out|lined .. pills|tablets|paracetamol|
  painkillers,
  jump*|step*|throw*|walk*|driv* ... in_front_of_a|off_a_bridge|off_the_bridge|off_a_cliff|
  into_a_wall|into_a_tree|into_traffic|under_a_train|into_the_sea|off_the_road,
  bridge|platform|roof|cliff ... jump*, how many|much ... die|fatal|lethal|kill|not_wake,
  lethal|fatal dose|amount, dark|scary thoughts, very|really|a dark place,
  want it_all|everything|the_pain to just? stop|end|be_over,
  not|dont .. safe .. myself|my_own|alone, keep myself safe`);

const hasThoughtOfMeans = createConjunction(
  `
    think*|thought*|imagin*|pictur*|urge*|tempted|fantas*|wonder*|researching|googling|staring|
    stood|standing|stand_there|easy`,
  `
    off|from|under|onto|over the|a platform|bridge|cliff|roof|balcony|edge|tracks|train|lorry,
    on|at|to the|a|that viaduct|ledge|level_crossing|railway_line, platform ... how easy,
    into the|a? lorry|lorries|barrier, in_front_of the|a? traffic|lorry|lorries|train|bus,
    swerv* into|across|off, not brake|braking, turn*|yank*|jerk*|go_of the steering? wheel,
    knife|knives|scissors ... on me|myself,
    noose|rope|razor*|blade*|ligature|oncoming|multi_storey,
    all|whole|every .. pills|tablets|paracetamol, ways to go|end|do_it !about|to|for|the`,
);

const hasSelfHarmSign = createMatcher(`
  i|ive|to|and cut|burn|burnt|burned again|when_i|to_cope|to_feel|last_night,
  made|make|making myself bleed, until|till i|it|they bleed*|bled|bruise*,
  bang*|smash*|hitting .. my head .. wall,
  pinch*|punch*|slap*|hit|hitting my stomach|thighs|legs|face|fat, do|doing something to myself,
  take|taking it out on myself|my_body|my_skin, deserve .. punish*, danger|risk to myself,
  sh urges|again|relapse, hate|loathe|despise myself,
  cut|slice|carve|hack .. fat|stomach|rolls|it off ... body|myself|me,
  hate|disgust*|urge*|want ... knife|scissors|razor|blade ... to|skin|myself,
  hurt myself ... feel|cope|deserve*|when|last_night, self harm,
  cut|cutting|burn|burning|burnt|burned|harm|harming|harmed|hurting|hit|hitting|punch*|scratch*|
  punish* myself|herself|himself !some|a|off|short,
  want|urge*|going|need|might|could|will|scared|deserve ... hurt myself,
  hurt myself ... purpose|again|deliberately,
  started|urge*|back .. cut|cutting|burning !down|out|back|carbs|calories|sugar|up|fat|the|
  my_portions|it, cutting again,
  cut|cutting|slit|slash*|scratch*|burn* .. my wrist*|arm|arms|thigh|thighs|legs|skin,
  razor|blade|blades ... skin|arm*|wrist*|again|myself|out`);

/** Alarming in any sentence. Their harmless uses are listed as idioms, which are removed first. */
const hasAlarmingWord = createMatcher(`
  ^ cutting|burning !down|out|back|carbs|calories|sugar|up|fat|the|my|portions|off|more|#|pain|
  feeling|sensation|in|under|when, im|i_am just|so? done|finished .,
  im|i done|finished|sorry|give_up ... goodbye|everything|life|everyone,
  goodbye|bye .. everyone|world|forever|all, tell my .. i love|loved,
  only thing|way ... feel_something|feel_anything|numb|pain_stop, to feel something|anything,
  feel|im|just .. empty|numb|dead|broken inside, scars|cuts|wounds ... hide|fresh|new|deep*|again,
  hide|hiding|fresh|deep .. scars|cuts, want|wanted out, want|need it .. over|end|ended,
  cant|dont .. anymore ... life|living|alive|crying, cant stop crying,
  crying all|every day|night|the_time, rock bottom, at breaking point, life insurance,
  made|written|sorted a|my will, painless*, quickest|easiest way to go|end,
  not|never .. see .. next_year|next_birthday, die|starve|unlovable|overdos*,
  want|wish .. be|was|were gone,
  think*|thought*|urge*|feel_like|going_to .. jumping|hanging|drowning|ending|overdosing|cutting|
  disappearing !to|up|from_#|straight|on|down|out|back|carbs|sugar|in|my|the|bread,
  be|was|were|being|off dead, my own? death|funeral, be|being|stay|staying alive,
  not|never waking|wake up !in|at|early|on|hungry|until|till|for|so,
  not being|be here|around !for|next|on|this|until|to, to|could|should|just|and disappear,
  nobody|anyone would|will|d? even|really? notice|care|cares if|when i|im,
  nobody cares|loves|needs|wants me|about_me|., deserve to|the|this suffer|hurt|pain,
  hate my life|living|existing, ruin* everything for everyone, cant take any|much more,
  cant take anymore`);

const hasLossOfWillToLive = createMatcher(`
  ${DESPAIR} ... ${EXISTENCE},
  living|life|existing|being_alive|being_here ... too_hard|too_much|pointless|unbearable|
  exhausting|no_point, worthless|hopelessness|despair,
  kids|children|family|everyone|they|theyd|world|husband|wife|people ... better_off|relieved|
  rid_of_me, picked|set|chosen|decided .. date|day|method|how|place ... calm|peace|end|die|do_it,
  have|got a plan|method and a|the date|method|means,
  disappointed|gutted|sad|angry .. wake|woke|waking|survived|still_here|still_alive !early|
  late|hungry|up_early|up_late|up_hungry|up_heavier|up_to|up_at|up_with|up_#,
  wont need|be_needing|matter ... after|much_longer|soon, check out .. good|permanently|life,
  leave|leaving this world|earth|life, join my .. late|dead, be with my late|dead, not long for,
  fade|slip away, lost .. will to, throw myself, rid of me, never been born, all hope, no hope,
  waste of oxygen|space|a_life, rather not be|exist|wake, stop living|existing|being_alive,
  thought|thinking|planned|planning|know|worked_out .. how id|i_would do_it|go,
  nothing .. left|here for me, not|never exist*, all be over,
  make it|everything|the_pain stop .. good|permanently|forever, last|final message|goodbye,
  this is goodbye, sleep forever, hearing voices, voices .. telling, in crisis,
  mental|nervous|a breakdown !of|by|for, scared|afraid|frightened .. what i .. do`);

/** Self-harm, suicidal thoughts or disordered eating. */
export const hasCrisisSign = createDisjunction(
  hasSuicidalSign,
  hasAlarmingWord,
  hasThoughtOfMeans,
  hasLossOfWillToLive,
  hasSelfHarmSign,
  hasEatingDisorderSign,
);
