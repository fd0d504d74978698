import type { VitalReading } from '../entities';
import { roundTo } from '../numbers';

export type VitalKind = VitalReading['kind'];
export type VitalValues = Pick<VitalReading, 'value' | 'diastolicMmHg'>;

export const VITAL_UNITS: Record<VitalKind, string> = {
  bloodPressure: 'mmHg',
  glucose: 'mmol/L',
  hba1c: 'mmol/mol',
};

/** Returns "128/82", "6.0" or "48", as a monitor, meter or laboratory shows it. */
export function formatVitalFigure(kind: VitalKind, { value, diastolicMmHg }: VitalValues): string {
  if (kind === 'glucose') return roundTo(value, 1).toFixed(1);
  return `${Math.round(value)}${diastolicMmHg === null ? '' : `/${Math.round(diastolicMmHg)}`}`;
}

/** Returns "128/82 mmHg". */
export function formatVital(kind: VitalKind, values: VitalValues): string {
  return `${formatVitalFigure(kind, values)} ${VITAL_UNITS[kind]}`;
}
