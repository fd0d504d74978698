import type { StoreApi } from 'zustand/vanilla';
import type {
  LocalNotification,
  NotificationContent,
  NotificationService,
  ReminderResponse,
} from '@/services';
import { simulateCall, type CallBehavior } from './callBehavior';
import type { FakePermissions } from './permissions';
import { createPersistedStore, type StateStorage } from './stateStorage';

interface NotificationState {
  pending: readonly LocalNotification[];
  delivered: readonly NotificationContent[];
  /** A response that the app has not received. Set it before a launch to simulate a cold start. */
  launchResponse: ReminderResponse | null;
  schedulingBehavior: CallBehavior;
  hasExactTiming: boolean;
}

export interface FakeNotifications extends NotificationService {
  state: StoreApi<NotificationState>;
  /** Moves a pending notification to the tray, whatever its trigger's time. */
  fireNotification(id: string): void;
  tapNotification(id: string): void;
  /** Resolves when the background handler has, unless `response.isForeground`. */
  sendResponse(response: ReminderResponse): Promise<void>;
}

export function createFakeNotifications(
  storage: StateStorage,
  permissions: FakePermissions,
): FakeNotifications {
  const state = createPersistedStore<NotificationState>(storage, 'notifications', {
    pending: [],
    delivered: [],
    launchResponse: null,
    schedulingBehavior: 'succeed',
    hasExactTiming: true,
  });
  const responseListeners = new Set<(response: ReminderResponse) => void>();
  let handleBackgroundResponse: ((response: ReminderResponse) => Promise<void>) | undefined;

  function listOtherNotifications(id: string): LocalNotification[] {
    return state.getState().pending.filter((notification) => notification.id !== id);
  }

  function removeDelivered(id: string): void {
    state.setState(({ delivered }) => ({ delivered: delivered.filter((item) => item.id !== id) }));
  }

  function addDelivered(notification: NotificationContent): void {
    removeDelivered(notification.id);
    state.setState(({ delivered }) => ({ delivered: [notification, ...delivered] }));
  }

  function notifyListeners(response: ReminderResponse): void {
    state.setState({ launchResponse: responseListeners.size > 0 ? null : response });
    responseListeners.forEach((listener) => listener(response));
  }

  /** As on Android, a background action reaches the subscribers as well as the handler. */
  async function sendResponse(response: ReminderResponse): Promise<void> {
    if (response.action === 'open') removeDelivered(response.id);
    notifyListeners(response);
    if (!response.isForeground) await handleBackgroundResponse?.(response);
  }

  return {
    state,
    sendResponse,
    tapNotification: (id) =>
      void sendResponse({ id, action: 'open', deliveryId: id, isForeground: true }),
    fireNotification(id) {
      const notification = state.getState().pending.find((pending) => pending.id === id);
      if (!notification) throw new RangeError(`id=${id} is not a pending notification`);
      if (notification.trigger.type === 'date')
        state.setState({ pending: listOtherNotifications(id) });
      addDelivered(notification);
    },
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
        .pending.map(({ trigger, ...content }) => ({ ...content, needsRescheduling: false })),
    async scheduleNotification(notification) {
      await simulateCall(state.getState().schedulingBehavior, 'scheduleNotification');
      state.setState({ pending: [...listOtherNotifications(notification.id), notification] });
    },
    cancelNotification: async (id) => void state.setState({ pending: listOtherNotifications(id) }),
    presentNotification: async (notification) => addDelivered(notification),
    listDelivered: async () => [...state.getState().delivered],
    updateDelivered: async (notification) => addDelivered(notification),
    dismissDelivered: async (id) => removeDelivered(id),
    clearNotifications: async () =>
      void state.setState({ pending: [], delivered: [], launchResponse: null }),
    subscribeToResponses(listener) {
      responseListeners.add(listener);
      const { launchResponse } = state.getState();
      if (launchResponse) notifyListeners(launchResponse);
      return () => void responseListeners.delete(listener);
    },
    setBackgroundResponseHandler(handler) {
      handleBackgroundResponse = handler;
    },
  };
}
