import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useIsTrackerEnabled } from '@/data';
import { MenuRow } from '@/design';
import { importText } from '@/i18n/import';

export function ImportHistoryRow(): ReactElement {
  const { title, subtitle, neutralSubtitle } = importText.settingsRow;
  const isMedicationEnabled = useIsTrackerEnabled('medication');
  const isWeightEnabled = useIsTrackerEnabled('weight');
  return (
    <MenuRow
      icon={FileUp}
      title={title}
      subtitle={isMedicationEnabled && isWeightEnabled ? subtitle : neutralSubtitle}
      onPress={() => router.navigate('/import')}
    />
  );
}
