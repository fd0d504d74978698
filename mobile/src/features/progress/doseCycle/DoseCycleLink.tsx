import type { ReactElement } from 'react';
import { trackerIcons } from '@/design';
import { progressText } from '@/i18n/progress';
import { LinkCard } from '../LinkCard';
import { useDoseCycle } from './useDoseCycle';

export function DoseCycleLink(): ReactElement | null {
  if (!useDoseCycle().cycle) return null;
  return (
    <LinkCard
      title={progressText.doseCycle.link}
      icon={trackerIcons.wellbeing}
      color="wellbeing"
      href="/how-you-felt"
    />
  );
}
