import type { LocalDate } from '@cairnwell/core/time';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useIsStackedLayout } from '../theme';
import { MIN_TARGET_SIZE } from '../tokens';
import { DayNavigator } from './DayNavigator';
import { ScreenLayout } from './ScreenLayout';

/** Fits "Wed 24 Mar", so that the arrows stay under the thumb as the date changes. */
const DATE_WIDTH = 94;

interface DayScreenLayoutProps {
  title: string;
  date: LocalDate;
  today: LocalDate;
  onDateChange: (date: LocalDate) => void;
  footer: ReactNode;
  children: ReactNode;
}

/** One day of a log. The navigator is beside the title, or scrolls with a stacked layout. */
export function DayScreenLayout({
  title,
  date,
  today,
  onDateChange,
  footer,
  children,
}: DayScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const navigator = <DayNavigator isCompact date={date} today={today} onChange={onDateChange} />;
  return (
    <ScreenLayout
      title={title}
      headerTrailing={!isStacked && <View style={styles.navigator}>{navigator}</View>}
      footer={footer}
    >
      {isStacked && navigator}
      {children}
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(({ textScale }) => ({
  navigator: { minWidth: 2 * MIN_TARGET_SIZE + DATE_WIDTH * textScale },
}));
