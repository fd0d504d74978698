import { suggestDoseTime } from '@cairnwell/core/otherMedicines';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ActionButton, FieldFrame, IconButton, spaces, TimePickerField } from '@/design';
import { commonText } from '@/i18n/common';
import { otherMedicinesText } from '@/i18n/otherMedicines';
import type { ScheduleFormControl } from './useScheduleForm';

const text = otherMedicinesText.form;

export function DoseTimesField({ control }: { control: ScheduleFormControl }): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: 'times' });
  const times = field.value;
  const nextTime = suggestDoseTime(times);
  const replaceTime = (index: number, replacement: string[]): void =>
    field.onChange([...times.slice(0, index), ...replacement, ...times.slice(index + 1)]);
  return (
    <FieldFrame ref={ref} error={fieldState.error?.message}>
      <View style={styles.list}>
        {times.map((time, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.picker}>
              <TimePickerField
                label={times.length > 1 ? text.formatTime(index + 1) : commonText.time}
                value={time}
                onChange={(chosenTime) => replaceTime(index, [chosenTime])}
              />
            </View>
            {times.length > 1 && (
              <IconButton
                label={text.formatRemoveTime(index + 1)}
                icon={X}
                onPress={() => replaceTime(index, [])}
              />
            )}
          </View>
        ))}
        {nextTime && (
          <ActionButton
            label={text.addTime}
            icon={Plus}
            variant="tonal"
            size="compact"
            onPress={() => field.onChange([...times, nextTime])}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  list: { gap: spaces.md },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spaces.sm },
  picker: { flex: 1 },
});
