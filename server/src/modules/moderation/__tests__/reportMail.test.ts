import { expect, it } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { createJobHandlers } from '../../../jobs/jobHandlers';
import { shareRecipe } from './support';

const server = await createTestServer();

it('mails the operator a daily count of open reports, without content', async () => {
  const handlers = createJobHandlers(server);
  const listMails = () => server.listMails('privacy@cairnwell.test');
  await handlers.mailOpenReportCount({});
  expect(listMails()).toEqual([]);

  const { id: postId } = await shareRecipe(await server.createActiveUser());
  for (const reason of ['spam', 'unsafe']) {
    const reporter = await server.createActiveUser();
    await reporter.sendRequest('POST', '/reports', { postKind: 'recipe', postId, reason });
  }
  await server.jobQueue.enqueueJob(server.database, 'mailOpenReportCount', {});
  await server.jobQueue.startWorkers(handlers, server.app.log);
  await expect
    .poll(() => listMails()[0])
    .toEqual({
      recipient: 'privacy@cairnwell.test',
      subject: 'Cairnwell has 2 open reports',
      text: 'Cairnwell has 2 open reports waiting for a moderator, in the database’s open_reports view.',
    });
  expect(
    await server.queryRows("select cron from pgboss.schedule where name = 'mailOpenReportCount'"),
  ).toEqual([{ cron: '0 7 * * *' }]);
});
