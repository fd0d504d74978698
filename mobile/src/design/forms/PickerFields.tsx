import {
  formatCompactDate,
  toLocalDate,
  toLocalTime,
  toTimestamp,
  type LocalDate,
  type LocalTime,
  type Timestamp,
} from '@cairnwell/core/time';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText } from '@/i18n/common';
import { IconButton } from '../components/IconButton';
import { Typography } from '../components/Typography';
import { useAppTheme } from '../theme';
import { FieldFrame, useFieldStyles, type FieldRef } from './FieldFrame';
import { PickerTarget, type PickerProps } from './PickerTarget';

/** A date without a clock change, on which every time of day exists once. */
const TIME_PICKER_DATE = '2020-01-15';

interface FieldOptions {
  label: string;
  hint?: string;
  error?: string;
  ref?: FieldRef;
  /** Adds a button that empties an optional value. */
  onClear?: () => void;
}

function PickerField({
  hint,
  error: fieldError,
  onChange,
  onClear,
  ref,
  ...pickerProps
}: PickerProps & FieldOptions): ReactElement {
  const styles = useFieldStyles();
  const { colors } = useAppTheme();
  const Icon = pickerProps.mode === 'date' ? Calendar : Clock;
  const [pickerError, setPickerError] = useState<string>();
  const error = pickerError ?? fieldError;

  function handleChange(timestamp: Timestamp): void {
    setPickerError(undefined);
    onChange(timestamp);
  }

  return (
    <FieldFrame ref={ref} label={pickerProps.label} hint={hint} error={error}>
      <View style={layoutStyles.row}>
        <PickerTarget
          {...pickerProps}
          onChange={handleChange}
          onError={setPickerError}
          style={[styles.box, layoutStyles.target, Boolean(error) && styles.invalidBox]}
        >
          <View>
            <Icon size={18} color={colors.textSecondary} />
          </View>
          <Typography>{pickerProps.valueText}</Typography>
        </PickerTarget>
        {onClear && (
          <IconButton
            label={commonText.formatClearField(pickerProps.label)}
            icon={X}
            color="textSecondary"
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

interface DatePickerFieldProps extends FieldOptions {
  value: LocalDate | null;
  today: LocalDate;
  maximumDate?: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DatePickerField({
  value,
  today,
  onChange,
  ...fieldProps
}: DatePickerFieldProps): ReactElement {
  return (
    <PickerField
      {...fieldProps}
      mode="date"
      valueText={value ? formatCompactDate(value, today) : commonText.choose}
      getTimestamp={() => toTimestamp(value ?? today, '12:00')}
      onChange={(timestamp) => onChange(toLocalDate(timestamp))}
    />
  );
}

interface TimePickerFieldProps extends FieldOptions {
  value: LocalTime | null;
  /** Shown for a null `value`. Defaults to "Now". */
  placeholder?: string;
  onChange: (time: LocalTime) => void;
}

export function TimePickerField({
  value,
  placeholder = commonText.now,
  onChange,
  ...fieldProps
}: TimePickerFieldProps): ReactElement {
  return (
    <PickerField
      {...fieldProps}
      mode="time"
      valueText={value ?? placeholder}
      getTimestamp={() => toTimestamp(TIME_PICKER_DATE, value ?? toLocalTime(Date.now()))}
      onChange={(timestamp) => onChange(toLocalTime(timestamp))}
    />
  );
}

const layoutStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: { flex: 1 },
});
