import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StorePausedContext } from '@/data';

/** A tab stays mounted, so `children` ignore the store until the render that restores their focus. */
export function FocusedStoreScope({ children }: { children: ReactNode }): ReactElement {
  return <StorePausedContext value={!useIsFocused()}>{children}</StorePausedContext>;
}
