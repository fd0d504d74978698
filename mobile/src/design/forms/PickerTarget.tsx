import { toTimestamp, type LocalDate, type Timestamp } from '@cairnwell/core/time';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '@/services';
import { PressTarget } from '../components/PressTarget';

export interface PickerProps {
  label: string;
  valueText: string;
  mode: 'date' | 'time';
  /** Returns the picker's initial value, which it shows in the device's zone. */
  getTimestamp: () => Timestamp;
  maximumDate?: LocalDate;
  onChange: (timestamp: Timestamp) => void;
}

/** A control that opens the platform's date or time picker. */
export function PickerTarget({
  label,
  valueText,
  mode,
  getTimestamp,
  maximumDate,
  onChange,
  style,
  children,
}: PickerProps & { style: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  const { DateTimePicker } = useServices();
  const [initialValue, setInitialValue] = useState<Date | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    setInitialValue(new Date(getTimestamp()));
  }

  function handleConfirm(value: Date): void {
    setInitialValue(null);
    onChange(value.getTime());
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
