import { router } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { MenuRow } from '@/design';
import { companionText } from '@/i18n/companion';

export function CompanionRow(): ReactElement {
  return (
    <MenuRow
      icon={Watch}
      title={companionText.settings.title}
      onPress={() => router.navigate('/settings/widgets-and-watch')}
    />
  );
}
