import { commitChanges, putRecord } from '@/data';
import { LocalStore } from '@/data/store/localStore';
import { ACCOUNT_ID, NOW, PLAN } from '../../../../../core/src/companion/__tests__/fixtures';
import { createMemoryServices } from '../../../../../dev/fakes/createMemoryServices';
import { drainInbox } from '../drainInbox';
import { publishSnapshot } from '../publishSnapshot';

export { ACCOUNT_ID, NOW, PLAN };

/** A phone with a weekly plan, whose clock the test moves through `clock.now`. */
export async function createPhone() {
  const clock = { now: NOW };
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => clock.now)
    .mockClear();
  const services = createMemoryServices();
  const store = await LocalStore.open({
    database: services.openDatabase('user'),
    createId: services.system.createId,
    getNow: () => clock.now,
    reportError: services.crashReporter.reportError,
  });
  await commitChanges(store, [
    putRecord('medicationPlan', PLAN.id, { ...PLAN, startDate: '2027-03-08' }),
  ]);

  async function refreshPhone() {
    await drainInbox(store, ACCOUNT_ID, services);
    await publishSnapshot(store, ACCOUNT_ID, services);
    return services.widgets.state.getState().snapshot;
  }

  await refreshPhone();
  return { clock, services, store, watch: services.watch, refreshPhone };
}
