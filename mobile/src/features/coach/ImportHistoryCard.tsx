import type { ReactElement } from 'react';
import { RowGroup } from '@/design';
import { ImportHistoryRow } from '@/features/import';

export function ImportHistoryCard(): ReactElement {
  return (
    <RowGroup>
      <ImportHistoryRow />
    </RowGroup>
  );
}
