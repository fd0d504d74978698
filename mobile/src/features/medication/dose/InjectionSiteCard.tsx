import type { DoseEntry } from '@cairnwell/core/entities';
import { findLastInjection, getDoseDate } from '@cairnwell/core/medication';
import { formatDayAndMonth } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useLatestRecords, useToday } from '@/data';
import { CardHeader, SurfaceCard, Typography } from '@/design';
import { injectionSiteNames, medicationText } from '@/i18n/medication';
import { InjectionSiteMap } from './InjectionSiteMap';
import type { DoseFormControl } from './useDoseForm';

const text = medicationText.site;

interface InjectionSiteCardProps {
  control: DoseFormControl;
  doseId: string;
}

export function InjectionSiteCard({ control, doseId }: InjectionSiteCardProps): ReactElement {
  const today = useToday();
  const { value: site, onChange } = useController({ control, name: 'injectionSite' }).field;
  const entryTime = useWatch({ control, name: 'entryTime' });

  function findPreviousInjection(doses: readonly DoseEntry[]): DoseEntry | undefined {
    const otherDoses = doses.filter(({ id }) => id !== doseId);
    return findLastInjection(otherDoses, entryTime?.timestamp);
  }

  const { records } = useLatestRecords(
    'doseEntry',
    (doses) => findPreviousInjection(doses) !== undefined,
  );
  const previousInjection = findPreviousInjection(records);
  const lastSite = previousInjection?.injectionSite;
  return (
    <SurfaceCard>
      <CardHeader title={text.title} />
      <InjectionSiteMap selectedSite={site} previousSite={lastSite ?? null} onChange={onChange} />
      <View>
        <Typography variant="label" color={site ? 'text' : 'textSecondary'}>
          {site ? injectionSiteNames[site] : text.prompt}
        </Typography>
        {lastSite && (
          <Typography variant="caption">
            {text.formatLastSite(
              injectionSiteNames[lastSite],
              formatDayAndMonth(getDoseDate(previousInjection), today),
            )}
          </Typography>
        )}
      </View>
    </SurfaceCard>
  );
}
