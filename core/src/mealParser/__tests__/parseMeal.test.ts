import { sumBy } from 'es-toolkit/math/sumBy';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseMeal } from '..';
import {
  buildMealItem,
  formatSelection,
  isSelectionInRange,
  listFoods,
  toFood,
} from '../../catalogue';
import { readJsonLines } from '../../catalogue/__tests__/readJsonLines';
import { KEYWORDS } from '../keywords';
import { MEASURES } from '../measures';

const formatParsedMeal = (transcript, history) =>
  parseMeal(transcript, history)
    .phrases.map(({ text, match }) =>
      match ? `${match.food.id}: ${formatSelection(match.selection)}` : `unmatched: ${text}`,
    )
    .join('; ');

describe('parseMeal', () => {
  it.each([
    ['two hundred and fifty grams of rice', 'white-rice: 250 g'],
    ['1/2 a tin of beans', 'baked-beans: ½ tin'],
    ['1½ crumpets', 'crumpet: 1½ crumpets'],
    ['a pint and a half of lager', 'lager: 1½ pints'],
    ['half a dozen eggs', 'boiled-egg: 6 eggs'],
    ['1,5 litres of water', 'water: 1,500 ml'],
    ['two 330ml cans of coke', 'cola: 660 ml'],
    ['a large glass of red', 'red-wine: 1 large glass'],
    ['a 12 inch pizza', 'cheese-and-tomato-pizza: 1 large pizza'],
    ['at 8 am to weetabix', 'weetabix: 2 biscuits'],
    ['peas 80 g rice 100 g', 'peas: 80 g; white-rice: 100 g'],
    [
      'oats 40g milk 200ml blueberries 50g',
      'porridge-oats: 40 g; semi-skimmed-milk: 200 ml; blueberries: 50 g',
    ],
    [
      'oats 40g milk 200ml banana',
      'porridge-oats: 40 g; semi-skimmed-milk: 200 ml; banana: 1 banana',
    ],
    ['toast 200ml milk', 'white-toast: 1 slice; semi-skimmed-milk: 200 ml'],
    ['a sandwich at half twelve', 'sandwich-average-filling: 1 sandwich'],
    ['at ten past eight two eggs', 'boiled-egg: 2 eggs'],
    ['a pear at seven thirty', 'pear: 1 pear'],
    ['quarter to one a pear', 'pear: 1 pear'],
    ['at 8 40g oats', 'porridge-oats: 40 g'],
    ['a pear around 11ish', 'pear: 1 pear'],
    ['around 11ish coffee', 'coffee-with-milk: 1 mug'],
    ['a pear around 11', 'pear: 1 pear'],
    ['a latte before 9', 'latte: 1 cup'],
    ['about 10ish almonds', 'almonds: 10 almonds'],
    ['an after eight', 'after-eight-mint: 1 mint'],
    ['two slices of four cheese pizza', 'four-cheese-pizza: 2 slices'],
    ['five bean soup', 'bean-soup: 1 bowl'],
    ['three cheese scones', 'cheese-scone: 3 scones'],
    ['three poached eggs on toast', 'poached-egg: 3 eggs; white-toast: 2 slices'],
    ['two slices of avocado on toast', 'avocado-on-toast: 2 slices'],
    ['a double rum and coke', 'rum: 1 double; cola: 150 ml'],
    ['a can of rum and coke', 'rum-and-cola: 1 can'],
    ['lasagne but I only ate half', 'lasagne: ½ portion'],
    ['half a tin of beans on toast', 'baked-beans: ½ tin; white-toast: 2 slices'],
    ['half a roast chicken', 'roast-chicken-with-skin: ½ chicken'],
    ['a quarter chicken', 'roast-chicken-with-skin: ¼ chicken'],
    ['half a chicken breast', 'chicken-breast-grilled: ½ breast'],
    [
      'chicken and peas but only a quarter of the chicken',
      'chicken-breast-grilled: ¼ breast; peas: 1 portion',
    ],
    ['a tin of spaghetti', 'spaghetti-hoops: 1 tin'],
    ['three slices of steak', 'sirloin-steak: 3 slices'],
    ['two slices of gammon, a slice of orange', 'gammon-steak: 2 slices; orange: 1 slice'],
    ['a three egg omelette', 'omelette: 3 eggs'],
    ['40g porridge with milk', 'porridge-oats: 40 g; semi-skimmed-milk: 125 ml'],
    ['a sherry and then another', 'sherry: 1 glass; sherry: 1 glass'],
  ])('reads the quantity in "%s"', (transcript, expected) => {
    expect(formatParsedMeal(transcript)).toBe(expected);
  });

  it.each([
    [
      'um so for my tea I had fish and chips and peas',
      'fish-and-chips: 1 portion; peas: 1 portion',
    ],
    ['a cheese and ham toastie', 'ham-and-cheese-toastie: 1 toastie'],
    ['tomato and lentil soup', 'lentil-soup: 1 bowl'],
    ['an apple and orange juice', 'apple: 1 apple; orange-juice: 1 glass'],
    ['two brie sandwiches', 'brie: 2 portions; sandwich-bread-buttered: 4 slices'],
    ['tuna and sweetcorn', 'tuna-and-sweetcorn-mayonnaise: 1 portion'],
    ['tea with oat milk', 'black-tea: 1 mug; oat-milk: 1 splash'],
    ['a latte with oat milk', 'oat-latte: 1 cup'],
    ['two buttered crumpets', 'crumpet: 2 crumpets; butter: 2 portions'],
    ['buttered toast', 'buttered-toast: 1 slice'],
    ['zorblax peas', 'unmatched: zorblax; peas: 1 portion'],
    ['two Richmond sausages', 'pork-sausages: 2 sausages'],
    ['a cheese and onion toastie', 'cheese-toastie: 1 toastie'],
    ['two eggs, scrambled', 'scrambled-eggs: 2 eggs'],
    ['toast and zorblax and a pear', 'white-toast: 1 slice; unmatched: zorblax; pear: 1 pear'],
  ])('separates the foods in "%s"', (transcript, expected) => {
    expect(formatParsedMeal(transcript)).toBe(expected);
  });

  it.each([
    ['coffee no milk or sugar', 'black-coffee: 1 mug'],
    ['a latte no a mocha', 'mocha: 1 cup'],
    ['three sausages no two', 'pork-sausages: 2 sausages'],
    ['two slices of white toast sorry brown', 'brown-toast: 2 slices'],
    ['a ham sandwich no sorry cheese', 'cheese-sandwich: 1 sandwich'],
    ['a pear and orange juice I mean apple', 'pear: 1 pear; apple-juice: 1 glass'],
    ['orange juice I mean an apple', 'apple: 1 apple'],
    ['a burger without the bun', 'beef-burger-patty: 1 burger'],
    ['peas instead of chips', 'peas: 1 portion'],
    ['a pear and a twix scratch that', 'pear: 1 pear'],
    ['a pear oh wait and a twix', 'pear: 1 pear; twix: 1 bar'],
    ["I didn't have lunch just a pear", 'pear: 1 pear'],
  ])('applies the negation or correction in "%s"', (transcript, expected) => {
    expect(formatParsedMeal(transcript)).toBe(expected);
  });

  it.each([
    ['a fry up, two sausages, bacon and beans', 'pork-sausages back-bacon baked-beans'],
    ['a tuna salad that was tuna and lettuce', 'tuna-in-brine lettuce'],
    ['a smoothie made from a banana and spinach', 'banana spinach'],
    ['a fruit salad which was melon and grapes', 'melon grapes'],
    ['turkey mince chilli', 'turkey-chilli'],
    [
      'christmas dinner with pigs in blankets, stuffing, peas and gravy',
      'christmas-dinner pigs-in-blankets stuffing peas gravy',
    ],
    ['a salad with feta and then spinach', 'green-salad feta spinach'],
    ['curry, chicken jalfrezi on the side', 'curry-average chicken-jalfrezi'],
    ['a salad with lettuce and feta', 'lettuce feta'],
    ['a curry, chicken jalfrezi', 'chicken-jalfrezi'],
    ['a roast dinner with peas, carrots and gravy', 'roast-dinner peas carrots gravy'],
    ['tomato soup which was lovely, feta and a tomato', 'tomato-soup feta tomato'],
  ])('counts the dish in "%s" once', (transcript, expected) => {
    expect(
      parseMeal(transcript)
        .phrases.map(({ match }) => match.food.id)
        .join(' '),
    ).toBe(expected);
  });

  it('keeps the spoken text and applies its quantity to each alternative', () => {
    const [phrase] = parseMeal('I had 200 ml of Milk.').phrases;
    expect(phrase.text).toBe('200 ml of Milk');
    expect(phrase.alternatives.map(({ food }) => food.id)).toContain('whole-milk');
    expect(phrase.alternatives.map(({ selection }) => selection.count)).toEqual([
      200, 200, 200, 200, 200,
    ]);
  });

  it('prefers the usual variety, but not another food with the same word', () => {
    const usageCounts = new Map([
      ['oat-milk', 5],
      ['peanut-butter', 5],
    ]);
    expect(formatParsedMeal('milk, butter', { usageCounts })).toBe(
      'oat-milk: 1 glass; butter: 1 portion',
    );
  });

  it('matches a custom food', () => {
    const ownFoods = [
      { id: 'custom', name: 'Zing Nut & Seed Bar', servingGrams: 40, kcalPer100g: 450 },
    ].map(toFood);
    expect(formatParsedMeal('two zing nut and seed bars', { ownFoods })).toBe('custom: 2 servings');
  });

  it('reports an empty or over-long transcript', () => {
    expect(parseMeal(' \n')).toEqual({ status: 'empty' });
    expect(parseMeal('a'.repeat(10_000))).toEqual({
      status: 'tooLong',
      length: 10_000,
      maxLength: 2000,
    });
  });

  it.each(['wibble wobble', 'um I had', 'no sugar', '?!'])(
    'returns "%s" as one unmatched phrase',
    (transcript) => {
      expect(formatParsedMeal(transcript)).toBe(`unmatched: ${transcript}`);
    },
  );

  it.each(['9000 grams of rice', '0 eggs', 'a thousand bananas'])(
    'flags the quantity in "%s"',
    (transcript) => {
      expect(parseMeal(transcript).phrases).toMatchObject([
        { text: transcript, issue: 'quantityOutOfRange' },
      ]);
    },
  );

  it('matches every alias to its food, or to the parts of a combination', () => {
    const mismatchedAliases = listFoods().flatMap((food) =>
      food.aliases.filter((alias) =>
        parseMeal(alias).phrases.some(({ match }) =>
          food.isCombination ? !match : match?.food !== food,
        ),
      ),
    );
    expect(mismatchedAliases).toEqual([]);
  });

  // The transcripts and their labels are model-written.
  it.each(readJsonLines(new URL('fixtures/meal-transcripts.jsonl', import.meta.url)))(
    'needs no edit for $transcript',
    ({ transcript, items, kcalMin, kcalMax }) => {
      const entries = parseMeal(transcript).phrases.map(({ match }) =>
        buildMealItem(match.food, match.selection),
      );
      const missingItems = items.filter(
        ({ namePattern, gramsMin, gramsMax }) =>
          !entries.some(
            ({ name, grams }) =>
              new RegExp(namePattern, 'i').test(name) && grams >= gramsMin && grams <= gramsMax,
          ),
      );
      const totalKcal = sumBy(entries, (entry) => entry.kcal);
      expect(missingItems).toEqual([]);
      expect(totalKcal).toBeGreaterThanOrEqual(kcalMin);
      expect(totalKcal).toBeLessThanOrEqual(kcalMax);
    },
  );
});

