import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { MenuRow, RowGroup } from '@/design';
import { coachText } from '@/i18n/coach';

export function ImportHistoryCard(): ReactElement {
  return (
    <RowGroup>
      <MenuRow
        icon={FileUp}
        title={coachText.importHistory}
        subtitle={coachText.importSubtitle}
        onPress={() => router.navigate('/import')}
      />
    </RowGroup>
  );
}
