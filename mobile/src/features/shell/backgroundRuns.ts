import { SECOND_MS } from '@cairnwell/core/time';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import {
  reportTaskError,
  selectIsHistoryComplete,
  subscribeToResume,
  type ActiveSession,
  type SessionManager,
} from '@/data';
import type { BackgroundTask } from '@/features/common';
import { renewCompanions } from '@/features/companion';
import { answerReminder, renewReminders } from '@/features/reminders';
import type { AppServices, ReminderResponse } from '@/services';

const SYNC_TIMEOUT_MS = 15 * SECOND_MS;
/** A device call that never answers must not keep the later steps from running. */
const STEP_TIMEOUT_MS = 10 * SECOND_MS;

export const backgroundRefreshTask: BackgroundTask = {
  startsBeforeFirstPull: true,
  startTask(_session, { backgroundRefresh, crashReporter }) {
    backgroundRefresh.enableRefresh().catch((error: unknown) => crashReporter.reportError(error));
    return () => undefined;
  },
  clearUserData: ({ backgroundRefresh }) => backgroundRefresh.disableRefresh(),
};

/**
 * Storage is unreadable until the phone's first unlock. That failure discards nothing, and is
 * retried by the next run and when the app is opened.
 */
async function waitForRestore(sessionManager: SessionManager): Promise<void> {
  const hasFailed = (): boolean => sessionManager.state.getState().status === 'failed';
  if (hasFailed()) await sessionManager.restoreSession();
  await sessionManager.waitForTransitions();
  if (!hasFailed()) return;
  const unsubscribe = subscribeToResume(() => {
    unsubscribe();
    if (hasFailed()) void sessionManager.restoreSession();
  });
}

async function runStep(services: AppServices, step: () => Promise<unknown>): Promise<boolean> {
  try {
    await withTimeout(step, STEP_TIMEOUT_MS);
    return true;
  } catch (error) {
    reportTaskError(services.crashReporter, error);
    return false;
  }
}

/** Takes the watch's entries, then renews widgets and reminders, unless the first pull is unfinished. */
async function renewSurfaces(
  sessionManager: SessionManager,
  session: ActiveSession,
  services: AppServices,
): Promise<boolean> {
  const { store } = session;
  if (!selectIsHistoryComplete(store.state.getState())) return true;
  function isStopped(): boolean {
    const currentSession = sessionManager.state.getState();
    return currentSession.status !== 'active' || currentSession.store !== store;
  }
  const results = [
    await runStep(services, () => renewCompanions(session, services, isStopped)),
    await runStep(services, () => renewReminders(store, services, isStopped)),
  ];
  return !results.includes(false);
}

/**
 * One run without a screen, on the app's own session and store: the periodic refresh, or the
 * answer to `response`. Resolves with false when a step failed, and never rejects.
 */
export async function runInBackground(
  sessionManager: SessionManager,
  services: AppServices,
  response?: ReminderResponse,
): Promise<boolean> {
  await waitForRestore(sessionManager);
  const session = sessionManager.state.getState();
  if (session.status !== 'active') return session.status !== 'failed';
  if (response) await runStep(services, () => answerReminder(session, services, response));
  // Also before the network, because the system may end the run at any time.
  await renewSurfaces(sessionManager, session, services);
  await session.syncEngine.waitForSync(SYNC_TIMEOUT_MS);
  return renewSurfaces(sessionManager, session, services);
}
