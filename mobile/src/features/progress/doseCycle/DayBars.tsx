import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, spaces, SurfaceCard, Typography, useIsStackedLayout } from '@/design';
import type { NamedDayGroup } from './groupings';

interface DayBarsProps {
  title: string;
  groups: readonly NamedDayGroup[];
  getBar: (group: NamedDayGroup) => { fraction: number; text: string };
}

/** One bar for each group of days. */
export function DayBars({ title, groups, getBar }: DayBarsProps): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <SurfaceCard>
      <Typography variant="label">{title}</Typography>
      {groups.map((group) => {
        const { name } = group;
        const { fraction, text } = getBar(group);
        return (
          <View key={name} accessible role="img" aria-label={`${name}: ${text}`} style={styles.bar}>
            <View style={!isStacked && styles.labelRow}>
              <Typography variant="captionStrong">{name}</Typography>
              <Typography variant="caption">{text}</Typography>
            </View>
            <ProgressBar label={name} fraction={fraction} color="wellbeing" />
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
