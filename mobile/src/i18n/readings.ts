import type { VitalReading } from '@cairnwell/core/entities';

export const vitalNames: Record<VitalReading['kind'], string> = {
  bloodPressure: 'Blood pressure',
  glucose: 'Glucose',
  hba1c: 'HbA1c',
};
