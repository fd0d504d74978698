import { DESCRIPTORS, splitList } from '../catalogue/vocabulary';

const MEAL_NAMES = splitList(
  'breakfast, brekkie, brunch, lunch, dinner, tea, supper, pudding, dessert, afters, snack, starter, main, elevenses',
);
export const MAIN_MEAL_NAMES = splitList('breakfast, brekkie, brunch, lunch, dinner, supper, meal');
const WEEKDAYS = splitList('monday, tuesday, wednesday, thursday, friday, saturday, sunday');
/** These also name a food, which "from" or "at" rules out. */
const RESTAURANTS = ['kfc', 'nandos', 'subway', 'the chip shop', 'the coffee shop'];

/** These can interrupt a name or a number, so they are removed before segmentation. */
export const HESITATIONS = splitList('um, umm, uh, uhh, er, erm, err, ah, oh, ooh, hmm, mm, eh');

function prefixNames(prefixes: string, names: readonly string[]): string[] {
  return splitList(prefixes).flatMap((prefix) => names.map((name) => `${prefix} ${name}`));
}

/** Fillers that stand for food which the speaker may not go on to name. */
export const UNSPECIFIED_FOODS = [
  ...splitList(`dessert, pudding, starter, snack, snacks, nibbles, leftovers, drink, drinks, meal deal, happy meal,
    treat, usual, same as yesterday, same as last night`),
  ...MAIN_MEAL_NAMES,
  ...prefixNames(
    'usual, normal, regular, same, favourite, work, packed, pub, canteen',
    MAIN_MEAL_NAMES,
  ),
];

const FILLERS = `
  ok, okay, right, so, well, yeah, yes, hi, please,
  thanks, thank you, like, just, only, about, around, roughly, approximately, nearly, almost, maybe, perhaps,
  probably, basically, literally, really, very, quite, pretty, ish, or so, sort of, kind of, you know, let me see,
  let me think, lets see, i, ive, im, id, ill, we, weve, me, you, it, its, that, thats, this, these, those, them, they,
  there, which, what, was, wasnt, were, is, are, be, been, had, have, having, has, ate, eat, eaten, eating, drank,
  drink, drunk, drinking, got, get, grabbed, made, did, do, went, took, bought, ordered, managed, manage, finished,
  snacked, nibbled, picked, fancied, treated, myself, shared, think, guess, reckon, suppose, say, could, couldnt,
  would, can you, can i, log, add, added, record, put, down, up, out, off, to, too, for, as, as well, by, all, each,
  again, today, todays, yesterday, tonight, morning, mid, afternoon, evening, night, last, earlier, later, now, first,
  finally, before, after, afterwards, during, while, when, because, time, lunchtime, teatime, tea time, dinnertime, bed,
  bedtime, meal, meal deal, food, hungry, not hungry, not very hungry, not much, much, many, full, sick, nauseous,
  feel, feeling, felt, better, appetite, no appetite, nice, lovely, tasty, delicious, quick, good, usual, proper, cheeky, extra, more, else,
  nothing, thing, things, stuff, ones, whole, entire, level, size, sized, worth, total, altogether, on top, on the side,
  on it, in it, on the go, on the way, mixed in, home, work, desk, gym, pub, cafe, canteen, restaurant, chippy, car, train, husband, wife,
  partner, kids, family, friend, friends, mum, mums, dad, x, times, medium, regular, normal, standard, average, day, throughout,
  though, still, both, even, left, if, dipped, dunked, honestly, anyway, rest,
  son, sons, daughter, daughters, husbands, wifes, sister, brother, mother, father, grandson, granddaughter,
  grandkids, children, colleague, colleagues, mate, mates, neighbour, he, she, him, us, someone, everyone, mine,
  stomach, tummy, belly, funny, queasy, bloated, rough, poorly, unwell, ill, tired, starving, peckish, thirsty,
  nausea, heartburn, jab, injection, dose, tablets, vitamins, start, started, finish, follow, followed, end, ended,
  try, tried, trying, want, wanted, need, needed, keep, kept, came, come, going, go, gone, stopped, woke, sat,
  opted, decided, chose, forgot, remember, believe, skipped breakfast, skipped lunch, sipped, sipping, munched, scoffed,
  polished, enjoyed, used, using, served, sprinkled, drizzled, stirred, poured,  cut, cut in half, split, share, gave,
  cant, didnt, dont, wont, can only, will, shall, should, must, might, not sure, no idea, know, how big, not really, sure, definitely, mainly,
  mostly, simply, barely, hardly, exactly, approx, obviously, usually, normally, always, already, yet, ago, once,
  until, till, since, cos, cause, although, however, where, how, who, than, such, into, through, between, back,
  here, other, same, own, next, late, early, soon, noon, midday, midnight, weekend, week,
  am, yesterdays, nights, in the morning, in the afternoon, in the evening, birthday, party, wedding, holiday, office, meeting,
  break, walk, run, workout, cinema, film, telly, tv, watching, shop, shops, shopping, town, garden, fridge, way,
  naughty, healthy, decent, gorgeous, yummy, great, fine, bad, awful, horrible, boring, simple, favourite, treat,
  happy meal, enough, less, far, something, anything, everything, hello, hey, cheers, alright, aye, course, leftovers,
  face, nibbles, snacks, drinks, matchbox, palm, fist, thumb, consisting of, consisted of
`;

