import { PROFILE_ID, type WeightReading, type WeightUnit } from '@cairnwell/core/entities';
import {
  calculateMilestones,
  countMilestones,
  isMilestoneDismissed,
  type Milestones,
} from '@cairnwell/core/progress';
import { formatBodyWeight, formatWeightDifference } from '@cairnwell/core/units';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { patchRecord, useProfile } from '@/data';
import {
  ActionButton,
  IconButton,
  spaces,
  SurfaceCard,
  Typography,
  useIsStackedLayout,
} from '@/design';
import { useSaveChanges } from '@/features/common';
import { progressText } from '@/i18n/progress';
import { MilestoneCairn } from './MilestoneCairn';

const text = progressText.milestones;

function describeMilestones(
  milestones: Milestones,
  unit: WeightUnit,
): { title: string; detail: string } {
  if (milestones.status === 'needsDetails')
    return { title: text.setupTitle, detail: text.formatSetupMessage(unit) };
  if (milestones.status === 'maintaining') {
    const goal = formatBodyWeight(milestones.goalWeightKg, unit);
    return { title: text.goalReached, detail: text.formatMaintenance(goal) };
  }
  const { status, stoneCount, remainingKg } = milestones;
  const remaining = formatWeightDifference(remainingKg, unit);
  return {
    title: text.formatStones(stoneCount),
    detail:
      status === 'towardGoal'
        ? text.formatGoalDistance(remaining)
        : text.formatNextStone(remaining, stoneCount),
  };
}

export function MilestoneCard({
  weights,
}: {
  weights: readonly WeightReading[];
}): ReactElement | null {
  const profile = useProfile();
  const saveChanges = useSaveChanges();
  const isStacked = useIsStackedLayout();
  const milestones = calculateMilestones(weights, profile);
  if (!milestones || isMilestoneDismissed(milestones, profile.dismissedMilestoneCount)) return null;
  const milestoneCount = countMilestones(milestones);

  const dismissCard = (): Promise<boolean> =>
    saveChanges([patchRecord('profile', PROFILE_ID, { dismissedMilestoneCount: milestoneCount })], {
      message: text.hidden,
    });
  const { title, detail } = describeMilestones(milestones, profile.weightUnit);
  const description = (
    <View accessible>
      <Typography variant="label">{title}</Typography>
      <Typography variant="caption">{detail}</Typography>
    </View>
  );
  return (
    <SurfaceCard role="group" aria-label={text.title}>
      <View style={styles.row}>
        <MilestoneCairn stoneCount={milestones.stoneCount} />
        <View style={styles.description}>{!isStacked && description}</View>
        <IconButton label={text.hide} icon={X} color="textSecondary" onPress={dismissCard} />
      </View>
      {isStacked && description}
      {milestones.status === 'needsDetails' && (
        <ActionButton
          label={text.setupAction}
          variant="tonal"
          size="compact"
          onPress={() => router.navigate('/profile/details')}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spaces.md },
  description: { flex: 1, marginLeft: spaces.lg },
});
