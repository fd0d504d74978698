import { accountDetailsEndpoint } from '@cairnwell/core/accounts';
import type { LocalDate } from '@cairnwell/core/time';
import { useDeviceValue } from './hooks/useRecords';
import type { ActiveSession } from './session/sessionManager';
import { commitChanges } from './store/commitChanges';
import { selectDeviceValue } from './store/queries';

const DATE_OF_BIRTH_KEY = 'dateOfBirth';

/** Copies the account's date of birth, which never changes, to the device unless it is there. */
export async function fetchDateOfBirth({ api, store }: ActiveSession): Promise<void> {
  if (selectDeviceValue(store.state.getState(), DATE_OF_BIRTH_KEY)) return;
  const { dob } = await api.sendRequest(accountDetailsEndpoint, {});
  if (dob) await commitChanges(store, [], { deviceValues: { [DATE_OF_BIRTH_KEY]: dob } });
}

/** Undefined until `fetchDateOfBirth` has succeeded on this device. */
export function useDateOfBirth(): LocalDate | undefined {
  return useDeviceValue<LocalDate>(DATE_OF_BIRTH_KEY);
}
