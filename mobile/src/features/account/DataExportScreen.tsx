import type { ReactElement } from 'react';
import { ScreenLayout } from '@/design';
import { accountText } from '@/i18n/account';
import { ExportOptions } from './ExportOptions';

export function DataExportScreen(): ReactElement {
  return (
    <ScreenLayout title={accountText.dataExport.title}>
      <ExportOptions />
    </ScreenLayout>
  );
}
