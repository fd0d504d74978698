import type { ColumnRole, ImportRow } from '@cairnwell/core/csvImport';
import type { Tracker } from '@cairnwell/core/entities';

const ROW_TRACKERS: Record<ImportRow['type'], Tracker> = {
  dose: 'medication',
  weight: 'weight',
  bodyFat: 'weight',
  waist: 'weight',
  symptom: 'wellbeing',
};

/** A role that is absent here serves several trackers. */
export const ROLE_TRACKERS: Partial<Record<ColumnRole, Tracker>> = {
  dose: 'medication',
  drugName: 'medication',
  status: 'medication',
  doseTime: 'medication',
  scheduledDate: 'medication',
  scheduledTime: 'medication',
  tabletCount: 'medication',
  notes: 'medication',
  site: 'medication',
  weight: 'weight',
  pounds: 'weight',
  weightUnit: 'weight',
  weightDate: 'weight',
  weightTime: 'weight',
  bodyFat: 'weight',
  waist: 'weight',
};

export function listRowTrackers(rows: readonly Pick<ImportRow, 'type'>[]): Tracker[] {
  return [...new Set(rows.map(({ type }) => ROW_TRACKERS[type]))];
}
