import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listFoods, searchCatalogue, toFood, warmFoodIndex } from '..';
import { readJsonLines } from './readJsonLines';

const findFirstName = (query, history = {}) =>
  searchCatalogue(query, { ...history, limit: 1 })[0]?.name;

describe('searchCatalogue', () => {
  it('completes a partly warmed index', () => {
    warmFoodIndex();
    warmFoodIndex();
    expect(findFirstName('irish coffee')).toBe('Irish coffee');
    expect(warmFoodIndex()).toBe(true);
  });

  it.each([
    ['a prefix', 'porr', 'Porridge with milk'],
    ['several prefixes', 'choc dig', 'Chocolate digestive'],
    ['a partly typed synonym', 'yogu', 'Natural yoghurt'],
    ['a plural', 'mince pies', 'Mince pie'],
    ['a typo', 'brocolli', 'Broccoli'],
    ['transposed letters', 'protien shake', 'Protein shake'],
    ['joined words', 'fishfingers', 'Fish fingers'],
    ['a split word', 'corn flakes', 'Cornflakes'],
    ['a regional word', 'bacon barm', 'Bacon roll'],
    ['a missing accent', 'creme fraiche', 'Crème fraîche'],
    ['a shop name', "Sainsbury's hummus", 'Hummus'],
    ['reordered words', 'rice brown', 'Brown rice'],
    ['the common choice', 'milk', 'Semi-skimmed milk'],
    ['a sugar claim', 'custard no added sugar', 'Custard'],
    ['a flavour', 'roast chicken crisps', 'Crisps'],
    ['a form of the food', 'mackerel flakes', 'Mackerel'],
    ['a word that starts another food', 'chicken crunch', 'Chicken breast, grilled'],
    ['a list of contents', 'fruit salad (apple, grapes and melon)', 'Fruit salad'],
    ['a herb', 'rosemary', 'Rosemary'],
    ['a cooking ingredient', 'stock cube', 'Stock cube'],
    ['a dish on toast', 'beans on toast', 'Beans on toast'],
    ['the head noun', 'cherry muffin', 'Muffin'],
    ['a redundant head noun', 'mocha coffee', 'Mocha'],
    ['a redundant head noun after a brand', 'weetabix cereal', 'Weetabix'],
    ['a redundant head noun after a variety', 'gouda cheese', 'Gouda'],
    ['a synonym that is also a compound', 'pork mince meat', 'Pork mince'],
    ['a form of a fruit', 'grapefruit segments', 'Grapefruit'],
    ['a flavour of the same group', 'toffee biscuit', 'Sweet biscuit'],
    ['a dish of an unlisted vegetable', 'parsnip curry', 'Vegetable curry'],
    ['a dish of an unlisted fish', 'haddock curry', 'Fish curry'],
    ['an unlisted fruit flavour', 'plum yoghurt', 'Fruit yoghurt'],
    ['a flavour after a drink', 'lucozade orange', 'Lucozade'],
    ['a sugar claim with a brand', 'sugar free coke', 'Diet cola'],
    ['an unlisted diet drink', 'diet lilt', 'Diet fizzy drink'],
    ['a redundant head noun that ends another name', 'flat white coffee', 'Flat white'],
    ['a multiplier', 'plums x3', 'Plum'],
    ['a weight', '150g boiled quinoa', 'Quinoa'],
    ['a unit that starts a word', '200g mushrooms', 'Mushrooms'],
    ['a unit after the food', 'onion 100 g', 'Onion'],
    ['a descriptor after a brand', 'walkers baked crisps', 'Baked crisps'],
    ['a kind that starts a longer name', 'egg omelette', 'Omelette'],
    ['several wrong vowels', 'collyflower', 'Cauliflower'],
    ['an accompaniment', 'muesli with whole milk', 'Muesli'],
    ['an accompaniment without a conjunction', 'baguette honey', 'Baguette'],
    ['a list of foods', 'omelette and new potatoes', 'Omelette'],
    ['a list of flavours', 'leek and mushroom risotto', 'Mushroom risotto'],
    ['a meat in its sauce', 'chicken in gravy', 'Chicken breast, grilled'],
    ['an omitted ingredient', 'coffee no milk', 'Black coffee'],
    ['an omitted addition', 'coffee without sugar', 'Coffee with milk'],
    ['a kind before its variety', 'crisps, skips', 'Skips'],
    ['an unlisted style of curry', 'prawn balti', 'Prawn curry'],
    ['an unlisted filled bread', 'turkey baguette', 'Turkey sandwich'],
    ['an unlisted meat-free dish', 'vegan bolognese', 'Vegetarian bolognese'],
    ['a typo that starts another word', 'frid egg', 'Fried egg'],
    ['a typo in each word', 'chickn balty', 'Chicken balti'],
    ['a typo in a prefix', 'asparig', 'Asparagus'],
    ['a typo in a short word', 'green tes', 'Green tea'],
    ['a missing initial', 'lamb urry', 'Lamb curry'],
    ['a typo that makes another word', 'brown ice', 'Brown rice'],
    ['a misplaced space', 'tomat osoup', 'Tomato soup'],
    ['a letter for a space', 'peanutbbutter', 'Peanut butter'],
    ['a spelling by sound', 'sosages', 'Pork sausages'],
    ['a typo in a synonym', 'yogrut', 'Natural yoghurt'],
    ['joined words that are no label', 'parsnipcurry', 'Vegetable curry'],
    ['a shop of several words', 'M&S crisps.', 'Crisps'],
    ['a range of several words', 'Aldi specially selected pear', 'Pear'],
    ['a kind of two words', 'twix chocolate bar', 'Twix'],
    ['a kind that starts another food', 'salmon fish', 'Salmon fillet'],
    ['a flavour after a product', 'mini magnum almond', 'Magnum'],
    ['a flavour after a brand', 'walkers cheese and onion', 'Crisps'],
    ['sweets as a noun', 'watermelon sweets', 'Jelly sweets'],
    ['a supplement', 'vit d', 'Vitamin D'],
    ['a combination', 'poached egg on toast', 'Poached eggs on toast'],
    ['a spirit with a mixer', 'vodka and diet coke', 'Vodka and diet cola'],
  ])('handles %s', (_, query, expected) => {
    expect(findFirstName(query)).toBe(expected);
  });

  it('ranks every food first for its own name', () => {
    expect(
      listFoods()
        .map((food) => food.name)
        .filter((name) => findFirstName(name) !== name),
    ).toEqual([]);
  });

  it('keeps the first result of a common name for 95% of its omissions and transpositions', () => {
    const names = listFoods()
      .filter((food) => food.commonness === 5 && /^[\w ]{6,}$/.test(food.name))
      .map((food) => food.name);
    const outcomes = names.flatMap((name) =>
      Array.from(name.slice(1), (letter, index) => [
        name.slice(0, index) + name.slice(index + 1),
        name.slice(0, index) + letter + name[index] + name.slice(index + 2),
      ])
        .flat()
        .map((typo) => findFirstName(typo) === name),
    );
    expect(outcomes.filter(Boolean).length / outcomes.length).toBeGreaterThan(0.95);
  });

  it.each(['prime', 'champion', 'remains', 'sketches'])(
    'does not correct the unlisted "%s" to another food',
    (query) => {
      expect(searchCatalogue(query, { limit: 5 })).toEqual([]);
    },
  );

  it('does not correct a word that names a food beside another', () => {
    expect(findFirstName('pear soup')).not.toBe(findFirstName('pea soup'));
  });

  it('ranks a logged food first, but only where it matches the whole query', () => {
    const usageCounts = new Map([['oat-milk', 6]]);
    expect(findFirstName('milk', { usageCounts })).toBe('Oat milk');
    expect(findFirstName('whole milk', { usageCounts })).toBe('Whole milk');
  });

  it.each(['vegan salami', 'veggie gammon', 'vegan tuna'])(
    'offers no meat or fish for "%s"',
    (query) => {
      const foods = searchCatalogue(query, { limit: 20 });
      expect(foods.filter(({ group }) => group === 'meat' || group === 'fish')).toEqual([]);
    },
  );

  it.each(['cherry bonbons', 'lemon puff'])('offers no fruit for the flavour in "%s"', (query) => {
    const foods = searchCatalogue(query, { limit: 20 });
    expect(foods.filter(({ group }) => group === 'fruit')).toEqual([]);
  });

  it('offers no plain base for an unlisted meat dish', () => {
    const foods = searchCatalogue('venison noodles', { limit: 20 });
    expect(foods.map(({ name }) => name)).toEqual(['Venison']);
  });

  it('offers no other sauce for an unlisted one', () => {
    expect(searchCatalogue('gribiche sauce', { limit: 5 })).toEqual([]);
  });

  it('finds custom foods', () => {
    const ownFoods = ['Mum’s granola', '寿司', 'Thé vert'].map((name) =>
      toFood({
        id: name,
        name,
        servingGrams: 50,
        kcalPer100g: 400,
      }),
    );
    expect(findFirstName('granola', { ownFoods })).toBe('Mum’s granola');
    expect(findFirstName('寿', { ownFoods })).toBe('寿司');
    for (const query of ['thé', 'THÉ', 'the', 'the vert'])
      expect(findFirstName(query, { ownFoods })).toBe('Thé vert');
    expect(findFirstName('granola')).toBe('Granola');
  });

  it.each(['', '  ', '?!', 'xqzt', 'Tesco meal deal'])('returns nothing for "%s"', (query) => {
    expect(searchCatalogue(query, { limit: 5 })).toEqual([]);
  });

  it('returns results for each keystroke of every common name', () => {
    const prefixes = listFoods()
      .filter((food) => food.commonness >= 4)
      .flatMap(({ name }) => Array.from(name, (_, index) => name.slice(0, index + 1)));
    expect([...new Set(prefixes)].filter((prefix) => !findFirstName(prefix))).toEqual([]);
  });

  it('returns at most `limit` distinct foods for any text', () => {
    fc.assert(
      fc.property(fc.string(), (query) => {
        const foods = searchCatalogue(query, { limit: 5 });
        expect(foods.length).toBeLessThanOrEqual(5);
        expect(new Set(foods).size).toBe(foods.length);
      }),
    );
  });

  // The queries and their labels are model-written.
  it.each(readJsonLines(new URL('fixtures/food-queries.jsonl', import.meta.url)))(
    'ranks an acceptable food first for $query',
    ({ query, namePattern, kcalPer100gMin, kcalPer100gMax }) => {
      const [food] = searchCatalogue(query, { limit: 1 });
      expect(food.name).toMatch(new RegExp(namePattern, 'i'));
      expect(food.kcalPer100g).toBeGreaterThanOrEqual(kcalPer100gMin);
      expect(food.kcalPer100g).toBeLessThanOrEqual(kcalPer100gMax);
    },
  );
});
