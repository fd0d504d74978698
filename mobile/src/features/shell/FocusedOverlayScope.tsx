import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { OverlayScope } from '@/design';

/** Hides a screen's sheets while another screen, such as one opened by a reminder, covers it. */
export function FocusedOverlayScope({ children }: { children: ReactNode }): ReactElement {
  return <OverlayScope isHidden={!useIsFocused()}>{children}</OverlayScope>;
}
