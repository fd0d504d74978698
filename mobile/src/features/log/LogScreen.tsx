import { findCurrentPlan } from '@cairnwell/core/medication';
import { formatCompactDate, type LocalDate } from '@cairnwell/core/time';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StorePausedContext, useProfile, useRecords, useToday } from '@/data';
import { ActionButton, ScreenLayout, useHasBeenFocused } from '@/design';
import { HistoryGate, NoTrackersCard } from '@/features/common';
import { joinLabelParts } from '@/i18n/common';
import { logText } from '@/i18n/log';
import { Diary } from './diary/Diary';
import { LogTiles } from './LogTiles';
import { TrackerLinks } from './TrackerLinks';
import { listTrackerLogs } from './trackerLogs';

export function LogScreen(): ReactElement {
  const today = useToday();
  const isFocused = useIsFocused();
  // The links are usually below the fold, so they render after the first frame.
  const hasPainted = useDeferredValue(useHasBeenFocused(), false);
  const plan = findCurrentPlan(useRecords('medicationPlan').records, today);
  const logs = listTrackerLogs(useProfile(), plan?.form);
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  // A selection lapses when the date rolls over, so that new entries go to the new day.
  const date = selection.selectedOn === today ? selection.date : today;
  const selectDate = (nextDate: LocalDate): void =>
    setSelection({ date: nextDate, selectedOn: today });

  if (logs.length === 0) {
    return (
      <ScreenLayout isTab title={logText.title}>
        <NoTrackersCard />
      </ScreenLayout>
    );
  }
  const dayText = logText.formatForDay(formatCompactDate(date, today));
  return (
    <ScreenLayout
      isTab
      title={logText.title}
      headerTrailing={
        date < today && (
          <ActionButton
            label={dayText}
            accessibilityLabel={joinLabelParts(dayText, logText.backToToday)}
            icon={X}
            size="compact"
            onPress={() => selectDate(today)}
          />
        )
      }
    >
      <LogTiles logs={logs} date={date} today={today} />
      <HistoryGate>
        {/* A hidden diary does no work when an entry is logged elsewhere. */}
        <StorePausedContext value={!isFocused}>
          <Diary logs={logs} date={date} today={today} onSelectDate={selectDate} />
        </StorePausedContext>
      </HistoryGate>
      {hasPainted && <TrackerLinks logs={logs} />}
    </ScreenLayout>
  );
}
