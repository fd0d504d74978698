import { isUnderAge, MINIMUM_AGE_YEARS, type Account } from '@cairnwell/core/accounts';
import { toLocalDate, type LocalDate } from '@cairnwell/core/time';
import type { AppDependencies } from '../../dependencies';
import { createValidationError, HttpError } from '../../http/httpError';
import { deletePendingAccount } from './deletion';
import { toAccount, updatePendingUser } from './userQueries';

/** The Swedish locale formats dates as `YYYY-MM-DD`. */
const UK_DATE_FORMAT = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Europe/London' });

/**
 * Deletes a pending account that is under age on the date at `utcOffsetMinutes`, by default the UK
 * date. An active one is never changed.
 */
export async function applyAgeGate(
  dependencies: AppDependencies,
  account: Account,
  { dob, utcOffsetMinutes }: { dob: LocalDate; utcOffsetMinutes?: number },
): Promise<Account> {
  if (account.stage === 'active') return account;
  const now = dependencies.getNow();
  const today =
    utcOffsetMinutes === undefined
      ? UK_DATE_FORMAT.format(now)
      : toLocalDate(now, utcOffsetMinutes);
  if (dob > today) {
    throw createValidationError([{ path: ['dob'], message: 'Enter a date in the past.' }]);
  }
  if (isUnderAge(dob, today)) {
    const activeUser = await deletePendingAccount(dependencies, account.id);
    if (activeUser) return toAccount(activeUser);
    const message = `Cairnwell is for people aged ${MINIMUM_AGE_YEARS} and over.`;
    throw new HttpError(403, 'under_age', message);
  }
  await updatePendingUser(dependencies.database, account.id, { dob });
  return { ...account, stage: 'consent' };
}
