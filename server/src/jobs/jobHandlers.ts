import type { AppDependencies } from '../dependencies';
import { deleteAbandonedAccounts, removeDeletedAccounts } from '../modules/accounts/deletion';
import { deleteExpiredRows } from '../modules/accounts/retention';
import { createAppleTokenClient } from '../modules/identity/appleTokens';
import { mailOpenReportCount } from '../modules/moderation/reportMail';
import type { JobHandlers } from './jobQueue';

/** Every handler is idempotent, because a job can run more than once. */
export function createJobHandlers(dependencies: AppDependencies): JobHandlers {
  const { config, database, getNow } = dependencies;
  const appleTokenClient = createAppleTokenClient(config);
  return {
    removeDeletedAccounts: () => removeDeletedAccounts(dependencies),
    revokeAppleToken: ({ encryptedRefreshToken }) =>
      appleTokenClient.revokeToken(encryptedRefreshToken),
    mailOpenReportCount: () => mailOpenReportCount(dependencies),
    async purgeExpiredData() {
      await deleteExpiredRows(database, getNow());
      await deleteAbandonedAccounts(dependencies);
      // Covers a removal job that has exhausted its retries.
      await removeDeletedAccounts(dependencies);
    },
  };
}
