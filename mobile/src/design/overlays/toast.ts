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
let deferral: { toast: Toast | null } | null = null;

export function dismissToast(): void {
  if (deferral) deferral.toast = null;
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast: null });
}

export function recordPress(): void {
  hasPressFollowedToast = true;
}

/** A toast follows the navigation of its own action, but not onto a later screen or sheet. */
export function dismissEarlierToast(): void {
  if (hasPressFollowedToast) dismissToast();
}

/** Shows `toast` on the focused screen, replacing any other. */
export function showToast(toast: Toast): void {
  hasPressFollowedToast = false;
  if (deferral) {
    deferral.toast = toast;
    return;
  }
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissToast, TOAST_DURATION_MS);
  useToastStore.setState({ toast });
  announceMessage(toast.message);
}

/** No new toast is drawn, announced or timed until the returned function shows the latest. */
export function deferToasts(): () => void {
  deferral = { toast: null };
  return () => {
    const toast = deferral?.toast;
    deferral = null;
    if (toast) showToast(toast);
  };
}
