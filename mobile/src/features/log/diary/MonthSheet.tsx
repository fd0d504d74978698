import { addDays, formatWeekday, type LocalDate } from '@cairnwell/core/time';
import { chunk } from 'es-toolkit/array/chunk';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet, createThemedStyles, IconButton, spaces, Typography } from '@/design';
import { commonText } from '@/i18n/common';
import { logText } from '@/i18n/log';
import { formatMonth, getMonthStart, listMonthGridDates } from './calendarDates';
import { DayCell } from './DayCell';
import type { DiaryProps } from './diaryProps';
import { useDiaryEntries } from './useDiaryEntries';

export function MonthSheet({
  logs,
  date,
  today,
  onSelectDate,
  onClose,
}: DiaryProps & { onClose: () => void }): ReactElement {
  const styles = useStyles();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(date));
  const nextMonthStart = getMonthStart(monthStart, 1);
  const isCurrentMonth = nextMonthStart > today;
  const { entriesByDate, isLoading } = useDiaryEntries(
    logs,
    monthStart,
    isCurrentMonth ? today : addDays(nextMonthStart, -1),
  );
  const weeks = chunk(listMonthGridDates(monthStart), 7);
  const monthName = formatMonth(monthStart, today);

  function selectDate(nextDate: LocalDate): void {
    onSelectDate(nextDate);
    onClose();
  }

  return (
    <BottomSheet title={commonText.chooseDay} onClose={onClose}>
      <View style={styles.row}>
        <IconButton
          label={logText.diary.previousMonth}
          icon={ChevronLeft}
          isTonal
          isRepeatable
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <Typography variant="label" role="heading" isCentered style={styles.cell}>
          {monthName}
        </Typography>
        <IconButton
          label={logText.diary.nextMonth}
          icon={ChevronRight}
          isTonal
          isRepeatable
          isDisabled={isCurrentMonth}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <View role="radiogroup" aria-label={monthName} aria-busy={isLoading} style={styles.grid}>
        <View aria-hidden style={styles.row}>
          {weeks[0]?.map((cellDate) => (
            <Typography key={cellDate} variant="caption" isCentered style={styles.cell}>
              {formatWeekday(cellDate).charAt(0)}
            </Typography>
          ))}
        </View>
        {weeks.map((dates) => (
          <View key={dates[0]} style={[styles.row, styles.week]}>
            {dates.map((cellDate) =>
              cellDate >= monthStart && cellDate < nextMonthStart ? (
                <DayCell
                  key={cellDate}
                  date={cellDate}
                  today={today}
                  entries={entriesByDate[cellDate]}
                  isSelected={cellDate === date}
                  onSelect={selectDate}
                />
              ) : (
                <View key={cellDate} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ textScale }) => ({
  // The negative margin keeps seven 44 pt columns on a 320 pt screen.
  grid: { marginHorizontal: -10, gap: spaces.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  // An empty last week keeps its height, so that the month buttons do not move.
  week: { minHeight: 26 + 22 * textScale },
  cell: { flex: 1 },
}));
