import type { MedicationPlan } from '@cairnwell/core/entities';
import { findNewestPack } from '@cairnwell/core/supply';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { patchRecord, useRecords } from '@/data';
import { MenuRow, RowGroup, SwitchRow, trackerIcons, useIsStackedLayout } from '@/design';
import { useSaveChanges } from '@/features/common';
import { formatInterval } from '@/i18n/medication';
import { remindersText as text } from '@/i18n/reminders';
import { supplyText } from '@/i18n/supply';

interface MedicationReminderCardProps {
  plan: MedicationPlan | undefined;
  reorderLeadDays: number | null;
}

export function MedicationReminderCard({
  plan,
  reorderLeadDays,
}: MedicationReminderCardProps): ReactElement {
  const plans = useRecords('medicationPlan').records;
  const packs = useRecords('supplyPack').records;
  const saveChanges = useSaveChanges();
  const isStacked = useIsStackedLayout();
  if (!plan) {
    return (
      <RowGroup>
        <MenuRow
          icon={trackerIcons.medication}
          title={text.dose}
          subtitle={text.noPlan}
          onPress={() => router.navigate('/medication/plan')}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <SwitchRow
        icon={isStacked ? undefined : trackerIcons.medication}
        title={text.dose}
        subtitle={
          plan.remindersOn
            ? text.formatDoseRoutine(formatInterval(plan.intervalDays), plan.doseTime)
            : text.off
        }
        value={plan.remindersOn}
        onChange={(remindersOn) =>
          saveChanges(
            plans
              .filter(({ startDate }) => startDate >= plan.startDate)
              .map(({ id }) => patchRecord('medicationPlan', id, { remindersOn })),
          )
        }
      />
      <MenuRow
        icon={isStacked ? undefined : Package}
        title={text.reorder}
        subtitle={
          reorderLeadDays === null
            ? text.off
            : text.formatReorderRoutine(supplyText.formatLeadTime(reorderLeadDays))
        }
        onPress={() =>
          router.navigate({
            pathname: '/medication/supply',
            params: { id: findNewestPack(packs.filter(({ isFinished }) => !isFinished))?.id },
          })
        }
      />
    </RowGroup>
  );
}
