import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconBadge, PressTarget, spaces, Typography, useIsStackedLayout } from '@/design';

interface DrinkTileProps {
  /** The accessible name. */
  label: string;
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  onPress: () => unknown;
}

export function DrinkTile({ label, icon, title, subtitle, onPress }: DrinkTileProps): ReactElement {
  const width = useIsStackedLayout() ? '50%' : '25%';
  return (
    <PressTarget label={label} onPress={onPress} style={[styles.tile, { width }]}>
      <IconBadge icon={icon} color="water" />
      <Typography variant="captionStrong" isCentered style={styles.title}>
        {title}
      </Typography>
      {subtitle ? <Typography variant="caption">{subtitle}</Typography> : null}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingVertical: spaces.sm, paddingHorizontal: spaces.xs },
  title: { maxWidth: '100%', marginTop: spaces.xs },
});
