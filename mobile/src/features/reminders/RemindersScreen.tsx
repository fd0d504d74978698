import type { ReactElement } from 'react';
import { ScreenLayout } from '@/design';
import { NoTrackersCard } from '@/features/common';
import { remindersText } from '@/i18n/reminders';
import { DoseOptionsCard } from './DoseOptionsCard';
import { HabitReminderCard } from './HabitReminderCard';
import { MedicationReminderCard } from './MedicationReminderCard';
import { NotificationAccessNotice } from './NotificationAccessNotice';
import { OtherMedicinesReminderCard } from './OtherMedicinesReminderCard';
import { useReminderSettings } from './useReminderSettings';

export function RemindersScreen(): ReactElement {
  const {
    isMedicationEnabled,
    otherMedicineCount,
    plan,
    reorderLeadDays,
    habitSettings,
    enabledNames,
    exampleReminder,
  } = useReminderSettings();
  const hasMedicines = isMedicationEnabled || otherMedicineCount !== null;
  return (
    <ScreenLayout title={remindersText.title}>
      {enabledNames.length > 0 && <NotificationAccessNotice />}
      {isMedicationEnabled && (
        <MedicationReminderCard plan={plan} reorderLeadDays={reorderLeadDays} />
      )}
      {otherMedicineCount !== null && <OtherMedicinesReminderCard count={otherMedicineCount} />}
      {exampleReminder && <DoseOptionsCard exampleReminder={exampleReminder} />}
      {habitSettings.map((setting) => (
        <HabitReminderCard key={setting.kind} setting={setting} />
      ))}
      {!hasMedicines && habitSettings.length === 0 && (
        <NoTrackersCard text={remindersText.noTrackers} />
      )}
    </ScreenLayout>
  );
}
