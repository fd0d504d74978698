import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '../components/Typography';
import type { ColorName } from '../palettes';
import { ColumnChart, type ChartColumn } from './ColumnChart';

export interface DescribedColumn extends Omit<ChartColumn, 'description'> {
  /** "84 g a day". */
  figure: string;
  /** "Last week · 6 days logged". */
  period: string;
}

interface SelectableColumnsProps {
  label: string;
  color: ColorName;
  columns: readonly DescribedColumn[];
}

/** A column chart under the figure of the touched column, which starts as the last known one. */
export function SelectableColumns({
  columns,
  ...chartProps
}: SelectableColumnsProps): ReactElement {
  const [chosenIndex, setChosenIndex] = useState<number>();
  const knownIndex = columns.findLastIndex(({ value }) => value !== null);
  const selectedIndex = chosenIndex ?? (knownIndex < 0 ? columns.length - 1 : knownIndex);
  return (
    <>
      <View accessible>
        <Typography variant="title">{columns[selectedIndex]?.figure}</Typography>
        <Typography variant="caption">{columns[selectedIndex]?.period}</Typography>
      </View>
      <ColumnChart
        {...chartProps}
        columns={columns.map((column) => ({
          ...column,
          description: `${column.period}: ${column.figure}`,
        }))}
        selectedIndex={selectedIndex}
        onSelect={setChosenIndex}
      />
    </>
  );
}
