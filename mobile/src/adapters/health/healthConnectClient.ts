import type { TimeInterval } from '@cairnwell/core/health';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  SdkAvailabilityStatus,
  type RecordType,
} from 'react-native-health-connect';

type GrantedPermissions = Awaited<ReturnType<typeof getGrantedPermissions>>;

/** Initialises the client, which every other call requires. Null when Health Connect is absent. */
export async function readPermissions(): Promise<GrantedPermissions | null> {
  const isAvailable =
    (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize());
  return isAvailable ? getGrantedPermissions() : null;
}

export async function hasPermission(
  accessType: 'read' | 'write',
  recordType: RecordType | 'ExerciseRoute',
): Promise<boolean> {
  const permissions = (await readPermissions()) ?? [];
  return permissions.some(
    (permission) => permission.accessType === accessType && permission.recordType === recordType,
  );
}

export function toIsoInterval({ start, end }: TimeInterval): {
  startTime: string;
  endTime: string;
} {
  return { startTime: new Date(start).toISOString(), endTime: new Date(end).toISOString() };
}
