import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../palettes';
import { useAppTheme } from '../theme';
import { MIN_TARGET_SIZE, spaces } from '../tokens';
import { IconBadge } from './IconBadge';
import { PressTarget } from './PressTarget';
import { Typography } from './Typography';

interface CardHeaderProps {
  title: string;
  icon?: LucideIcon;
  color?: ColorName;
  /** Replaces the chevron. It is outside the target, whose label would hide it from a screen reader. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function CardHeader({
  title,
  icon,
  color,
  trailing,
  onPress,
}: CardHeaderProps): ReactElement {
  const { colors } = useAppTheme();
  const content = (
    <>
      {icon && <IconBadge icon={icon} color={color} />}
      <Typography variant="label" role={onPress ? undefined : 'heading'} style={styles.title}>
        {title}
      </Typography>
      {onPress && trailing === undefined && (
        <ChevronRight size={18} color={colors.textSecondary} style={styles.chevron} />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <PressTarget label={title} onPress={onPress} style={[styles.row, styles.target]}>
          {content}
        </PressTarget>
      ) : (
        content
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spaces.sm },
  // The negative margin keeps the 32 pt look while the target is 44 pt.
  target: { flex: 1, minHeight: MIN_TARGET_SIZE, marginVertical: -6 },
  // Without `minWidth`, a browser does not shrink a title that has no spaces.
  title: { flexGrow: 1, minWidth: 0 },
  chevron: { flexShrink: 0 },
});
