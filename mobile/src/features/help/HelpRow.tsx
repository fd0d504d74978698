import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { MenuRow } from '@/design';
import { helpText } from '@/i18n/help';

export function HelpRow(): ReactElement {
  return (
    <MenuRow
      icon={LifeBuoy}
      title={helpText.title}
      subtitle={helpText.rowSubtitle}
      onPress={() => router.navigate('/help')}
    />
  );
}
