import type { SuspenseFallbackProps } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenLayout } from '@/design';
import { PendingHistoryCard } from '@/features/common';
import { historyText } from '@/i18n/history';

/** Replaces a screen whose read hooks are waiting for the first pull. */
export function PendingHistoryScreen({ route }: SuspenseFallbackProps): ReactElement {
  return (
    <ScreenLayout title={historyText.pending.screenTitle} isTab={route.includes('/(tabs)/')}>
      <PendingHistoryCard />
    </ScreenLayout>
  );
}
