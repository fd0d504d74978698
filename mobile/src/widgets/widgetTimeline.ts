import type { CompanionSnapshot } from '@cairnwell/core/companion';
import {
  addDays,
  toLocalDate,
  toLocalTime,
  toTimestamp,
  type Timestamp,
} from '@cairnwell/core/time';
import dayjs from 'dayjs';
import { companionText } from '@/i18n/companion';
import { describeMedication } from './doseContent';
import type { WidgetKind } from './widgetCatalogue';
import { describeWater, describeWeight } from './widgetContent';
import {
  createEmptyWidgetModel,
  createWidgetModel,
  type WidgetContent,
  type WidgetModel,
} from './widgetModel';

function describeSection(
  kind: WidgetKind,
  snapshot: CompanionSnapshot,
  now: Timestamp,
): WidgetContent | null {
  const { water, weight, isDiscreet } = snapshot;
  switch (kind) {
    case 'medication':
      return describeMedication(snapshot, now);
    case 'water':
      return water && describeWater(water, now);
    case 'weight':
      if (isDiscreet) return { value: companionText.hidden, detail: companionText.hiddenHint };
      return weight && describeWeight(weight, now);
  }
}

/** Returns what the widget shows at `now`, which may be long after `snapshot` was generated. */
export function buildWidgetModel(
  kind: WidgetKind,
  snapshot: CompanionSnapshot | null,
  now: Timestamp,
): WidgetModel {
  if (!snapshot?.accountId) return createEmptyWidgetModel(kind);
  if (!snapshot.enabledFeatures.includes(kind)) {
    const content = { value: companionText.trackerOff, detail: companionText.trackerOffHint };
    return createWidgetModel(kind, content, 'settings/trackers');
  }
  const content = describeSection(kind, snapshot, now);
  if (!content) return createEmptyWidgetModel(kind);
  const date = toLocalDate(snapshot.generatedAt);
  const datePrefix = date === toLocalDate(now) ? '' : dayjs(date).format('D MMM, ');
  const time = datePrefix + toLocalTime(snapshot.generatedAt);
  return createWidgetModel(kind, { ...content, updatedLabel: companionText.formatUpdated(time) });
}

/** The midnights at which `timestamp` becomes "Tomorrow", "Today", "Yesterday" and a plain date. */
function listAdjacentMidnights(timestamp: Timestamp): Timestamp[] {
  return [-1, 0, 1, 2].map((dayCount) => toTimestamp(addDays(toLocalDate(timestamp), dayCount)));
}

/** Returns every state that the widget passes through if no further snapshot is published. */
export function buildWidgetTimeline(
  kind: WidgetKind,
  snapshot: CompanionSnapshot,
): { timestamp: Timestamp; model: WidgetModel }[] {
  const { generatedAt, medication, treatment } = snapshot;
  const timestamps = [generatedAt, ...listAdjacentMidnights(generatedAt)];
  if (kind === 'medication' && medication) {
    const { dueAt, overdueAt } = medication.times;
    timestamps.push(dueAt, overdueAt, ...listAdjacentMidnights(dueAt));
  }
  const endDate = treatment?.medicines.at(-1)?.endDate;
  if (kind === 'medication' && endDate) timestamps.push(toTimestamp(addDays(endDate, 1)));
  return [...new Set(timestamps)]
    .filter((timestamp) => timestamp >= generatedAt)
    .sort((first, second) => first - second)
    .map((timestamp) => ({ timestamp, model: buildWidgetModel(kind, snapshot, timestamp) }));
}
