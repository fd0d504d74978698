import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { joinLabelParts } from '@/i18n/common';
import { useIsStackedLayout, useAppTheme } from '../theme';
import { PressTarget } from './PressTarget';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Typography } from './Typography';

interface MenuRowProps extends RowContentProps {
  value?: string;
  /** Replaces the chevron. It must not be a control when `onPress` is set. */
  trailing?: ReactNode;
  /** Defaults to the title, subtitle and value, joined by commas. */
  accessibilityLabel?: string;
  onPress?: () => unknown;
}

export function MenuRow({
  value,
  trailing,
  accessibilityLabel,
  onPress,
  children,
  ...contentProps
}: MenuRowProps): ReactElement {
  const { colors } = useAppTheme();
  const isStacked = useIsStackedLayout();
  const valueText = value ? <Typography variant="label">{value}</Typography> : null;
  const content = (
    <>
      <RowContent {...contentProps}>
        {isStacked && valueText}
        {children}
      </RowContent>
      {!isStacked && valueText}
      {trailing ?? (onPress && <ChevronRight size={18} color={colors.textSecondary} />)}
    </>
  );
  if (!onPress) return <View style={rowStyles.row}>{content}</View>;
  const label =
    accessibilityLabel ?? joinLabelParts(contentProps.title, contentProps.subtitle, value);
  return (
    <PressTarget label={label} onPress={onPress} style={rowStyles.row}>
      {content}
    </PressTarget>
  );
}
