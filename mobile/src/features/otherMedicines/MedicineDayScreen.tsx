import type { LocalDate } from '@cairnwell/core/time';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useToday } from '@/data';
import {
  ActionButton,
  DayScreenLayout,
  LoadingIndicator,
  ProgressBar,
  StatusMessage,
  SurfaceCard,
  trackerIcons,
  Typography,
} from '@/design';
import { FutureEntryRows, useEntryDay } from '@/features/common';
import { otherMedicinesText as text } from '@/i18n/otherMedicines';
import { DoseChecklist } from './checklist/DoseChecklist';
import { useChecklist } from './checklist/useChecklist';
import { MedicineList } from './MedicineList';

function MedicineDayContent({ date }: { date: LocalDate }): ReactElement {
  const checklist = useChecklist(date);
  if (!checklist) return <LoadingIndicator />;
  const { schedules, items, takenCount, scheduledCount } = checklist;
  if (schedules.length + items.length === 0) {
    return (
      <SurfaceCard>
        <StatusMessage icon={trackerIcons.otherMedicines} color="otherMedicines" {...text.empty} />
      </SurfaceCard>
    );
  }
  const progressText = text.checklist.formatProgress(takenCount, scheduledCount);
  return (
    <>
      <SurfaceCard role="group" aria-label={text.checklist.title}>
        {scheduledCount > 0 && (
          <>
            <Typography variant="title">{progressText}</Typography>
            <ProgressBar label={progressText} fraction={takenCount / scheduledCount} />
          </>
        )}
        <DoseChecklist checklist={checklist} />
      </SurfaceCard>
      <MedicineList schedules={schedules} />
      <Typography variant="caption" isCentered>
        {text.list.notice}
      </Typography>
    </>
  );
}

function MedicineDay({ initialDate }: { initialDate: LocalDate }): ReactElement {
  const [date, setDate] = useState(initialDate);
  return (
    <DayScreenLayout
      title={text.title}
      date={date}
      today={useToday()}
      onDateChange={setDate}
      footer={
        <ActionButton label={text.add} onPress={() => router.navigate('/medicines/schedule')} />
      }
    >
      <FutureEntryRows entity="medicineDose" />
      <MedicineDayContent date={date} />
    </DayScreenLayout>
  );
}

/** Opens on the `date` parameter, or on today, which it follows when the date rolls over. */
export function MedicineDayScreen(): ReactElement {
  const today = useToday();
  const initialDate = useEntryDay().earlierDate ?? today;
  return <MedicineDay key={initialDate} initialDate={initialDate} />;
}
