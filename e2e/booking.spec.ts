import { readFile } from 'node:fs/promises';

import { updateMe } from '@vetpractice/contract/auth';
import { getAppointment, listAppointments } from '@vetpractice/contract/booking';
import { createPet } from '@vetpractice/contract/pets';
import { updatePractice } from '@vetpractice/contract/practice';
import type { Page } from '@playwright/test';

import { bookVisit, publishSlot } from '../server/test/fixtures/booking';
import { newEmail } from '../server/test/world';
import { button, DESK, expect, expectAccessible, field, seen, test } from './support';

const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
const addDog = (owner, name = 'Bruno') => owner.call(createPet, { body: { name, species: 'dog' } });

async function chooseEarliest(page: Page) {
  await radio(page, 'Check-up').click();
  await button(page, /Earliest free time/).click();
}

test('Acceptance check 4: a booking is confirmed and brings four documents', async ({
  practice,
  owner,
  openPage,
}) => {
  await publishSlot(practice);
  await addDog(owner);
  const page = await openPage(owner);

  await button(page, /^Book/).first().click();
  await chooseEarliest(page);
  await expect(seen(page, 'Wed, 13 Jan, 10:00')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Confirm booking').dblclick();

  await expect(page).toHaveURL(/\/appointment\//);
  await expect(seen(page, /^Confirmed$/)).toBeVisible();
  await expect(button(page, /To sign/)).toHaveCount(4);
  await expectAccessible(page);
  const { items } = await owner.call(listAppointments, { query: {} });
  expect(items).toMatchObject([{ state: 'confirmed', pendingDocuments: { length: 4 } }]);
});

test('Acceptance check 5: the second owner sees "Slot just taken", and keeps what was entered', async ({
  practice,
  owner,
  openPage,
}) => {
  await publishSlot(practice);
  await publishSlot(practice, { start: '2027-01-13T10:00:00Z' });
  const rival = await practice.owner({ name: 'Tom Weber' });
  await Promise.all([addDog(owner), addDog(rival, 'Rex'), addDog(rival, 'Luna')]);
  const [first, second] = [await openPage(owner, '/book'), await openPage(rival, '/book')];
  await radio(second, /Luna/).click();
  await chooseEarliest(second);
  await field(second, 'Note').fill('Coughs at night');
  await chooseEarliest(first);
  await button(first, 'Confirm booking').click();
  await expect(first).toHaveURL(/\/appointment\//);

  await button(second, 'Confirm booking').click();
  await expect(seen(second, 'Slot just taken')).toBeVisible();
  await expect(radio(second, '11:00')).toBeVisible();
  await expect(radio(second, '10:00')).toHaveCount(0);
  await expectAccessible(second);

  await radio(second, '11:00').click();
  await button(second, 'Confirm booking').click();
  await expect(second).toHaveURL(/\/appointment\//);
  expect((await rival.call(listAppointments, { query: {} })).items).toMatchObject([
    { petName: 'Luna', reason: 'Check-up', note: 'Coughs at night' },
  ]);
});

test("the browser's back button goes back one step at a time, and then leaves", async ({
  practice,
  owner,
  openPage,
}) => {
  await publishSlot(practice);
  await Promise.all([addDog(owner), addDog(owner, 'Luna')]);
  const page = await openPage(owner, '/appointments');
  await button(page, 'Book appointment').click();
  await radio(page, /Luna/).click();
  await chooseEarliest(page);
  await expect(seen(page, 'Is this right?')).toBeVisible();

  for (const prompt of ['When suits you?', 'What brings Luna in?', 'Who is the visit for?']) {
    await page.goBack();
    await expect(seen(page, prompt)).toBeVisible();
    await expect(page).toHaveURL('/book');
  }
  await page.goBack();
  await expect(seen(page, 'No upcoming appointments')).toBeVisible();
});

test('a new practice publishes its hours, invites an owner, confirms the request, and the owner moves it', async ({
  world,
  practice,
  openPage,
}) => {
  const desk = await openPage(practice.manager, '/staff/content', DESK);
  await button(desk, /Opening hours/).click();
  await button(desk, 'Add hours').click();
  await field(desk, 'From').fill('8.30');
  await expectAccessible(desk);
  await button(desk, 'Save').click();
  await expect(seen(desk, 'Friday, 08:30–12:00')).toBeVisible();
  await expectAccessible(desk);
  await practice.manager.call(updatePractice, { params: practice, body: { autoAccept: false } });

  const email = newEmail();
  await desk.goto('/staff/invite');
  await field(desk, 'E-mail address').fill(email);
  await button(desk, 'Send invitation').click();
  await expect(seen(desk, `Invitation sent to ${email}`)).toBeVisible();
  const [invitation] = await world.mails(email);

  const page = await openPage(null, /\/invite\/\w+/.exec(invitation.text)![0]);
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Your name').fill('Anna Berg');
  await field(page, 'One-time code').fill(await world.latestCode(email));
  await button(page, 'Join the practice').click();
  await button(page, 'Add pet').click();
  await field(page, 'Name').fill('Mia');
  await radio(page, 'Cat').click();
  await button(page, 'Save').click();
  await expect(page).not.toHaveURL('/pet/new');
  await page.goto('/appointments');
  await button(page, 'Book appointment').click();
  await expect(radio(page, 'Other')).toBeVisible();
  await expectAccessible(page);
  await radio(page, 'Vaccination').click();
  await expect(radio(page, 'Saturday, 16 January 2027')).toBeDisabled();
  await radio(page, 'Thursday, 14 January 2027').click();
  await expect(radio(page, '08:30')).toBeVisible();
  await expectAccessible(page);
  await radio(page, '08:30').click();
  await button(page, 'Send request').click();
  await expect(seen(page, /^Requested$/)).toBeVisible();

  await desk.goto('/staff/requests');
  await expect(seen(desk, 'Thu, 14 Jan, 08:30')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Confirm').click();
  await expect(seen(desk, 'No open requests')).toBeVisible();
  await expect(seen(page, /^Confirmed$/)).toBeVisible();

  await button(page, 'Move appointment').click();
  await radio(page, 'Friday, 15 January 2027').click();
  await radio(page, '11:30').click();
  await button(page, 'Confirm new time').click();
  await expect(page).toHaveURL(/\/appointment\//);
  await expect(seen(page, 'Fri, 15 Jan, 11:30')).toBeVisible();

  await button(page, 'Cancel appointment').click();
  await button(page, 'Yes, cancel').click();
  await expect(seen(page, /^Cancelled$/)).toBeVisible();
  const news = (await world.mails(email)).flatMap(
    ({ subject }) => /^Appointment (\w+)/.exec(subject)?.[1] ?? [],
  );
  expect(news.sort()).toEqual(['cancelled', 'confirmed', 'moved', 'requested']);
});

test('the desk books for a new caller, then closes that day and moves the visit', async ({
  practice,
  openPage,
}) => {
  await publishSlot(practice);
  await publishSlot(practice, { start: '2027-01-14T13:00:00Z' });
  const desk = await openPage(practice.manager, '/staff/book', DESK);
  await button(desk, 'New client').click();
  await field(desk, 'Name').fill('Otto Müller');
  await field(desk, 'Phone').fill('030 5550199');
  await button(desk, 'Save').click();
  await expect(seen(desk, 'Add pet for Otto Müller')).toBeVisible();
  await field(desk, 'Name').fill('Blitz');
  await radio(desk, 'Horse').click();
  await button(desk, 'Save').click();
  await chooseEarliest(desk);
  await button(desk, 'Confirm booking').click();
  await expect(seen(desk, 'Booked for Wed, 13 Jan, 10:00')).toBeVisible();
  await expectAccessible(desk);
  const params = { id: desk.url().split('/').at(-1)! };

  await desk.goto('/staff/closures');
  await button(desk, 'Add a closure').click();
  await field(desk, 'First day').fill('13 Jan 2027');
  await expectAccessible(desk);
  await button(desk, 'Close this time').click();
  await expect(button(desk, 'Phone 030 5550199')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Move all').click();
  await button(desk, 'Yes, move').click();
  await expect(seen(desk, 'No appointments in this time')).toBeVisible();
  await expect(seen(desk, 'Tell these owners by phone')).toBeVisible();
  await expect(seen(desk, 'Thu, 14 Jan, 14:00')).toBeVisible();
  await expectAccessible(desk);
  expect((await practice.manager.call(getAppointment, { params })).start).toBe(
    '2027-01-14T13:00:00.000Z',
  );
});

test('a summer visit booked in January goes into the calendar at its hour, and near it only the phone can cancel', async ({
  world,
  openPage,
  setTime,
}) => {
  const practice = await world.practice({ address: 'Hofweg 1, Hof; links' });
  const owner = await practice.owner();
  const visit = await bookVisit(practice, owner, { start: '2027-07-01T10:00:00+02:00' });
  const page = await openPage(owner, `/appointment/${visit.id}`, { timezoneId: 'Europe/Helsinki' });
  await expect(seen(page, 'Thu, 1 Jul, 10:00 (Berlin time)')).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, /Add to calendar/).click();
  const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      'DTSTART:20270701T080000Z',
      'DTEND:20270701T082000Z',
      'LOCATION:Hofweg 1\\, Hof\\; links',
    ]),
  );

  await setTime('2027-06-30T09:00:00.000Z');
  await page.reload();
  await expect(seen(page, 'Too late to change online')).toBeVisible();
  await expect(button(page, 'Phone +49 30 5550100')).toBeVisible();
  await expect(button(page, 'Cancel appointment')).toHaveCount(0);
  await expectAccessible(page);
});

test('on a small German phone, staff publish a single slot and decline its request with a reason', async ({
  practice,
  owner,
  openPage,
}) => {
  const small = { viewport: { width: 320, height: 640 } };
  await practice.manager.call(updatePractice, { params: practice, body: { autoAccept: false } });
  await addDog(owner);
  for (const person of [owner, practice.manager]) {
    person.user = await person.call(updateMe, { body: { language: 'de' } });
  }
  const desk = await openPage(practice.manager, '/staff/hours', small);
  await button(desk, 'Einzeltermin anlegen').click();
  await field(desk, 'Beginn').fill('7:00');
  await button(desk, 'Veröffentlichen').click();
  await expect(seen(desk, 'Diese Zeit ist schon vorbei')).toBeVisible();
  await expectAccessible(desk);
  await field(desk, 'Datum').fill('13.1.2027');
  await button(desk, 'Veröffentlichen').click();
  await expect(seen(desk, '20 Minuten, 0 von 1 gebucht')).toBeVisible();
  await expectAccessible(desk);

  const page = await openPage(owner, '/book?reason=Surgery', small);
  await expect(radio(page, '07:00')).toBeVisible();
  await expectAccessible(page);
  await radio(page, '07:00').click();
  await button(page, 'Anfrage senden').click();
  await expect(page).toHaveURL(/\/appointment\//);
  await page.goto('/appointments');
  await expect(seen(page, 'Angefragt')).toBeVisible();
  await expectAccessible(page);

  await desk.goto('/staff/requests');
  await expect(button(desk, 'Ablehnen')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Ablehnen').click();
  await field(desk, 'Grund').fill('Bitte erst zur Voruntersuchung');
  await expectAccessible(desk);
  await button(desk, 'Anfrage ablehnen').click();

  await expect(seen(page, 'Keine anstehenden Termine')).toBeVisible();
  await page.getByRole('tab', { name: 'Vergangen' }).click();
  await button(page, /Abgelehnt/).click();
  await expect(seen(page, 'Bitte erst zur Voruntersuchung')).toBeVisible();
  await expectAccessible(page);
});
