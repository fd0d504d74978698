import type { MeasurementKind, WeightUnit } from '../entities';
import { formatNumber } from '../numbers';
import {
  convertCmToInches,
  convertInchesToCm,
  convertKgToPounds,
  convertPoundsToKg,
  convertStonesToKg,
  formatChange,
  formatBodyWeight,
  formatWeightChange,
  POUNDS_PER_STONE,
  splitIntoStonesAndPounds,
} from '../units';

/** The linear unit in which a kind is typed, plotted and stepped. */
export interface DisplayUnit {
  symbol: 'kg' | 'lb' | 'cm' | 'in' | '%' | '';
  /** Amounts are pounds, which labels group into stones. */
  usesStones?: true;
  convertToAmount: (storedValue: number) => number;
  convertToStoredValue: (amount: number) => number;
}

const STONES_AND_POUNDS: DisplayUnit = {
  symbol: 'lb',
  usesStones: true,
  convertToAmount(kg) {
    const { stones, pounds } = splitIntoStonesAndPounds(kg);
    return stones * POUNDS_PER_STONE + pounds;
  },
  convertToStoredValue: (pounds) =>
    convertStonesToKg(Math.floor(pounds / POUNDS_PER_STONE), pounds % POUNDS_PER_STONE),
};

function createIdentityUnit(symbol: DisplayUnit['symbol']): DisplayUnit {
  return { symbol, convertToAmount: (value) => value, convertToStoredValue: (amount) => amount };
}

export function getDisplayUnit(kind: MeasurementKind, weightUnit: WeightUnit): DisplayUnit {
  if (kind === 'bodyFat') return createIdentityUnit('%');
  if (kind === 'bmi') return createIdentityUnit('');
  if (weightUnit === 'kg') return createIdentityUnit(kind === 'waist' ? 'cm' : 'kg');
  if (kind === 'weight') return STONES_AND_POUNDS;
  return kind === 'waist'
    ? { symbol: 'in', convertToAmount: convertCmToInches, convertToStoredValue: convertInchesToCm }
    : { symbol: 'lb', convertToAmount: convertKgToPounds, convertToStoredValue: convertPoundsToKg };
}

export function formatAmount(amount: number, { symbol }: DisplayUnit): string {
  return formatNumber(amount, 1) + (symbol === '%' || symbol === '' ? symbol : ` ${symbol}`);
}

/** Returns "13 st 9 lb", "34.5%", "92 cm" or, for BMI, "29.4". `value` is in the storage unit. */
export function formatMeasurement(
  kind: MeasurementKind,
  value: number,
  weightUnit: WeightUnit,
): string {
  if (kind === 'weight') return formatBodyWeight(value, weightUnit);
  const unit = getDisplayUnit(kind, weightUnit);
  return formatAmount(unit.convertToAmount(value), unit);
}

/** Returns "4 lb down", "1.5 cm up" or "No change". */
export function formatMeasurementChange(
  kind: MeasurementKind,
  change: number,
  weightUnit: WeightUnit,
): string {
  if (kind === 'weight') return formatWeightChange(change, weightUnit);
  return formatChange(change, formatMeasurement(kind, Math.abs(change), weightUnit));
}
