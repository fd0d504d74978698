import { accountDetailsEndpoint, type SignInMethod } from '@cairnwell/core/accounts';
import type { LocalDate } from '@cairnwell/core/time';
import { useDeviceValue } from './hooks/useRecords';
import type { ActiveSession } from './session/sessionManager';
import { commitChanges } from './store/commitChanges';
import { selectDeviceValue } from './store/queries';

const DATE_OF_BIRTH_KEY = 'dateOfBirth';
const SIGN_IN_METHOD_KEY = 'signInMethod';

/** Copies the date of birth and sign-in method, which never change, to the device once. */
export async function fetchAccountDetails({ api, store }: ActiveSession): Promise<void> {
  if (selectDeviceValue(store.state.getState(), DATE_OF_BIRTH_KEY)) return;
  const { dob, signInMethod } = await api.sendRequest(accountDetailsEndpoint, {});
  const deviceValues = {
    [SIGN_IN_METHOD_KEY]: signInMethod,
    ...(dob && { [DATE_OF_BIRTH_KEY]: dob }),
  };
  await commitChanges(store, [], { deviceValues });
}

/** Undefined until `fetchAccountDetails` has succeeded on this device. */
export function useDateOfBirth(): LocalDate | undefined {
  return useDeviceValue<LocalDate>(DATE_OF_BIRTH_KEY);
}

/** Undefined until `fetchAccountDetails` has succeeded on this device. */
export function useSignInMethod(): SignInMethod | undefined {
  return useDeviceValue<SignInMethod>(SIGN_IN_METHOD_KEY);
}
