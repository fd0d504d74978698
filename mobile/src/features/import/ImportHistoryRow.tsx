import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { MenuRow } from '@/design';
import { importText } from '@/i18n/import';
import { useScopeText } from './useScopeText';

export function ImportHistoryRow(): ReactElement {
  const { rowSubtitle } = useScopeText();
  return (
    <MenuRow
      icon={FileUp}
      title={importText.rowTitle}
      subtitle={rowSubtitle}
      onPress={() => router.navigate('/import')}
    />
  );
}
