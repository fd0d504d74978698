import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from '../tokens';
import { BackButton } from './BackButton';
import { Typography } from './Typography';

interface ScreenHeaderProps {
  title: string;
  onBack: (() => unknown) | null;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, onBack, trailing }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={[styles.titleRow, onBack && styles.titleRowWithBack]}>
        {onBack && <BackButton onPress={onBack} />}
        <Typography role="heading" variant={onBack ? 'title' : 'display'}>
          {title}
        </Typography>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titleRow: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    marginLeft: spacing.xs,
  },
  titleRowWithBack: { marginLeft: -spacing.sm },
});
