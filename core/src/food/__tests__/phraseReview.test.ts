import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  applyPhraseAmount,
  buildSuggestedItem,
  findSpokenTarget,
  includePhrase,
  isPhraseResolved,
  listReviewedItems,
  mergePhraseReviews,
  replacePhraseItem,
  toSavedMealFood,
} from '..';
import { findFoodById, toFood } from '../../catalogue';
import { parseMeal } from '../../mealParser';
import { KEYWORDS } from '../../mealParser/keywords';

const ZING_BAR = {
  id: 'zing-bar',
  name: 'Zing bar',
  servingGrams: 100,
  kcalPer100g: 128,
  proteinPer100g: 5,
  fibrePer100g: null,
  carbohydratePer100g: 20,
  fatPer100g: 3,
};
const QUICK_ADD = {
  foodRef: 'quick-add',
  name: 'Canteen soup',
  grams: null,
  portionLabel: null,
  kcal: 150,
  proteinG: 6,
  fibreG: null,
  carbohydrateG: null,
  fatG: null,
  isEstimate: true,
};
const createItem = (id) => buildSuggestedItem(findFoodById(id));
const SAVED_MEALS = [
  {
    id: 'work-lunch',
    name: 'Work lunch',
    items: [buildSuggestedItem(toFood({ ...ZING_BAR, kcalPer100g: 218 })), QUICK_ADD],
  },
  { id: 'breakfast', name: 'Breakfast', items: [createItem('weetabix')] },
];
const EMPTY_LIBRARY = { customFoods: [], ownFoods: [] };
const LIBRARY = {
  customFoods: [ZING_BAR],
  ownFoods: [
    toFood(ZING_BAR),
    ...SAVED_MEALS.map((meal) => toSavedMealFood(meal, { customFoods: [ZING_BAR], ownFoods: [] })),
  ],
};

function reviewMeal(
  transcript,
  { reviews = [], isAppended = false, library = EMPTY_LIBRARY } = {},
) {
  return mergePhraseReviews(parseMeal(transcript, library), { reviews, isAppended }, library);
}

/** Returns the food ids, with unresolved phrases in brackets and excluded ones in parentheses. */
const formatReviews = (reviews) =>
  reviews
    .map(({ text, items }) =>
      items ? items.map(({ foodRef }) => foodRef).join('+') || `(${text})` : `[${text}]`,
    )
    .join(' ');

describe('mergePhraseReviews', () => {
  it('shows every content word in a card, whatever surrounds it', () => {
    const contentWord = fc.oneof(
      fc.constantFrom(
        ...'toast apple cheddar milk soup smoothie sandwich rice mayo crisps curry salad lettuce butter chicken omelette lager muffin'.split(
          ' ',
        ),
      ),
      fc.stringMatching(/^zq[xjkv]{4}$/),
    );
    const connective = fc.oneof(
      fc.constantFrom(...KEYWORDS.keys()),
      fc.constantFrom(
        ',',
        'no',
        'and',
        'with',
        'of',
        'a',
        'half the',
        '40g',
        'two',
        'sorry',
        'from',
        'which was',
        'scratch that',
        'at half twelve',
      ),
    );
    const part = fc.tuple(fc.array(connective, { maxLength: 3 }), contentWord);
    fc.assert(
      fc.property(
        fc.uniqueArray(part, { minLength: 1, maxLength: 7, selector: ([, word]) => word }),
        (parts) => {
          const shownText = reviewMeal(parts.flat(2).join(' '), { library: LIBRARY })
            .map(({ text }) => text)
            .join(' ');
          expect(parts.filter(([, word]) => !shownText.includes(word))).toEqual([]);
        },
      ),
      { numRuns: 500 },
    );
  });

  it.each([
    ['a ham sandwich no mayo crisps', 'ham-sandwich crisps (mayo)'],
    ['a pear and a twix scratch that', 'pear (twix)'],
    ['a pear from zorblat', 'pear (zorblat)'],
    ['work lunch and a coffee', '[work lunch] coffee-with-milk'],
    ['a coffee and my usual breakfast', 'coffee-with-milk [usual breakfast]'],
    ['my usual breakfast, a pear', 'pear (usual breakfast)'],
    ['my usual coffee with lunch', 'coffee-with-milk'],
  ])('accounts for each food in "%s"', (transcript, expected) => {
    expect(formatReviews(reviewMeal(transcript))).toBe(expected);
  });

  it('includes an excluded phrase with its match', () => {
    expect(formatReviews([includePhrase(reviewMeal('a pear, no crisps')[1])])).toBe('crisps');
  });

  it.each([
    ['yoghurt and a banana', false, 'natural-yoghurt banana'],
    ['a banana, yoghurt and a banana', true, '(a banana) natural-yoghurt banana'],
    ['a banana, an apple', true, '(a banana) apple'],
  ])(
    'applies a removal only to the removed mention in "%s"',
    (transcript, isAppended, expected) => {
      const reviews = [replacePhraseItem(reviewMeal('a banana')[0], 0, [], EMPTY_LIBRARY)];
      expect(formatReviews(reviewMeal(transcript, { reviews, isAppended }))).toBe(expected);
    },
  );

  it('keeps a correction for one occurrence of an unchanged phrase', () => {
    const reviews = [
      replacePhraseItem(reviewMeal('a pear')[0], 0, [createItem('plum')], EMPTY_LIBRARY),
    ];
    expect(formatReviews(reviewMeal('a pear and a pear', { reviews }))).toBe('plum pear');
  });

  it('follows later words that change the match of an unchanged phrase', () => {
    expect(
      formatReviews(reviewMeal('a coffee, no milk', { reviews: reviewMeal('a coffee') })),
    ).toBe('black-coffee (milk)');
  });

  it.each([
    ['a banana', true],
    ['four biscuits', true],
    ['200 g of spinach', true],
    ['a bottle of wine', true],
    ['a litre of water', true],
    ['zorblat', false],
    ['900 bananas', false],
    ['twelve sandwiches', false],
    ['400 g of oats', false],
    ['2 g of lasagne', false],
  ])('reports "%s" as resolved=%s', (transcript, expected) => {
    expect(reviewMeal(transcript).map(isPhraseResolved)).toEqual([expected]);
  });

  it.each([
    ['chicken 150 grams rice 100 grams broccoli', [true, false, false]],
    ['chicken 150 grams rice 100 grams', [true, true]],
    ['150g chicken 100g rice', [true, true]],
    ['chicken 150g of rice', [true, true]],
    ['chicken, 150g rice', [true, true]],
    ['a banana 40g oats', [true, true]],
    ['toast 200ml milk', [true, true]],
  ])('questions only a weight that fits both neighbours in "%s"', (transcript, expected) => {
    expect(reviewMeal(transcript).map(isPhraseResolved)).toEqual(expected);
  });
});

