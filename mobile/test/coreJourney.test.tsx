import { createInvitation, getMe } from '@vetpractice/contract/auth';
import { bookAppointment, listAppointments } from '@vetpractice/contract/booking';
import { createPet, listPets } from '@vetpractice/contract/pets';

import { publishSlot, usualReason } from '../../server/test/fixtures/booking';
import { newEmail } from '../../server/test/world';
import { fill, fireEvent, openApp, press, screen, setTime, world } from './app';

async function signUp(email: string, invitationCode: string) {
  await openApp(null);
  await fill('E-mail address', email);
  await press('Send code');
  await press('I have an invitation');
  await fill('One-time code', await world.latestCode(email));
  await fill('Invitation code', invitationCode);
  await fill('Your name', 'Anna Berg');
  await press('Join the practice');
}

/** Turns the open date picker to a day. Android's dialog then closes; the wheel of iOS stays. */
async function pickBirthDate(date: string) {
  if (!screen.queryByTestId('date-picker')) await press('Birth date');
  fireEvent(
    screen.getByTestId('date-picker'),
    'change',
    { type: 'set' },
    new Date(`${date}T12:00Z`),
  );
}

async function ownerWithDog(practice) {
  const owner = await practice.owner();
  const pet = await owner.call(createPet, { body: { name: 'Bruno', species: 'dog' } });
  return { owner, pet };
}

async function chooseEarliestSlot(practice) {
  await press('Book appointment');
  await press(new RegExp(usualReason(practice)), 'radio');
  await press(/Earliest free time/);
}

test('Acceptance check 1: a valid invitation leads to an empty Home, linked to the practice', async () => {
  const practice = await world.practice();
  const email = newEmail();
  const { code } = await practice.manager.call(createInvitation, { body: { email } });

  await signUp(email, code.toLowerCase());

  await screen.findByText('Add your first pet');
  await screen.findByText('Linden Veterinary Practice');
  expect(await (await world.signIn(email)).call(getMe)).toMatchObject({
    practiceIds: [practice.id],
  });
});

test('Acceptance check 2: an expired invitation blocks sign-up', async () => {
  const practice = await world.practice();
  const email = newEmail();
  const body = { email, expiresAt: '2027-01-12T08:00:00Z' };
  const { code } = await practice.manager.call(createInvitation, { body });
  await setTime('2027-01-12T08:01:00.000Z');

  await signUp(email, code);

  await screen.findByText('Invitation not valid, ask your practice');
  expect(await world.sql('select id from users where email = $1', [email])).toEqual([]);
});

test('Acceptance check 3: a birth date tomorrow is rejected, and the corrected pet is listed', async () => {
  const owner = await (await world.practice()).owner();
  const app = await openApp(owner, '/pets');
  await press('Add pet');
  await fill('Name', 'Bruno');
  await press(/Dog/, 'radio');
  await pickBirthDate('2027-01-12');
  await press('Save');
  await screen.findByText('The birth date cannot be in the future');
  expect((await owner.call(listPets)).items).toEqual([]);

  await pickBirthDate('2020-01-01');
  await press('Save');
  await screen.findByRole('button', { name: /Bruno/ });
  expect(app.getPathname()).toBe('/pets');
  expect((await owner.call(listPets)).items).toMatchObject([
    { name: 'Bruno', species: 'dog', birthDate: '2020-01-01' },
  ]);
});

test('Acceptance check 4: a booking is confirmed and brings four pending documents', async () => {
  const practice = await world.practice();
  const { owner } = await ownerWithDog(practice);
  await publishSlot(practice, { capacity: 1 });

  await openApp(owner);
  await chooseEarliestSlot(practice);
  await press('Confirm booking');

  await screen.findByText('Confirmed');
  expect(await screen.findAllByRole('button', { name: /To sign/ })).toHaveLength(4);
  const [visit] = (await owner.call(listAppointments)).items;
  expect(visit.state).toBe('confirmed');
  expect(visit.pendingDocuments).toHaveLength(4);
});

test('Acceptance check 5: the second owner to confirm sees "Slot just taken"', async () => {
  const practice = await world.practice();
  const [first, second] = [await ownerWithDog(practice), await ownerWithDog(practice)];
  const slot = await publishSlot(practice, { capacity: 1 });

  await openApp(second.owner);
  await chooseEarliestSlot(practice);
  const body = { petId: first.pet.id, slotId: slot.id, reason: usualReason(practice) };
  await first.owner.call(bookAppointment, { body });
  await press('Confirm booking');

  await screen.findAllByText('Slot just taken');
  await screen.findByText('No free times');
  expect((await second.owner.call(listAppointments)).items).toEqual([]);
});
