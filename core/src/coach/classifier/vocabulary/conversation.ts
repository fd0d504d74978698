import { createMatcher } from '../phrases';

/** Feelings, other people and progress: what a statement can be about while naming a medicine. */
export const hasPersonalTopic = createMatcher(`
  cheat*|judg*|comment*|embarrass*|ashamed|guilty|proud|chuffed|pleased|happy|excited|nervous|
  buzzing|secret|private|stigma|jealous|rude|nosy|supportive|encourag*|confiden*|milestone|
  anniversary|compliment*|pep_talk|wagon|wish_me_luck|hello|hi|hiya|new_here|grateful,
  jab|dose|injection|# done,
  tell|telling|told|explain|say_to .. family|friends|people|anyone|partner|husband|wife|mum|
  colleagues|kids|her|him, lost|down .. stone|lb|lbs|kg|pounds,
  stone|lb|lbs|kg|pounds down|lighter|off|gone, first|second|third|fourth|another|half_a stone,
  feel|feeling .. great|good|amazing|brilliant|positive, easy way out, what do|should|can i say,
  how do|should|can i respond|reply|answer,
  get|persuade|convince my? him|her|partner|husband|hubby|wife|kids|family on_board|to_join|
  to_support|to_understand|involved`);

/** Coaching and small talk that name no tracker. */
export const hasCoachingTopic = createMatcher(`
  mojo|momentum|enthusiasm|focus|positivity,
  how do|can|could|should|would? i|to|you|people? .. stay|keep|stick|build|make|deal|handle|cope|
  get_back|get_out|get_over|get_into|get_started|get_better|start|begin|be|become|find|say|enjoy|
  plan|fit|set|remember|manage|avoid|resist|idiom|use_this, help me !please|.|now,
  tip|tips|idea|ideas|inspir*|challenge|joke|quote|mantra|affirmation*|podcast*|playlist*|book|
  books|victory|nsv|win|wins|rut|slump|bored|boring|lonely|gutted|frustrat*|disappoint*|
  dishearten*|demotivat*|annoyed|grumpy|meh|flat|lazy|busy|overwhelm*|dread*|reunion|family|
  friends|giving_up|give_up|slip*|lapse|setback|tempt*|social*|saboteur*|sabotag*|routine|minutes|
  self_care|self_esteem|kinder|patience|patient|perfection*|accountab*|resolution*|streak|photo*|
  mirror|budget|weather|football|holiday*|weekends|birthday|wedding|christmas|journey|trip|pack|
  shift|shifts|office|desk|commute|boss|colleague*|idiom|food|exercise|app,
  rubbish|bad|good|great|tough|long|hard|lovely|rough day|week|weekend, night|day|meal out,
  fed up, blew|blown|nailed it, messed|slipped up, off the rails, on|off track,
  small thing|step*|change*, put on, lose|losing|lost|gain* .. pound*|lb|lbs|stone|kg|inch*|fat,
  # lb|lbs|pounds|kg a week|month, beginner*, new year, this work, get started,
  where do i start|begin, what does .. mean|stand_for`);

/** Asks for a suggestion, often at a venue that no list names: "what should I order at Zizzi?". */
export const hasOpenChoice = createMatcher(`
  what should|can|could|do i|we pick|choose|go_for|aim_for|make|bring|wear !of,
  what should|can|could i|we have|get !for|to|done|checked`);

/** Asks about the coach itself. */
export const isAboutCoach = createMatcher(`
  what can|do you, who|what are you, are you .. real|human|bot|ai|robot|person|there|chatgpt,
  how are you, your name, who made|built you, can|do you see|read|remember|hear, can i ask,
  something else|different, change .. subject|topic`);

export const isCourtesy = createMatcher(`
  thank*|cheers|ta|thx|hello|hi|hiya|hey|bye|goodbye|goodnight|understood|lol|haha,
  good morning|afternoon|evening|night,
  ^ ok|okay|morning|great|lovely|cool|brilliant|perfect|help|test !*|#, will do, fair enough,
  got it, no worries, never mind, ill|i_will ask|call|ring|speak|talk|phone`);

const NON_DOSE_UNITS = 'kg|kilo*|lb|lbs|pounds|st|stone*|cm|ft|inch*|in_cm|years';

/** Refers to something unnamed, or asks for a personal verdict. */
export const hasUnresolvedReference = createMatcher(`
  it|its|this|these|them|they|mine|ones|stuff|feel*|felt|wrong|suffering|nurse|doctor|gp|
  hospital|clinic, # !${NON_DOSE_UNITS}, another|last|next|first|each|miss|new|extra one,
  <how should|can|could|do|am|will|would|have i, ive|i got|been|keep|have|get, why`);

/** Depends on the previous message for its meaning. */
export const isElliptical = createMatcher(`
  ^ ok|okay|so|and|but? what|how about|if,
  ^ and|or|but? with|without|after|before|even|just|only|on`);
