import type { MeasurementKind, WeightReading } from '@cairnwell/core/entities';
import {
  createManualReading,
  formatMeasurement,
  getReadingDate,
  getReadingValue,
} from '@cairnwell/core/measurements';
import { formatDayAndMonth } from '@cairnwell/core/time';
import { useEffect, useState, type ReactElement } from 'react';
import { createRecord, useLatestRecords, useProfile, useToday } from '@/data';
import { ActionButton, FormEntryTimeField, LoadingIndicator, ScreenLayout } from '@/design';
import { EntryDayNotice, useDiscardGuard, useEntryDay, useSaveChanges } from '@/features/common';
import { measurementNames, weightText } from '@/i18n/weight';
import { formatReadingValue } from '../measurementSeries';
import { MeasurementValueFields } from './MeasurementValueFields';
import { useMeasurementForm } from './useMeasurementForm';

interface NewReadingFormProps {
  kind: MeasurementKind;
  latestReading: WeightReading | undefined;
}

function NewReadingForm({ kind, latestReading }: NewReadingFormProps): ReactElement {
  const today = useToday();
  const { weightUnit, discreetMode } = useProfile();
  const form = useMeasurementForm(
    kind,
    latestReading ? getReadingValue(latestReading) : null,
    useEntryDay().initialEntryTime,
  );
  const { setFocus } = form;
  useEffect(() => setFocus(kind === 'weight' ? 'weight' : 'amount'), [setFocus, kind]);
  const closeForm = useDiscardGuard(form.formState.isDirty);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });
  const saveReading = form.handleSubmit((entry) =>
    saveAndClose([createRecord('weightReading', createManualReading(kind, entry))], {
      message: weightText.entry.formatSaved(
        discreetMode ? measurementNames[kind] : formatMeasurement(kind, entry.value, weightUnit),
      ),
    }),
  );
  const caption = latestReading
    ? weightText.entry.formatLatest(
        formatReadingValue(latestReading, weightUnit),
        formatDayAndMonth(getReadingDate(latestReading), today),
      )
    : weightText.entry.rulerHint;
  return (
    <ScreenLayout
      title={weightText.formatAdd(kind)}
      footer={<ActionButton label={weightText.entry.formatSave(kind)} onPress={saveReading} />}
    >
      <EntryDayNotice control={form.control} name="entryTime" />
      <MeasurementValueFields form={form} kind={kind} caption={caption}>
        <FormEntryTimeField control={form.control} name="entryTime" today={today} />
      </MeasurementValueFields>
    </ScreenLayout>
  );
}

export function NewReadingScreen({ kind }: { kind: MeasurementKind }): ReactElement {
  const isOfKind = (reading: WeightReading): boolean => reading.kind === kind;
  const { records, isLoading } = useLatestRecords('weightReading', (readings) =>
    readings.some(isOfKind),
  );
  // A sync can start another load, which must not unmount the form.
  const [hasLoaded, setHasLoaded] = useState(!isLoading);
  if (!isLoading && !hasLoaded) setHasLoaded(true);
  if (hasLoaded) return <NewReadingForm kind={kind} latestReading={records.findLast(isOfKind)} />;
  return (
    <ScreenLayout title={weightText.formatAdd(kind)}>
      <LoadingIndicator />
    </ScreenLayout>
  );
}
