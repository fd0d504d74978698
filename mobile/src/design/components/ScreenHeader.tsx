import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, spaces } from '../tokens';
import { BackButton } from './BackButton';
import { Typography } from './Typography';

interface ScreenHeaderProps {
  title: string;
  onBack: (() => unknown) | null;
  trailing?: ReactNode;
  iconButton?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  trailing,
  iconButton,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={[styles.header, !iconButton && styles.wrappingHeader]}>
      <View style={[styles.titleRow, onBack && styles.titleRowWithBack]}>
        {onBack && <BackButton onPress={onBack} />}
        <Typography role="heading" variant={onBack ? 'title' : 'display'}>
          {title}
        </Typography>
      </View>
      {trailing}
      {iconButton}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spaces.sm,
    paddingHorizontal: spaces.lg,
    paddingTop: spaces.md,
    paddingBottom: spaces.sm,
  },
  wrappingHeader: { flexWrap: 'wrap' },
  titleRow: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    marginLeft: spaces.xs,
  },
  titleRowWithBack: { marginLeft: -spaces.sm },
});
