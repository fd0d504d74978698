import { addDays } from '@cairnwell/core/time';
import {
  getSymptomKey,
  listDaySymptoms,
  listSymptomChoices,
  type SymptomReference,
} from '@cairnwell/core/wellbeing';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useProfile, useRecords, useToday } from '@/data';
import { ActionButton, Chip, FieldFrame, WrapRow } from '@/design';
import { symptomText } from '@/i18n/symptoms';
import { formatSymptomName } from '@/i18n/wellbeing';
import { CustomSymptomSheet } from './CustomSymptomSheet';
import type { SymptomFormControl } from './useSymptomForm';

/** Within the months that launch has loaded. */
const RECENT_DAY_COUNT = 30;

/** The order is fixed when the form opens, so that no chip moves under the finger. */
function useRecentSymptoms(): SymptomReference[] {
  const startDate = addDays(useToday(), -RECENT_DAY_COUNT);
  const checkins = useRecords('wellbeingCheckin', { startDate }).records;
  const entries = useRecords('symptomEntry', { startDate }).records;
  return useState(() => listDaySymptoms(checkins, entries))[0];
}

interface SymptomChoiceFieldProps {
  control: SymptomFormControl;
  /** Offered first, also if it has been retired. */
  storedChoice: SymptomReference | undefined;
}

export function SymptomChoiceField({
  control,
  storedChoice,
}: SymptomChoiceFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'choice' });
  const customSymptoms = useRecords('customSymptom').records;
  const { enabledFeatures } = useProfile();
  const choices = listSymptomChoices(useRecentSymptoms(), customSymptoms, enabledFeatures);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <FieldFrame ref={ref} label={symptomText.choice} error={error?.message}>
        <WrapRow role="radiogroup" aria-label={symptomText.choice}>
          {uniqBy(storedChoice ? [storedChoice, ...choices] : choices, getSymptomKey).map(
            (choice) => (
              <Chip
                key={getSymptomKey(choice)}
                role="radio"
                label={formatSymptomName(choice, customSymptoms)}
                isSelected={value !== null && getSymptomKey(value) === getSymptomKey(choice)}
                onPress={() => onChange(choice)}
              />
            ),
          )}
        </WrapRow>
      </FieldFrame>
      <ActionButton
        label={symptomText.custom.add}
        icon={Plus}
        variant="tonal"
        size="compact"
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <CustomSymptomSheet
          onSaved={(id) => onChange({ symptom: 'other', customSymptomId: id })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
