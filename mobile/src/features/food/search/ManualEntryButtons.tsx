import PackagePlus from 'lucide-react-native/icons/package-plus';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { ActionButton, AdaptiveRow } from '@/design';
import { foodText } from '@/i18n/food';

export type ManualEntryForm = 'quickAdd' | 'customFood';

export function ManualEntryButtons({
  hasQuickAdd,
  onOpen,
}: {
  hasQuickAdd: boolean;
  onOpen: (form: ManualEntryForm) => void;
}): ReactElement {
  return (
    <AdaptiveRow>
      {hasQuickAdd && (
        <ActionButton
          label={foodText.quickAdd.title}
          icon={Zap}
          variant="tonal"
          size="compact"
          onPress={() => onOpen('quickAdd')}
        />
      )}
      <ActionButton
        label={foodText.customFood.createTitle}
        icon={PackagePlus}
        variant="tonal"
        size="compact"
        onPress={() => onOpen('customFood')}
      />
    </AdaptiveRow>
  );
}
