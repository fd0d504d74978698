import type { WeightReading, WeightUnit } from '@cairnwell/core/entities';
import { getReadingDate } from '@cairnwell/core/measurements';
import type { Milestones } from '@cairnwell/core/progress';
import { formatDayAndMonth, type LocalDate } from '@cairnwell/core/time';
import { formatBodyWeight, formatWeightDifference } from '@cairnwell/core/units';
import { milestoneText as text, totalText } from '@/i18n/weightProgress';
import { formatReadingValue } from '../measurementSeries';

export interface Headline {
  title: string;
  detail: string;
}

/** Keeps the height of both lines while records load. */
export const BLANK_HEADLINE: Headline = { title: '\u00A0', detail: '\u00A0' };

export function describeStart(reading: WeightReading, unit: WeightUnit, today: LocalDate): string {
  const date = formatDayAndMonth(getReadingDate(reading), today);
  return totalText.formatStart(formatReadingValue(reading, unit), date);
}

export function describeMilestones(milestones: Milestones, unit: WeightUnit): Headline {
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
        : text.formatNextStone(remaining, stoneCount, unit),
  };
}
