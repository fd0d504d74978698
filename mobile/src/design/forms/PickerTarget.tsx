import { toLocalDate, toTimestamp, type LocalDate, type Timestamp } from '@cairnwell/core/time';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import { commonText } from '@/i18n/common';
import { useServices } from '@/services';
import { PressTarget } from '../components/PressTarget';
import { showToast } from '../overlays/toast';

/** Every date picker below the provider refuses an earlier date. */
export const DateOfBirthContext = createContext<LocalDate | undefined>(undefined);

export interface PickerProps {
  label: string;
  valueText: string;
  mode: 'date' | 'time';
  /** Returns the picker's initial value, which it shows in the device's zone. */
  getTimestamp: () => Timestamp;
  maximumDate?: LocalDate;
  onChange: (timestamp: Timestamp) => void;
}

interface PickerTargetProps extends PickerProps {
  /** Receives the reason for a refused value. Defaults to showing a toast. */
  onError?: (message: string) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function showErrorToast(message: string): void {
  showToast({ message });
}

/** A control that opens the platform's date or time picker. */
export function PickerTarget({
  label,
  valueText,
  mode,
  getTimestamp,
  maximumDate,
  onChange,
  onError = showErrorToast,
  style,
  children,
}: PickerTargetProps): ReactElement {
  const { DateTimePicker } = useServices();
  const dateOfBirth = use(DateOfBirthContext);
  const [initialValue, setInitialValue] = useState<Date | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    setInitialValue(new Date(getTimestamp()));
  }

  function handleConfirm(value: Date): void {
    setInitialValue(null);
    if (mode === 'date' && dateOfBirth && toLocalDate(value.getTime()) < dateOfBirth)
      onError(commonText.errors.beforeBirth);
    else onChange(value.getTime());
  }

  return (
    <>
      <PressTarget label={`${label}, ${valueText}`} onPress={openPicker} style={style}>
        {children}
      </PressTarget>
      {initialValue && (
        <DateTimePicker
          label={label}
          mode={mode}
          value={initialValue}
          maximumDate={maximumDate ? new Date(toTimestamp(maximumDate, '23:59')) : undefined}
          onConfirm={handleConfirm}
          onDismiss={() => setInitialValue(null)}
        />
      )}
    </>
  );
}
