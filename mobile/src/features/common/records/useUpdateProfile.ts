import { PROFILE_ID, type EntityFields } from '@cairnwell/core/entities';
import { patchRecord } from '@/data';
import { useSaveChanges } from './useSaveChanges';

export function useUpdateProfile(): (fields: Partial<EntityFields<'profile'>>) => Promise<boolean> {
  const saveChanges = useSaveChanges();
  return (fields) => saveChanges([patchRecord('profile', PROFILE_ID, fields)]);
}
