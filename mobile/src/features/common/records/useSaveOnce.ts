import { useRef } from 'react';
import { useSaveChanges, type SaveChanges } from './useSaveChanges';

/**
 * Like `useSaveChanges`, but ignores calls during or after a successful save, such as a double tap.
 * `onSaved` is called once, after that save.
 */
export function useSaveOnce(onSaved?: () => void): SaveChanges {
  const saveChanges = useSaveChanges();
  const isLocked = useRef(false);
  return async (changes, options) => {
    if (isLocked.current) return false;
    isLocked.current = true;
    isLocked.current = await saveChanges(changes, options);
    if (isLocked.current) onSaved?.();
    return isLocked.current;
  };
}
