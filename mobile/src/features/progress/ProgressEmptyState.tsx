import type { Tracker } from '@cairnwell/core/entities';
import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useProfile } from '@/data';
import { StatusMessage, SurfaceCard, type LabelledAction } from '@/design';
import { NoTrackersCard } from '@/features/common';
import { progressText } from '@/i18n/progress';
import { weightText } from '@/i18n/weight';
import { hasWeeklyTracker } from './WeeklyCards';

function getNextStep(trackers: readonly Tracker[]): { message: string; action?: LabelledAction } {
  const text = progressText.empty;
  if (trackers.includes('weight')) {
    return {
      message: text.weightMessage,
      action: {
        label: weightText.formatAdd('weight'),
        onPress: () => router.navigate('/weight/entry'),
      },
    };
  }
  if (!trackers.includes('medication')) return { message: text.disabledMessage };
  return {
    message: text.doseMessage,
    action: { label: text.doseAction, onPress: () => router.navigate('/medication') },
  };
}

/** Stands in for the timeline. Someone who uses only the weekly trackers sees those instead. */
export function ProgressEmptyState(): ReactElement | null {
  const { enabledFeatures } = useProfile();
  const nextStep = getNextStep(enabledFeatures);
  if (!nextStep.action && hasWeeklyTracker(enabledFeatures)) return null;
  if (!nextStep.action)
    return <NoTrackersCard text={{ title: progressText.empty.title, message: nextStep.message }} />;
  return (
    <SurfaceCard>
      <StatusMessage icon={ChartLine} title={progressText.empty.title} {...nextStep} />
    </SurfaceCard>
  );
}
