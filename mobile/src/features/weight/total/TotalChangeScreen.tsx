import { PROFILE_ID } from '@cairnwell/core/entities';
import { summarizeTotalChange } from '@cairnwell/core/progress';
import type { LocalDate } from '@cairnwell/core/time';
import { formatBodyWeight, formatWeightChange } from '@cairnwell/core/units';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { patchRecord, useProfile, useToday } from '@/data';
import {
  ActionButton,
  CardHeader,
  DatePickerField,
  MenuRow,
  RowGroup,
  ScreenLayout,
  SurfaceCard,
  SwitchRow,
  trackerIcons,
  Typography,
} from '@/design';
import { useSaveChanges, useUpdateProfile } from '@/features/common';
import { profileText } from '@/i18n/profile';
import { maintenanceText, totalText as text } from '@/i18n/weightProgress';
import { describeStart } from './headline';
import { useProgressReadings } from './useProgressReadings';

export function TotalChangeScreen(): ReactElement {
  const today = useToday();
  const profile = useProfile();
  const { weightUnit, goalWeightKg, maintenanceRange, progressStartDate } = profile;
  const saveChanges = useSaveChanges();
  const updateProfile = useUpdateProfile();
  const { readings, isLoading } = useProgressReadings();
  const total = isLoading ? null : summarizeTotalChange(readings, profile, today);

  const saveStartDate = (date: LocalDate | null): Promise<boolean> =>
    saveChanges([patchRecord('profile', PROFILE_ID, { progressStartDate: date })], {
      message: text.startDateSaved,
    });

  return (
    <ScreenLayout title={text.screenTitle}>
      <SurfaceCard>
        <CardHeader title={text.total} icon={trackerIcons.weight} color="weight" />
        {total && (
          <View accessible>
            <Typography variant={total.changeKg === null ? 'label' : 'display'}>
              {total.changeKg === null
                ? text.pendingTotal
                : formatWeightChange(total.changeKg, weightUnit)}
            </Typography>
            <Typography variant="caption">
              {describeStart(total.startReading, weightUnit, today)}
            </Typography>
          </View>
        )}
        <DatePickerField
          label={text.startDate}
          hint={text.formatStartDateHint(profile.enabledFeatures.includes('medication'))}
          value={progressStartDate}
          today={today}
          maximumDate={today}
          onChange={saveStartDate}
        />
        {progressStartDate && (
          <ActionButton
            label={text.resetStartDate}
            variant="plain"
            size="compact"
            onPress={() => saveStartDate(null)}
          />
        )}
      </SurfaceCard>
      <RowGroup>
        <MenuRow
          icon={Flag}
          title={profileText.goalWeight}
          subtitle={
            goalWeightKg === null ? profileText.notSet : formatBodyWeight(goalWeightKg, weightUnit)
          }
          onPress={() => router.navigate('/profile/details')}
        />
        <MenuRow
          icon={UnfoldVertical}
          title={maintenanceText.title}
          subtitle={
            maintenanceRange
              ? maintenanceText.formatRange(maintenanceRange, weightUnit)
              : profileText.notSet
          }
          onPress={() => router.navigate('/weight/maintenance')}
        />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          {...text.visibility}
          value={!profile.hideTotalChange}
          onChange={(isShown) => updateProfile({ hideTotalChange: !isShown })}
        />
      </RowGroup>
    </ScreenLayout>
  );
}
