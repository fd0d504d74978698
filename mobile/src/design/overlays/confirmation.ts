import { createStore } from 'zustand';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  request: (ConfirmationRequest & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const confirmationStore = createStore<ConfirmationState>(() => ({ request: null }));

export function settleConfirmation(isConfirmed: boolean): void {
  const { request } = confirmationStore.getState();
  confirmationStore.setState({ request: null });
  request?.resolve(isConfirmed);
}

/** Opens the app's dialog and resolves with the user's choice. A later request or a navigation cancels it. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  settleConfirmation(false);
  return new Promise((resolve) => confirmationStore.setState({ request: { ...request, resolve } }));
}
