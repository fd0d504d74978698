import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuRow, RowGroup, trackerIcons, useIsStackedLayout } from '@/design';
import { trackerNames } from '@/i18n/common';
import { remindersText as text } from '@/i18n/reminders';

export function OtherMedicinesReminderCard({ count }: { count: number }): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <RowGroup>
      <MenuRow
        icon={isStacked ? undefined : trackerIcons.otherMedicines}
        color="otherMedicines"
        title={trackerNames.otherMedicines}
        subtitle={count > 0 ? text.formatMedicineCount(count) : text.otherMedicinesOff}
        onPress={() => router.navigate('/medicines')}
      />
    </RowGroup>
  );
}
