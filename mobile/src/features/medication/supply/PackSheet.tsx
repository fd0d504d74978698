import type { ReactElement } from 'react';
import { BottomSheet, MenuRow, RowGroup } from '@/design';
import type { PackOption } from './useDosePack';

interface PackSheetProps {
  title: string;
  options: readonly PackOption[];
  onSelect: (packId: string | null) => unknown;
  onClose: () => void;
}

export function PackSheet({ title, options, onSelect, onClose }: PackSheetProps): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map(({ packId, ...rowText }) => (
          <MenuRow key={packId} {...rowText} onPress={() => onSelect(packId)} />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
