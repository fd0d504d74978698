import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LabelledAction } from '../labelledAction';
import type { ColorName } from '../palettes';
import { spaces } from '../tokens';
import { ActionButton } from './ActionButton';
import { IconBadge } from './IconBadge';
import { Typography } from './Typography';

interface StatusMessageProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: LabelledAction;
}

/** The empty, error or offline state of a screen or card. */
export function StatusMessage({
  icon,
  color,
  title,
  message,
  action,
}: StatusMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} color={color} isLarge />
      <View style={styles.text}>
        <Typography variant="label" role="heading" isCentered>
          {title}
        </Typography>
        <Typography color="textSecondary" isCentered>
          {message}
        </Typography>
      </View>
      {action && <ActionButton {...action} variant="tonal" size="compact" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spaces.lg,
    paddingVertical: spaces.xl,
    paddingHorizontal: spaces.sm,
  },
  text: { alignSelf: 'stretch', gap: spaces.xs },
});
