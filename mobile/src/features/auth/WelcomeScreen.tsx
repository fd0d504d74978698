import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '@/data';
import {
  ActionButton,
  IconBadge,
  NoticeBanner,
  ScreenLayout,
  spacing,
  trackerIcons,
  Typography,
} from '@/design';
import { authText } from '@/i18n/auth';
import { WelcomeHero } from './WelcomeHero';

const BENEFIT_TRACKERS = ['medication', 'weight', 'water'] as const;

export function WelcomeScreen(): ReactElement {
  const session = useSession();
  const isAccountDeleted = session.status === 'signedOut' && session.reason === 'accountDeleted';
  return (
    <ScreenLayout
      hasColoredHeader
      footer={
        <>
          {isAccountDeleted && <NoticeBanner message={authText.welcome.accountDeleted} />}
          <ActionButton
            label={authText.createAccount}
            onPress={() => router.navigate('/sign-up')}
          />
          <ActionButton
            label={authText.signIn}
            variant="tonal"
            onPress={() => router.navigate('/sign-in')}
          />
        </>
      }
    >
      <WelcomeHero />
      <View style={styles.benefits}>
        {BENEFIT_TRACKERS.map((tracker) => (
          <View key={tracker} style={styles.benefit}>
            <IconBadge icon={trackerIcons[tracker]} color={tracker} />
            <Typography variant="label">{authText.welcome.benefits[tracker]}</Typography>
          </View>
        ))}
      </View>
      <Typography variant="caption" style={styles.note}>
        {authText.welcome.note}
      </Typography>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: spacing.lg, padding: spacing.sm, paddingTop: spacing.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  note: { marginHorizontal: spacing.sm, marginBottom: -spacing.md },
});
