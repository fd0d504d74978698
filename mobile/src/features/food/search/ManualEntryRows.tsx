import PackagePlus from 'lucide-react-native/icons/package-plus';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { MenuRow, RowGroup } from '@/design';
import { foodText } from '@/i18n/food';

export type ManualEntryForm = 'quickAdd' | 'customFood';

export function ManualEntryRows({
  onOpen,
}: {
  onOpen: (form: ManualEntryForm) => void;
}): ReactElement {
  return (
    <RowGroup>
      <MenuRow icon={Zap} color="food" {...foodText.quickAdd} onPress={() => onOpen('quickAdd')} />
      <MenuRow
        icon={PackagePlus}
        color="food"
        title={foodText.customFood.createTitle}
        subtitle={foodText.customFood.subtitle}
        onPress={() => onOpen('customFood')}
      />
    </RowGroup>
  );
}
