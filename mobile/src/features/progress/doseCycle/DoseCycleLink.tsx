import type { ReactElement } from 'react';
import { trackerIcons } from '@/design';
import { doseCycleText } from '@/i18n/doseCycle';
import { LinkCard } from '../LinkCard';
import { useDoseCycle } from './useDoseCycle';

export function DoseCycleLink(): ReactElement | null {
  if (!useDoseCycle().cycle) return null;
  return (
    <LinkCard
      title={doseCycleText.link}
      icon={trackerIcons.wellbeing}
      color="wellbeing"
      href="/how-you-felt"
    />
  );
}
