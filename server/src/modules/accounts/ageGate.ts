import { calculateAge, MINIMUM_AGE_YEARS, type Account } from '@cairnwell/core/accounts';
import type { LocalDate, Timestamp } from '@cairnwell/core/time';
import type { QueryExecutor } from '../../db/database';
import { createValidationError, HttpError } from '../../http/httpError';
import { deleteUser, updatePendingUser } from './userQueries';

/** The Swedish locale formats dates as `YYYY-MM-DD`. */
const UK_DATE_FORMAT = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Europe/London' });

/** Deletes a pending account that is under age on the UK date. An active one is never changed. */
export async function applyAgeGate(
  executor: QueryExecutor,
  account: Account,
  dob: LocalDate,
  now: Timestamp,
): Promise<Account> {
  if (account.stage === 'active') return account;
  const today = UK_DATE_FORMAT.format(now);
  if (dob > today) {
    throw createValidationError([{ path: ['dob'], message: 'Enter a date in the past.' }]);
  }
  if (calculateAge(dob, today) < MINIMUM_AGE_YEARS) {
    await deleteUser(executor, account.id);
    const message = `Cairnwell is for people aged ${MINIMUM_AGE_YEARS} and over.`;
    throw new HttpError(403, 'under_age', message);
  }
  await updatePendingUser(executor, account.id, { dob });
  return { ...account, stage: 'consent' };
}
