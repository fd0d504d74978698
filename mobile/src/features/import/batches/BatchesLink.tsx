import { router } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { useRecords } from '@/data';
import { MenuRow, RowGroup } from '@/design';
import { importText } from '@/i18n/import';

export function BatchesLink({
  navigationMethod = 'navigate',
}: {
  navigationMethod?: 'navigate' | 'replace';
}): ReactElement | null {
  const { title, subtitle } = importText.batches;
  if (useRecords('importBatch').records.length === 0) return null;
  return (
    <RowGroup>
      <MenuRow
        icon={FileClock}
        title={title}
        subtitle={subtitle}
        onPress={() => router[navigationMethod]('/import/batches')}
      />
    </RowGroup>
  );
}
