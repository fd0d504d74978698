import type { CustomSymptom } from '@cairnwell/core/entities';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useProfile, useRecords } from '@/data';
import { MenuRow, RowGroup, ScreenLayout, SwitchRow, Typography } from '@/design';
import { useUpdateProfile } from '@/features/common';
import { symptomText } from '@/i18n/symptoms';
import { wellbeingText } from '@/i18n/wellbeing';
import { CustomSymptomSheet } from './symptoms/CustomSymptomSheet';
import { symptomIcon } from './symptoms/symptomIcon';

export function WellbeingOptionsScreen(): ReactElement {
  const text = symptomText.custom;
  const { tracksPeriodDays } = useProfile();
  const updateProfile = useUpdateProfile();
  const symptoms = [...useRecords('customSymptom').records].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  const [sheet, setSheet] = useState<{ symptom?: CustomSymptom } | null>(null);
  return (
    <ScreenLayout title={wellbeingText.options.title}>
      <RowGroup>
        <SwitchRow
          {...wellbeingText.periodSetting}
          value={tracksPeriodDays}
          onChange={(value) => updateProfile({ tracksPeriodDays: value })}
        />
      </RowGroup>
      <RowGroup title={text.title}>
        {symptoms.map((symptom) => (
          <MenuRow
            key={symptom.id}
            icon={symptomIcon}
            color={symptom.isRetired ? 'textSecondary' : 'wellbeing'}
            title={symptom.name}
            subtitle={symptom.isRetired ? text.retired : undefined}
            onPress={() => setSheet({ symptom })}
          />
        ))}
        <MenuRow icon={Plus} title={text.add} onPress={() => setSheet({})} />
      </RowGroup>
      {symptoms.length > 0 && (
        <Typography variant="caption" isCentered>
          {text.hint}
        </Typography>
      )}
      {sheet && <CustomSymptomSheet {...sheet} onClose={() => setSheet(null)} />}
    </ScreenLayout>
  );
}
