import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, spaces } from '../tokens';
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
    gap: spaces.sm,
    paddingHorizontal: spaces.lg,
    paddingTop: spaces.md,
    paddingBottom: spaces.sm,
  },
  titleRow: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    marginLeft: spaces.xs,
  },
  titleRowWithBack: { marginLeft: -spaces.sm },
});
