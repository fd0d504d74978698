import type { ImportRow, RowError, RowSource, UnreadLine } from '@cairnwell/core/csvImport';
import type { WeightUnit } from '@cairnwell/core/entities';
import { formatMedicine } from '@cairnwell/core/medication';
import { formatDayAndMonth, toLocalDate, toLocalTime, type LocalDate } from '@cairnwell/core/time';
import { formatBodyWeight } from '@cairnwell/core/units';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MenuRow,
  spaces,
  SwitchRow,
  Tag,
  trackerIcons,
  Typography,
  useIsStackedLayout,
} from '@/design';
import { joinLabelParts } from '@/i18n/common';
import { describeRowProblem, importText } from '@/i18n/import';
import type { RowItem } from './useReviewItems';

const MAX_LINE_TEXT_LENGTH = 300;
const NO_BREAK_SPACE = '\u00A0';

interface EntryRowProps {
  item: RowItem;
  weightUnit: WeightUnit;
  today: LocalDate;
  onChange: (isSelected: boolean) => void;
}

function formatSource({ lineNumber, originalDate, originalValue }: RowSource): string {
  return importText.review.formatOriginal(lineNumber, [originalDate, originalValue]);
}

function formatValue(row: ImportRow, weightUnit: WeightUnit): string {
  if (row.type === 'dose') {
    return row.status === 'taken'
      ? formatMedicine(row)
      : importText.review.formatNotTaken(formatMedicine(row));
  }
  const kilograms = formatBodyWeight(row.weightKg, 'kg');
  if (weightUnit === 'kg') return kilograms;
  return `${kilograms} (${formatBodyWeight(row.weightKg, weightUnit).replace(/ /g, NO_BREAK_SPACE)})`;
}

function formatTime({ timestamp, utcOffsetMinutes, hasTime }: ImportRow, today: LocalDate): string {
  const date = formatDayAndMonth(toLocalDate(timestamp, utcOffsetMinutes), today);
  return hasTime ? `${date}, ${toLocalTime(timestamp, utcOffsetMinutes)}` : date;
}

export function EntryRow({
  item: { row, match, isOutlier, isSelected },
  weightUnit,
  today,
  onChange,
}: EntryRowProps): ReactElement {
  const isStacked = useIsStackedLayout();
  const tracker = row.type === 'dose' ? 'medication' : 'weight';
  const value = formatValue(row, weightUnit);
  const time = formatTime(row, today);
  const tagText = isOutlier ? importText.review.outlier : match && importText.review.matches[match];
  return (
    <SwitchRow
      icon={isStacked ? undefined : trackerIcons[tracker]}
      color={tracker}
      title={value}
      accessibilityLabel={joinLabelParts(value, time, tagText, formatSource(row))}
      value={isSelected}
      onChange={onChange}
    >
      <Typography variant="captionStrong">{time}</Typography>
      <Typography variant="caption">{formatSource(row)}</Typography>
      {tagText ? (
        <View style={styles.tag}>
          <Tag label={tagText} tone="accent" />
        </View>
      ) : null}
    </SwitchRow>
  );
}

export function ProblemRow({ error }: { error: RowError }): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <MenuRow
      icon={isStacked ? undefined : CircleAlert}
      color="error"
      title={describeRowProblem(error)}
      subtitle={formatSource(error)}
    />
  );
}

export function UnreadLineRow({ line }: { line: UnreadLine }): ReactElement {
  const isStacked = useIsStackedLayout();
  const text = importText.review;
  const icon = line.hasPlausibleEntry ? CircleAlert : CircleMinus;
  return (
    <MenuRow
      icon={isStacked ? undefined : icon}
      color={line.hasPlausibleEntry ? 'error' : 'textSecondary'}
      title={line.hasPlausibleEntry ? text.unreadEntry : text.unreadLine}
      subtitle={text.formatOriginal(line.lineNumber, line.cells).slice(0, MAX_LINE_TEXT_LENGTH)}
    />
  );
}

const styles = StyleSheet.create({ tag: { marginTop: spaces.xs } });
