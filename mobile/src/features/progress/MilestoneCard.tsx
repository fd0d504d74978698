import { PROFILE_ID, type WeightReading } from '@cairnwell/core/entities';
import { calculateMilestones } from '@cairnwell/core/progress';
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
import { describeMilestones, ProgressCairn, useMaintenanceHeadline } from '@/features/weight';
import { maintenanceText, milestoneText as text } from '@/i18n/weightProgress';

const NEXT_STEPS = {
  needsDetails: { label: text.setupAction, href: '/profile/details' },
  maintaining: { label: maintenanceText.choose, href: '/weight/maintenance' },
  towardStone: undefined,
  towardGoal: undefined,
} as const;

export function MilestoneCard({
  weights,
}: {
  weights: readonly WeightReading[];
}): ReactElement | null {
  const profile = useProfile();
  const saveChanges = useSaveChanges();
  const isStacked = useIsStackedLayout();
  const maintenanceHeadline = useMaintenanceHeadline();
  const milestones = calculateMilestones(weights, profile);
  const headline =
    maintenanceHeadline ?? (milestones && describeMilestones(milestones, profile.weightUnit));
  if (!headline || weights.length === 0 || profile.hideTotalChange) return null;
  const nextStep = milestones && !maintenanceHeadline && NEXT_STEPS[milestones.status];

  const hideCard = (): Promise<boolean> =>
    saveChanges([patchRecord('profile', PROFILE_ID, { hideTotalChange: true })], {
      message: text.hidden,
    });
  const description = (
    <View accessible>
      <Typography variant="label">{headline.title}</Typography>
      <Typography variant="caption">{headline.detail}</Typography>
    </View>
  );
  return (
    <SurfaceCard role="group" aria-label={text.title}>
      <View style={styles.row}>
        <ProgressCairn milestones={milestones} size={52} />
        <View style={styles.description}>{!isStacked && description}</View>
        <IconButton label={text.hide} icon={X} color="textSecondary" onPress={hideCard} />
      </View>
      {isStacked && description}
      {nextStep && (
        <ActionButton
          label={nextStep.label}
          variant="tonal"
          size="compact"
          onPress={() => router.navigate(nextStep.href)}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spaces.md },
  description: { flex: 1, marginLeft: spaces.lg },
});
