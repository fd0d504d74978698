import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuRow } from '@/design';
import { syncText } from '@/i18n/sync';
import { conditionIcons } from './conditionIcons';
import { useSyncSummary } from './useSyncSummary';

export function SyncStatusRow(): ReactElement {
  const { condition, notice } = useSyncSummary();
  return (
    <MenuRow
      icon={conditionIcons[condition]}
      title={syncText.title}
      subtitle={notice ?? syncText.conditions[condition].title}
      onPress={() => router.navigate('/sync')}
    />
  );
}
