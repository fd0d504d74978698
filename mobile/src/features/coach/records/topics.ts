import { TOPIC_TRACKERS, type RecordTopic } from '@cairnwell/core/coach';
import type { Tracker } from '@cairnwell/core/entities';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Package from 'lucide-react-native/icons/package';
import { trackerIcons } from '@/design';

const SUMMARY_TRACKERS: readonly Tracker[] = [
  'weight',
  'food',
  'water',
  'movement',
  'otherMedicines',
  'readings',
];
const TOPIC_ICONS: Partial<Record<RecordTopic, LucideIcon>> = {
  stock: Package,
  appointments: CalendarClock,
};

export function isTopicEnabled(topic: RecordTopic, enabledTrackers: readonly Tracker[]): boolean {
  const tracker = TOPIC_TRACKERS[topic];
  return (tracker ? [tracker] : SUMMARY_TRACKERS).some((name) => enabledTrackers.includes(name));
}

export function getTopicIcon(topic: RecordTopic): LucideIcon {
  const tracker = TOPIC_TRACKERS[topic];
  return TOPIC_ICONS[topic] ?? (tracker ? trackerIcons[tracker] : CalendarDays);
}
