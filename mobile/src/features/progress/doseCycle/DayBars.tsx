import type { DoseCycleDay } from '@cairnwell/core/progress';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, spaces, SurfaceCard, Typography, useIsStackedLayout } from '@/design';
import { progressText } from '@/i18n/progress';

interface DayBarsProps {
  title: string;
  days: readonly DoseCycleDay[];
  getBar: (day: DoseCycleDay) => { fraction: number; text: string };
}

/** One bar for each day since a dose. */
export function DayBars({ title, days, getBar }: DayBarsProps): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <SurfaceCard>
      <Typography variant="label">{title}</Typography>
      {days.map((day) => {
        const dayName = progressText.doseCycle.formatDay(day.dayOffset, day.includesLaterDays);
        const { fraction, text } = getBar(day);
        return (
          <View
            key={day.dayOffset}
            accessible
            role="img"
            aria-label={`${dayName}: ${text}`}
            style={styles.bar}
          >
            <View style={!isStacked && styles.labelRow}>
              <Typography variant="captionStrong">{dayName}</Typography>
              <Typography variant="caption">{text}</Typography>
            </View>
            <ProgressBar label={dayName} fraction={fraction} color="wellbeing" />
          </View>
        );
      })}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spaces.xs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spaces.md,
  },
});
