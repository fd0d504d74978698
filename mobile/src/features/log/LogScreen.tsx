import { findCurrentPlan } from '@cairnwell/core/medication';
import { formatCompactDate, type LocalDate } from '@cairnwell/core/time';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { useProfile, useRecords, useToday } from '@/data';
import { ActionButton, ScreenLayout } from '@/design';
import { FocusedStoreScope, HistoryGate, NoTrackersCard } from '@/features/common';
import { joinLabelParts } from '@/i18n/common';
import { logText } from '@/i18n/log';
import { Diary } from './diary/Diary';
import { LogTiles } from './LogTiles';
import { TrackerLinks } from './TrackerLinks';
import { listTrackerLogs } from './trackerLogs';

function LogContent(): ReactElement {
  const today = useToday();
  const profile = useProfile();
  const medicineForm = findCurrentPlan(useRecords('medicationPlan').records, today)?.form;
  const logs = useMemo(() => listTrackerLogs(profile, medicineForm), [profile, medicineForm]);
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
        <Diary logs={logs} date={date} today={today} onSelectDate={selectDate} />
      </HistoryGate>
      <TrackerLinks logs={logs} />
    </ScreenLayout>
  );
}

export function LogScreen(): ReactElement {
  return (
    <FocusedStoreScope>
      <LogContent />
    </FocusedStoreScope>
  );
}
