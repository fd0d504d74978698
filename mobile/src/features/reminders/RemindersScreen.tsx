import type { ReactElement } from 'react';
import { ScreenLayout } from '@/design';
import { NoTrackersCard } from '@/features/common';
import { remindersText } from '@/i18n/reminders';
import { HabitReminderCard } from './HabitReminderCard';
import { MedicationReminderCard } from './MedicationReminderCard';
import { NotificationAccessNotice } from './NotificationAccessNotice';
import { useReminderSettings } from './useReminderSettings';

export function RemindersScreen(): ReactElement {
  const { isMedicationEnabled, plan, reorderLeadDays, habitSettings, enabledNames } =
    useReminderSettings();
  return (
    <ScreenLayout title={remindersText.title}>
      {enabledNames.length > 0 && <NotificationAccessNotice />}
      {isMedicationEnabled && (
        <MedicationReminderCard plan={plan} reorderLeadDays={reorderLeadDays} />
      )}
      {habitSettings.map((setting) => (
        <HabitReminderCard key={setting.kind} setting={setting} />
      ))}
      {!isMedicationEnabled && habitSettings.length === 0 && (
        <NoTrackersCard text={remindersText.noTrackers} />
      )}
    </ScreenLayout>
  );
}
