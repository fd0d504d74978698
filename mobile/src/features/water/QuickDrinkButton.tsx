import type { LocalDate } from '@cairnwell/core/time';
import { formatDrinkVolume } from '@cairnwell/core/units';
import { QUICK_DRINK_ML } from '@cairnwell/core/water';
import type { ReactElement } from 'react';
import { useProfile } from '@/data';
import { ActionButton } from '@/design';
import { waterText } from '@/i18n/water';
import { useQuickDrinkAction } from './useQuickDrinkAction';

interface QuickDrinkButtonProps {
  earlierDate?: LocalDate;
  isMainAction?: boolean;
}

export function QuickDrinkButton({
  earlierDate,
  isMainAction,
}: QuickDrinkButtonProps): ReactElement {
  const { volumeUnit } = useProfile();
  const { label, onPress } = useQuickDrinkAction(earlierDate);
  return (
    <ActionButton
      label={waterText.formatQuickAdd(formatDrinkVolume(QUICK_DRINK_ML, volumeUnit))}
      accessibilityLabel={label}
      variant={isMainAction ? 'filled' : 'tonal'}
      size={isMainAction ? 'regular' : 'compact'}
      onPress={onPress}
    />
  );
}
