import {
  createCorrectionFormSchema,
  listKnownMedicines,
  type CorrectionFormValues,
  type ImportRow,
  type RowCorrection,
  type RowError,
} from '@cairnwell/core/csvImport';
import { DOSE_STATUSES, type WeightUnit } from '@cairnwell/core/entities';
import { createMeasurementInput, getDisplayUnit } from '@cairnwell/core/measurements';
import { toLocalDate } from '@cairnwell/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useProfile, useToday } from '@/data';
import { ActionButton, BottomSheet, FormOptionField, FormTextField, Typography } from '@/design';
import { confirmDiscard, FormDateField, FormWeightField } from '@/features/common';
import { commonText } from '@/i18n/common';
import { importReviewText } from '@/i18n/importReview';
import { measurementNames } from '@/i18n/weight';
import { formatSource } from './formatRow';

interface CorrectionSheetProps {
  source: ImportRow | RowError;
  /** The user's answer for a file that names no medicine. */
  defaultDrugName: string;
  onSubmit: (correction: RowCorrection) => void;
  onClose: () => void;
}

function createFormValues(
  source: ImportRow | RowError,
  unit: WeightUnit,
  defaultDrugName: string,
): CorrectionFormValues {
  const { time, value } = 'code' in source ? source : { time: source, value: source };
  const dose = value?.type === 'dose' ? value : undefined;
  const measurement = value?.type === 'dose' || value?.type === 'symptom' ? undefined : value;
  return {
    ...createMeasurementInput(measurement?.type ?? 'weight', measurement?.value ?? null, unit),
    entryTime: null,
    date: time ? toLocalDate(time.timestamp, time.utcOffsetMinutes) : null,
    drugName: dose?.drugName ?? listKnownMedicines(source.sourceCells.join())[0] ?? defaultDrugName,
    doseMg: dose ? String(dose.doseMg) : '',
    status: dose?.status ?? null,
  };
}

export function CorrectionSheet({
  source,
  defaultDrugName,
  onSubmit,
  onClose,
}: CorrectionSheetProps): ReactElement {
  const text = importReviewText.correction;
  const { type } = source;
  const { weightUnit } = useProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createCorrectionFormSchema(source, weightUnit, Date.now)),
    defaultValues: createFormValues(source, weightUnit, defaultDrugName),
  });
  const { isDirty, dirtyFields } = formState;

  const submitCorrection = handleSubmit(({ date, drugName, doseMg, status, value }) => {
    const isValueMissing = 'code' in source && !source.value;
    onSubmit({
      ...(dirtyFields.date && { date }),
      ...(type === 'dose' && (dirtyFields.drugName || isValueMissing) && { drugName }),
      ...(dirtyFields.doseMg && { doseMg }),
      ...(dirtyFields.status && { status }),
      ...((dirtyFields.weight || dirtyFields.amount) && { value }),
    });
  });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      title={text.formatTitle(source.lineNumber)}
      onClose={() => void requestClose()}
      footer={<ActionButton label={text.submit} onPress={submitCorrection} />}
    >
      <Typography variant="caption">{formatSource(source)}</Typography>
      <FormDateField control={control} name="date" label={commonText.date} today={useToday()} />
      {type === 'dose' && (
        <>
          <FormTextField
            control={control}
            name="drugName"
            label={text.drugName}
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="doseMg"
            label={text.doseMg}
            unit="mg"
            inputMode="decimal"
            selectTextOnFocus
          />
          <FormOptionField
            control={control}
            name="status"
            label={text.status}
            appearance="segments"
            options={DOSE_STATUSES.map((value) => ({
              value,
              label: importReviewText.decisions[value],
            }))}
          />
        </>
      )}
      {type === 'weight' && (
        <FormWeightField
          control={control}
          name="weight"
          label={measurementNames.weight}
          unit={weightUnit}
        />
      )}
      {(type === 'bodyFat' || type === 'waist') && (
        <FormTextField
          control={control}
          name="amount"
          label={measurementNames[type]}
          unit={getDisplayUnit(type, weightUnit).symbol}
          inputMode="decimal"
          selectTextOnFocus
        />
      )}
    </BottomSheet>
  );
}
