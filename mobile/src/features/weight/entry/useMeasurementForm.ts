import type { MeasurementKind } from '@cairnwell/core/entities';
import {
  createMeasurementFormSchema,
  createMeasurementInput,
  type MeasurementEntry,
  type MeasurementFormValues,
} from '@cairnwell/core/measurements';
import type { EntryTime } from '@cairnwell/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useProfile } from '@/data';

export type MeasurementForm = UseFormReturn<MeasurementFormValues, unknown, MeasurementEntry>;

export function useMeasurementForm(
  kind: MeasurementKind,
  initialValue: number | null,
  entryTime: EntryTime | null,
): MeasurementForm {
  const { weightUnit } = useProfile();
  return useForm({
    resolver: zodResolver(createMeasurementFormSchema(kind, weightUnit, Date.now)),
    defaultValues: { ...createMeasurementInput(kind, initialValue, weightUnit), entryTime },
  });
}
