import { MAX_SKIP_REASON_LENGTH } from '@cairnwell/core/entities';
import { formatRelativeDate, type LocalDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useToday } from '@/data';
import { FieldFrame, OptionGroup, SurfaceCard } from '@/design';
import { medicationText } from '@/i18n/medication';
import { ShortcutTextField } from '../ShortcutTextField';
import type { DoseFormControl } from './useDoseForm';

const text = medicationText.dose;
/** Dates offered on each side of the chosen one. Choosing an outer one reveals the next. */
const ADJACENT_DATE_COUNT = 2;

interface SkipCardProps {
  control: DoseFormControl;
  plannedDate: LocalDate;
  skippableDates: readonly LocalDate[];
}

export function SkipCard({ control, plannedDate, skippableDates }: SkipCardProps): ReactElement {
  const today = useToday();
  const { field } = useController({ control, name: 'plannedDate' });
  const dates = [...new Set([...skippableDates, plannedDate])].sort();
  const chosenIndex = dates.indexOf(plannedDate);
  const options = dates
    .filter((_, index) => Math.abs(index - chosenIndex) <= ADJACENT_DATE_COUNT)
    .map((date) => ({ value: date, label: formatRelativeDate(date, today) }));
  return (
    <SurfaceCard>
      <FieldFrame label={text.plannedDate}>
        <OptionGroup
          label={text.plannedDate}
          options={options}
          value={plannedDate}
          onChange={field.onChange}
        />
      </FieldFrame>
      <ShortcutTextField
        control={control}
        name="skipReason"
        label={text.reason}
        placeholder={text.reasonPlaceholder}
        maxLength={MAX_SKIP_REASON_LENGTH}
        shortcutsLabel={text.reasonShortcuts}
        shortcuts={text.reasons.map((reason) => ({ value: reason, label: reason }))}
      />
    </SurfaceCard>
  );
}
