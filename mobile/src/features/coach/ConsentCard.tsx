import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, MenuRow, SurfaceCard } from '@/design';
import { useUpdateProfile } from '@/features/common';
import { coachText } from '@/i18n/coach';
import { CoachGreeting } from './CoachGreeting';

/** The button follows the disclosure, unpinned, so that large text cannot hide what it agrees to. */
export function ConsentCard(): ReactElement {
  const { title, message, sharing, records, control, agree } = coachText.consent;
  const updateProfile = useUpdateProfile();
  return (
    <SurfaceCard>
      <CoachGreeting title={title} message={message} />
      <View>
        <MenuRow icon={Send} title={sharing} />
        <MenuRow icon={EyeOff} title={records} />
        <MenuRow icon={ShieldCheck} title={control} />
      </View>
      <ActionButton label={agree} onPress={() => updateProfile({ coachConsentAt: Date.now() })} />
    </SurfaceCard>
  );
}
