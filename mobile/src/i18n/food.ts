import type { Meal } from '@cairnwell/core/entities';
import type { LabelProblem } from '@cairnwell/core/products';
import { formatGrams, formatKcal } from '@cairnwell/core/units';
import { formatCount } from './common';

export const mealNames: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snacks',
};

const formatMeal = (meal: Meal): string => mealNames[meal].toLowerCase();

export const foodText = {
  add: 'Add',
  name: 'Name',
  estimate: 'estimate',
  unknown: 'Unknown',
  optional: 'Optional',
  recipes: 'Recipes',
  ownRecipes: 'My recipes',
  nutrients: {
    kcal: 'Calories',
    proteinG: 'Protein',
    fibreG: 'Fibre',
    carbohydrateG: 'Carbohydrate',
    fatG: 'Fat',
  },
  formatFoodCount: (count: number): string => formatCount(count, 'food'),
  formatAdd: (name: string): string => `Add ${name}`,
  formatRemove: (name: string): string => `Remove ${name}`,
  formatSaved: (name: string): string => `Saved ${name}`,
  formatRemoved: (name: string): string => `Removed ${name}`,
  formatSaveTo: (meal: Meal): string => `Save to ${formatMeal(meal)}`,
  formatLogged: (foods: string, meal: Meal, earlierDay: string | undefined): string =>
    `Added ${foods} to ${formatMeal(meal)}${earlierDay ? ` on ${earlierDay}` : ''}`,
  formatDraftKept: (meal: Meal, earlierDay: string | undefined): string =>
    `We kept what you hadn’t saved. It’s for ${formatMeal(meal)} ${earlierDay ? `on ${earlierDay}` : 'today'}.`,
  actions: {
    search: 'Search',
    searchLabel: 'Search foods',
    scan: 'Scan',
    scanLabel: 'Scan a barcode',
    speak: 'Speak',
    speakLabel: 'Speak a meal',
  },
  day: {
    totals: 'Totals',
    unknownProtein: 'protein unknown',
    partialTotal: '+ means that some foods don’t list this, so the total may be higher.',
    empty: 'Nothing logged yet. Search for a food, scan a pack, or say what you had.',
    repeat: 'Same as yesterday',
    repeatEarlier: 'Same as day before',
    formatProtein: (grams: string): string => `${grams} protein`,
    formatKcalGoal: (goal: string): string => `of ${goal}`,
    formatAddTo: (meal: Meal): string => `Add to ${formatMeal(meal)}`,
    formatSaveMeal: (meal: Meal): string => `Keep ${formatMeal(meal)} as a saved meal`,
  },
  target: {
    title: 'Meal and day',
    meal: 'Meal',
    day: 'Day',
  },
  dataCredit:
    'Figures not marked as estimates come from McCance and Widdowson’s Composition of Foods, 2021, from Open Food Facts, or from you. Contains public sector information licensed under the Open Government Licence v3.0.',
  search: {
    title: 'Add food',
    label: 'Search foods',
    results: 'Results',
    recent: 'Recent',
    showMore: 'Show more',
    firstUse: {
      title: 'What did you have?',
      message: 'Type a food or drink. Those that you log will be waiting here next time.',
    },
    noResults: {
      title: 'No foods found',
      message: 'Try a simpler name, or add it yourself with the buttons above.',
    },
  },
  basket: {
    hint: 'Tap a food to change its portion or remove it.',
    formatReview: (summary: string): string => `Review ${summary}`,
  },
  portion: {
    amount: 'Amount',
    measure: 'Measure',
    decrease: 'Smaller amount',
    increase: 'Larger amount',
  },
  quickAdd: {
    title: 'Quick add',
  },
  customFood: {
    createTitle: 'Create a food',
    editTitle: 'Edit food',
    brand: 'Brand',
    kind: 'Kind',
    kinds: { food: 'Food', drink: 'Drink', alcohol: 'Alcohol' },
    serving: 'One serving',
    pack: 'Whole pack',
    kilojoules: 'Or kilojoules',
    labelHint: 'Leave a figure blank if the label doesn’t give it.',
    labelQuestion: {
      title: 'Are these figures right?',
      confirmLabel: 'Save anyway',
      cancelLabel: 'Check them',
      isDestructive: true,
    },
    formatLabelHeading: (unit: string): string => `Per 100 ${unit}`,
    formatBarcode: (barcode: string): string => `Barcode ${barcode}`,
    formatLabelProblem: (problem: LabelProblem): string =>
      problem.type === 'excessWeight'
        ? `The nutrients add up to ${formatGrams(problem.totalGrams)}, which is more than fits in 100 g.`
        : `You entered ${formatKcal(problem.statedKcal)}, but these nutrients come to about ${formatKcal(problem.expectedKcal)}. Check that kJ and kcal aren’t swapped, and that every figure is from the same column.`,
  },
  product: {
    results: 'Packaged foods',
    searchFailed:
      'Packaged foods can’t be searched just now. Those you have logged before still work.',
    source: 'From Open Food Facts',
    licence: 'ODbL',
    ownFigures: 'Your figures',
    correct: 'Doesn’t match the label?',
    correctionNotice:
      'Change what differs from your pack. We’ll use your version for this barcode from now on.',
    portion: 'Portion',
    presets: {
      serving: 'Serving',
      wholePack: 'Whole pack',
      halfPack: 'Half',
      quarterPack: 'Quarter',
      grams: 'Grams',
      millilitres: 'Millilitres',
    },
    formatPack: (amount: string): string => `${amount} pack`,
  },
  library: {
    title: 'My foods and meals',
    customFoods: 'My foods',
    savedMeals: 'Saved meals',
    savedMeal: 'Saved meal',
    fractions: { quarter: '¼', half: 'Half', threeQuarters: '¾', all: 'All' },
    namePlaceholder: 'Such as “My usual”',
    products: 'Packaged foods you have used',
    formatEnergy: (kcal: string, amount: string): string => `${kcal} per ${amount}`,
    noCustomFoods: {
      title: 'No foods of your own yet',
      subtitle: 'Create one from the label on its pack, then find it by search or by voice.',
    },
    noSavedMeals: {
      title: 'No saved meals yet',
      subtitle: 'Tap the bookmark on a meal in your food log to keep it for another day.',
    },
  },
  goals: {
    title: 'Daily goals',
    hint: 'Goals are optional, and yours to choose. Leave one blank to see only its total.',
    updated: 'Goals updated',
  },
};
