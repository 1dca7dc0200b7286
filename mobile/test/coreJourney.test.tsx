import { createInvitation, getMe } from '@vetpractice/contract/auth';
import { bookAppointment, getAppointment, listAppointments } from '@vetpractice/contract/booking';
import { callIn } from '@vetpractice/contract/checkin';
import { createPet, listPets } from '@vetpractice/contract/pets';
import { player } from 'expo-audio';
import { centre } from 'expo-notifications';

import { bookVisit, publishSlot, usualReason } from '../../server/test/fixtures/booking';
import { dayCode, readyVisit, SOON, waitingVisit } from '../../server/test/fixtures/checkin';
import { signatureOf, signDocuments } from '../../server/test/fixtures/documents';
import { openLive } from '../../server/test/liveClient';
import { newEmail } from '../../server/test/world';
import { fill, fireEvent, openApp, press, screen, setTime, waitFor, world } from './app';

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

async function sign(title: string) {
  await screen.findByRole('heading', { name: title });
  if (title === 'Medical history form') {
    await press('Normal', 'radio');
    await press('No', 'radio');
  }
  fireEvent(screen.getByTestId('signature-canvas'), 'stroke', signatureOf()[0]);
  await press('Submit');
}

async function scan(payload: string) {
  fireEvent(await screen.findByTestId('camera'), 'seeQr', payload);
}

async function stateOf(visit, owner) {
  return (await owner.call(getAppointment, { params: visit })).state;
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

test('Acceptance check 6: a pending history form blocks check-in until it is submitted', async () => {
  const practice = await world.practice();
  const owner = await practice.owner();
  const visit = await bookVisit(practice, owner, { start: SOON });
  await signDocuments(owner, visit.documents.slice(0, 3));
  const { payload } = await dayCode(practice);

  await openApp(owner, '/checkin');
  await scan(payload);
  await screen.findByText('Please complete these first: Medical history form.');
  expect(await stateOf(visit, owner)).toBe('confirmed');

  await press('Complete documents');
  await sign('Medical history form');
  await scan(payload);
  await screen.findByRole('heading', { name: 'Checked in' });
  expect(await stateOf(visit, owner)).toBe('checked_in');
});

test('Acceptance check 7: the QR from yesterday is an invalid code', async () => {
  const practice = await world.practice();
  const owner = await practice.owner();
  const visit = await readyVisit(practice, owner);

  await openApp(owner, '/checkin');
  await scan((await dayCode(practice, '2027-01-10')).payload);

  await screen.findByText('Invalid code');
  expect(await stateOf(visit, owner)).toBe('confirmed');
});

test('Acceptance check 8: staff tap Call with room 2, a push goes out, and Waiting shows the room', async () => {
  const practice = await world.practice();
  const owner = await practice.owner();
  const visit = await waitingVisit(practice, owner);
  const ownersPhone = await openLive(world.url, owner.token);

  await openApp(await practice.staff(), '/staff/today');
  await press('Call: Bruno');
  await press('Room 2');
  expect(await ownersPhone.waitFor({ type: 'called' })).toMatchObject({
    appointmentId: visit.id,
    room: '2',
  });
  ownersPhone.close();

  await openApp(owner, '/waiting');
  await screen.findByRole('heading', { name: 'Please come in, room 2' });
});

test('a new owner joins, adds a pet, books, signs, scans, and is called into room 2', async () => {
  const practice = await world.practice();
  const email = newEmail();
  const { code } = await practice.manager.call(createInvitation, { body: { email } });
  await publishSlot(practice, { start: SOON });

  await signUp(email, code);
  await press('Add pet');
  await fill('Name', 'Bruno');
  await press(/Dog/, 'radio');
  await press('Save');
  await chooseEarliestSlot(practice);
  await press('Confirm booking');

  await press(/Treatment contract/);
  await sign('Treatment contract');
  await sign('Anaesthetic information');
  await sign('Data protection agreement');
  await sign('Medical history form');
  await press('Done');

  await press('Check in');
  await scan((await dayCode(practice)).payload);
  await screen.findByText('You are next');

  const [visit] = (await (await world.signIn(email)).call(listAppointments)).items;
  player.play.mockClear();
  await practice.manager.call(callIn, { params: visit, body: { room: '2' } });
  await screen.findByRole('heading', { name: 'Please come in, room 2' });
  await waitFor(() => {
    expect([...centre.shown.values()]).toMatchObject([
      { content: { title: 'Bruno', body: 'Please come in, room 2' } },
    ]);
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  await press('On my way');
  await waitFor(async () => {
    const called = await practice.manager.call(getAppointment, { params: visit });
    expect(called.callAnsweredAt).not.toBeNull();
  });
});
