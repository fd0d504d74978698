import type { LocalDate } from '@cairnwell/core/time';
import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { ActionButton, AdaptiveRow } from '@/design';
import { foodText } from '@/i18n/food';

interface AddFoodButtonProps {
  isMainAction?: boolean;
  earlierDate?: LocalDate;
}

export function SpeakButton({ isMainAction, earlierDate }: AddFoodButtonProps): ReactElement {
  return (
    <ActionButton
      label={foodText.actions.speak}
      accessibilityLabel={foodText.actions.speakLabel}
      icon={Mic}
      variant={isMainAction ? 'filled' : 'tonal'}
      size={isMainAction ? 'regular' : 'compact'}
      onPress={() => router.navigate({ pathname: '/food/speak', params: { date: earlierDate } })}
    />
  );
}

export function AddFoodButtons({ isMainAction, earlierDate }: AddFoodButtonProps): ReactElement {
  return (
    <AdaptiveRow>
      <ActionButton
        label={foodText.actions.search}
        accessibilityLabel={foodText.actions.searchLabel}
        icon={Search}
        variant={isMainAction ? 'outlined' : 'tonal'}
        size={isMainAction ? 'regular' : 'compact'}
        onPress={() => router.navigate({ pathname: '/food/search', params: { date: earlierDate } })}
      />
      <SpeakButton isMainAction={isMainAction} earlierDate={earlierDate} />
    </AdaptiveRow>
  );
}
