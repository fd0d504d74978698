import { useDeviceValue } from '@/data';

export const UNREAD_COUNT_KEY = 'roadmapUnreadCount';

/** Reads the count that was last fetched, so the tab bar needs no request or query library. */
export function useUnreadUpdateCount(): number {
  return useDeviceValue<number>(UNREAD_COUNT_KEY) ?? 0;
}
