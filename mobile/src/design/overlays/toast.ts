import { create } from 'zustand';
import type { LabelledAction } from '../labelledAction';
import { announceMessage } from '../useAnnouncement';

const TOAST_DURATION_MS = 7000;

export interface Toast {
  message: string;
  action?: LabelledAction;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;
let hasPressFollowedToast = false;

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast: null });
}

export function recordPress(): void {
  hasPressFollowedToast = true;
}

/** A toast follows the navigation of its own action, but not onto a screen that is opened later. */
export function dismissEarlierToast(): void {
  if (hasPressFollowedToast) dismissToast();
}

/** Shows `toast` on the focused screen, replacing any other. */
export function showToast(toast: Toast): void {
  hasPressFollowedToast = false;
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissToast, TOAST_DURATION_MS);
  useToastStore.setState({ toast });
  announceMessage(toast.message);
}
