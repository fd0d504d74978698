import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '@/data';
import {
  ActionButton,
  AdaptiveRow,
  IconBadge,
  NoticeBanner,
  ScreenLayout,
  spaces,
  trackerIcons,
  Typography,
  useIsStackedLayout,
} from '@/design';
import { LegalLinks } from '@/features/legal';
import { authText } from '@/i18n/auth';
import { useServices } from '@/services';
import { restorePendingChallenge } from './pendingChallenge';
import { ProviderButtons } from './ProviderButtons';
import { WelcomeHero } from './WelcomeHero';

const BENEFIT_TRACKERS = ['medication', 'weight', 'water'] as const;

export function WelcomeScreen(): ReactElement {
  const session = useSession();
  const services = useServices();
  // Four stacked buttons would leave a small screen no room to scroll, so only two stay pinned.
  const isStacked = useIsStackedLayout();
  const isAccountDeleted = session.status === 'signedOut' && session.reason === 'accountDeleted';

  useEffect(() => {
    restorePendingChallenge(services).then(
      (isRestored) => isRestored && router.navigate('/verify-code'),
      (error: unknown) => services.crashReporter.reportError(error),
    );
  }, [services]);

  return (
    <ScreenLayout
      hasColoredHeader
      footer={
        <>
          {isAccountDeleted && <NoticeBanner message={authText.welcome.accountDeleted} />}
          {!isStacked && <ProviderButtons />}
          <AdaptiveRow>
            <ActionButton
              label={authText.createAccount}
              onPress={() => router.navigate('/sign-up')}
            />
            <ActionButton
              label={authText.signIn}
              variant="tonal"
              onPress={() => router.navigate('/sign-in')}
            />
          </AdaptiveRow>
        </>
      }
    >
      <WelcomeHero />
      {isStacked && <ProviderButtons />}
      <View style={styles.benefits}>
        {BENEFIT_TRACKERS.map((tracker) => (
          <View key={tracker} style={styles.benefit}>
            <IconBadge icon={trackerIcons[tracker]} color={tracker} />
            <Typography variant="label">{authText.welcome.benefits[tracker]}</Typography>
          </View>
        ))}
      </View>
      <View style={styles.note}>
        <LegalLinks note={authText.welcome.note} />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: spaces.md, padding: spaces.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spaces.md },
  note: { marginHorizontal: spaces.sm, marginBottom: -spaces.xl },
});
