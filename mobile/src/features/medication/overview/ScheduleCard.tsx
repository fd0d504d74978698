import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardHeader, SurfaceCard, Typography } from '@/design';
import { medicationText } from '@/i18n/medication';
import { medicineFormIcons } from '../medicineFormIcons';
import { useNextDoseSummary } from '../useNextDoseSummary';

export function ScheduleCard(): ReactElement {
  const { headline, detail, note, form } = useNextDoseSummary();
  const { title } = medicationText.schedule;
  return (
    <SurfaceCard role="group" aria-label={title}>
      <CardHeader title={title} icon={form && medicineFormIcons[form]} color="medication" />
      <View>
        <Typography variant="title">{headline}</Typography>
        <Typography color="textSecondary">{detail}</Typography>
      </View>
      {note ? <Typography>{note}</Typography> : null}
    </SurfaceCard>
  );
}
