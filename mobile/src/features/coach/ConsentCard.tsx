import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MenuRow, SurfaceCard } from '@/design';
import { coachText } from '@/i18n/coach';
import { CoachGreeting } from './CoachGreeting';

export function ConsentCard(): ReactElement {
  const { title, message, sharing, records, control } = coachText.consent;
  return (
    <SurfaceCard>
      <CoachGreeting title={title} message={message} />
      <View>
        <MenuRow icon={Send} title={sharing} />
        <MenuRow icon={EyeOff} title={records} />
        <MenuRow icon={ShieldCheck} title={control} />
      </View>
    </SurfaceCard>
  );
}
