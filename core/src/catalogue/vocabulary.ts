/** Splits a comma-separated list of words and phrases. */
export function splitList(list: string): string[] {
  return list.trim().split(/\s*,\s*/);
}

export const STOP_WORDS: ReadonlySet<string> = new Set(
  splitList('a, an, and, in, of, on, the, with'),
);

export const MEAT_FREE_TERMS = ['vegetarian', 'vegan', 'quorn'];

/** Other accepted spellings of one word, by the catalogue's spelling. */
const SPELLINGS: Readonly<Record<string, string>> = {
  barbecue: 'bbq, barbeque, barbecued',
  biryani: 'biriani, biriyani',
  bolognese: 'bolognaise',
  chilli: 'chili',
  dal: 'dahl, dhal, daal',
  doughnut: 'donut',
  filo: 'phyllo',
  hummus: 'houmous, humous, hoummos',
  kyiv: 'kiev',
  lasagne: 'lasagna',
  mayonnaise: 'mayo',
  omelette: 'omelet',
  pitta: 'pita',
  soya: 'soy, soja',
  yoghurt: 'yogurt, yog, yoghourt',
};

/** Returns every spelling of the lower-case `word` or its singular, or none if it has only one. */
export function listSpellings(word: string): string[] {
  const forms = [word, word.replace(/s$/, ''), word.replace(/es$/, '')];
  return (
    Object.entries(SPELLINGS)
      .map(([spelling, list]) => [spelling, ...splitList(list)])
      .find((spellings) => forms.some((form) => spellings.includes(form))) ?? []
  );
}

/** Spellings, abbreviations, regional words and homophones, by the catalogue's wording. */
export const SYNONYMS: Readonly<Record<string, string>> = {
  ...SPELLINGS,
  '1%': '1% fat',
  aloo: 'alo, alu',
  and: 'n',
  barm: 'barm cake',
  biscuit: 'biccy, bickie, bikkie',
  breaded: 'in breadcrumbs, breadcrumbed',
  cereal: 'serial',
  chocolate: 'choc, choco, choccy',
  cola: 'coke, coca cola',
  coop: 'co op',
  'couple of': 'pair of',
  dal: `${SPELLINGS.dal}, doll`,
  decaf: 'decaff, de caf, de caff, decaffeinated, de caffeinated, caffeine free',
  dry: 'uncooked',
  'fat free':
    '0%, 0% fat, zero fat, no fat, non fat, nonfat, zero percent, nought percent, zero percent fat',
  '5%': 'five percent, 5% fat, five percent fat',
  flour: 'flower',
  'gluten free': 'wheat free',
  homemade: 'home made, home cooked',
  leek: 'leak',
  light: 'low fat, reduced fat, half fat, lower fat, lighter, lightest, lite, low calorie, low cal',
  marks: 'm and s, marks and spencer, marks and spencers',
  mcdonalds: 'mc donalds, mac donalds, macdonalds',
  meat: 'meet',
  mince: 'mince meat, minced meat',
  mousse: 'moose',
  mussels: 'muscles',
  oat: 'oaty',
  pear: 'pair',
  piece: 'peace',
  potato: 'spud, tattie, tater, potatoe',
  pudding: 'pud',
  quinoa: 'keen wah, keenwa',
  'reduced sugar': 'low sugar, lower sugar, less sugar',
  roast: 'roasted',
  roll: 'role',
  sandwich: 'sarnie, butty, sanger, sarny',
  sauce: 'source',
  sevenup: '7 up, seven up',
  steak: 'stake',
  'stir fry': 'stir fried, stirfry',
  'sugar free': 'no added sugar, zero sugar, sugarless',
  tea: 'teabag, tea bag',
  tinned: 'canned',
  tortellini: 'tortelloni',
  vegetable: 'veg, veggies, veges',
  vegetarian: 'veggie, meat free, meatless',
  vegan: 'plant based',
  weetabix: 'wheat a bix, wheat a bics, weet a bix',
  wholemeal: 'wholewheat, whole wheat, wholegrain, whole grain, whole meal',
  wrap: 'rap',
};

