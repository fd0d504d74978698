import { VOLUME_UNITS } from '@cairnwell/core/entities';
import { formatDrinkVolume, formatBodyWeight } from '@cairnwell/core/units';
import type { ReactElement } from 'react';
import { useProfile } from '@/data';
import {
  CardHeader,
  NoticeBanner,
  OptionGroup,
  ScreenLayout,
  SurfaceCard,
  trackerIcons,
  Typography,
} from '@/design';
import { useUpdateProfile } from '@/features/common';
import { bodyUnitOptions } from '@/i18n/profile';
import { settingsText, unitSummaries } from '@/i18n/settings';

const EXAMPLE_WEIGHT_KG = 86.64;
const EXAMPLE_VOLUME_ML = 250;

export function UnitsScreen(): ReactElement {
  const text = settingsText.units;
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <ScreenLayout title={text.title}>
      <SurfaceCard>
        <CardHeader title={text.weight} icon={trackerIcons.weight} color="weight" />
        <OptionGroup
          label={text.weight}
          appearance="segments"
          options={bodyUnitOptions}
          value={profile.weightUnit}
          onChange={(weightUnit) => updateProfile({ weightUnit })}
        />
        <Typography variant="caption">
          {text.formatExample(formatBodyWeight(EXAMPLE_WEIGHT_KG, profile.weightUnit))}
        </Typography>
      </SurfaceCard>
      <SurfaceCard>
        <CardHeader title={text.volume} icon={trackerIcons.water} color="water" />
        <OptionGroup
          label={text.volume}
          appearance="segments"
          options={VOLUME_UNITS.map((value) => ({ value, label: unitSummaries[value] }))}
          value={profile.volumeUnit}
          onChange={(volumeUnit) => updateProfile({ volumeUnit })}
        />
        <Typography variant="caption">
          {text.formatExample(formatDrinkVolume(EXAMPLE_VOLUME_ML, profile.volumeUnit))}
        </Typography>
      </SurfaceCard>
      <NoticeBanner message={text.note} />
    </ScreenLayout>
  );
}
