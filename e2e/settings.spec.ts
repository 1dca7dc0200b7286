import { getMe } from '@vetpractice/contract/auth';

import { button, expect, expectAccessible, field, goOffline, seen, test } from './support';

test('a cold link leads through sign-in to its page, which then starts offline', async ({
  world,
  owner,
  openPage,
}) => {
  const page = await openPage(null, '/settings/practices', { serviceWorkers: 'allow' });
  await field(page, 'E-mail address').fill(` ${owner.email.toUpperCase()} `);
  await expectAccessible(page);
  await button(page, 'Send code').click();
  await expect(seen(page, 'Check your mail')).toBeVisible();
  await field(page, 'One-time code').fill(await world.latestCode(owner.email));
  await expect(seen(page, 'Linden Veterinary Practice')).toBeVisible();
  await expect(page).toHaveURL('/settings/practices');
  await expectAccessible(page);

  await goOffline(page);
  await page.goto('/settings/profile');
  await field(page, 'Your name').fill('Anna Offline');
  await button(page, 'Save').click();
  await expect(seen(page, "You're offline")).toBeVisible();
  expect((await owner.call(getMe)).name).toBe('Anna Berg');
});
