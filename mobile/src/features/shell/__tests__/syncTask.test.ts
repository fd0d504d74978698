import { createMemoryServices } from '../../../../../dev/fakes/createMemoryServices';
import { syncTask } from '../syncTask';

test('requests one sync at start, and one for each change of connectivity until stopped', () => {
  const services = createMemoryServices({ fetch: jest.fn() });
  const requestSync = jest.fn();
  const stopTask = syncTask.startTask({ syncEngine: { requestSync } }, services);
  expect(requestSync).toHaveBeenCalledTimes(1);

  services.network.setOffline(true);
  services.network.setOffline(false);
  expect(requestSync).toHaveBeenCalledTimes(3);

  stopTask();
  services.network.setOffline(true);
  expect(requestSync).toHaveBeenCalledTimes(3);
});
