import { randomUUID } from 'node:crypto';
import { isNotNull } from 'drizzle-orm';
import { challenges, sessions } from '../../db/schema/accounts';
import { syncState } from '../../db/schema/sync';
import type { AppDependencies } from '../../dependencies';
import { deleteAccount, removeDeletedAccounts } from '../accounts/deletion';
import { listUserIdsByHash } from '../accounts/deletionLog';

/** Makes a restored database safe to serve. Repeating it only signs every user out again. */
export async function reconcileRestoredDatabase(
  dependencies: AppDependencies,
  deletionHashes: readonly string[],
): Promise<{ deletedAccountCount: number; revokedTokenCount: number }> {
  const { database } = dependencies;
  // Deletion comes first and unlinks the account's tokens, which are kept to erase its devices.
  const userIds = await listUserIdsByHash(database, deletionHashes);
  for (const userId of userIds) await deleteAccount(dependencies, userId);
  await removeDeletedAccounts(dependencies);

  return database.transaction(async (transaction) => {
    await transaction.update(syncState).set({ epoch: randomUUID() });
    // The backup may hold tokens that were since revoked and codes that were since used.
    await transaction.delete(challenges);
    const { rowCount } = await transaction
      .update(sessions)
      .set({ isRevoked: true })
      .where(isNotNull(sessions.userId));
    return { deletedAccountCount: userIds.length, revokedTokenCount: rowCount ?? 0 };
  });
}
