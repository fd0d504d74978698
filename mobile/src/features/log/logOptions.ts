import type { EntityName, EntityRecord, Tracker } from '@cairnwell/core/entities';
import type { Href } from 'expo-router';
import type { ComponentType } from 'react';
import { SpeakButton } from '@/features/food';
import { RecordButton } from '@/features/movement';
import { QuickDrinkButton } from '@/features/water';
import { trackerNames } from '@/i18n/common';
import { logText } from '@/i18n/log';

export interface LogOption {
  /** The option shows while this tracker is enabled, with its icon and colour. */
  tracker: Tracker;
  title: string;
  href: Href;
  /** The log entity whose newest record gives the "Last logged" line. */
  entity: EntityName;
  /** Limits the records of `entity` that count as logged. */
  isCounted?: (record: EntityRecord) => boolean;
  /** A control that logs without leaving the tab. */
  Shortcut?: ComponentType;
}

/** In display order. */
export const LOG_OPTIONS: readonly LogOption[] = [
  {
    tracker: 'medication',
    title: logText.tiles.dose,
    href: '/medication/dose',
    entity: 'doseEntry',
    isCounted: (record) => 'status' in record && record.status === 'taken',
  },
  {
    tracker: 'water',
    title: trackerNames.water,
    href: '/water/entry',
    entity: 'waterEntry',
    Shortcut: QuickDrinkButton,
  },
  {
    tracker: 'weight',
    title: trackerNames.weight,
    href: '/weight/entry',
    entity: 'weightReading',
    isCounted: (record) => 'kind' in record && record.kind === 'weight',
  },
  {
    tracker: 'food',
    title: trackerNames.food,
    href: '/food/search',
    entity: 'foodEntry',
    Shortcut: SpeakButton,
  },
  {
    tracker: 'movement',
    title: trackerNames.movement,
    href: '/movement/entry',
    entity: 'workout',
    Shortcut: RecordButton,
  },
  {
    tracker: 'wellbeing',
    title: trackerNames.wellbeing,
    href: '/wellbeing/check-in',
    entity: 'wellbeingCheckin',
  },
];
