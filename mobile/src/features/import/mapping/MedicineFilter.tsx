import type { ReactElement } from 'react';
import { CardHeader, Chip, SurfaceCard, WrapRow } from '@/design';
import { importText } from '@/i18n/import';

/** A wrongly chosen medicine column can hold thousands of distinct values. */
const MAX_MEDICINE_COUNT = 40;

interface MedicineFilterProps {
  drugNames: readonly string[];
  excludedDrugNames: readonly string[];
  onChange: (excludedDrugNames: string[]) => void;
}

export function MedicineFilter({
  drugNames,
  excludedDrugNames,
  onChange,
}: MedicineFilterProps): ReactElement | null {
  if (drugNames.length < 2 && excludedDrugNames.length === 0) return null;
  return (
    <SurfaceCard>
      <CardHeader title={importText.questions.medicines} />
      <WrapRow role="group" aria-label={importText.questions.medicines}>
        {drugNames.slice(0, MAX_MEDICINE_COUNT).map((drugName) => {
          const isSelected = !excludedDrugNames.includes(drugName);
          const otherNames = excludedDrugNames.filter((name) => name !== drugName);
          return (
            <Chip
              key={drugName}
              role="checkbox"
              label={drugName}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? [...otherNames, drugName] : otherNames)}
            />
          );
        })}
      </WrapRow>
    </SurfaceCard>
  );
}
