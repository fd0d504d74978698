import {
  calculateMilestones,
  summarizeTotalChange,
  type Milestones,
} from '@cairnwell/core/progress';
import { formatWeightChange } from '@cairnwell/core/units';
import { useProfile, useToday } from '@/data';
import { milestoneText } from '@/i18n/weightProgress';
import { BLANK_HEADLINE, describeMilestones, describeStart, type Headline } from './headline';
import { useMaintenanceHeadline } from './useMaintenanceHeadline';
import { useProgressReadings } from './useProgressReadings';

/** Whether Home may show the total change, the cairn and new milestones. */
export function useIsProgressShown(): boolean {
  const { enabledFeatures, hideTotalChange, discreetMode } = useProfile();
  return enabledFeatures.includes('weight') && !hideTotalChange && !discreetMode;
}

/** Returns the total change or the weeks in range. Null until there are two weights to compare. */
export function useProgressHeadline(): (Headline & { milestones: Milestones | null }) | null {
  const today = useToday();
  const profile = useProfile();
  const { weightUnit } = profile;
  const { readings, isLoading, isComplete } = useProgressReadings();
  const maintenanceHeadline = useMaintenanceHeadline();
  if (isLoading) return { ...BLANK_HEADLINE, milestones: null };
  const milestones = isComplete ? calculateMilestones(readings, profile) : null;
  if (maintenanceHeadline) return { ...maintenanceHeadline, milestones };
  const total = summarizeTotalChange(readings, profile, today);
  if (!total || total.changeKg === null) return null;

  const title = formatWeightChange(total.changeKg, weightUnit);
  if (!isComplete) return { ...BLANK_HEADLINE, title, milestones };
  if (!milestones || milestones.status === 'needsDetails')
    return { title, detail: describeStart(total.startReading, weightUnit, today), milestones };
  const detail =
    milestones.status === 'maintaining'
      ? milestoneText.goalReached
      : describeMilestones(milestones, weightUnit).detail;
  return { title, detail, milestones };
}
