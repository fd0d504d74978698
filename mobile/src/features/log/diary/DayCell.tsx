import { formatFullDate, formatWeekday, type LocalDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  PressTarget,
  radii,
  Typography,
  useAppTheme,
} from '@/design';
import { joinLabelParts } from '@/i18n/common';
import { logText } from '@/i18n/log';
import type { DatedEntry } from './useDiaryEntries';

const MARK_SIZE = 14;

interface DayCellProps {
  date: LocalDate;
  today: LocalDate;
  entries: readonly DatedEntry[] | undefined;
  isSelected: boolean;
  showsWeekday?: boolean;
  onSelect: (date: LocalDate) => void;
}

/** A dose day shows the dose's icon, and any other day with entries a dot. */
export function DayCell({
  date,
  today,
  entries,
  isSelected,
  showsWeekday,
  onSelect,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const dose = entries?.find(({ isDose }) => isDose);
  return (
    <PressTarget
      role="radio"
      aria-checked={isSelected}
      label={joinLabelParts(
        formatFullDate(date, today),
        date === today && logText.diary.today,
        dose && logText.diary.doseDay,
        entries && logText.diary.formatEntryCount(entries.length),
      )}
      disabled={date > today}
      onPress={() => onSelect(date)}
      style={[styles.cell, date === today && styles.today, isSelected && styles.selected]}
    >
      {showsWeekday && (
        <Typography variant="caption" color={isSelected ? 'onAccent' : 'textSecondary'}>
          {formatWeekday(date).slice(0, 3)}
        </Typography>
      )}
      <Typography variant="label" color={isSelected ? 'onAccent' : 'text'}>
        {Number(date.slice(8))}
      </Typography>
      <View style={styles.mark}>
        {dose && (
          <dose.icon size={MARK_SIZE} color={isSelected ? colors.onAccent : colors.accent} />
        )}
        {!dose && entries && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
      </View>
    </PressTarget>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.field,
  },
  today: { backgroundColor: colors.accentContainer },
  selected: { backgroundColor: colors.accent },
  mark: { height: MARK_SIZE, justifyContent: 'center' },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.outline },
  selectedDot: { backgroundColor: colors.onAccent },
}));
