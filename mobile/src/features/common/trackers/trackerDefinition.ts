import type { EntityName, Profile, Tracker } from '@cairnwell/core/entities';
import type { EntryTime, LocalDate } from '@cairnwell/core/time';
import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { RecordGetter } from '@/data';

/** What a tracker adds to Home and the Log tab. It shows while `tracker` is enabled. */
export interface TrackerDefinition {
  tracker: Tracker;
  Card: ComponentType;
  cardWidth: 'full' | 'half';
  SimpleCard?: ComponentType;
  /** A function, so that launch does not evaluate the module that holds the result. */
  getLog: () => TrackerLog;
}

export interface TrackerLog {
  tiles: readonly LogTile[];
  /** The tracker's history first, then any other screen that must be reachable without Home. */
  links: readonly { title: string; icon: LucideIcon; href: Href }[];
  /** What `listEntries` reads. Log entities are limited to the dates shown. */
  entities: readonly EntityName[];
  /** Days to read on either side, where a record can belong to a date other than its own. */
  marginDayCount?: number;
  /** In any order. Each entry is a diary row and marks its date in the calendar. */
  listEntries: (getRecords: RecordGetter, profile: Profile) => DiaryEntry[];
}

export interface LogTile {
  title: string;
  icon: LucideIcon;
  /** `date` is the day shown, or undefined for today. The form reads it with `useEntryDay`. */
  getHref: (date: LocalDate | undefined) => Href;
}

export interface DiaryEntry {
  id: string;
  /** A date alone for an entry that has no time of day. */
  time: EntryTime | LocalDate;
  icon: LucideIcon;
  title: string;
  details?: string;
  /** Replaces `title` and `details` in discreet mode. Required if they name a medicine or weight. */
  discreetTitle?: string;
  /** Marks the date as a dose day. */
  isDose?: boolean;
  /** Opens the entry for editing. */
  href: Href;
}
