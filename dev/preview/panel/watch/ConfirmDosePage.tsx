import { findMedicineOnDate } from '@cairnwell/core/companion';
import { formatRelativeDateTime, toLocalDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { findNearbyDoseTime } from '../../../fakes/watch/watchState';
import type { WatchPageProps } from './pageProps';

export function ConfirmDosePage({ watch, state, now, openPage }: WatchPageProps): ReactElement {
  const nearbyDoseTime = findNearbyDoseTime(state, now);

  function saveDose(): void {
    watch.device.logDose();
    openPage('glance');
  }

  return (
    <>
      <strong>{findMedicineOnDate(state.snapshot, toLocalDate(now))?.medicineLabel}</strong>
      <p>
        {nearbyDoseTime
          ? `A dose is already logged: ${formatRelativeDateTime(nearbyDoseTime, toLocalDate(now))}. Log another?`
          : 'Log this dose as taken now?'}
      </p>
      <button className="primary" onClick={saveDose}>
        Save dose
      </button>
      <button onClick={() => openPage('glance')}>Cancel</button>
    </>
  );
}
