import {
  getHabitSettingId,
  HABIT_TRACKERS,
  ISO_WEEKDAYS,
  toggleWeekday,
  type HabitSetting,
} from '@cairnwell/core/reminders';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { putRecord } from '@/data';
import {
  Chip,
  FieldFrame,
  RowGroup,
  spaces,
  SwitchRow,
  TimePickerField,
  trackerIcons,
  useIsStackedLayout,
  WrapRow,
} from '@/design';
import { useSaveChanges } from '@/features/common';
import { commonText } from '@/i18n/common';
import { formatIsoWeekday, habitNames, remindersText as text } from '@/i18n/reminders';
import { ReminderTimeList } from './ReminderTimeList';

/** Water has several times on every day; the other habits have one time on chosen days. */
export function HabitReminderCard({ setting }: { setting: HabitSetting }): ReactElement {
  const { kind, enabled, times, weekdays } = setting;
  const tracker = HABIT_TRACKERS[kind];
  const isStacked = useIsStackedLayout();
  const saveChanges = useSaveChanges();

  function updateSetting(fields: Partial<HabitSetting>): void {
    void saveChanges([
      putRecord('reminderSetting', getHabitSettingId(kind), { ...setting, ...fields }),
    ]);
  }

  return (
    <RowGroup>
      <SwitchRow
        icon={isStacked ? undefined : trackerIcons[tracker]}
        color={tracker}
        title={habitNames[kind]}
        subtitle={enabled ? text.formatHabitRoutine(weekdays, times) : text.off}
        value={enabled}
        onChange={(isEnabled) => updateSetting({ enabled: isEnabled })}
      />
      {enabled && (
        <View role="group" aria-label={habitNames[kind]} style={styles.fields}>
          {kind === 'water' ? (
            <ReminderTimeList
              times={times}
              onChange={(nextTimes) => updateSetting({ times: nextTimes })}
            />
          ) : (
            <>
              <TimePickerField
                label={commonText.time}
                value={times[0] ?? null}
                onChange={(time) => updateSetting({ times: [time] })}
              />
              <FieldFrame label={text.days}>
                <WrapRow>
                  {ISO_WEEKDAYS.map((weekday) => (
                    <Chip
                      key={weekday}
                      role="checkbox"
                      label={formatIsoWeekday(weekday)}
                      isSelected={weekdays.includes(weekday)}
                      onPress={() => updateSetting({ weekdays: toggleWeekday(weekdays, weekday) })}
                    />
                  ))}
                </WrapRow>
              </FieldFrame>
            </>
          )}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ fields: { gap: spaces.md, paddingVertical: spaces.md } });
