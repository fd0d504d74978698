/**
 * Returns the notification identifier of the dose due at `timestamp`, in epoch milliseconds.
 * The native watch bridge builds the same string to cancel a reminder while the app is closed.
 */
export function getDoseReminderId(timestamp: number): string {
  return `dose-${timestamp}`;
}
