export {
  PendingHistoryScreen as SuspenseFallback,
  SignedInLayout as default,
} from '@/features/shell';

// Keeps Home under a screen that a deep link opens.
export const unstable_settings = { anchor: '(tabs)' };
