import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardHeader, SurfaceCard, Typography } from '@/design';
import { useNextDoseSummary } from '../useNextDoseSummary';

export function ScheduleCard(): ReactElement {
  const { title, headline, detail, note, icon } = useNextDoseSummary();
  return (
    <SurfaceCard role="group" aria-label={title}>
      <CardHeader title={title} icon={icon} color="medication" />
      <View>
        <Typography variant="title">{headline}</Typography>
        <Typography color="textSecondary">{detail}</Typography>
      </View>
      {note ? <Typography>{note}</Typography> : null}
    </SurfaceCard>
  );
}
