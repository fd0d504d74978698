import { formatNumber } from '@cairnwell/core/numbers';
import { formatKcal } from '@cairnwell/core/units';
import type { ReactElement } from 'react';
import { AdaptiveRow, CardHeader, SurfaceCard, trackerIcons } from '@/design';
import { HealthAccessPrompt, useActivitySummary } from '@/features/health';
import { movementText } from '@/i18n/movement';
import { Statistic } from '../Statistic';

export function ActivityCard(): ReactElement {
  const summary = useActivitySummary();
  if (!summary) return <HealthAccessPrompt />;
  const { steps, activeKcal } = summary;
  return (
    <SurfaceCard>
      <CardHeader title={movementText.today} icon={trackerIcons.movement} color="movement" />
      <AdaptiveRow>
        <Statistic label={movementText.steps} value={steps === null ? null : formatNumber(steps)} />
        <Statistic
          label={movementText.activeEnergy}
          value={activeKcal === null ? null : formatKcal(activeKcal)}
        />
      </AdaptiveRow>
    </SurfaceCard>
  );
}
