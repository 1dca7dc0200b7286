import { cancelAppointment } from '@vetpractice/contract/booking';
import { createClient, createPet, listPets } from '@vetpractice/contract/pets';

import { bookVisit } from '../server/test/fixtures/booking';
import { button, DESK, expect, expectAccessible, field, seen, test } from './support';

test('Acceptance check 3: a birth date tomorrow is rejected, and the corrected pet is listed', async ({
  owner,
  openPage,
}) => {
  const page = await openPage(owner, '/pets');
  await button(page, 'Add pet').click();
  await field(page, 'Name').fill('Bruno');
  await page.getByRole('radio', { name: 'Dog' }).click();
  await field(page, 'Birth date').fill('12 Jan 2027');
  await button(page, 'Save').click();
  await expect(seen(page, 'The birth date cannot be in the future')).toBeVisible();
  await expect(field(page, 'Birth date')).toBeFocused();
  await expectAccessible(page);
  expect((await owner.call(listPets, { query: {} })).items).toEqual([]);

  await field(page, 'Birth date').fill('3/4/2022');
  await expect(seen(page, 'Day and month could be either way round')).toBeVisible();
  await field(page, 'Birth date').fill('3.4.2022');
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/pets');
  await expect(button(page, /^Bruno Dog · 4\syears/)).toBeVisible();
  await expectAccessible(page);
});

test('an owner edits a pet, is warned of losing input, and deletes it once no visit is planned', async ({
  practice,
  owner,
  openPage,
}) => {
  const visit = await bookVisit(practice, owner);
  const page = await openPage(owner, '/pets');
  await button(page, /^Bruno Dog/).click();
  await button(page, 'Edit').click();
  await field(page, 'Breed').fill('Beagle');
  await page.getByRole('switch', { name: 'Neutered' }).check();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(`/pet/${visit.petId}`);
  await expect(seen(page, 'Dog · Beagle')).toBeVisible();
  expect((await owner.call(listPets, { query: {} })).items).toMatchObject([{ neutered: true }]);
  await expectAccessible(page);

  await button(page, 'Edit').click();
  await button(page, 'Delete pet').click();
  await button(page, 'Delete').click();
  await expect(seen(page, 'This pet has an appointment coming up')).toBeVisible();
  await owner.call(cancelAppointment, { params: { id: visit.id }, body: {} });
  await button(page, 'Delete pet').click();
  await button(page, 'Delete').click();
  await expect(page).toHaveURL('/pets');
  await expect(seen(page, 'Add your first pet')).toBeVisible();
});

test('an owner of two practices sees each pet with its own', async ({ world, owner, openPage }) => {
  await owner.call(createPet, { body: { name: 'Bruno', species: 'dog' } });
  const clinic = await world.practice({ name: 'Heide Horse Clinic' });
  const page = await openPage(await clinic.owner({ email: owner.email }), '/pets');
  await button(page, 'Add pet').click();
  await field(page, 'Name').fill('Donner');
  await page.getByRole('radio', { name: 'Horse', exact: true }).click();
  await page.getByRole('radio', { name: 'Heide Horse Clinic' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^Heide Horse Clinic Donner/)).toBeVisible();
  await expect(button(page, /^Linden Veterinary Practice Bruno/)).toBeVisible();
});

test('the desk adds a client and pet, finds them however typed, and edits the client', async ({
  practice,
  openPage,
}) => {
  await practice.manager.call(createClient, { body: { name: 'Ole Holm' } });
  const desk = await openPage(practice.manager, '/staff/patients', DESK);
  await button(desk, 'New client').click();
  await field(desk, 'Name').fill('Jörg Müller');
  await button(desk, 'Save').click();
  await button(desk, 'Add pet').click();
  await field(desk, 'Name').fill('Mimi');
  await desk.getByRole('radio', { name: 'Cat' }).click();
  await button(desk, 'Save').click();
  await expect(desk.getByRole('heading', { name: 'Mimi', exact: true })).toBeVisible();
  await expectAccessible(desk);

  await desk.goto('/staff/patients');
  await expect(seen(desk, 'Ole Holm')).toBeVisible();
  await desk.getByRole('searchbox').fill('MUELLER mimi');
  await expect(seen(desk, 'Ole Holm')).toBeHidden();
  await expectAccessible(desk);
  await button(desk, 'Jörg Müller').click();
  await button(desk, 'Edit').click();
  await field(desk, 'Phone').fill('0171 234 56 78');
  await button(desk, 'Save').click();
  await expect(seen(desk, '0171 234 56 78')).toBeVisible();
  await expectAccessible(desk);
});