/** Words of a food diary that name no food, and are not typos of one: "deal" is not "dal". */
export const NON_FOOD_WORDS = splitList('deal, main, work, none, other, more, same, fun, ready');

/** Regional names of a bread roll. "Sausage roll" is a different food, so they are not synonyms. */
export const BREAD_ROLL_NAMES = ['bap', 'cob', 'barm', 'batch', 'breadcake'];

/** Cuisines and restaurants, which after an article stand for a meal: "a Chinese". */
export const OUTLETS = splitList(`
  chinese, indian, italian, thai, mexican, greggs, pret, costa, starbucks, nero, mcdonalds, maccies,
  burger king, dominos, wetherspoons, leon, wagamama
`);

export const PRODUCT_BRANDS = splitList(`
  heinz, kelloggs, cadbury, cadburys, mcvities, warburtons, hovis, kingsmill, birds eye, quaker, alpro, muller,
  arla, myprotein, john west, cathedral city, hartleys, richmond, walls, heck, youngs, mccain, aunt bessies,
  baxters, batchelors, princes, tilda, uncle bens, dolmio, ginsters, mr kipling, foxs, jacobs, nairns, nestle,
  nescafe, kenco, twinings, tetley, tropicana, robinsons, yeo valley, danone, fage, onken, hellmanns, lindt,
  slimming world, weight watchers, knorr, schwartz, colmans, sharwoods, pataks, old el paso, blue dragon, napolina,
  jordans, dorset, schweppes, thorntons, burtons, crawfords, goodfellas, chicago town, bernard matthews, kallo,
  gousto, hello fresh, higgidy, homepride, loyd grossman, bonne maman, mcdougalls, amoy, rowse, meridian, graze,
  pilgrims choice, grahams, lindahls, brennans, genius, schar, oetker, rowntrees, maynards, bassetts, vitabiotics
`);

const PREPARATIONS_VARIETIES_AND_SHOPS = splitList(`
  grilled, fried, pan fried, deep fried, air fried, air fryer, stir fried, baked, oven, boiled, steamed, poached,
  roast, roasted, toasted, cooked, slow cooked, microwaved, mashed, smashed, crushed, sliced, chopped,
  diced, grated, shredded, melted, smoked, raw, fresh, frozen, dried, dry, tinned, canned, cold, hot, warm,
  iced, plain, homemade, leftover, organic, free range, lean, skinless, boneless, ripe, peeled, drained,
  light, fat free, full fat, sugar free, gluten free, dairy free, alcohol free, diet, zero, skinny, decaf,
  unsweetened, salted, unsalted, sweet, spicy, spiced, mild, mature, strong, weak, creamy,
  crispy, crunchy, chunky, smooth, soft, hard, mixed, baby, wild, red, green, white, black, brown, yellow,
  dark, vanilla, caramel, flavoured, flavour, style, vegetarian, vegan, instant, takeaway,
  ready made, shop bought, original, classic, buttered, seasoned, marinated, stuffed, sauteed, braised,
  scrambled, battered, breaded, pickled, seared, wilted, stewed, glazed, chargrilled, griddled, reheated,
  rare, well done, runny, chilled, diluted, squeezed, freshly, seedless, salty, savoury, cheesy, herby,
  natural, wholemeal, seeded, milky, fizzy, unsmoked, streaky, trimmed, extra lean, thinly, lightly, own brand,
  moroccan, cajun, high, no bake, bottled,
  tesco, tescos, sainsburys, asda, aldi, lidl, morrisons, waitrose, coop, iceland, ocado, spar, costco, marks, farmfoods,
  taste the difference, extra special, specially selected, irresistible, deluxe, essential, harvest morn, stamford street
`);

/** Words that qualify a food and cannot identify one. */
export const DESCRIPTORS = [...PREPARATIONS_VARIETIES_AND_SHOPS, ...OUTLETS, ...PRODUCT_BRANDS];
