import type { MedicationPlan } from '@cairnwell/core/entities';
import { addDays, formatDayAndMonth, type LocalDate } from '@cairnwell/core/time';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { patchRecord } from '@/data';
import {
  ActionButton,
  AdaptiveRow,
  CardHeader,
  requestConfirmation,
  SurfaceCard,
  Typography,
} from '@/design';
import { useSaveChanges } from '@/features/common';
import { NotificationAccessNotice } from '@/features/reminders';
import { formatInterval, medicationText, medicineFormNames } from '@/i18n/medication';
import { openPlanEditor } from '../medicationActions';

const text = medicationText.plan;

export function PlanCard({
  plan,
  today,
}: {
  plan: MedicationPlan;
  today: LocalDate;
}): ReactElement {
  const saveChanges = useSaveChanges();

  async function stopPlan(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: text.stopTitle,
      message: text.stopMessage,
      confirmLabel: text.stop,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveChanges(
      [
        patchRecord('medicationPlan', plan.id, {
          active: false,
          endDate: addDays(today, -1),
          endReason: 'finished',
        }),
      ],
      {
        message: text.stopped,
      },
    );
  }

  return (
    <SurfaceCard role="group" aria-label={text.title}>
      <CardHeader title={text.title} icon={ClipboardList} color="medication" />
      <View>
        <Typography>
          {text.formatRoutine(
            medicineFormNames[plan.form],
            formatInterval(plan.intervalDays),
            plan.doseTime,
          )}
        </Typography>
        <Typography variant="caption">
          {text.formatStart(
            formatDayAndMonth(plan.startDate, today),
            plan.startDate <= today,
            plan.remindersOn,
          )}
        </Typography>
      </View>
      {plan.remindersOn && <NotificationAccessNotice />}
      <AdaptiveRow>
        <ActionButton label={text.edit} variant="tonal" size="compact" onPress={openPlanEditor} />
        <ActionButton label={text.stop} variant="outlined" size="compact" onPress={stopPlan} />
      </AdaptiveRow>
    </SurfaceCard>
  );
}
