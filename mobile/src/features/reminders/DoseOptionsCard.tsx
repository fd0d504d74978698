import { DEFAULT_REPEAT_MINUTES, REPEAT_MINUTE_OPTIONS } from '@cairnwell/core/reminders';
import Eye from 'lucide-react-native/icons/eye';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/data';
import {
  Chip,
  FieldFrame,
  RowGroup,
  spaces,
  SwitchRow,
  useIsStackedLayout,
  WrapRow,
} from '@/design';
import { useUpdateProfile } from '@/features/common';
import { remindersText as text } from '@/i18n/reminders';
import { describeReminder, type ReminderSubject } from './describeReminder';
import { NotificationPreview } from './NotificationPreview';

/** The options that the reminders of every medicine share. */
export function DoseOptionsCard({
  exampleReminder,
}: {
  exampleReminder: ReminderSubject;
}): ReactElement {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const isStacked = useIsStackedLayout();
  const isRepeating = profile.reminderRepeatMinutes !== null;
  return (
    <RowGroup>
      <View>
        <SwitchRow
          icon={isStacked ? undefined : Repeat}
          title={text.repeat}
          subtitle={text.repeatHint}
          value={isRepeating}
          onChange={(isOn) =>
            updateProfile({ reminderRepeatMinutes: isOn ? DEFAULT_REPEAT_MINUTES : null })
          }
        />
        {isRepeating && (
          <View role="radiogroup" aria-label={text.repeatDelay} style={styles.delays}>
            <FieldFrame label={text.repeatDelay}>
              <WrapRow>
                {REPEAT_MINUTE_OPTIONS.map((minutes) => (
                  <Chip
                    key={minutes}
                    role="radio"
                    label={text.formatDelay(minutes)}
                    isSelected={minutes === profile.reminderRepeatMinutes}
                    onPress={() => updateProfile({ reminderRepeatMinutes: minutes })}
                  />
                ))}
              </WrapRow>
            </FieldFrame>
          </View>
        )}
      </View>
      <View>
        <SwitchRow
          icon={isStacked ? undefined : Eye}
          title={text.showMedicine}
          subtitle={profile.discreetMode ? text.showMedicineDiscreet : text.showMedicineHint}
          value={profile.showMedicineInReminders}
          onChange={(isShown) => updateProfile({ showMedicineInReminders: isShown })}
        />
        <NotificationPreview {...describeReminder(exampleReminder, profile)} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ delays: { paddingTop: spaces.sm, paddingBottom: spaces.md } });
