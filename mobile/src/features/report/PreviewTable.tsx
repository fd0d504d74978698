import type { ReportTable } from '@cairnwell/core/report';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, createThemedStyles, spaces, Typography } from '@/design';
import { joinDetails } from '@/i18n/common';
import { reportText } from '@/i18n/report';

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 50;

/** A page's table does not fit a phone, so each row is its first cell above the others. */
export function PreviewTable({ caption, columns, rows }: ReportTable): ReactElement {
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(rows.length - rowCount, PAGE_SIZE);
  return (
    <View>
      <Typography variant="caption" style={styles.caption}>
        {caption ?? columns.map(({ title }) => title).join(' · ')}
      </Typography>
      {rows.slice(0, rowCount).map(([firstCell, ...otherCells], index) => (
        <View key={index} accessible style={styles.row}>
          <Typography variant="captionStrong">{firstCell}</Typography>
          <Typography variant="caption" color="text">
            {joinDetails(...otherCells)}
          </Typography>
        </View>
      ))}
      {nextRowCount > 0 && (
        <ActionButton
          label={reportText.formatShowMore(nextRowCount)}
          variant="plain"
          size="compact"
          onPress={() => setRowCount(rowCount + nextRowCount)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  caption: { marginBottom: spaces.sm },
  row: { paddingVertical: spaces.sm, borderTopWidth: 1, borderColor: colors.border },
}));
