import { MEASUREMENT_RANGES, type MeasurementKind, type WeightUnit } from '../entities';
import { formatNumber, roundTo } from '../numbers';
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
  const isLength = MEASUREMENT_RANGES[kind].unit === 'cm';
  if (weightUnit === 'kg') return createIdentityUnit(isLength ? 'cm' : 'kg');
  if (kind === 'weight') return STONES_AND_POUNDS;
  return isLength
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

/** Subtracts the values as displayed, to one decimal place. All three are in the storage unit. */
export function calculateDisplayedChange(
  kind: MeasurementKind,
  startValue: number,
  endValue: number,
  weightUnit: WeightUnit,
): number {
  const { usesStones, convertToAmount, convertToStoredValue } = getDisplayUnit(kind, weightUnit);
  // Pounds beside stones keep a scale's quarters.
  const getAmount = (value: number): number => roundTo(convertToAmount(value), usesStones ? 2 : 1);
  const change = roundTo(getAmount(endValue) - getAmount(startValue), 2);
  return Math.sign(change) * convertToStoredValue(roundTo(Math.abs(change), 1));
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
