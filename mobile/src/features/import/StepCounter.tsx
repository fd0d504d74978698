import type { ReactElement } from 'react';
import { Typography, useIsStackedLayout } from '@/design';
import { importText } from '@/i18n/import';

/** Hidden where it would take a line of its own from a small screen. */
export function StepCounter({ stepNumber }: { stepNumber: number }): ReactElement | null {
  if (useIsStackedLayout()) return null;
  return <Typography variant="caption">{importText.formatStep(stepNumber)}</Typography>;
}
