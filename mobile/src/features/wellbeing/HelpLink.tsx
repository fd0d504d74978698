import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { MenuRow, RowGroup } from '@/design';
import { wellbeingText } from '@/i18n/wellbeing';

/** Shown whatever was logged: a link that depended on symptoms would be triage. */
export function HelpLink(): ReactElement {
  return (
    <RowGroup>
      <MenuRow icon={LifeBuoy} {...wellbeingText.help} onPress={() => router.navigate('/help')} />
    </RowGroup>
  );
}
