import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MedicineLoader } from '../MedicineLoader';
import { ScheduleForm } from './ScheduleForm';

/** With `id`, changes or restarts that medicine. Without it, adds one. */
export function MedicineScheduleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!id) return <ScheduleForm />;
  return (
    <MedicineLoader
      key={id}
      id={id}
      renderMedicine={(medicine) => <ScheduleForm medicine={medicine} />}
    />
  );
}
