import type { ImportRow } from '@cairnwell/core/csvImport';
import type { ReactElement } from 'react';
import { useProfile } from '@/data';
import { NoticeBanner } from '@/design';
import { trackerNames } from '@/i18n/common';
import { importText } from '@/i18n/import';
import { listRowTrackers } from './importTrackers';

/** Says which of `rows` will be hidden after the import, because their tracker is off. */
export function DisabledTrackersNotice({ rows }: { rows: readonly ImportRow[] }): ReactElement[] {
  const { enabledFeatures } = useProfile();
  return listRowTrackers(rows)
    .filter((tracker) => !enabledFeatures.includes(tracker))
    .map((tracker) => (
      <NoticeBanner key={tracker} message={importText.formatTrackerOff(trackerNames[tracker])} />
    ));
}
