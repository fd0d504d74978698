import type { MealTarget } from '@cairnwell/core/food';
import { formatCompactDate, type LocalDate } from '@cairnwell/core/time';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useToday } from '@/data';
import { ActionButton, BottomSheet, DayNavigator, FieldFrame, OptionGroup, spaces } from '@/design';
import { commonText, joinDetails } from '@/i18n/common';
import { foodText, mealNames } from '@/i18n/food';
import { MEAL_OPTIONS } from './mealOptions';

interface MealTargetPickerProps {
  target: MealTarget;
  onChange: (target: MealTarget) => void;
}

function getTargetDate({ date }: MealTarget, today: LocalDate): LocalDate {
  return date && date < today ? date : today;
}

export function MealTargetFields({
  target,
  onChange,
  onMealChosen,
}: MealTargetPickerProps & { onMealChosen?: () => void }): ReactElement {
  const today = useToday();
  return (
    <>
      <FieldFrame label={foodText.target.day}>
        <DayNavigator
          isCompact
          date={getTargetDate(target, today)}
          today={today}
          onChange={(nextDate) =>
            onChange({ ...target, date: nextDate < today ? nextDate : undefined })
          }
        />
      </FieldFrame>
      <FieldFrame label={foodText.target.meal}>
        <OptionGroup
          label={foodText.target.meal}
          appearance="segments"
          options={MEAL_OPTIONS}
          value={target.meal}
          onChange={(meal) => {
            onChange({ ...target, meal });
            onMealChosen?.();
          }}
        />
      </FieldFrame>
    </>
  );
}

/** A pill that names the meal and opens a sheet to change it or its day. */
export function MealTargetPicker({ target, onChange }: MealTargetPickerProps): ReactElement {
  const today = useToday();
  // The header does not constrain its trailing element, so a long label would leave the screen.
  const maxWidth = useWindowDimensions().width - 2 * spaces.lg;
  const [isOpen, setIsOpen] = useState(false);
  const date = getTargetDate(target, today);
  const label = joinDetails(mealNames[target.meal], date < today && formatCompactDate(date, today));
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ActionButton
        label={label}
        accessibilityLabel={`${foodText.target.title}: ${label}`}
        icon={ChevronDown}
        variant="tonal"
        size="compact"
        onPress={() => setIsOpen(true)}
        style={{ maxWidth }}
      />
      {isOpen && (
        <BottomSheet
          title={foodText.target.title}
          onClose={closeSheet}
          footer={<ActionButton label={commonText.done} onPress={closeSheet} />}
        >
          <MealTargetFields target={target} onChange={onChange} onMealChosen={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}
