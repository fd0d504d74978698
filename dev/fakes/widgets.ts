import type { CompanionSnapshot } from '@cairnwell/core/companion';
import type { StoreApi } from 'zustand/vanilla';
import type { WidgetService } from '@/services';
import { createPersistedStore, type StateStorage } from './stateStorage';

interface WidgetState {
  snapshot: CompanionSnapshot | null;
}

export interface FakeWidgets extends WidgetService {
  state: StoreApi<WidgetState>;
}

export function createFakeWidgets(storage: StateStorage): FakeWidgets {
  const state = createPersistedStore<WidgetState>(storage, 'widgets', { snapshot: null });
  return { state, publishSnapshot: async (snapshot) => void state.setState({ snapshot }) };
}
