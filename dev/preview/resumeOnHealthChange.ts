import type { FakeServices } from '../fakes/createFakeServices';

/**
 * On a phone, health data and access change in another app, and returning from it starts an import.
 * The panel changes them in place, so this signals that return.
 */
export function resumeOnHealthChange({ healthStore, permissions }: FakeServices): void {
  const signalResume = (): void => void document.dispatchEvent(new Event('visibilitychange'));
  healthStore.state.subscribe(signalResume);
  permissions.state.subscribe(({ statuses }, { statuses: previousStatuses }) => {
    if (
      statuses.health !== previousStatuses.health ||
      statuses.location !== previousStatuses.location
    )
      signalResume();
  });
}
