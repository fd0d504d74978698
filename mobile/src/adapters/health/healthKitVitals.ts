import type { VitalSample } from '@cairnwell/core/health';
import { convertGlucoseToMmolPerL } from '@cairnwell/core/vitals';
import {
  AuthorizationRequestStatus,
  BloodGlucoseMealTime,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCorrelationSamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  type CorrelationSample,
  type QueryOptionsWithAnchor,
} from '@kingstinct/react-native-healthkit';
import { getSampleOrigin } from './healthKitWorkouts';

const SYSTOLIC_IDENTIFIER = 'HKQuantityTypeIdentifierBloodPressureSystolic';
const DIASTOLIC_IDENTIFIER = 'HKQuantityTypeIdentifierBloodPressureDiastolic';
const GLUCOSE_IDENTIFIER = 'HKQuantityTypeIdentifierBloodGlucose';
/** HealthKit authorises a correlation's members. iOS 26 crashes if a call names only one of them. */
const IDENTIFIERS_BY_KIND = {
  bloodPressure: [SYSTOLIC_IDENTIFIER, DIASTOLIC_IDENTIFIER],
  glucose: [GLUCOSE_IDENTIFIER],
} as const;
export const VITAL_IDENTIFIERS = Object.values(IDENTIFIERS_BY_KIND).flat();

/** A correlation query takes no `unit`: its members arrive in the user's preferred one. */
const MM_HG_PER_UNIT: Partial<Record<string, number>> = { mmHg: 1, kPa: 7.50062 };

interface VitalChanges {
  samples: VitalSample[];
  deletedCount: number;
  newAnchor: string;
}

/**
 * HealthKit fails a query for a type whose authorisation has not been requested. Each `kind` is
 * checked separately, because iOS 26 can omit blood pressure from the prompt that grants glucose.
 */
export async function hasRequestedVital(kind: keyof typeof IDENTIFIERS_BY_KIND): Promise<boolean> {
  const status = await getRequestStatusForAuthorization({ toRead: IDENTIFIERS_BY_KIND[kind] });
  return status === AuthorizationRequestStatus.unnecessary;
}

export async function listRequestedVitalIdentifiers(): Promise<typeof VITAL_IDENTIFIERS> {
  return [
    ...((await hasRequestedVital('bloodPressure')) ? IDENTIFIERS_BY_KIND.bloodPressure : []),
    ...((await hasRequestedVital('glucose')) ? IDENTIFIERS_BY_KIND.glucose : []),
  ];
}

export async function canRequestVitals(): Promise<boolean> {
  if (!isHealthDataAvailable()) return false;
  return (await listRequestedVitalIdentifiers()).length < VITAL_IDENTIFIERS.length;
}

/** NaN, which the import counts as skipped, for a missing member or an unknown unit. */
function getPressureMmHg(members: CorrelationSample['objects'], identifier: string): number {
  const member = members.find((item) => 'quantity' in item && item.quantityType === identifier);
  return member && 'quantity' in member
    ? member.quantity * (MM_HG_PER_UNIT[member.unit] ?? NaN)
    : NaN;
}

export async function readBloodPressure(options: QueryOptionsWithAnchor): Promise<VitalChanges> {
  const { correlations, deletedSamples, newAnchor } = await queryCorrelationSamplesWithAnchor(
    'HKCorrelationTypeIdentifierBloodPressure',
    options,
  );
  const samples = correlations.map((correlation): VitalSample => ({
    ...getSampleOrigin(correlation),
    kind: 'bloodPressure',
    value: getPressureMmHg(correlation.objects, SYSTOLIC_IDENTIFIER),
    diastolicMmHg: getPressureMmHg(correlation.objects, DIASTOLIC_IDENTIFIER),
    measuredAt: correlation.startDate.getTime(),
  }));
  return { samples, deletedCount: deletedSamples.length, newAnchor };
}

function toGlucoseTiming(mealTime: unknown): VitalSample['glucoseTiming'] {
  if (mealTime === BloodGlucoseMealTime.preprandial) return 'beforeMeal';
  return mealTime === BloodGlucoseMealTime.postprandial ? 'afterMeal' : undefined;
}

export async function readGlucose(options: QueryOptionsWithAnchor): Promise<VitalChanges> {
  const response = await queryQuantitySamplesWithAnchor(GLUCOSE_IDENTIFIER, {
    ...options,
    unit: 'mg/dL',
  });
  const samples = response.samples.map((sample): VitalSample => ({
    ...getSampleOrigin(sample),
    kind: 'glucose',
    value: convertGlucoseToMmolPerL(sample.quantity),
    glucoseTiming: toGlucoseTiming(sample.metadata.HKBloodGlucoseMealTime),
    measuredAt: sample.startDate.getTime(),
  }));
  return { samples, deletedCount: response.deletedSamples.length, newAnchor: response.newAnchor };
}
