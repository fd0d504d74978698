import { Slot } from 'expo-router';
import type { ReactElement } from 'react';
import { ConfirmationOutlet } from '@/design';

export function RootLayout(): ReactElement {
  return (
    <>
      <ConfirmationOutlet />
      <Slot />
    </>
  );
}
