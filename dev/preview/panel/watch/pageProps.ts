import type { CompanionSnapshot } from '@cairnwell/core/companion';
import type { Timestamp } from '@cairnwell/core/time';
import type { FakeWatch } from '../../../fakes/watch';
import type { WatchState } from '../../../fakes/watch/watchState';

export type WatchPageName = 'glance' | 'confirmDose' | 'workout';

export interface WatchPageProps {
  watch: FakeWatch;
  state: WatchState & { snapshot: CompanionSnapshot };
  now: Timestamp;
  openPage: (name: WatchPageName) => void;
}
