import { Activity, type ReactElement, type ReactNode } from 'react';
import { useHasBeenFocused } from '@/design';

/** Renders a preloaded screen at idle priority, hidden and without effects, until its first focus. */
export function PreloadScope({ children }: { children: ReactNode }): ReactElement {
  return <Activity mode={useHasBeenFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
