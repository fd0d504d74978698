import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../palettes';
import { spaces } from '../tokens';
import { IconBadge } from './IconBadge';
import { Typography } from './Typography';

export interface RowContentProps {
  title: string;
  /** `label` emphasises a title that is a figure. */
  titleVariant?: 'body' | 'label';
  subtitle?: string;
  icon?: LucideIcon;
  color?: ColorName;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

/** The icon and text that `MenuRow` and `SwitchRow` share. */
export function RowContent({
  title,
  titleVariant,
  subtitle,
  icon,
  color,
  children,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon && <IconBadge icon={icon} color={color} />}
      <View style={rowStyles.text}>
        <Typography variant={titleVariant} color={color === 'error' ? 'error' : 'text'}>
          {title}
        </Typography>
        {subtitle ? <Typography variant="caption">{subtitle}</Typography> : null}
        {children}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spaces.md,
    minHeight: 56,
    paddingVertical: spaces.sm,
  },
  text: { flex: 1 },
});
