import type { Page } from '@playwright/test';
import { createInvitation, getMe } from '@vetpractice/contract/auth';
import { createClient, createPet } from '@vetpractice/contract/pets';

import { newEmail, type World } from '../server/test/world';
import { button, expect, expectAccessible, field, seen, test } from './support';

async function enterCode(page: Page, world: World, email: string) {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send code').click();
  await expect(seen(page, 'Check your mail')).toBeVisible();
  await field(page, 'One-time code').fill(await world.latestCode(email));
}

test('Acceptance check 1: a new user signs up with an invitation and finds an empty Home', async ({
  world,
  practice,
  openPage,
}) => {
  const email = newEmail();
  const desk = await openPage(await practice.staff(), '/staff/content');
  await expectAccessible(desk);
  await button(desk, /Invite an owner/).click();
  await field(desk, 'E-mail address').fill(email);
  await button(desk, 'Send invitation').click();
  const shownCode = seen(desk, /^[2-9A-Z]{4}-[2-9A-Z]{4}$/);
  await expect(shownCode).toBeVisible();
  await expectAccessible(desk);

  const page = await openPage(null);
  await expect(page).toHaveURL('/welcome');
  await enterCode(page, world, email);
  await field(page, 'Invitation code').fill((await shownCode.innerText()).toLowerCase());
  await field(page, 'Your name').fill('Zoë Łatka');
  await field(page, 'Mobile number').fill('0171 5550123');
  await expectAccessible(page);
  await button(page, 'Join the practice').click();

  await expect(seen(page, 'Add your first pet')).toBeVisible();
  await expect(seen(page, 'Linden Veterinary Practice')).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect(seen(desk, 'No open invitations')).toBeVisible();
  expect(await (await world.signIn(email)).call(getMe)).toMatchObject({
    name: 'Zoë Łatka',
    phone: '0171 5550123',
    practiceIds: [practice.id],
  });
});

test('Acceptance check 2: an expired invitation blocks sign-up, and a new one then works', async ({
  world,
  practice,
  openPage,
  setTime,
}) => {
  const email = newEmail();
  const expiring = await practice.manager.call(createInvitation, {
    body: { email, expiresAt: '2027-01-12T08:00:00Z' },
  });
  await setTime('2027-01-12T08:01:00.000Z');

  const page = await openPage(null, `/invite/${expiring.code}`);
  await expect(button(page, 'Open in the app')).toBeVisible();
  await enterCode(page, world, email);
  await expect(field(page, 'Invitation code')).toHaveValue(expiring.code);
  await field(page, 'Your name').fill('Ben Ott');
  await button(page, 'Join the practice').click();
  await expect(seen(page, 'Invitation not valid, ask your practice')).toBeVisible();
  await expectAccessible(page);
  expect(await world.sql('select 1 from users where email = $1', [email])).toEqual([]);

  const fresh = await practice.manager.call(createInvitation, { body: { email } });
  await field(page, 'Invitation code').fill(fresh.code);
  await button(page, 'Join the practice').click();
  await expect(seen(page, 'Add your first pet')).toBeVisible();
});

test('sign-in waits for the server, and the long link signs in', async ({
  world,
  owner,
  openPage,
}) => {
  const page = await openPage(null);
  await field(page, 'E-mail address').fill(owner.email);
  await page.route('**/api/**', (route) => route.abort());
  await button(page, 'Send code').click();
  await expect(seen(page, "You're offline")).toBeVisible();
  await expect(button(page, 'Send code')).toBeDisabled();

  for (let round = 0; round < 4; round++) {
    await world.anonymous.send('POST', '/auth/code', { email: owner.email });
    for (let guess = 0; guess < 5; guess++) {
      await world.anonymous.send('POST', '/auth/verify', { email: owner.email, code: 'guess' });
    }
  }
  await world.sql(`delete from rate_counters where key like 'sign_in_codes%'`);
  await page.unroute('**/api/**');
  await button(page, 'Send code').click();
  await expect(seen(page, 'Check your mail')).toBeVisible();

  const mail = (await world.mails(owner.email)).find(({ subject }) => subject.includes('link'))!;
  await page.goto(/http\S+/.exec(mail.text)![0]);
  await expect(seen(page, `This link signs you in as ${owner.email}`)).toBeVisible();
  await button(page, 'Sign in').click();
  await expect(seen(page, 'Add your first pet')).toBeVisible();
});

test('the desk invites a client, and detaches an account invited by mistake', async ({
  world,
  practice,
  openPage,
}) => {
  const { manager } = practice;
  const { id: clientId } = await manager.call(createClient, { body: { name: 'Eva Müller' } });
  await manager.call(createPet, { body: { clientId, name: 'Luna', species: 'cat' } });
  const email = newEmail();

  const desk = await openPage(manager, `/staff/client/${clientId}`);
  await button(desk, /Invite to the app/).click();
  await field(desk, 'E-mail address').fill(email);
  await button(desk, 'Send invitation').click();
  const invitationCode = await seen(desk, /^[2-9A-Z]{4}-[2-9A-Z]{4}$/).innerText();
  const page = await openPage(await world.signIn(email, { invitationCode, name: 'Tom' }));
  await expect(seen(page, 'Luna')).toBeVisible();

  await button(desk, 'Back').click();
  await button(desk, 'Detach').click();
  await button(desk.getByRole('dialog'), 'Detach').click();
  await expect(button(desk, /Invite to the app/)).toBeVisible();
  await expect(seen(page, 'Luna')).toBeHidden();
});
