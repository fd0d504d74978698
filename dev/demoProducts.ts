import { appendCheckDigit, type Product } from '@cairnwell/core/products';

type Amount = number | null;
type ProductRow = [
  name: string,
  brand: string,
  per100g: [kcal: number, protein: Amount, carbohydrate: Amount, fat: Amount, fibre: Amount],
  grams: [serving: Amount, pack: Amount],
  isDrink?: boolean,
];

// prettier-ignore
const PRODUCT_ROWS: ProductRow[] = [
  ['High protein strawberry yoghurt', 'Meadow Farm', [71, 10, 6.5, 0.2, null], [200, 200]],
  ['Honey and almond granola', 'Kilnside', [442, 11, 58, 17, 7.2], [45, 500]],
  ['Chocolate protein shake', 'Meadow Farm', [56, 6.7, 5, 1, 0.4], [null, 330], true],
  ['Chicken and bacon sandwich', 'Larkfield', [236, 15, 23, 8.9, 2.1], [null, 196]],
  ['Chicken tikka masala with rice', 'Larkfield', [138, 8.4, 15, 4.6, 1.3], [400, 400]],
  ['Red lentil and carrot soup', 'Larkfield', [52, 2.8, 7.6, 0.8, 1.7], [300, 600]],
  ['Seeded wholemeal loaf', 'Kilnside', [262, 12, 35, 6.4, 8.1], [44, 800]],
  ['Peanut protein bar', 'Fellgate', [378, 33, 28, 13, 9], [60, 60]],
  ['Sea salt lentil crisps', 'Fellgate', [455, 12, 62, 17, 3.9], [20, 120]],
  ['Mature cheddar', 'Meadow Farm', [416, 25, 0.1, 35, 0], [30, 350]],
  ['Barista oat drink', 'Kilnside', [57, 1, 6.6, 2.8, 0.8], [null, 1000], true],
  ['Smoked tofu', 'Fellgate', [152, 16, 1.2, 9, null], [null, null]],
];

/** Invented products and brands. GS1 reserves the prefix 952 for demonstrations. */
export const DEMO_PRODUCTS: readonly Product[] = PRODUCT_ROWS.map(
  (
    [
      name,
      brand,
      [kcal, protein, carbohydrate, fat, fibre],
      [servingGrams, packGrams],
      isDrink = false,
    ],
    index,
  ) => ({
    barcode: appendCheckDigit(String(952_000_000_001 + index)),
    name,
    brand,
    kcalPer100g: kcal,
    proteinPer100g: protein,
    fibrePer100g: fibre,
    carbohydratePer100g: carbohydrate,
    fatPer100g: fat,
    servingGrams,
    packGrams,
    isDrink,
    isAlcoholic: false,
  }),
);

/** Valid, and not among `DEMO_PRODUCTS`. */
export const UNKNOWN_BARCODE = appendCheckDigit('952999999999');