describe('saved meals', () => {
  it.each([
    ['work lunch and a coffee', 'zing-bar+quick-add coffee-with-milk'],
    ['my usual breakfast', 'weetabix'],
    ['a pear for breakfast', 'pear'],
  ])('matches "%s"', (transcript, expected) => {
    expect(formatReviews(reviewMeal(transcript, { library: LIBRARY }))).toBe(expected);
  });

  it.each([
    ['my work lunch', [128, 150]],
    ['half my work lunch', [64, 75]],
  ])('logs "%s" with current figures', (transcript, expected) => {
    expect(
      listReviewedItems(reviewMeal(transcript, { library: LIBRARY })).map(({ kcal }) => kcal),
    ).toEqual(expected);
  });
});

it.each([
  ['3 slices of toast', 'rye-bread', '3 slices'],
  ['3 slices of toast', 'crumpet', '3 crumpets'],
  ['90 g of rice', 'couscous', '90 g'],
  ['two crumpets', 'lasagne', '100 g'],
  ['a banana', 'lasagne', '1 portion'],
  ['90 g of zorblat', 'couscous', '90 g'],
  ['zorblat', 'apple', '1 apple'],
])('changing "%s" to %s gives %s', (transcript, id, expected) => {
  const [review] = reviewMeal(transcript);
  expect(applyPhraseAmount(review, 0, createItem(id), EMPTY_LIBRARY).portionLabel).toBe(expected);
});

it.each([
  ['For breakfast I had toast', 'breakfast', undefined],
  ['Lunch was soup', 'lunch', undefined],
  ['fish for my tea', 'dinner', undefined],
  ['a roast dinner and a cup of tea', undefined, undefined],
  ['toast for breakfast and soup for lunch', undefined, undefined],
  ['yesterday for dinner I had lasagne', 'dinner', '2027-03-07'],
  ['a pizza last night', 'dinner', '2027-03-07'],
  ['crisps as a snack last night', 'snack', '2027-03-07'],
  ['soup the day before yesterday', undefined, '2027-03-06'],
  ['soup three days ago', undefined, '2027-03-05'],
  ['on Saturday for lunch a pie', 'lunch', '2027-03-06'],
  ['last night’s curry for lunch', 'lunch', undefined],
  ['soup left over from yesterday', undefined, undefined],
  ['soup yesterday and toast this morning', undefined, undefined],
])('"%s" names meal=%s and date=%s', (transcript, meal, date) => {
  expect(findSpokenTarget(transcript, '2027-03-08')).toEqual({ meal, date });
});
