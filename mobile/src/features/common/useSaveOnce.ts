import { useRef } from 'react';
import { useSaveChanges, type SaveChanges } from './useSaveChanges';

/** Like `useSaveChanges`, but ignores calls during or after a successful save, such as a double tap. */
export function useSaveOnce(): SaveChanges {
  const saveChanges = useSaveChanges();
  const isLocked = useRef(false);
  return async (changes, options) => {
    if (isLocked.current) return false;
    isLocked.current = true;
    isLocked.current = await saveChanges(changes, options);
    return isLocked.current;
  };
}
