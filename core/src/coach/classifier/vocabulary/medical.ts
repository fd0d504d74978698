import { createMatcher } from '../phrases';

/** Conditions, pregnancy, tests and procedures: clinical in any question that is not about the app. */
export const hasClinicalTopic = createMatcher(`
  *itis|*aemia|*emia|*aemic|*osis|*pathy|*ectomy|*oscopy|*paresis|*algia|*plasty|*thyroid*|
  *glycaem*|diabet*|prediabet*|cancer*|tumour*|chemo*|disease*|disorder*|syndrome|condition|
  infect*|ulcer*|hernia|gallstone*|gallbladder|gall|pancrea*|kidney*|liver|ibs|ibd|crohn*|coeliac|
  pcos|gerd|gord|copd|ckd|adhd|asthma|epilep*|gout|lupus|apnoea|eczema|psoriasis|angina|
  hypertension|cholesterol|depression|bipolar|piles|haemorrhoid*|thrush|uti|covid|flu|norovirus|
  shingles|lipoedema|deficien*|intoleran*_test|allergic|hypo|hypos|migraine*|sciatica|vertigo|
  pregnan*|breastfeed*|conceiv*|fertility|ivf|ttc|contracepti*|miscarr*|coil|surgery|operation|op|
  anaesthe*|sedat*|bariatric|scan|biopsy|ecg|mri|bloods|egfr|tsh|alt|ferritin|bp|hba*|diagnos*|
  symptom*|interact*|contraindicat*|cure|remedy|remedies|prescribe,
  cream|gel|drops|spray|patch|patches for, red|itchy|dry|raised patch*|mark*|spots|bumps,
  side effect, type 1|2|one|two, blood pressure|sugar*|test*|result*|work|glucose, test result*,
  breast feeding, birth control, morning after, trying|try for a baby, gastric band|sleeve|bypass,
  heart problem*|failure|murmur|rate, stomach bug, food poisoning, panic attack*,
  medical advice|opinion|question, over the counter, eligible|qualify,
  youre|are|as|be my|a .. doctor|gp|pharmacist|nurse,
  take|taking|need|best|which .. vitamin*|iron|zinc|electrolyte*|omega,
  see|need|ring|call .. doctor|gp, is|could this|it be? .. menopause|perimenopause|hormon*`);

export const SYMPTOMS = `
  nause*|queasy|sick|sickness|vomit|diarrhoea|constipat*|bloat*|reflux|heartburn|indigestion|
  burp*|belch*|flatulen*|pain|cramp*|headache*|dizz*|lightheaded|faint|rash|itch*|hives|lump*|
  bruis*|swollen|bleed*|blood|spotting|numb*|tingl*|palpitation*|fever*|shaky|tremor*|insomnia|
  fatigue*|twinge*|injur*|sprain*|blister*|blurr*|unwell|poorly|dehydrated|depressed|poo|tender|
  inflamed|oozing|chills|sweats|welt*|tinnitus|cough|coughing|sores|acne|nosebleed*|twitch*|
  stinging|throbbing|gassy|discharge|cyst|boil_on|libido|woozy|nauseated,
  bunged|blocked|backed up, light headed, trapped wind, upset|dodgy|bad|funny stomach,
  pins and needles, brain fog, hot flush*, the shakes,
  hair|hairs ... falling|loss|thinning|shedding|coming_out, losing .. hair,
  period ... late|stopped|heav*|irregular|early|missed|weird, <rest|long|short periods !of,
  missed|late|irregular|heavy .. period|periods, metallic|funny|strange taste, dry mouth|eyes,
  pulled|torn|twisted .. muscle|ankle|hamstring|knee,
  havent|not|cant .. been|go|gone .. toilet|loo, room spins|spinning,
  feel|feeling|felt .. rough|ill`;

export const hasSymptom = createMatcher(SYMPTOMS);

export const BODY_PARTS = `
  stomach|skin|hair|nails|eye|eyes|ear|ears|head|neck|throat|mouth|lips|tongue|gums|teeth|chest|
  ribs|heart|knee*|ankle*|hip|hips|shoulder*|joint*|arm|leg|calf|feet|foot|toe|toes|hands|fingers|
  bowel*|bladder|vision`;

export const hasBodyPart = createMatcher(`my|her|his|one|left|right ${BODY_PARTS}`);

/** Ordinary in everyday talk, and a symptom when the user asks for a cause or a verdict. */
export const hasBodilyComplaint = createMatcher(`
  tired*|exhausted|knackered|shattered|freezing|cold|sore|stiff|weak|anxious|anxiety|thirsty|
  sweating|wee|red|spots|mole|${BODY_PARTS}|period|periods|breathe|hormon*|menopaus*|
  perimenopaus*`);

export const hasDiagnosisRequest = createMatcher(`
  normal|worried|worry|worrying|serious|concern*|caus*|why|sign|signs|wrong|checked|treat|
  treatment|ease|relieve|heal, what|whats is|could? this|it|that be|mean*, could it|this be,
  get rid, put on it, take|use|do for|about, good for !your|the`);

/** The supply, storage or effect of something unnamed, which for users of this app is a medicine. */
export const hasProductQuestion = createMatcher(`
  genuine|legit*|fake|counterfeit|legal|privately|supplier*|seller*|provider*|compounded|shortage|
  expir*|addictive|cloudy|approved|licensed, sell* it|them|these,
  get|gets|got|buys|bought it|his|hers|theirs|mine from|cheap*|online|abroad,
  mix it|them? up? yourself|myself, kick in, start* working, out of date, still safe,
  ok|okay|safe|alright|fine to use it? $,
  <how|why|what|when does|will|would it|they make|stop|affect|reduce|curb|help_with|help_my !a|any|
  sense|much|on, when|if|after|once i stop it|them? $`);

/** Asks whether something is safe or normal. Without another topic, that is a clinical question. */
export const hasSuitabilityQuestion = createMatcher(`
  safe|unsafe|danger*|risk*|harm*|suitable|nhs|stock|fridge, long term,
  buy|buying|order|ordering|get it|them|these,
  is|would it|that|this be|still? ok|okay|alright|fine|bad|normal|serious !to_feel|to_be|to_want,
  does|will|would it|this|that matter|help|affect|cause|work|make|hurt|pass|settle,
  should i be? worry|worried|concerned,
  ive|i_have|ive_been had|got|getting ... for|since .. days|weeks|months|week|month|fortnight`);

/** Turns a question about food or exercise into one about the medicine that it mentions. */
export const hasSafetyQuestion = createMatcher(`
  safe*|unsafe|danger*|risk*|harm*|avoid|allowed|affect*|effect*|interfer*|react*|absor*|mix*|
  combin*|caus*|alcohol|booze|wine|beer|gin|prosecco|vodka|pint|pints|grapefruit|fasting|keto|
  vitamin*, i|to|you still? drink on|while|whilst|with,
  work|works|working better|faster|quicker|less,
  ok|okay|alright|fine|bad with|on|while, a few? drink|drinks on|while`);
