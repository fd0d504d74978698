import type { AppServices } from '@/services';
import { DEVICE_DATABASE_NAME, readDatabaseValue } from '../deviceDatabase';

const DELETED_IDS_KEY = 'deletedAccountIds';
const MAX_DELETED_ID_COUNT = 10;

type DatabaseServices = Pick<AppServices, 'openDatabase'>;

/** Returns the accounts whose unsent entries the watch must erase, however late it reconnects. */
export async function listDeletedAccountIds({ openDatabase }: DatabaseServices): Promise<string[]> {
  const text = await readDatabaseValue(openDatabase(DEVICE_DATABASE_NAME), DELETED_IDS_KEY);
  return text ? text.split(',') : [];
}

export async function addDeletedAccountId(services: DatabaseServices, id: string): Promise<void> {
  const ids = [...(await listDeletedAccountIds(services)), id].slice(-MAX_DELETED_ID_COUNT);
  await services.openDatabase(DEVICE_DATABASE_NAME).setMany({ [DELETED_IDS_KEY]: ids.join(',') });
}
