import { operatorEndpoint } from '@cairnwell/core/legal';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePublicEndpointQuery } from '@/data';
import { ActionButton, MenuRow, SurfaceCard, Typography } from '@/design';
import { useUpdateProfile } from '@/features/common';
import { coachText } from '@/i18n/coach';
import { CoachGreeting } from './CoachGreeting';

/** The button follows the disclosure, unpinned, so that large text cannot hide what it agrees to. */
export function ConsentCard(): ReactElement {
  const { title, message, formatSharing, needsConnection, records, control, agree } =
    coachText.consent;
  const updateProfile = useUpdateProfile();
  const operator = usePublicEndpointQuery(operatorEndpoint, {}).data;
  return (
    <SurfaceCard>
      <CoachGreeting title={title} message={message} />
      <View>
        <MenuRow icon={Send} title={formatSharing(operator?.coachProviderName)} />
        <MenuRow icon={EyeOff} title={records} />
        <MenuRow icon={ShieldCheck} title={control} />
      </View>
      <ActionButton
        label={agree}
        isDisabled={!operator}
        onPress={() => updateProfile({ coachConsentAt: Date.now() })}
      />
      {!operator && (
        <Typography variant="caption" isCentered>
          {needsConnection}
        </Typography>
      )}
    </SurfaceCard>
  );
}
