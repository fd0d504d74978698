import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { radii, spaces } from '../tokens';
import { Typography } from './Typography';

export function Tag({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: 'neutral' | 'accent' | 'error';
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[tone]]}>
      <Typography variant="captionStrong" color={tone === 'neutral' ? 'textSecondary' : tone}>
        {label}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, containerBorder }) => ({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spaces.sm,
    paddingVertical: 2,
    borderRadius: radii.badge,
    ...containerBorder,
  },
  neutral: { backgroundColor: colors.background },
  accent: { backgroundColor: colors.accentContainer },
  error: { backgroundColor: colors.errorContainer },
}));