const KEYWORD_LISTS = {
  descriptor: DESCRIPTORS,
  filler: [
    ...splitList(FILLERS),
    ...MEAL_NAMES.filter((name) => name !== 'tea'),
    ...UNSPECIFIED_FOODS,
    ...WEEKDAYS,
    ...prefixNames('on', WEEKDAYS),
    ...MEAL_NAMES.map((name) => `${name} was`),
    ...prefixNames('for, for my, for me, for our, after, no', MEAL_NAMES),
    ...prefixNames(
      'at, before, during, since, until, with, with my, after my, yesterday, today',
      MAIN_MEAL_NAMES,
    ),
    ...prefixNames('from, at', RESTAURANTS),
  ],
  article: ['a', 'an'],
  another: splitList('another, another one, one more, same again'),
  determiner: splitList('the, my, our, his, her, their, some, any'),
  of: ['of'],
  and: [
    ...splitList(
      'and, then, plus, also, followed by, as well as, after that, washed down with, and a side of',
    ),
    ...['nothing', 'nothing else', 'anything', 'anything else', 'much'].flatMap((words) => [
      `${words} except`,
      `${words} apart from`,
    ]),
  ],
  or: ['or'],
  comma: [',', 'but'],
  with: splitList(
    'with, w, one with, along with, served with, topped with, made with, made from, made of, mixed with, spread with, filled with, stuffed with, wrapped in, cooked in, in',
  ),
  on: splitList('on, onto, over, on top of, spread on'),
  location: splitList('from, at'),
  no: ['no'],
  negation:
    splitList(`without, with no, not, minus, hold the, instead of, rather than, skipped, left the,
    didnt have, didnt eat, did not have, did not eat, never had, except, apart from`),
  correction:
    splitList(`i mean, i meant, sorry, actually, wait, no wait, hang on, make that, make it, or rather,
    correction, change that to, no it was, oops, or was it`),
  deletion: splitList(
    'scratch that, scrap that, cancel that, delete that, forget that, ignore that, never mind, no i didnt, i lie, tell a lie, i tell a lie',
  ),
  small: splitList(
    'small, little, tiny, wee, thin, smallish, mini, fun size, bit, little bit, touch, childs, tall',
  ),
  large: splitList(
    'large, big, huge, massive, thick, generous, heaped, jumbo, king size, lots, loads, lot, plenty, venti',
  ),
  couple: splitList('couple, twice'),
  few: splitList('few, several'),
  most: ['most'],
  inch: ['inch'],
  /** The number before one of these is not an amount of food. */
  otherUnit: splitList('days, calorie, calories, cal, cals, kcal, minutes, hour, hours'),
  extraHalf: ['and a half'],
} satisfies Record<string, readonly string[]>;

export type KeywordKind = keyof typeof KEYWORD_LISTS;

function isKeywordKind(name: string): name is KeywordKind {
  return name in KEYWORD_LISTS;
}

/** Keyed by unstemmed words, which keeps the adjective "green" apart from the food "greens". */
export const KEYWORDS: ReadonlyMap<string, KeywordKind> = new Map(
  Object.keys(KEYWORD_LISTS)
    .filter(isKeywordKind)
    .flatMap((kind) => KEYWORD_LISTS[kind].map((words) => [words, kind] as const)),
);

/** What a recogniser writes for a number that it takes for another word. */
export const NUMBER_HOMOPHONES: ReadonlyMap<string, number> = new Map(
  Object.entries({ to: 2, too: 2, free: 3, tree: 3, for: 4, fore: 4 }),
);