describe('parseMeal properties', () => {
  const foodName = fc.constantFrom(...listFoods().flatMap((food) => food.aliases));
  const unknownWord = fc.stringMatching(/^zq[xjkv]{3,6}$/);

  it('returns a phrase, and flags each unsavable quantity, for any text', () => {
    const word = fc.oneof(
      foodName,
      fc.constantFrom(...KEYWORDS.keys()),
      fc.constantFrom(...MEASURES.keys()),
      fc.constantFrom(
        'and',
        'with',
        'no',
        'a',
        'of',
        'half',
        'sorry',
        'hundred',
        'point',
        'constructor',
      ),
      fc.nat(9999).map(String),
      fc.string({ unit: 'binary' }),
    );
    fc.assert(
      fc.property(fc.array(word, { minLength: 1, maxLength: 20 }), (words) => {
        const transcript = words.join(' ');
        fc.pre(transcript.trim() !== '');
        const { phrases } = parseMeal(transcript);
        expect(phrases.length).toBeGreaterThan(0);
        for (const { text, match, issue } of phrases) {
          expect(text).not.toBe('');
          expect(transcript).toContain(text);
          expect(issue === null).toBe(!match || isSelectionInRange(match.selection));
        }
      }),
      { numRuns: 500 },
    );
  });

  it('shows every listed food and unknown word in a phrase', () => {
    const separator = fc.constantFrom(' and ', ', ', ' with ', ' then ', ' and a ');
    const item = fc.oneof(
      fc.constantFrom(
        'toast',
        'apple',
        'cheese',
        'tea',
        'milk',
        'soup',
        'smoothie',
        'ham sandwich',
        'rice',
      ),
      unknownWord,
    );
    fc.assert(
      fc.property(
        fc.uniqueArray(item, { minLength: 1, maxLength: 6 }),
        separator,
        (items, separatorText) => {
          const shownText = parseMeal(items.join(separatorText))
            .phrases.map(({ text }) => text)
            .join(' ');
          expect(items.filter((text) => !shownText.includes(text))).toEqual([]);
        },
      ),
      { numRuns: 500 },
    );
  });
});
