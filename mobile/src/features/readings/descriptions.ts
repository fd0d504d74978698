import type { VitalReading } from '@cairnwell/core/entities';
import { formatVitalFigure, type VitalSummary } from '@cairnwell/core/vitals';
import { joinDetails } from '@/i18n/common';
import { glucoseTimingNames, readingsText } from '@/i18n/readings';
import { weightText } from '@/i18n/weight';

function describeCorrection({ kind, original, ...values }: VitalReading): string | undefined {
  if (!original) return undefined;
  const originalFigure = formatVitalFigure(kind, original);
  return originalFigure === formatVitalFigure(kind, values)
    ? readingsText.corrected
    : weightText.formatCorrected(originalFigure);
}

/** Returns "Pulse 72 · Omron Connect" or "Fasting". It omits the note, which is private. */
export function describeVitalContext(reading: VitalReading): string {
  const { pulseBpm, glucoseTiming, sourceLabel } = reading;
  return joinDetails(
    pulseBpm !== null && readingsText.formatPulse(pulseBpm),
    glucoseTiming && glucoseTimingNames[glucoseTiming],
    sourceLabel,
    describeCorrection(reading),
  );
}

/** Returns "5.2 to 8.1" or "systolic 118 to 142, diastolic 76 to 91". */
export function describeVitalRange({ latest, lowest, highest }: VitalSummary): string {
  const formatRange = (min: number, max: number): string =>
    readingsText.formatRange(
      formatVitalFigure(latest.kind, { value: min, diastolicMmHg: null }),
      formatVitalFigure(latest.kind, { value: max, diastolicMmHg: null }),
    );
  const valueRange = formatRange(lowest.value, highest.value);
  if (lowest.diastolicMmHg === null || highest.diastolicMmHg === null) return valueRange;
  return readingsText.formatPressureRange(
    valueRange,
    formatRange(lowest.diastolicMmHg, highest.diastolicMmHg),
  );
}
