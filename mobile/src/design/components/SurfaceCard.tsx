import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme';
import { radii, spaces } from '../tokens';

export function SurfaceCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(({ name, colors, borderWidth }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    padding: spaces.lg,
    gap: spaces.md,
    ...(name === 'light'
      ? { boxShadow: '0 4px 16px rgba(16, 33, 31, 0.06)' }
      : { borderWidth, borderColor: colors.border }),
  },
}));
