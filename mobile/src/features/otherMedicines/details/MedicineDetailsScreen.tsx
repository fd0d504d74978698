import type { MedicineDose } from '@cairnwell/core/entities';
import {
  formatOtherMedicine,
  getMedicineDoseDate,
  listEffectivePeriods,
  type OtherMedicine,
} from '@cairnwell/core/otherMedicines';
import { formatDayAndMonth, formatRelativeDate, type LocalDate } from '@cairnwell/core/time';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import {
  ActionButton,
  LoadingIndicator,
  MenuRow,
  RowGroup,
  ScreenLayout,
  SectionTitle,
  Typography,
  VirtualList,
} from '@/design';
import { joinDetails, joinLabelParts } from '@/i18n/common';
import { otherMedicinesText } from '@/i18n/otherMedicines';
import { describeFrequency, describeOutcome } from '../descriptions';
import { MedicineLoader } from '../MedicineLoader';
import { MedicineActions } from './MedicineActions';

const text = otherMedicinesText.details;

function DoseHistoryRow({ dose, today }: { dose: MedicineDose; today: LocalDate }): ReactElement {
  const dateText = formatRelativeDate(getMedicineDoseDate(dose), today);
  return (
    <MenuRow
      title={joinLabelParts(dateText, dose.scheduledTime)}
      subtitle={joinDetails(describeOutcome(dose), formatOtherMedicine(dose), dose.note)}
      onPress={() => router.navigate({ pathname: '/medicines/entry', params: { id: dose.id } })}
    />
  );
}

function MedicineDetailsView({ medicine }: { medicine: OtherMedicine }): ReactElement {
  const { id, schedule, periods, status } = medicine;
  const today = useToday();
  const { records, isLoading } = useRecords('medicineDose');
  const header = (
    <>
      <RowGroup title={text.periods}>
        {listEffectivePeriods(periods)
          .reverse()
          .map((period) => (
            <MenuRow
              key={period.id}
              title={formatOtherMedicine(period)}
              titleVariant={period.id === schedule.id ? 'label' : 'body'}
              subtitle={describeFrequency(period)}
            >
              <Typography variant="caption">
                {otherMedicinesText.formatPeriod(
                  formatDayAndMonth(period.startDate, today),
                  period.endDate && formatDayAndMonth(period.endDate, today),
                )}
              </Typography>
            </MenuRow>
          ))}
      </RowGroup>
      <MedicineActions medicine={medicine} />
      <SectionTitle>{text.history}</SectionTitle>
    </>
  );
  return (
    <ScreenLayout
      title={schedule.name}
      isScrollable={false}
      footer={
        <ActionButton
          label={status === 'stopped' ? text.restart : text.change}
          onPress={() => router.navigate({ pathname: '/medicines/schedule', params: { id } })}
        />
      }
    >
      <VirtualList
        items={records.filter(({ medicineId }) => medicineId === id).reverse()}
        getKey={(dose) => dose.id}
        renderItem={(dose) => <DoseHistoryRow dose={dose} today={today} />}
        header={header}
        emptyContent={
          isLoading ? (
            <LoadingIndicator />
          ) : (
            <RowGroup>
              <MenuRow {...text.noDoses} />
            </RowGroup>
          )
        }
      />
    </ScreenLayout>
  );
}

export function MedicineDetailsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <MedicineLoader
      id={id}
      renderMedicine={(medicine) => <MedicineDetailsView medicine={medicine} />}
    />
  );
}
