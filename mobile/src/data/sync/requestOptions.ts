/** No screen waits for a sync request, and a full page can exceed 15 s on a slow connection. */
export const SYNC_REQUEST_OPTIONS = { timeoutMs: 60_000 };
