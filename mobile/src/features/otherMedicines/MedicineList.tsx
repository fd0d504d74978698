import type { MedicineSchedule } from '@cairnwell/core/entities';
import {
  formatOtherMedicine,
  listOtherMedicines,
  type OtherMedicine,
} from '@cairnwell/core/otherMedicines';
import { formatDayAndMonth } from '@cairnwell/core/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useProfile, useToday } from '@/data';
import { MenuRow, RowGroup, trackerIcons } from '@/design';
import { joinDetails, preventFigureBreaks } from '@/i18n/common';
import { otherMedicinesText } from '@/i18n/otherMedicines';
import { describeFrequency, getMedicineAlias } from './descriptions';

const text = otherMedicinesText.list;

export function MedicineList({
  schedules,
}: {
  schedules: readonly MedicineSchedule[];
}): ReactElement {
  const today = useToday();
  const { discreetMode } = useProfile();
  const medicines = listOtherMedicines(schedules, today);

  function renderRow({ id, schedule, periods, status }: OtherMedicine): ReactElement {
    const endDate = periods.at(-1)?.endDate;
    const isStopped = status === 'stopped';
    return (
      <MenuRow
        key={id}
        icon={trackerIcons.otherMedicines}
        color={isStopped ? 'textSecondary' : 'otherMedicines'}
        title={preventFigureBreaks(formatOtherMedicine(schedule))}
        subtitle={joinDetails(
          !isStopped && describeFrequency(schedule),
          status === 'upcoming' && text.formatStart(formatDayAndMonth(schedule.startDate, today)),
          endDate && text.formatEnd(formatDayAndMonth(endDate, today)),
          discreetMode && !isStopped && text.formatAlias(getMedicineAlias(schedules, id)),
        )}
        onPress={() => router.navigate({ pathname: '/medicines/details', params: { id } })}
      />
    );
  }

  return (
    <>
      <RowGroup title={text.title}>
        {medicines.filter(({ status }) => status !== 'stopped').map(renderRow)}
      </RowGroup>
      <RowGroup title={text.stopped}>
        {medicines.filter(({ status }) => status === 'stopped').map(renderRow)}
      </RowGroup>
    </>
  );
}
