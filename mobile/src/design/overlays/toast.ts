import { create } from 'zustand';
import type { LabelledAction } from '../components/NoticeBanner';
import { announceMessage } from '../useAnnouncement';

const TOAST_DURATION_MS = 7000;

export interface Toast {
  message: string;
  action?: LabelledAction;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast: null });
}

/** Shows `toast` on the focused screen, replacing any other. It survives navigation. */
export function showToast(toast: Toast): void {
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissToast, TOAST_DURATION_MS);
  useToastStore.setState({ toast });
  announceMessage(toast.message);
}
