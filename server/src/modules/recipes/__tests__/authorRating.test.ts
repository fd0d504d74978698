import { expect, it } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { removeDeletedAccounts } from '../../accounts/deletion';
import { readBody, shareRecipe } from '../../moderation/__tests__/support';

const server = await createTestServer();

it('leaves an author’s rating out of the averages, also when it changes or is removed', async () => {
  const [author, reader] = [await server.createActiveUser(), await server.createActiveUser()];
  const path = `/recipes/${(await shareRecipe(author)).id}`;
  const expectedTotals = { ratingCount: 1, averageStars: 2, averageDifficulty: 4 };
  await reader.sendRequest('PUT', `${path}/rating`, { stars: 2, difficulty: 4 });
  for (const stars of [4, 5]) {
    const { body } = await author.sendRequest('PUT', `${path}/rating`, { stars, difficulty: 1 });
    expect(body).toMatchObject({ ...expectedTotals, ownRating: { stars } });
  }
  await author.sendRequest('DELETE', '/account');
  await removeDeletedAccounts(server);
  expect(await readBody(reader, path)).toMatchObject(expectedTotals);
});
