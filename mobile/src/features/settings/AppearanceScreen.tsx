import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useProfile } from '@/data';
import { ScreenLayout, SectionTitle, SurfaceCard, Typography } from '@/design';
import { useUpdateProfile } from '@/features/common';
import { settingsText, textSizeNames } from '@/i18n/settings';
import { TextSizePicker } from './TextSizePicker';
import { ThemePicker } from './ThemePicker';

export function AppearanceScreen(): ReactElement {
  const text = settingsText.appearance;
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <ScreenLayout title={text.title}>
      <SectionTitle>{text.textSize}</SectionTitle>
      <SurfaceCard>
        <TextSizePicker
          value={profile.textSize}
          onChange={(textSize) => updateProfile({ textSize })}
        />
        <View>
          <Typography variant="title">{textSizeNames[profile.textSize]}</Typography>
          <Typography color="textSecondary">{text.preview}</Typography>
        </View>
      </SurfaceCard>
      <SectionTitle>{text.theme}</SectionTitle>
      <ThemePicker value={profile.theme} onChange={(theme) => updateProfile({ theme })} />
    </ScreenLayout>
  );
}
