import type {
  Appointment,
  CustomSymptom,
  MedicineDose,
  MedicineSchedule,
  Profile,
  ReviewQuestion,
  SupplyPack,
  SymptomEntry,
  VitalReading,
  WeightReading,
  WellbeingCheckin,
} from '@cairnwell/core/entities';
import type { ReportDocument, ReportSection } from '@cairnwell/core/report';
import type { LocalDate, Timestamp } from '@cairnwell/core/time';
import dayjs from 'dayjs';
import type { TimeSeriesChartProps } from '@/design/charts';
import type { TimelineSources } from '@/features/timeline';

export type SummaryDocument = ReportDocument<TimeSeriesChartProps>;
export type SummarySection = ReportSection<TimeSeriesChartProps>;

/** Lists are in ascending time order. `weights` and `checkins` cover the period; `doses` is complete. */
export interface ReportSources extends TimelineSources {
  profile: Profile;
  now: Timestamp;
  dateOfBirth: LocalDate | undefined;
  allWeights: readonly WeightReading[];
  packs: readonly SupplyPack[];
  appointments: readonly Appointment[];
  questions: readonly ReviewQuestion[];
  checkins: readonly WellbeingCheckin[];
  symptomEntries: readonly SymptomEntry[];
  customSymptoms: readonly CustomSymptom[];
  medicineSchedules: readonly MedicineSchedule[];
  medicineDoses: readonly MedicineDose[];
  vitals: readonly VitalReading[];
}

/** Returns "8 Mar 2027". A document is read later, so a date is never relative or without a year. */
export function formatReportDate(date: LocalDate): string {
  return dayjs(date).format('D MMM YYYY');
}
