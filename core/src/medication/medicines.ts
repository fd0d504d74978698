import type { MedicineForm } from '../entities';
import { formatNumber } from '../numbers';

export interface Medicine {
  brand: string;
  /** Lower case. */
  ingredient: string;
  form: MedicineForm;
  intervalDays: number;
  strengthsMg: readonly number[];
}

export const DOSE_FRACTION_DIGIT_COUNT = 3;

const WEEKLY_INJECTION = { form: 'injection', intervalDays: 7 } as const;
const DAILY_INJECTION = { form: 'injection', intervalDays: 1 } as const;
const DAILY_TABLET = { form: 'tablet', intervalDays: 1 } as const;

/** Input shortcuts for medicines authorised in the UK as of January 2027. Not clinically reviewed. */
export const UK_MEDICINES: readonly Medicine[] = [
  {
    brand: 'Mounjaro',
    ingredient: 'tirzepatide',
    ...WEEKLY_INJECTION,
    strengthsMg: [2.5, 5, 7.5, 10, 12.5, 15],
  },
  {
    brand: 'Wegovy',
    ingredient: 'semaglutide',
    ...WEEKLY_INJECTION,
    strengthsMg: [0.25, 0.5, 1, 1.7, 2.4, 7.2],
  },
  {
    brand: 'Ozempic',
    ingredient: 'semaglutide',
    ...WEEKLY_INJECTION,
    strengthsMg: [0.25, 0.5, 1, 2],
  },
  {
    brand: 'Saxenda',
    ingredient: 'liraglutide',
    ...DAILY_INJECTION,
    strengthsMg: [0.6, 1.2, 1.8, 2.4, 3],
  },
  {
    brand: 'Trulicity',
    ingredient: 'dulaglutide',
    ...WEEKLY_INJECTION,
    strengthsMg: [0.75, 1.5, 3, 4.5],
  },
  { brand: 'Rybelsus', ingredient: 'semaglutide', ...DAILY_TABLET, strengthsMg: [1.5, 4, 9] },
  {
    brand: 'Wegovy tablets',
    ingredient: 'semaglutide',
    ...DAILY_TABLET,
    strengthsMg: [1.5, 4, 9, 25],
  },
  {
    brand: 'Foundayo',
    ingredient: 'orforglipron',
    ...DAILY_TABLET,
    strengthsMg: [0.8, 2.5, 5.5, 9, 14.5, 17.2],
  },
];

/** Brands that occur in imported histories but are not offered as shortcuts. */
const OTHER_BRAND_INGREDIENTS = new Map([
  ['zepbound', 'tirzepatide'],
  ['victoza', 'liraglutide'],
]);

function normalizeMedicineName(drugName: string): string {
  return drugName
    .replace(/[®™\s]+/g, ' ')
    .trim()
    .toLowerCase();
}

export function findMedicineByBrand(drugName: string): Medicine | undefined {
  const name = normalizeMedicineName(drugName);
  return UK_MEDICINES.find(({ brand }) => brand.toLowerCase() === name);
}

function findBrandIngredient(normalizedName: string): string | undefined {
  return (
    findMedicineByBrand(normalizedName)?.ingredient ?? OTHER_BRAND_INGREDIENTS.get(normalizedName)
  );
}

/**
 * Ignores case and trade mark signs. A brand equals its ingredient but not another brand, so the
 * relation is not transitive and cannot serve as a grouping key.
 */
export function isSameMedicine(firstDrugName: string, secondDrugName: string): boolean {
  if (firstDrugName === secondDrugName) return true;
  const firstName = normalizeMedicineName(firstDrugName);
  const secondName = normalizeMedicineName(secondDrugName);
  return (
    firstName === secondName ||
    findBrandIngredient(firstName) === secondName ||
    findBrandIngredient(secondName) === firstName
  );
}

/** True for a daily brand, and for an ingredient of which every UK brand is daily. */
export function isDailyMedicine(drugName: string): boolean {
  const name = normalizeMedicineName(drugName);
  const ingredientName = OTHER_BRAND_INGREDIENTS.get(name) ?? name;
  const matches = UK_MEDICINES.filter(
    ({ brand, ingredient }) => brand.toLowerCase() === name || ingredient === ingredientName,
  );
  return matches.length > 0 && matches.every(({ intervalDays }) => intervalDays === 1);
}

/** An unlisted `drugName` may be a misspelt brand, so it is checked against every medicine. */
export function isMarketedStrength(drugName: string, doseMg: number): boolean {
  const matches = UK_MEDICINES.filter(({ brand }) => isSameMedicine(brand, drugName));
  return (matches.length > 0 ? matches : UK_MEDICINES).some(({ strengthsMg }) =>
    strengthsMg.includes(doseMg),
  );
}

/** Returns "7.5 mg". */
export function formatStrength(doseMg: number): string {
  return `${formatNumber(doseMg, DOSE_FRACTION_DIGIT_COUNT)} mg`;
}

/** Returns "Mounjaro 7.5 mg" for a plan or a dose. */
export function formatMedicine({ drugName, doseMg }: { drugName: string; doseMg: number }): string {
  return `${drugName} ${formatStrength(doseMg)}`;
}
