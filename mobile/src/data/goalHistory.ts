import { listGoalChanges } from '@cairnwell/core/goals';
import { toLocalDate } from '@cairnwell/core/time';
import type { LocalStore } from './store/localStore';
import { selectProfile, selectRecords } from './store/queries';
import { putRecord, type RecordChange } from './store/recordChanges';

/** Appends the records that keep each goal which `changes` replace, for the days before today. */
export function addGoalHistory(
  store: LocalStore,
  changes: readonly RecordChange[],
): RecordChange[] {
  return changes.flatMap((change) => {
    if (change.entity !== 'profile' || !('fields' in change)) return change;
    const state = store.state.getState();
    const goalChanges = listGoalChanges(
      selectProfile(state),
      selectRecords(state, 'goalChange'),
      change.fields,
      toLocalDate(store.options.getNow()),
    );
    return [change, ...goalChanges.map(({ id, fields }) => putRecord('goalChange', id, fields))];
  });
}
