import type { ReactElement } from 'react';
import { useProfile } from '@/data';
import { RowGroup, ScreenLayout } from '@/design';
import { NoTrackersCard } from '@/features/common';
import { RecipesRow } from '@/features/recipes';
import { logText } from '@/i18n/log';
import { LogOptionCard } from './LogOptionCard';
import { LOG_OPTIONS } from './logOptions';

export function LogScreen(): ReactElement {
  const { enabledFeatures } = useProfile();
  const options = LOG_OPTIONS.filter(({ tracker }) => enabledFeatures.includes(tracker));
  return (
    <ScreenLayout isTab title={logText.title}>
      {options.length === 0 && <NoTrackersCard />}
      {options.map((option) => (
        <LogOptionCard key={option.title} option={option} />
      ))}
      {enabledFeatures.includes('food') && (
        <RowGroup>
          <RecipesRow />
        </RowGroup>
      )}
    </ScreenLayout>
  );
}
