import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { MenuRow } from '@/design';
import { importText } from '@/i18n/import';

export function ImportHistoryRow(): ReactElement {
  return (
    <MenuRow icon={FileUp} {...importText.settingsRow} onPress={() => router.navigate('/import')} />
  );
}
