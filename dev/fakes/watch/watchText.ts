import type { UndoTarget } from '@cairnwell/core/companion';
import { toLocalDate, toLocalTime, type Timestamp } from '@cairnwell/core/time';
import { formatDrinkVolume } from '@cairnwell/core/units';
import { describeMedication, describeTakenToday } from '@/widgets/doseContent';
import type { WidgetContent } from '@/widgets/widgetModel';
import { getDoseTimes, listTakenDoses, type WatchState } from './watchState';

/** Returns null when there has never been a plan. */
export function describeDose(state: WatchState, now: Timestamp): WidgetContent | null {
  const { snapshot } = state;
  const times = getDoseTimes(state);
  const takenDoses = listTakenDoses(state);
  if (snapshot?.medication && !times) {
    const content = describeTakenToday(takenDoses, toLocalDate(now)) ?? { value: 'Dose logged' };
    return { ...content, detail: 'Open Cairnwell on your iPhone to update.' };
  }
  return snapshot && describeMedication(snapshot, now, times, takenDoses);
}

export function describeUndo(
  { snapshot }: WatchState,
  { entity, ml, occurredAt }: UndoTarget,
): string {
  const noun = entity === 'doseEntry' ? 'dose' : 'drink';
  const name = ml && snapshot?.water ? formatDrinkVolume(ml, snapshot.water.unit) : noun;
  return `Undo ${name} at ${toLocalTime(occurredAt)}`;
}
