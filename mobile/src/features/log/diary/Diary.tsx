import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, spaces, Typography, WrapRow } from '@/design';
import { joinLabelParts } from '@/i18n/common';
import { logText } from '@/i18n/log';
import { formatMonth } from './calendarDates';
import { DayCard } from './DayCard';
import type { DiaryProps } from './diaryProps';
import { MonthSheet } from './MonthSheet';

export function Diary(props: DiaryProps): ReactElement {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const monthName = formatMonth(props.date, props.today);
  return (
    <>
      <WrapRow style={styles.header}>
        <Typography variant="title" role="heading">
          {logText.diary.title}
        </Typography>
        <ActionButton
          label={monthName}
          accessibilityLabel={joinLabelParts(logText.diary.calendar, monthName)}
          icon={CalendarDays}
          variant="tonal"
          size="compact"
          onPress={() => setIsCalendarOpen(true)}
        />
      </WrapRow>
      <DayCard {...props} />
      {isCalendarOpen && <MonthSheet {...props} onClose={() => setIsCalendarOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', justifyContent: 'space-between', paddingLeft: spaces.xs },
});
