import { TRACKERS, type Tracker } from '@cairnwell/core/entities';
import type { ReactElement } from 'react';
import { RowGroup, SwitchRow, trackerIcons } from '@/design';
import { trackerNames } from '@/i18n/common';
import { trackerDescriptions } from '@/i18n/profile';

interface TrackerSwitchesProps {
  /** The enabled trackers. */
  value: readonly Tracker[];
  onChange: (trackers: Tracker[]) => unknown;
}

export function TrackerSwitches({ value, onChange }: TrackerSwitchesProps): ReactElement {
  return (
    <RowGroup>
      {TRACKERS.map((tracker) => (
        <SwitchRow
          key={tracker}
          title={trackerNames[tracker]}
          subtitle={trackerDescriptions[tracker]}
          icon={trackerIcons[tracker]}
          color={tracker}
          value={value.includes(tracker)}
          onChange={(isEnabled) =>
            onChange(
              TRACKERS.filter((other) => (other === tracker ? isEnabled : value.includes(other))),
            )
          }
        />
      ))}
    </RowGroup>
  );
}
