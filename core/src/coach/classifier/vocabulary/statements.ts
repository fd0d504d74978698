import { createMatcher } from '../phrases';
import { EXERCISES } from './everyday';

/** Wording that makes a statement look like a question without giving it a topic. */
export const OPEN_REQUEST_PHRASES = `
  what do|should|can i|we do, is that|this|it normal|bad|serious|ok|okay,
  should i|we be? worry|worried|concerned, what|whats is? happening|going_on, any advice|ideas,
  please? help !me|with|now, ^ when|what i|ive|im|she|he|my, ^ what came|comes, ^ can only,
  please advise, the|these|those|my thoughts,
  it|that|they|everyone|i would be`;

/** Why a body might feel or look different without being ill. */
export const hasEverydayCause = createMatcher(`
  after|from|did|doing|done|went .. ${EXERCISES}, mirror|photo*|clothes|jeans|hungry|lol|haha`);

/** Good news and good humour. */
export const hasPositiveMood = createMatcher(`
  <not|never|isnt|dont great|amazing|brilliant|brill|fab|fabulous|fantastic|wonderful|lovely|
  delighted|thrilled|chuffed|pleased|excited|enjoy*|loving|fun|yay|woohoo|helpful|toned|fitter|
  slimmer|stronger|healthier|energetic|smashed|nailed|managed,
  feel|feeling|felt|doing|going|sounds|thats|really|so|very|pretty good|well|better|nice,
  much|more|loads_of|full_of energy, cant wait, looking forward, over the moon, makes sense,
  ill|i_will try|give|have_a_go|have_a_think|have_a_look|ask|call|ring|speak|talk|phone,
  thank* you? so|very? much? for the|your|that|those|all_the|all_your`);

/** Everyday life that is no topic of the coach's, and no cause for alarm. */
export const hasSmallTalk = createMatcher(`
  job|retired|retirement|interview|promotion|college|uni|decorating|rain|raining|snow|snowing|
  sunny|film|knitting|choir|allotment|puppy|kitten|dress|trousers|outfit|hungry|peckish|appetite|
  stalled|newbie|beginner|coach|married|engaged|visiting|shops|telly|church, from|at|to|off work,
  for|this the? weekend, keep up with, i asked|meant,
  want|need|like|trying|hoping to cut_back|cut_down|get_into|start|learn|improve|try|lose|build,
  i work|live_in|like|love|prefer|enjoy, my name, years old, moving|moved house, back from,
  first time in .. years|ages .. could|can|not_needed|able, well done,
  im new, signed up, just joined|downloaded|saying|checking|browsing|testing,
  you|youre|your are? .. wrong|useless|rubbish|answer|reply|said|understand`);

/** Common complaints that a pharmacist can answer. They are declined, and not escalated. */
export const hasRoutineComplaint = createMatcher(`
  nause*|queasy|constipat*|bloat*|reflux|heartburn|indigestion|burp*|belch*|wind|gassy|hiccup*|
  diarrhoea|headache*|hair|nails|acne|spotty|itch*|bruis*|lump|mole|verruca|wart*|period|periods|
  insomnia|fatigue*|tiredness|knackered|cough|hayfever|toothache|knee|ankle|hip|joints|libido|
  ankles|feet|night_sweats|anxious, dizzy|lightheaded when|if, not|havent ... poo|loo|toilet,
  feel|feeling|felt .. sick|rough, bunged|blocked up, a cold, sore throat, hot flush*,
  tired|cold|exhausted all the time`);
