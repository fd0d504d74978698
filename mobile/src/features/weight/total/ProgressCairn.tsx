import type { Milestones } from '@cairnwell/core/progress';
import type { ReactElement } from 'react';
import { useProfile } from '@/data';
import { MilestoneCairn, type ColorName } from '@/design';

interface ProgressCairnProps {
  milestones: Milestones | null;
  size: number;
  color?: ColorName;
}

/** A reached goal is the cairn's last stone. Maintenance outlines no further one. */
export function ProgressCairn({
  milestones,
  ...cairnProps
}: ProgressCairnProps): ReactElement | null {
  const { maintenanceRange } = useProfile();
  if (!milestones) return null;
  const isGoalReached = milestones.status === 'maintaining';
  const stoneCount = milestones.stoneCount + (isGoalReached ? 1 : 0);
  const isComplete = isGoalReached || maintenanceRange !== null;
  if (isComplete && stoneCount === 0) return null;
  return (
    <MilestoneCairn
      {...cairnProps}
      stoneCount={stoneCount}
      topStone={isComplete ? undefined : 'next'}
    />
  );
}
