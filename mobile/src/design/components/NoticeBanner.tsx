import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LabelledAction } from '../labelledAction';
import { createThemedStyles, useAppTheme } from '../theme';
import { radii, spaces } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { ActionButton } from './ActionButton';
import { Typography } from './Typography';

interface NoticeBannerProps {
  message: string;
  tone?: 'info' | 'error';
  icon?: LucideIcon;
  action?: LabelledAction;
}

export function NoticeBanner({
  message,
  tone = 'info',
  icon,
  action,
}: NoticeBannerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isError = tone === 'error';
  const color = isError ? 'error' : 'text';
  const Icon = icon ?? (isError ? CircleAlert : Info);
  useAnnouncement(isError ? message : undefined);
  return (
    <View role={isError ? 'alert' : undefined} style={[styles.banner, isError && styles.error]}>
      <View style={styles.message}>
        <View>
          <Icon size={18} color={colors[color]} />
        </View>
        <Typography variant="caption" color={color}>
          {message}
        </Typography>
      </View>
      {action && <ActionButton {...action} variant="outlined" size="compact" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, containerBorder }) => ({
  banner: {
    gap: spaces.md,
    padding: spaces.md,
    borderRadius: radii.field,
    backgroundColor: colors.accentContainer,
    ...containerBorder,
  },
  error: { backgroundColor: colors.errorContainer },
  message: { flexDirection: 'row', alignItems: 'center', gap: spaces.sm },
}));
