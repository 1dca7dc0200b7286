import { createInvitation, getMe } from '@vetpractice/contract/auth';
import { createPet } from '@vetpractice/contract/pets';
import { getPractice } from '@vetpractice/contract/practice';

import { button, DESK, expect, expectAccessible, field, goOffline, seen, test } from './support';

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

test('an owner edits the profile, joins a second practice, changes language and signs out', async ({
  world,
  owner,
  openPage,
}) => {
  const page = await openPage(owner);
  await button(page, 'Settings').click();
  await expectAccessible(page);
  await button(page, /Anna Berg/).click();
  await field(page, 'Mobile number').fill('ring me');
  await field(page, 'Postal address').fill('Hofweg 1\n10115 Berlin');
  await button(page, 'Save').click();
  await expect(seen(page, 'Enter a phone number in digits')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Mobile number').fill('0171 5550123');
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/settings');
  expect(await owner.call(getMe)).toMatchObject({ address: 'Hofweg 1\n10115 Berlin' });

  const { manager } = await world.practice({ name: 'Equine Clinic' });
  const { code } = await manager.call(createInvitation, { body: { email: owner.email } });
  await button(page, /Linked practices/).click();
  await button(page, 'Enter an invitation').click();
  await field(page, 'Invitation code').fill(code);
  await button(page, 'Join the practice').click();
  await expect(seen(page, /^Equine Clinic$/)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /Language/).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(seen(page, 'Einstellungen')).toBeVisible();
  await page.reload();
  await button(page, 'Abmelden').click();
  await button(page.getByRole('dialog'), 'Abmelden').click();
  await expect(page).toHaveURL('/welcome');
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await expect.poll(async () => (await owner.attempt(getMe)).status).toBe(401);
});

test('deleting the account says what stays, and signs out the other device too', async ({
  world,
  owner,
  openPage,
}) => {
  const tablet = await openPage(await world.signIn(owner.email));
  await expect(seen(tablet, 'Add your first pet')).toBeVisible();
  const page = await openPage(owner, '/settings/delete');
  await expect(seen(page, 'After 30 days')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('dialog')).toContainText('stay with the practice');
  await button(page, 'Delete').click();
  await expect(page).toHaveURL('/welcome');
  await expect(tablet).toHaveURL('/welcome');
});

test('a manager changes the settings and the team; removed staff lose their pages at once', async ({
  world,
  practice,
  openPage,
}) => {
  const desk = await openPage(await practice.staff(), '/staff/team');
  await expect(seen(desk, 'For managers')).toBeVisible();

  const page = await openPage(practice.manager, '/staff/content', DESK);
  await button(page, /Practice settings/).click();
  await field(page, 'Time zone').fill('Europe/Nowhere');
  await field(page, 'Cancel limit in hours').fill('12');
  await field(page, 'Rooms').fill('Blue\n\n Green ');
  await field(page, 'Tax number').fill('12/345/67890');
  await page.getByRole('switch', { name: 'Accept bookings automatically' }).click();
  await button(page, 'Save').click();
  await expect(seen(page, 'Enter a time zone such as Europe/Berlin')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Time zone').fill('europe/vienna');
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/staff/content');
  expect(await practice.manager.call(getPractice, { params: { id: practice.id } })).toMatchObject({
    timezone: 'Europe/Vienna',
    cancelHours: 12,
    rooms: ['Blue', 'Green'],
    taxNumber: '12/345/67890',
    autoAccept: false,
  });

  await button(page, /^Team/).click();
  await button(page, 'Invite staff').click();
  await field(page, 'E-mail address').fill('new.vet@example.com');
  await page.getByRole('radio', { name: 'Veterinarian' }).click();
  await expectAccessible(page);
  await button(page, 'Send invitation').click();
  await button(page, 'Revoke the invitation for new.vet@example.com').click();
  await button(page, 'Revoke').click();
  await expect(seen(page, 'Invitation revoked')).toBeVisible();
  expect(await world.mails('new.vet@example.com')).toHaveLength(1);

  await button(page, /Jonas Roth/).click();
  await button(page, 'Remove from the team').click();
  await button(page, 'Remove').click();
  await expect(desk).not.toHaveURL(/staff/);
  await expect(button(page, /Jonas Roth/)).toHaveCount(0);
  await expectAccessible(page);
});

test('someone with both roles switches mode in Settings, or by opening a link', async ({
  world,
  practice,
  openPage,
}) => {
  const { email } = practice.manager;
  await (await world.practice({ name: 'Equine Clinic' })).staff({ email }, 'vet');
  const page = await openPage(await practice.owner({ email }));
  await expect(page).toHaveURL('/staff/today');

  await button(page, 'Settings').click();
  await button(page, /Working at/).click();
  await page.getByRole('radio', { name: 'Equine Clinic' }).click();
  await page.getByRole('tab', { name: 'Content' }).click();
  await expect(button(page, /Invite an owner/)).toBeVisible();
  await expect(button(page, /Practice settings/)).toHaveCount(0);

  await button(page, 'Settings').click();
  await button(page, /Switch to my pets/).click();
  await expect(seen(page, 'Add your first pet')).toBeVisible();
  await page.reload();
  await expect(seen(page, 'Add your first pet')).toBeVisible();

  await page.goto('/staff/content');
  await button(page, 'Settings').click();
  await expect(button(page, /Switch to my pets/)).toBeVisible();
  const { code } = await (
    await world.practice()
  ).manager.call(createInvitation, { body: { email } });
  await page.goto(`/invite/${code}`);
  await expectAccessible(page);
  await button(page, 'Join the practice').click();
  await expect(seen(page, 'Add your first pet')).toBeVisible();

  await page.goto('/staff/content');
  await expect(button(page, /Invite an owner/)).toBeVisible();
  await page.goto('/nowhere');
  await button(page, 'Go to the start').click();
  await expect(page).toHaveURL('/staff/today');
});

test('a return visit paints from the device before the server has answered', async ({
  owner,
  openPage,
}) => {
  await owner.call(createPet, { body: { name: 'Bruno', species: 'dog' } });
  const page = await openPage(owner);
  await expect(seen(page, 'Bruno')).toBeVisible();

  await page.route('**/api/**', () => undefined);
  await page.reload();
  await expect(seen(page, 'Bruno')).toBeVisible();
});
