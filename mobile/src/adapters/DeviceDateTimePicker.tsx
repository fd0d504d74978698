import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { ActionButton, BottomSheet, useAppTheme } from '@/design';
import { commonText } from '@/i18n/common';
import { useServices, type DateTimePickerProps } from '@/services';

/** Opens once. The library's component would reset the selection whenever its parent renders. */
function AndroidPickerDialog({
  mode,
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  const { crashReporter } = useServices();
  const [initialOptions] = useState({ mode, value, maximumDate });
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...initialOptions,
      is24Hour: true,
      onValueChange: (_event, selectedValue) => handleConfirm(selectedValue),
      onDismiss: () => handleDismiss(),
      onError(error) {
        crashReporter.reportError(error);
        handleDismiss();
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss(initialOptions.mode).catch((error: unknown) =>
        crashReporter.reportError(error),
      );
    };
  }, [initialOptions, crashReporter]);
  return null;
}

function IosPickerSheet({
  label,
  mode,
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const { colors, name: themeName } = useAppTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <BottomSheet
      title={label}
      onClose={onDismiss}
      footer={<ActionButton label={commonText.done} onPress={() => onConfirm(selectedValue)} />}
    >
      <NativeDateTimePicker
        mode={mode}
        display="spinner"
        locale="en-GB"
        value={selectedValue}
        maximumDate={maximumDate}
        onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
        textColor={colors.text}
        themeVariant={themeName === 'dark' ? 'dark' : 'light'}
        style={styles.spinner}
      />
    </BottomSheet>
  );
}

export function DeviceDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidPickerDialog {...props} />
  ) : (
    <IosPickerSheet {...props} />
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
