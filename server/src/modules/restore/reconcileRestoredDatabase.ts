import { randomUUID } from 'node:crypto';
import { inArray, isNotNull, isNull } from 'drizzle-orm';
import { challenges, sessions, users } from '../../db/schema/accounts';
import { syncState } from '../../db/schema/sync';
import type { AppDependencies } from '../../dependencies';
import { removeDeletedAccounts } from '../accounts/deletion';
import { deleteAccounts } from './replayers';

/** Makes a restored database safe to serve. Repeating it only signs every user out again. */
export async function reconcileRestoredDatabase(
  dependencies: AppDependencies,
  deletionHashes: readonly string[],
): Promise<{ deletedAccountCount: number; revokedTokenCount: number }> {
  const { database } = dependencies;
  // Deletion comes first and unlinks the account's tokens, which are kept to erase its devices.
  const deletedAccountCount = await deleteAccounts(dependencies, deletionHashes);
  await removeDeletedAccounts(dependencies);

  return database.transaction(async (transaction) => {
    await transaction.update(syncState).set({ epoch: randomUUID() });
    // The backup may hold tokens that were since revoked and codes that were since used.
    await transaction.delete(challenges);
    // A pending account may have consented since the backup. If its tokens were kept, its purge as
    // abandoned would erase the devices that hold the only copy of its records.
    const pendingUserIds = transaction
      .select({ id: users.id })
      .from(users)
      .where(isNull(users.consentedAt));
    await transaction.delete(sessions).where(inArray(sessions.userId, pendingUserIds));
    const { rowCount } = await transaction
      .update(sessions)
      .set({ isRevoked: true })
      .where(isNotNull(sessions.userId));
    return { deletedAccountCount, revokedTokenCount: rowCount ?? 0 };
  });
}
