import { createArticle } from '@vetpractice/contract/knowledge';

import { button, DESK, expect, expectAccessible, field, seen, test } from './support';

test('a vet drafts, publishes and withdraws an article, which an owner finds and reads', async ({
  practice,
  owner,
  openPage,
}) => {
  const reader = await openPage(owner, '/knowledge');
  await expect(seen(reader, 'No articles yet')).toBeVisible();

  const desk = await openPage(practice.manager, '/staff/articles', DESK);
  await button(desk, 'New article').click();
  await field(desk, 'Title').fill('Removing a tick');
  await field(desk, 'Category').fill('Parasites');
  await field(desk, 'Text').fill('Grip it close to the skin.\n\nPull <slowly> & straight.');
  await desk.getByRole('checkbox', { name: 'Dog' }).click();
  await expectAccessible(desk);
  await button(desk, 'Save').click();

  const colic = {
    title: 'Colic',
    category: 'First aid',
    body: 'Call us at once.',
    published: true,
  };
  await practice.manager.call(createArticle, { body: colic });
  await expect(button(reader, /Colic/)).toBeVisible();
  await expect(button(reader, /Removing a tick/)).toHaveCount(0);

  const togglePublished = async (state: string) => {
    await button(desk, new RegExp(`${state}.*Removing a tick`)).click();
    await desk.getByRole('switch', { name: 'Publish' }).click();
    await button(desk, 'Save').click();
  };
  await togglePublished('Draft');
  await expect(button(reader, /Removing a tick/)).toBeVisible();
  await expectAccessible(reader);

  await reader.getByRole('radio', { name: 'First aid' }).click();
  await expect(button(reader, /Removing a tick/)).toHaveCount(0);
  await reader.getByRole('searchbox').fill('SKIN grip');
  await expect(seen(reader, 'Nothing found')).toBeVisible();
  await reader.getByRole('radio', { name: 'All' }).click();
  await expect(button(reader, /Colic/)).toHaveCount(0);
  await button(reader, /Removing a tick/).click();
  await expect(reader.getByText('Pull <slowly> & straight.', { exact: true })).toBeVisible();
  await expect(seen(reader, 'Linden Veterinary Practice · 11 Jan 2027')).toBeVisible();
  await expectAccessible(reader);

  await togglePublished('Published');
  await expect(seen(reader, 'This is no longer available')).toBeVisible();
});
