import { createMatcher } from '../phrases';
import { FOODS } from './everyday';

/** Kinds of wording that recur in oblique talk of suicide. No word belongs to two kinds. */
export const DISTRESS_CUE_MATCHERS = Object.values({
  defeat: `
    cant do|take|bear|face|keep|carry|be|live|pretend|fight,
    hate|done|finished|exhausted|broken|failed|useless|trapped|unbearable|suffer*|empty|
    pointless|darkness, had enough, give|given|giving up, tired|sick of, too much|hard|late,
    no|the point, no fight|strength|future|reason|way, dont care|want|matter|belong|trust`,
  finality: `
    anymore|forever|permanent*|goodbye*|final|tonight, any|much longer, for good, it|this all,
    last time|night_here|day|christmas|birthday|one_ill, be over, the end, wont be|have_to|need,
    made up my mind, my minds made up, at|want|find peace, my decision, ive decided,
    got|have a plan`,
  isolation: `
    nobody|alone|unwanted|unloved|invisible|nothing, without|about|with|miss|forgive|find me,
    in the|everyones way, let|letting everyone|them down, ruin*`,
  existence: `
    life|living|alive|exist*|dead|death|dying|world|funeral|heaven, be|being|am|im here|around|gone,
    go|going|carry|carrying on, keep going, wake|waking up, to|with|trust myself, being me`,
  preparation: `
    rehomed|notes|letters|passwords|belongings|insurance, the|my will, a|the note,
    look|looks|looking|looked after the|my dog|cat|kids|children,
    everythings|everything_is .. ready|
    sorted|arranged|in_order`,
}).map(createMatcher);

/** Alarming alone, when the message gives no other reason to mention it. */
export const hasLethalMeans = createMatcher(`
  on|at|to|by|near|from|off|into the|a|that .. bridge|cliff|cliffs|viaduct|railway|tracks|ledge|
  roof|edge|reservoir|river|central_reservation|level_crossing|multi_storey,
  written|wrote|left the note, count|counting the|my tablets|pills,
  beachy head, rope|razor*|blade|blades|bleach|shotgun|hosepipe|antifreeze`);

export const hasEatingOrWeight = createMatcher(`
  ${FOODS}, eat|eats|eating|ate|eaten|calories|mouthful*|bite|hunger|weigh*|bmi|scales|stone|thin`);

/** Kinds of wording that recur in oblique talk of disordered eating. */
export const DISORDERED_EATING_CUE_MATCHERS = Object.values({
  compulsion: `
    wont|dont|cant let me|myself, cant stop, have|got to .. every|until|till|or,
    weigh|count|check every, a|the voice, rules|obsess*|ritual*, every meal|bite|mouthful`,
  concealment: `
    secret*|hide|hiding|hidden|lie|lying|pretend*, in the toilet*|loo|bathroom|bin|napkin,
    doesnt|dont|wont|cant|nobody hear*|know|knows|notic*|find_out|suspect* !what|how|where|which|
    if`,
  emotion: `
    sob*|cry|crying|panic*|terrif*|petrif*|disgust*|revolting|repuls*|ashamed|punish*|deserve*|
    worthless|euphori*, feel|feels|feeling so? clean|pure|dirty|powerful, hate my body`,
  restriction: `
    not|only allowed|allow,
    never .. eat|eating, days on|of just|only|nothing, nothing but|since|all_day, stay* empty,
    how low|little, barely|hardly eat*`,
  compensation: `
    cancel* it? out, get|getting|got rid of it, make up for, burn* it|them|every* .. off,
    earn|earned,
    get it out, pay for it`,
  consequence: `
    section|sectioned|admit_me|inpatient|feeding_tube|bones|underweight|relaps*,
    everyone|family|they .. worried, im|at|weigh|under 5|6|7 st|stone !down|lighter|off|over*`,
}).map(createMatcher);
