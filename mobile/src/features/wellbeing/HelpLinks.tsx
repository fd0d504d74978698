import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { IconBadge, MenuRow, RowGroup } from '@/design';
import { HelplineRow } from '@/features/help';
import { wellbeingText } from '@/i18n/wellbeing';

/** Shown whatever was logged: a link that depended on symptoms would be triage. */
export function HelpLinks(): ReactElement {
  return (
    <RowGroup>
      <MenuRow
        trailing={<IconBadge icon={LifeBuoy} />}
        {...wellbeingText.help}
        onPress={() => router.navigate('/help')}
      />
      <HelplineRow name="yellowCard" />
    </RowGroup>
  );
}
