import type { WeightReading } from '@cairnwell/core/entities';
import {
  createCorrection,
  formatMeasurement,
  getReadingValue,
  isManualReading,
  revertCorrection,
} from '@cairnwell/core/measurements';
import { formatEntryTime } from '@cairnwell/core/time';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { deleteRecord, patchRecord, useProfile, useToday } from '@/data';
import {
  ActionButton,
  FormEntryTimeField,
  MenuRow,
  requestConfirmation,
  RowGroup,
  ScreenLayout,
  Typography,
} from '@/design';
import { useDiscardGuard, useSaveChanges } from '@/features/common';
import { weightText } from '@/i18n/weight';
import { describeOriginal } from '../describeOriginal';
import { formatReadingValue } from '../measurementSeries';
import { MeasurementValueFields } from './MeasurementValueFields';
import { useMeasurementForm } from './useMeasurementForm';

export function CorrectionForm({ reading }: { reading: WeightReading }): ReactElement {
  const text = weightText.entry;
  const { id, kind, measuredAt, utcOffsetMinutes } = reading;
  const today = useToday();
  const { weightUnit } = useProfile();
  const form = useMeasurementForm(kind, getReadingValue(reading), {
    timestamp: measuredAt,
    hasTime: reading.hasTime,
    utcOffsetMinutes,
  });
  const closeForm = useDiscardGuard(form.formState.isDirty);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });
  const originalValue = formatMeasurement(kind, reading.value, weightUnit);
  const original = describeOriginal(reading, weightUnit, today);
  const time = formatEntryTime(measuredAt, reading, today);

  const saveCorrection = form.handleSubmit((entry) => {
    const fields = createCorrection(reading, entry, weightUnit);
    if (Object.keys(fields).length === 0) return saveAndClose([]);
    return saveAndClose([patchRecord('weightReading', id, fields)], { message: text.corrected });
  });

  function restoreOriginal(): Promise<boolean> {
    return saveAndClose([patchRecord('weightReading', id, revertCorrection(reading))], {
      message: text.restored,
    });
  }

  async function deleteReading(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: text.deleteTitle,
      message: text.formatDeleteMessage(
        formatReadingValue(reading, weightUnit),
        time,
        reading.externalId !== null,
      ),
      confirmLabel: text.deleteConfirm,
      isDestructive: true,
    });
    if (isConfirmed)
      await saveAndClose([deleteRecord('weightReading', id)], { message: text.deleted });
  }

  return (
    <ScreenLayout
      title={text.correctTitle}
      footer={<ActionButton label={text.saveCorrection} onPress={saveCorrection} />}
    >
      <MeasurementValueFields form={form} kind={kind} caption={text.formatOriginal(originalValue)}>
        {isManualReading(reading) && (
          <FormEntryTimeField control={form.control} name="entryTime" today={today} />
        )}
      </MeasurementValueFields>
      <RowGroup>
        {!isManualReading(reading) && (
          <MenuRow title={time} subtitle={weightText.formatSource(reading)}>
            <Typography variant="caption">{text.keepsDate}</Typography>
          </MenuRow>
        )}
        {original !== '' && (
          <MenuRow
            title={text.restore}
            subtitle={original}
            icon={RotateCcw}
            onPress={restoreOriginal}
          />
        )}
      </RowGroup>
      <ActionButton
        label={text.delete}
        icon={Trash}
        variant="destructive"
        onPress={deleteReading}
      />
    </ScreenLayout>
  );
}
