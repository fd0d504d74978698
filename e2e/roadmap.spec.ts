import {
  createAccount,
  expect,
  goOffline,
  resumeApp,
  test,
  waitForBackgroundWork,
} from './support';
import { getField, pressButton } from './support/accountSteps';
import { queryDatabase } from './support/database';
import { choosePostOption, createUniqueTitle, getPostCard, sharePost } from './support/posts';

// Concurrent tests add ideas above this one's, and the list renders only the rows near the viewport.
test.use({ viewport: { width: 390, height: 2400 } });

test('suggests an idea from a kept draft, then withdraws it', async ({ page, openApp }) => {
  const title = createUniqueTitle('Barcodes');
  await openApp({ path: '/settings' });
  await pressButton(page, /^Roadmap/);
  await pressButton(page, 'Suggest an idea');
  await getField(page, 'Title').fill('x'.repeat(81));
  await getField(page, 'How would it help you?').fill('Scan a pack.');
  await pressButton(page, 'Back');
  await pressButton(page, 'Suggest an idea');
  await expect(page.getByText('We kept your draft.')).toBeVisible();
  await pressButton(page, 'Share idea');
  await expect(page.getByText('Use 80 characters or fewer.')).toBeVisible();
  await getField(page, 'Title').fill(title);
  await pressButton(page, 'Share idea');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: `Vote for ${title}, 1 vote` })).toBeChecked();
  await pressButton(page, 'Back');
  await getPostCard(page, title).click();
  await choosePostOption(page, 'Withdraw idea', 'Withdraw');
  await expect(page.getByText('Idea withdrawn')).toBeVisible();
  await expect(getPostCard(page, title)).toBeHidden();

  for (const name of ['Suggest an idea', 'Back', 'Suggest an idea']) await pressButton(page, name);
  await expect(getField(page, 'Title')).toHaveValue('');
  await expect(page.getByText('We kept your draft.')).toBeHidden();
});

test('votes, follows and reads a status update', { tag: '@journey' }, async ({ page, openApp }) => {
  const { id, title } = await sharePost(await createAccount(), 'roadmap');
  const account = await openApp({ path: '/settings' });
  await pressButton(page, /^Roadmap/);
  const voteToggle = page.getByRole('checkbox', { name: `Vote for ${title}` });
  for (const expectedText of ['2 votes', '1 vote', '2 votes']) {
    await voteToggle.click();
    await expect(voteToggle).toHaveText(expectedText);
  }
  await page.getByRole('checkbox', { name: `Follow ${title}` }).click();
  await expect
    .poll(() => account.sendRequest('GET', `/roadmap/${id}`))
    .toMatchObject({ voteCount: 2, isFollowing: true });
  await pressButton(page, 'Back');

  await waitForBackgroundWork(page);
  await queryDatabase("update roadmap_items set status = 'planned' where id = $1", [id]);
  await resumeApp(page);
  await expect(page.getByRole('tab', { name: 'Settings, 1 update' })).toBeVisible();
  await pressButton(page, 'Roadmap, 1 update');
  await pressButton(page, 'Show');
  await getPostCard(page, `Planned, New update, ${title}`).click();
  await expect(page.getByText('Update: this idea is now planned.')).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Shipped' }).click();
  await expect(getPostCard(page, title)).toBeHidden();
  await page.getByRole('radio', { name: 'Planned' }).click();
  await expect(getPostCard(page, title)).toHaveAccessibleName(new RegExp(`^Planned, ${title},`));

  await waitForBackgroundWork(page);
  await goOffline(page);
  await voteToggle.click();
  await expect(page.getByText(/^You’re offline, or/)).toBeVisible();
  await expect(voteToggle).toHaveText('2 votes');
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Settings', exact: true })).toBeVisible();
});

test('reports an idea, blocks its author and unblocks them', async ({ page, openApp }) => {
  const author = await createAccount();
  const { title } = await sharePost(author, 'roadmap', 'Alex');
  const otherIdea = await sharePost(author, 'roadmap', 'Alex');
  await openApp({ path: '/settings' });
  await pressButton(page, /^Roadmap/);
  await page.getByRole('radio', { name: 'Newest' }).click();
  await getPostCard(page, title).click();
  await pressButton(page, 'Options');
  await pressButton(page, 'Report this idea');
  await page.getByRole('switch', { name: 'Also block Alex' }).click();
  await pressButton(page, 'Offensive or abusive');
  await expect(page.getByText('Reported. Thank you.')).toBeVisible();
  await expect(getPostCard(page, otherIdea.title)).toBeHidden();

  await pressButton(page, 'Back');
  await pressButton(page, 'Blocked authors');
  await expect(page.getByText('Alex', { exact: true })).toBeVisible();
  await pressButton(page, `Unblock the author of ${title}`);
  await expect(page.getByText('No one is blocked')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /^Roadmap/);
  await page.getByRole('radio', { name: 'Newest' }).click();
  await expect(getPostCard(page, otherIdea.title)).toBeVisible();
  await expect(getPostCard(page, title)).toBeHidden();

  await getPostCard(page, otherIdea.title).click();
  await choosePostOption(page, 'Block this author', 'Block');
  await expect(page.getByText('Author blocked')).toBeVisible();
});

test('hides one anonymous idea, and drops one that a moderator has just hidden', async ({
  page,
  openApp,
}) => {
  const author = await createAccount();
  const { title } = await sharePost(author, 'roadmap');
  const otherIdea = await sharePost(author, 'roadmap');
  await openApp({ path: '/roadmap' });
  await page.getByRole('radio', { name: 'Newest' }).click();
  await getPostCard(page, title).click();
  await choosePostOption(page, 'Hide this idea', 'Hide');
  await expect(getPostCard(page, otherIdea.title)).toBeVisible();
  await expect(getPostCard(page, title)).toBeHidden();

  await waitForBackgroundWork(page);
  await queryDatabase('update roadmap_items set hidden = true where id = $1', [otherIdea.id]);
  await page.getByRole('checkbox', { name: `Vote for ${otherIdea.title}` }).click();
  await expect(page.getByText(/^This is no longer available/)).toBeVisible();
  await expect(getPostCard(page, otherIdea.title)).toBeHidden();
});
