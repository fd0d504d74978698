import type { MedicineSchedule } from '../entities';
import { formatNumber } from '../numbers';

export const AMOUNT_FRACTION_DIGIT_COUNT = 4;

const UNIT_NAMES: Record<MedicineSchedule['unit'], { singular: string; plural: string }> = {
  mg: { singular: 'mg', plural: 'mg' },
  mcg: { singular: 'mcg', plural: 'mcg' },
  ml: { singular: 'ml', plural: 'ml' },
  units: { singular: 'unit', plural: 'units' },
  tablets: { singular: 'tablet', plural: 'tablets' },
  patches: { singular: 'patch', plural: 'patches' },
  puffs: { singular: 'puff', plural: 'puffs' },
  pumps: { singular: 'pump', plural: 'pumps' },
  other: { singular: 'dose', plural: 'doses' },
};

/** Returns "Metformin 500 mg", "Evorel 50, 1 patch", or only the name when there is no amount. */
export function formatOtherMedicine({
  name,
  amount,
  unit,
}: Pick<MedicineSchedule, 'name' | 'amount' | 'unit'>): string {
  if (amount === null) return name;
  const { singular, plural } = UNIT_NAMES[unit];
  const separator = singular === plural && !/\d/.test(name) ? ' ' : ', ';
  const amountText = formatNumber(amount, AMOUNT_FRACTION_DIGIT_COUNT);
  return `${name}${separator}${amountText} ${amount === 1 ? singular : plural}`;
}
