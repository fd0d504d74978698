import { TOPIC_TRACKERS, type RecordTopic } from '@cairnwell/core/coach';
import type { Tracker } from '@cairnwell/core/entities';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { trackerIcons } from '@/design';

export const SUMMARY_TRACKERS = ['weight', 'food', 'water', 'movement'] as const;

export function isTopicEnabled(topic: RecordTopic, enabledTrackers: readonly Tracker[]): boolean {
  const tracker = TOPIC_TRACKERS[topic];
  return (tracker ? [tracker] : SUMMARY_TRACKERS).some((name) => enabledTrackers.includes(name));
}

export function getTopicIcon(topic: RecordTopic): LucideIcon {
  const tracker = TOPIC_TRACKERS[topic];
  return tracker ? trackerIcons[tracker] : CalendarDays;
}
