import { DISTANCE_UNITS, VOLUME_UNITS } from '@cairnwell/core/entities';
import { formatDistance, getDistanceUnit } from '@cairnwell/core/movement';
import { buildWeightUnitPatch } from '@cairnwell/core/profile';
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
const EXAMPLE_DISTANCE_M = 5000;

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
          onChange={(weightUnit) => updateProfile(buildWeightUnitPatch(profile, weightUnit))}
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
      {profile.enabledFeatures.includes('movement') && (
        <SurfaceCard>
          <CardHeader title={text.distance} icon={trackerIcons.movement} color="movement" />
          <OptionGroup
            label={text.distance}
            appearance="segments"
            options={DISTANCE_UNITS.map((value) => ({ value, label: unitSummaries[value] }))}
            value={getDistanceUnit(profile)}
            onChange={(distanceUnit) => updateProfile({ distanceUnit })}
          />
          <Typography variant="caption">
            {text.formatExample(formatDistance(EXAMPLE_DISTANCE_M, getDistanceUnit(profile)))}
          </Typography>
        </SurfaceCard>
      )}
      <NoticeBanner message={text.note} />
    </ScreenLayout>
  );
}
