import { toLocalTime, type Timestamp } from '@cairnwell/core/time';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { companionText } from '@/i18n/companion';
import type { FakeWatch } from '../../../fakes/watch';
import { DeviceStyles } from '../DeviceStyles';
import { useDeviceTime } from '../useDeviceTime';
import { ConfirmDosePage } from '../watch/ConfirmDosePage';
import { GlancePage } from '../watch/GlancePage';
import type { WatchPageName } from '../watch/pageProps';
import { WorkoutPage } from '../watch/WorkoutPage';
import type { SectionProps } from './sectionProps';

const PAGES = { glance: GlancePage, confirmDose: ConfirmDosePage, workout: WorkoutPage };

function WatchScreen({ watch, now }: { watch: FakeWatch; now: Timestamp }): ReactElement {
  const { snapshot, outbox } = useStore(watch.device.state);
  const { recording } = useStore(watch.recorder.state);
  const [openedPageName, openPage] = useState<WatchPageName>('glance');
  const pageName = recording ? 'workout' : openedPageName;
  const Page = PAGES[pageName];
  return (
    <div key={pageName} className="watch-screen">
      <time>{toLocalTime(now)}</time>
      {snapshot && (snapshot.accountId || recording) ? (
        <Page watch={watch} state={{ snapshot, outbox }} now={now} openPage={openPage} />
      ) : (
        <>
          <strong>{companionText.setUp}</strong>
          <p>Sign in to Cairnwell on your iPhone.</p>
        </>
      )}
    </div>
  );
}

export function WatchSection({ services: { watch } }: SectionProps): ReactElement {
  const { isInRange } = useStore(watch.state);
  const now = useDeviceTime();
  return (
    <>
      <DeviceStyles />
      <div className="watch">
        <WatchScreen watch={watch} now={now} />
      </div>
      <label className="row">
        Out of range
        <input
          type="checkbox"
          role="switch"
          checked={!isInRange}
          onChange={(event) => watch.setInRange(!event.target.checked)}
        />
      </label>
    </>
  );
}
