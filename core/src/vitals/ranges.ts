import type { VitalReading } from '../entities';

/** Inclusive. These bounds catch typing and unit mistakes, and say nothing about health. */
export const VITAL_RANGES = {
  systolic: { min: 40, max: 300 },
  diastolic: { min: 20, max: 200 },
  pulse: { min: 20, max: 250 },
  glucose: { min: 0.5, max: 50 },
  hba1c: { min: 16, max: 250 },
};
export type VitalField = keyof typeof VITAL_RANGES;

function isInRange(field: VitalField, value: number): boolean {
  return value >= VITAL_RANGES[field].min && value <= VITAL_RANGES[field].max;
}

export function isPlausibleVital({ kind, value, diastolicMmHg }: VitalReading): boolean {
  if (kind !== 'bloodPressure') return isInRange(kind, value);
  return (
    diastolicMmHg !== null &&
    value > diastolicMmHg &&
    isInRange('systolic', value) &&
    isInRange('diastolic', diastolicMmHg)
  );
}
