import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Typography } from '../components/Typography';
import { useTheme } from '../theme';
import { spacing } from '../tokens';
import { getMarkStyles, type LegendMarkName } from './markStyles';
import { createDotsPath } from './paths';

export interface LegendEntry {
  mark: LegendMarkName;
  label: string;
}

export function ChartLegend({ entries }: { entries: readonly LegendEntry[] }): ReactElement {
  const marks = getMarkStyles(useTheme());
  return (
    <View style={styles.legend}>
      {entries.map(({ mark, label }) => {
        const isLine = mark === 'trend' || mark === 'goal';
        return (
          <View key={mark} style={styles.entry}>
            <Svg width={isLine ? 18 : 10} height={10}>
              <Path
                d={isLine ? 'M2,5H16' : createDotsPath([{ x: 5, y: 5 }], 3.5)}
                {...marks[mark]}
              />
            </Svg>
            <Typography variant="caption">{label}</Typography>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: spacing.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
});
