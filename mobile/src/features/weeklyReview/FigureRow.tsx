import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { MenuRow, trackerIcons, useIsStackedLayout } from '@/design';
import { preventFigureBreaks } from '@/i18n/common';
import type { SummaryRow } from './summaryRows';

export function FigureRow({
  tracker,
  title,
  subtitle,
  icon,
}: SummaryRow & { icon?: LucideIcon }): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <MenuRow
      icon={isStacked ? undefined : (icon ?? trackerIcons[tracker])}
      color={tracker}
      title={preventFigureBreaks(title)}
      titleVariant="label"
      subtitle={preventFigureBreaks(subtitle)}
    />
  );
}
