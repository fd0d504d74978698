import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Typography } from '../components/Typography';
import type { ColorName } from '../palettes';
import { useAppTheme } from '../theme';
import { spaces } from '../tokens';
import { getLegendSymbol, type LegendEntry } from './chartMarks';
import { getMarkStyles } from './markStyles';

export function ChartLegend({
  entries,
  color,
}: {
  entries: readonly LegendEntry[];
  color?: ColorName;
}): ReactElement {
  const marks = getMarkStyles(useAppTheme(), color);
  return (
    <View style={styles.legend}>
      {entries.map(({ mark, label }) => {
        const { path, width, height } = getLegendSymbol(mark);
        return (
          <View key={mark} style={styles.entry}>
            <Svg width={width} height={height}>
              <Path d={path} {...marks[mark]} />
            </Svg>
            <Typography variant="caption">{label}</Typography>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spaces.md, marginTop: spaces.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spaces.xs, maxWidth: '100%' },
});
