import type { OtherMedicine } from '@cairnwell/core/otherMedicines';
import { router } from 'expo-router';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { deleteRecord, useRecords } from '@/data';
import { MenuRow, navigateBack, requestConfirmation, RowGroup } from '@/design';
import { useSaveChanges } from '@/features/common';
import { commonText } from '@/i18n/common';
import { otherMedicinesText as text } from '@/i18n/otherMedicines';
import { StopMedicineSheet } from './StopMedicineSheet';

export function MedicineActions({ medicine }: { medicine: OtherMedicine }): ReactElement {
  const { id: medicineId, periods, schedule, status } = medicine;
  const { records, isLoading } = useRecords('medicineDose', { includeFuture: true });
  const [isStopping, setIsStopping] = useState(false);
  const saveAndClose = useSaveChanges({ onSaved: navigateBack });

  async function removeMedicine(): Promise<void> {
    const doses = records.filter((dose) => dose.medicineId === medicineId);
    const isConfirmed = await requestConfirmation({
      title: text.remove.formatTitle(schedule.name),
      message: text.remove.formatMessage(doses.length),
      confirmLabel: commonText.remove,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveAndClose(
      [
        ...periods.map(({ id }) => deleteRecord('medicineSchedule', id)),
        ...doses.map(({ id }) => deleteRecord('medicineDose', id)),
      ],
      { message: text.remove.removed },
    );
  }

  return (
    <>
      <RowGroup>
        <MenuRow
          icon={Plus}
          title={text.details[schedule.frequency === 'asNeeded' ? 'logDose' : 'logExtraDose']}
          onPress={() => router.navigate({ pathname: '/medicines/entry', params: { medicineId } })}
        />
        {status !== 'stopped' && (
          <MenuRow icon={CircleStop} title={text.stop.title} onPress={() => setIsStopping(true)} />
        )}
        {!isLoading && (
          <MenuRow icon={Trash} color="error" title={text.remove.label} onPress={removeMedicine} />
        )}
      </RowGroup>
      {isStopping && <StopMedicineSheet medicine={medicine} onClose={() => setIsStopping(false)} />}
    </>
  );
}
