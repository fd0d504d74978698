import type { WeightReading } from '@cairnwell/core/entities';
import { getReadingDate } from '@cairnwell/core/measurements';
import {
  findNewMilestone,
  summarizeTotalChange,
  type NewMilestone,
} from '@cairnwell/core/progress';
import { formatDayAndMonth } from '@cairnwell/core/time';
import { formatWeightChange } from '@cairnwell/core/units';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useProfile, useToday } from '@/data';
import {
  ActionButton,
  FullScreenOverlay,
  MilestoneCairn,
  Typography,
  useIsStackedLayout,
} from '@/design';
import { useUpdateProfile } from '@/features/common';
import { weightText } from '@/i18n/weight';
import { maintenanceText, milestoneText as text } from '@/i18n/weightProgress';
import { useProgressReadings } from './useProgressReadings';

interface MilestoneDialogProps {
  milestone: NewMilestone;
  readings: readonly WeightReading[];
}

function MilestoneDialog({ milestone, readings }: MilestoneDialogProps): ReactElement | null {
  const today = useToday();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const isStacked = useIsStackedLayout();
  // Closes the overlay even when the dismissal cannot be stored.
  const [isClosed, setIsClosed] = useState(false);
  const total = summarizeTotalChange(readings, profile, today);
  if (isClosed || !total?.changeKg) return null;

  const isGoal = milestone.type === 'goal';
  const title = isGoal ? text.goalReached : text.formatStones(milestone.stoneCount);
  const closeOverlay = (): void => {
    setIsClosed(true);
    void updateProfile(milestone.dismissal);
  };
  const openMaintenance = (): void => {
    closeOverlay();
    router.navigate('/weight/maintenance');
  };
  return (
    <FullScreenOverlay
      label={title}
      onClose={closeOverlay}
      footer={
        <>
          {isGoal && (
            <ActionButton
              label={maintenanceText.choose}
              variant="tonal"
              onPress={openMaintenance}
            />
          )}
          <ActionButton label={text.continue} variant="outlined" onPress={closeOverlay} />
        </>
      }
    >
      <MilestoneCairn
        size={isStacked ? 112 : 200}
        color="onHeader"
        stoneCount={milestone.stoneCount + (isGoal ? 1 : 0)}
        topStone="new"
      />
      <Typography role="heading" variant="display" color="onHeader" isCentered>
        {title}
      </Typography>
      <Typography color="onHeader" isCentered>
        {weightText.chart.formatSince(
          formatWeightChange(total.changeKg, profile.weightUnit),
          formatDayAndMonth(getReadingDate(total.startReading), today),
        )}
      </Typography>
    </FullScreenOverlay>
  );
}

/** Marks a new stone or the goal, once. Maintenance has no milestones. */
export function MilestoneOverlay(): ReactElement | null {
  const today = useToday();
  const profile = useProfile();
  const { readings, isComplete } = useProgressReadings();
  if (!isComplete || profile.maintenanceRange) return null;
  const milestone = findNewMilestone(readings, profile, today);
  return milestone && <MilestoneDialog milestone={milestone} readings={readings} />;
}
