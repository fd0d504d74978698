import { useDeviceValue } from '@/data';

export const UNREAD_COUNT_NAME = 'roadmapUnreadCount';

/** Reads the count that was last fetched, so the tab bar needs no request or query library. */
export function useUnreadUpdateCount(): number {
  return useDeviceValue<number>(UNREAD_COUNT_NAME) ?? 0;
}
