import { consentEndpoint, declineConsentEndpoint } from '@cairnwell/core/accounts';
import Hand from 'lucide-react-native/icons/hand';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSessionManager, type ApiClient } from '@/data';
import {
  CardHeader,
  requestConfirmation,
  showToast,
  spaces,
  SurfaceCard,
  Typography,
} from '@/design';
import { SignOutButton, StepLayout } from '@/features/auth';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { LegalLinks } from '@/features/legal';
import { onboardingText } from '@/i18n/onboarding';

const POINTS = [
  { icon: NotebookText, ...onboardingText.consent.points.content },
  { icon: ShieldCheck, ...onboardingText.consent.points.purpose },
  { icon: Hand, ...onboardingText.consent.points.control },
];

export function ConsentStep({ api }: { api: ApiClient }): ReactElement {
  const text = onboardingText.consent;
  const sessionManager = useSessionManager();
  const consent = useOnlineSubmit(async () => {
    await sessionManager.updateAccount(await api.sendRequest(consentEndpoint, {}));
  });
  const deletion = useOnlineSubmit(async () => {
    const { account } = await api.sendRequest(declineConsentEndpoint, {});
    // The server keeps an account that has consented on another device since.
    if (account) {
      await sessionManager.updateAccount(account);
      showToast({ message: text.alreadyGiven });
    } else await sessionManager.clearSession('accountDeleted');
  });

  async function declineConsent(): Promise<void> {
    if (await requestConfirmation({ ...text.confirmation, isDestructive: true }))
      await deletion.submitRequest();
  }

  return (
    <StepLayout
      title={text.title}
      introduction={text.introduction}
      headerTrailing={<SignOutButton />}
      footer={
        <>
          <SubmitButton
            label={text.agree}
            submission={consent}
            isDisabled={deletion.isPending}
            onPress={consent.submitRequest}
          />
          <SubmitButton
            label={text.decline}
            variant="outlined"
            submission={deletion}
            isDisabled={consent.isPending}
            onPress={declineConsent}
          />
        </>
      }
    >
      <SurfaceCard style={styles.card}>
        {POINTS.map(({ icon, title, body }) => (
          <View key={title} style={styles.point}>
            <CardHeader icon={icon} title={title} />
            <Typography color="textSecondary">{body}</Typography>
          </View>
        ))}
      </SurfaceCard>
      <Typography variant="label">{text.statement}</Typography>
      <LegalLinks />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: spaces.lg },
  point: { gap: spaces.sm },
});
