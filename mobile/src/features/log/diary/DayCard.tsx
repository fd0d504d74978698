import {
  addDays,
  countDaysBetween,
  formatCompactDate,
  formatRelativeDate,
} from '@cairnwell/core/time';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Divider,
  IconButton,
  LoadingIndicator,
  MenuRow,
  spaces,
  SurfaceCard,
  Typography,
  useIsStackedLayout,
} from '@/design';
import { commonText } from '@/i18n/common';
import { logText } from '@/i18n/log';
import { listStripDates } from './calendarDates';
import { DayCell } from './DayCell';
import type { DiaryProps } from './diaryProps';
import { DiaryRow } from './DiaryRow';
import { useDiaryEntries } from './useDiaryEntries';

/** The week strip, and the entries of the day that it selects. */
export function DayCard({ logs, date, today, onSelectDate }: DiaryProps): ReactElement {
  const text = logText.diary;
  const isStacked = useIsStackedLayout();
  // Seven columns would be narrower than a thumb on a small screen.
  const dayCount = isStacked ? 5 : 7;
  const dates = listStripDates(date, today, dayCount);
  const { entriesByDate, isLoading } = useDiaryEntries(
    logs,
    dates[0] ?? date,
    dates.at(-1) ?? date,
  );
  const entries = entriesByDate[date];
  const moveSelection = (dayOffset: number): void =>
    onSelectDate(addDays(date, Math.min(dayOffset, countDaysBetween(date, today))));
  return (
    <SurfaceCard style={styles.card}>
      <View role="radiogroup" aria-label={commonText.chooseDay} style={styles.row}>
        {dates.map((cellDate) => (
          <DayCell
            key={cellDate}
            date={cellDate}
            today={today}
            entries={entriesByDate[cellDate]}
            isSelected={cellDate === date}
            showsWeekday
            onSelect={onSelectDate}
          />
        ))}
      </View>
      <View style={styles.row}>
        <IconButton
          label={text.earlierDays}
          icon={ChevronsLeft}
          isRepeatable
          onPress={() => moveSelection(-dayCount)}
        />
        <Typography variant="label" role="heading" isCentered style={styles.heading}>
          {(isStacked ? formatCompactDate : formatRelativeDate)(date, today)}
        </Typography>
        <IconButton
          label={text.laterDays}
          icon={ChevronsRight}
          isRepeatable
          isDisabled={dates.includes(today)}
          onPress={() => moveSelection(dayCount)}
        />
      </View>
      <View role="group" aria-label={text.entries} aria-busy={isLoading}>
        {entries?.map((entry) => (
          <DiaryRow key={entry.id} entry={entry} />
        ))}
        {!entries && <Divider />}
        {!entries && (isLoading ? <LoadingIndicator /> : <MenuRow {...text.empty} />)}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spaces.md, paddingBottom: spaces.xs },
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spaces.sm },
  heading: { flex: 1 },
});
