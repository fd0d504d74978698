import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveSession, useProfile } from '@/data';
import {
  IconBadge,
  PressTarget,
  spaces,
  Typography,
  useIsStackedLayout,
  useAppTheme,
} from '@/design';
import { joinDetails } from '@/i18n/common';
import { profileText } from '@/i18n/profile';

export function ProfileRow(): ReactElement {
  const { colors } = useAppTheme();
  const isStacked = useIsStackedLayout();
  const { email } = useActiveSession().account;
  const { displayName } = useProfile();
  const summary = joinDetails(displayName, email) || profileText.details;
  return (
    <PressTarget
      label={`${profileText.title}, ${summary}`}
      onPress={() => router.navigate('/profile')}
      style={styles.row}
    >
      <IconBadge icon={UserRound} isLarge={!isStacked} />
      <View style={styles.text}>
        <Typography variant="title">{profileText.title}</Typography>
        <Typography variant="caption">{summary}</Typography>
      </View>
      <ChevronRight size={18} color={colors.textSecondary} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spaces.md, paddingVertical: spaces.md },
  text: { flex: 1 },
});
