import type { ActiveSession } from '@/data';
import type { AppServices, Unsubscribe } from '@/services';

/** Work that runs without a screen for as long as a user is signed in. */
export interface BackgroundTask {
  /** Only for a task that derives nothing from records. Others wait for the first pull to end. */
  startsBeforeFirstPull?: true;
  /** Called after the first screen has painted. Returns the function that stops the task. */
  startTask(session: ActiveSession, services: AppServices): Unsubscribe;
  /** Erases what the task keeps outside the user's store. Called on sign-out and on a change of user. */
  clearUserData?(services: AppServices): Promise<void>;
}
