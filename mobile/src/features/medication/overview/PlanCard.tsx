import {
  cancelStop,
  findPlannedStop,
  formatMedicine,
  listPlanPeriods,
} from '@cairnwell/core/medication';
import type { MedicationPlan } from '@cairnwell/core/entities';
import { formatDayAndMonth, type LocalDate } from '@cairnwell/core/time';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  ActionButton,
  AdaptiveRow,
  CardHeader,
  NoticeBanner,
  SurfaceCard,
  Typography,
} from '@/design';
import { useSaveChanges } from '@/features/common';
import { NotificationAccessNotice } from '@/features/reminders';
import { formatInterval, medicationText, medicineFormNames } from '@/i18n/medication';
import { treatmentText } from '@/i18n/treatment';
import { describePlanHistory, describeStop } from '../describeTreatment';
import { openPlanEditor } from '../medicationActions';
import { toPlanChanges } from '../planChanges';

const text = medicationText.plan;

interface PlanCardProps {
  plan: MedicationPlan;
  plans: readonly MedicationPlan[];
  today: LocalDate;
  onStop: () => void;
}

export function PlanCard({ plan, plans, today, onStop }: PlanCardProps): ReactElement {
  const saveChanges = useSaveChanges();
  const plannedStop = findPlannedStop(plans, today);
  const { startDate } = listPlanPeriods(plans).find((period) => period.plan === plan) ?? plan;
  const nextChange = describePlanHistory(plans, today).find(
    (item) => item.startDate > today && item.startDate > startDate,
  );
  return (
    <SurfaceCard role="group" aria-label={text.title}>
      <CardHeader title={text.title} icon={ClipboardList} color="medication" />
      <View>
        <Typography variant="label">{formatMedicine(plan)}</Typography>
        <Typography>
          {text.formatRoutine(
            medicineFormNames[plan.form],
            formatInterval(plan.intervalDays),
            plan.doseTime,
          )}
        </Typography>
        <Typography variant="caption">
          {text.formatStart(
            formatDayAndMonth(startDate, today),
            startDate <= today,
            plan.remindersOn,
          )}
        </Typography>
      </View>
      {nextChange && nextChange.startDate !== plannedStop?.startDate && (
        <NoticeBanner
          message={text.formatNextChange(
            nextChange.title,
            formatDayAndMonth(nextChange.startDate, today),
          )}
        />
      )}
      {plannedStop && (
        <NoticeBanner
          message={describeStop(plannedStop, today)}
          action={{
            label: treatmentText.cancelStop,
            onPress: () =>
              saveChanges(toPlanChanges(cancelStop(plans)), {
                message: treatmentText.stopCancelled,
              }),
          }}
        />
      )}
      {plan.remindersOn && <NotificationAccessNotice />}
      <AdaptiveRow>
        <ActionButton label={text.edit} variant="tonal" size="compact" onPress={openPlanEditor} />
        <ActionButton
          label={treatmentText.stop.title}
          variant="outlined"
          size="compact"
          onPress={onStop}
        />
      </AdaptiveRow>
    </SurfaceCard>
  );
}
