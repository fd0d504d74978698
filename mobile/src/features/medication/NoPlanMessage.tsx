import type { ReactElement } from 'react';
import { StatusMessage, SurfaceCard, trackerIcons } from '@/design';
import { medicationText } from '@/i18n/medication';

export function NoPlanMessage(): ReactElement {
  const { title, message } = medicationText.noPlan;
  return (
    <SurfaceCard>
      <StatusMessage icon={trackerIcons.medication} title={title} message={message} />
    </SurfaceCard>
  );
}
