import { clearCoachMessagesEndpoint } from '@cairnwell/core/coach';
import { operatorEndpoint } from '@cairnwell/core/legal';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Power from 'lucide-react-native/icons/power';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useEndpointMutation, useProfile, usePublicEndpointQuery } from '@/data';
import {
  BottomSheet,
  LoadingIndicator,
  MenuRow,
  NoticeBanner,
  requestConfirmation,
  showToast,
} from '@/design';
import { describeError, useUpdateProfile } from '@/features/common';
import { coachText } from '@/i18n/coach';

interface CoachOptionsSheetProps {
  onCleared: () => Promise<void>;
  onClose: () => void;
}

export function CoachOptionsSheet({ onCleared, onClose }: CoachOptionsSheetProps): ReactElement {
  const text = coachText.options;
  const { coachConsentAt } = useProfile();
  const updateProfile = useUpdateProfile();
  const operator = usePublicEndpointQuery(operatorEndpoint, {}).data;

  function openImport(): void {
    onClose();
    router.navigate('/import');
  }

  function closeWithMessage(message: string): void {
    onClose();
    showToast({ message });
  }

  const { mutate, isPending, error } = useEndpointMutation(clearCoachMessagesEndpoint, {
    onSuccess: () => onCleared().then(() => closeWithMessage(text.cleared)),
  });

  async function clearConversation(): Promise<void> {
    if (await requestConfirmation({ ...text.clearConfirmation, isDestructive: true })) mutate({});
  }

  async function withdrawConsent(): Promise<void> {
    if (await updateProfile({ coachConsentAt: null })) closeWithMessage(text.turnedOff);
  }

  return (
    <BottomSheet title={text.title} onClose={onClose}>
      {isPending ? (
        <LoadingIndicator />
      ) : (
        <View>
          <MenuRow icon={FileUp} title={coachText.importHistory} onPress={openImport} />
          {coachConsentAt !== null && (
            <MenuRow
              icon={Power}
              title={text.turnOff}
              subtitle={text.formatTurnOffSubtitle(operator?.coachProviderName)}
              onPress={withdrawConsent}
            />
          )}
          <MenuRow icon={Trash} color="error" title={text.clear} onPress={clearConversation} />
        </View>
      )}
      {error && <NoticeBanner tone="error" message={describeError(error)} />}
    </BottomSheet>
  );
}
