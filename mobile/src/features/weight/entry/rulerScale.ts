import type { MeasurementKind, WeightUnit } from '@cairnwell/core/entities';
import { getAmountRange, getDisplayUnit } from '@cairnwell/core/measurements';
import { POUNDS_PER_STONE } from '@cairnwell/core/units';
import type { RulerScale } from '@/design/ruler';

/** Where the ruler rests before there is a value, in each kind's storage unit. */
export const RULER_START_VALUES: Record<MeasurementKind, number> = {
  weight: 89,
  bodyFat: 30,
  muscleMass: 45,
  leanMass: 55,
  waist: 95,
  bmi: 28,
  hips: 110,
  chest: 105,
  arm: 34,
  thigh: 60,
};

function formatStoneLabel(totalPounds: number): string {
  const pounds = totalPounds % POUNDS_PER_STONE;
  return pounds === 0 ? `${totalPounds / POUNDS_PER_STONE} st` : `${pounds} lb`;
}

export function createRulerScale(kind: MeasurementKind, weightUnit: WeightUnit): RulerScale {
  const { symbol, usesStones } = getDisplayUnit(kind, weightUnit);
  const range = getAmountRange(kind, weightUnit);
  if (usesStones) return { ...range, step: 0.5, labelInterval: 4, formatLabel: formatStoneLabel };
  const step = symbol === 'lb' || symbol === 'cm' ? 0.5 : 0.1;
  return { ...range, step, labelInterval: 10, formatLabel: String };
}
