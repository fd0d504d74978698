import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import {
  ActionButton,
  PressTarget,
  SurfaceCard,
  Typography,
  useIsStackedLayout,
  type LabelledAction,
} from '@/design';
import { joinLabelParts } from '@/i18n/common';

interface SimpleTrackerCardProps {
  title: string;
  value: string;
  detail?: string;
  href: Href;
  action?: LabelledAction;
}

/** A card of the simple Home: one figure and one large button. */
export function SimpleTrackerCard({
  title,
  value,
  detail,
  href,
  action,
}: SimpleTrackerCardProps): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <SurfaceCard role="group" aria-label={title}>
      <PressTarget
        label={joinLabelParts(title, value, detail)}
        onPress={() => router.navigate(href)}
      >
        <Typography variant="title">{title}</Typography>
        <Typography variant={isStacked ? 'display' : 'figure'}>{value}</Typography>
        {detail ? <Typography>{detail}</Typography> : null}
      </PressTarget>
      {action && <ActionButton {...action} size="large" />}
    </SurfaceCard>
  );
}
