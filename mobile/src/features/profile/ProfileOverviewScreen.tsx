import { formatBodyHeight, formatBodyWeight } from '@cairnwell/core/units';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useActiveSession, useProfile } from '@/data';
import { MenuRow, RowGroup, ScreenLayout } from '@/design';
import { SignOutButton } from '@/features/auth';
import { accountText } from '@/i18n/account';
import { legalText } from '@/i18n/legal';
import { profileText } from '@/i18n/profile';

function openDetails(): void {
  router.navigate('/profile/details');
}

export function ProfileOverviewScreen(): ReactElement {
  const { email } = useActiveSession().account;
  const { displayName, heightCm, goalWeightKg, weightUnit, enabledFeatures } = useProfile();
  const height = heightCm === null ? profileText.notSet : formatBodyHeight(heightCm, weightUnit);
  const goalWeight =
    goalWeightKg === null ? profileText.notSet : formatBodyWeight(goalWeightKg, weightUnit);
  return (
    <ScreenLayout
      title={profileText.title}
      footer={<SignOutButton variant="outlined" size="regular" icon={LogOut} />}
    >
      <RowGroup title={profileText.details}>
        <MenuRow
          icon={UserRound}
          title={profileText.name}
          subtitle={displayName ?? profileText.notSet}
          onPress={openDetails}
        />
        <MenuRow icon={Ruler} title={profileText.height} subtitle={height} onPress={openDetails} />
        {enabledFeatures.includes('weight') && (
          <MenuRow
            icon={Flag}
            title={profileText.goalWeight}
            subtitle={goalWeight}
            onPress={openDetails}
          />
        )}
      </RowGroup>
      <RowGroup title={profileText.account}>
        <MenuRow
          icon={Mail}
          title={profileText.email}
          subtitle={email ?? profileText.emailWithheld}
        />
        <MenuRow
          icon={KeyRound}
          title={accountText.security.title}
          onPress={() => router.navigate('/profile/security')}
        />
        <MenuRow
          icon={ShieldCheck}
          title={legalText.title}
          subtitle={legalText.subtitle}
          onPress={() => router.navigate('/profile/legal')}
        />
      </RowGroup>
    </ScreenLayout>
  );
}
