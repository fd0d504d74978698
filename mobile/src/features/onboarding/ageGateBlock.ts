import { DAY_MS, type Timestamp } from '@cairnwell/core/time';
import { DEVICE_DATABASE_NAME, readDatabaseValue } from '@/data';
import type { AppServices } from '@/services';

const REFUSAL_TIME_KEY = 'ageGateRefusedAt';

type DatabaseServices = Pick<AppServices, 'openDatabase'>;

/** Stores the time of the refusal, and nothing about the person. */
export function blockAgeGate({ openDatabase }: DatabaseServices, now: Timestamp): Promise<void> {
  return openDatabase(DEVICE_DATABASE_NAME).setMany({ [REFUSAL_TIME_KEY]: String(now) });
}

/** True for 24 hours after a refusal on this device. */
export async function isAgeGateBlocked(
  { openDatabase }: DatabaseServices,
  now: Timestamp,
): Promise<boolean> {
  const refusedAt = await readDatabaseValue(openDatabase(DEVICE_DATABASE_NAME), REFUSAL_TIME_KEY);
  return refusedAt !== null && Math.abs(now - Number(refusedAt)) < DAY_MS;
}
