import { addReminderTime, MAX_REMINDER_TIME_COUNT } from '@cairnwell/core/reminders';
import type { LocalTime } from '@cairnwell/core/time';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, IconButton, spaces, TimePickerField } from '@/design';
import { remindersText as text } from '@/i18n/reminders';

interface ReminderTimeListProps {
  /** Unique and in ascending order. */
  times: readonly LocalTime[];
  onChange: (times: LocalTime[]) => void;
}

export function ReminderTimeList({ times, onChange }: ReminderTimeListProps): ReactElement {
  return (
    <>
      {times.map((time, index) => {
        const otherTimes = times.filter((otherTime) => otherTime !== time);
        return (
          <View key={time} style={styles.row}>
            <View style={styles.field}>
              <TimePickerField
                label={text.formatTimeLabel(index + 1)}
                value={time}
                onChange={(nextTime) => onChange([...otherTimes, nextTime])}
              />
            </View>
            {otherTimes.length > 0 && (
              <View style={styles.removeButton}>
                <IconButton
                  label={text.formatRemoveTime(time)}
                  icon={X}
                  color="textSecondary"
                  onPress={() => onChange(otherTimes)}
                />
              </View>
            )}
          </View>
        );
      })}
      {times.length < MAX_REMINDER_TIME_COUNT && (
        <ActionButton
          label={text.addTime}
          icon={Plus}
          variant="tonal"
          size="compact"
          onPress={() => onChange(addReminderTime(times))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spaces.xs },
  field: { flex: 1 },
  removeButton: { paddingBottom: spaces.xs },
});
