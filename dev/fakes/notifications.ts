import type { StoreApi } from 'zustand/vanilla';
import type { LocalNotification, NotificationService } from '@/services';
import type { FakePermissions } from './permissions';
import { createPersistedStore, type StateStorage } from './stateStorage';

interface NotificationState {
  pending: readonly LocalNotification[];
  deliveredIds: readonly string[];
  /** A tap that the app has not received. Set it before a launch to simulate a cold start. */
  tappedId: string | null;
  hasExactTiming: boolean;
}

export interface FakeNotifications extends NotificationService {
  state: StoreApi<NotificationState>;
  tapNotification(id: string): void;
}

export function createFakeNotifications(
  storage: StateStorage,
  permissions: FakePermissions,
): FakeNotifications {
  const state = createPersistedStore<NotificationState>(storage, 'notifications', {
    pending: [],
    deliveredIds: [],
    tappedId: null,
    hasExactTiming: true,
  });
  const tapListeners = new Set<(id: string) => void>();

  function listOtherNotifications(id: string): LocalNotification[] {
    return state.getState().pending.filter((notification) => notification.id !== id);
  }

  function tapNotification(id: string): void {
    state.setState({ tappedId: tapListeners.size > 0 ? null : id });
    tapListeners.forEach((listener) => listener(id));
  }

  return {
    state,
    tapNotification,
    getAccess: async () => ({
      status: permissions.getStatus('notifications'),
      hasExactTiming: state.getState().hasExactTiming,
    }),
    requestPermission: async () => permissions.requestPermission('notifications'),
    requestExactTiming: async () => void state.setState({ hasExactTiming: true }),
    subscribeToAccess(listener) {
      const subscriptions = [
        permissions.state.subscribe(listener),
        state.subscribe((current, previous) => {
          if (current.hasExactTiming !== previous.hasExactTiming) listener();
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    listPending: async () =>
      state
        .getState()
        .pending.map(({ id, title, body }) => ({ id, title, body, needsRescheduling: false })),
    async scheduleNotification(notification) {
      state.setState({ pending: [...listOtherNotifications(notification.id), notification] });
    },
    cancelNotification: async (id) => void state.setState({ pending: listOtherNotifications(id) }),
    async dismissDelivered(isMatch) {
      state.setState(({ deliveredIds }) => ({
        deliveredIds: deliveredIds.filter((id) => !isMatch(id)),
      }));
    },
    clearNotifications: async () =>
      void state.setState({ pending: [], deliveredIds: [], tappedId: null }),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      const { tappedId } = state.getState();
      if (tappedId) tapNotification(tappedId);
      return () => void tapListeners.delete(listener);
    },
  };
}
