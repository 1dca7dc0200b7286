// The routes that outside clients depend on. Nothing here comes from the contract, so renaming a
// path or a field there fails this test.
import { createHmac } from 'node:crypto';

import { expect, test } from 'vitest';

import { HISTORY_ANSWERS, signatureOf } from '../test/fixtures/documents';
import { picture, upload } from '../test/fixtures/files';
import { httpClient } from '../test/httpClient';
import { openLive } from '../test/liveClient';
import { openWorld } from '../test/localWorld';

const FIELDS = {
  user: 'id authSubject email name role practiceIds pushToken createdAt',
  practice: 'id name timezone autoAccept cancelHours reasons',
  invitation: 'code practiceId email expiresAt usedBy',
  link: 'userId practiceId createdAt',
  pet: 'id ownerId practiceId name species breed sex neutered birthDate microchip photoUrl deletedAt',
  slot: 'id practiceId start durationMin capacity booked',
  appointment:
    'id petId ownerId practiceId slotId reason note state waitLocation room queuePos checkedInAt',
  document: 'id appointmentId type body fields answers signatureUrl state submittedAt',
  record: 'id petId type title date fileUrl mime text createdBy',
  medication: 'id petId name dose frequency startDate endDate',
  planItem: 'id petId kind title dueAt repeatDays state doneAt',
  vaccination: 'id petId vaccine batch givenAt validUntil vetName',
  invoice: 'id practiceId ownerId petId number lines totalCents currency state dueAt paymentRef',
  article: 'id practiceId title category body species publishedAt',
};

function shaped(kind: keyof typeof FIELDS, object) {
  expect(Object.keys(object)).toEqual(expect.arrayContaining(FIELDS[kind].split(' ')));
  return object;
}

const world = await openWorld();

/** Like many clients, it calls every request JSON, also one without a body. */
function client(token?: string) {
  const { send } = httpClient(world.url, token);
  return async (status: number, route: string, body?: object) => {
    const [method, path] = route.split(' ');
    const reply = await send(method, path, body, { 'content-type': 'application/json' });
    expect(reply.status, `${route}: ${reply.bytes}`).toBe(status);
    return reply.body;
  };
}

test('an outside client joins, books, signs, checks in and is called', async () => {
  const { id: practiceId, manager } = await world.practice();
  const [anyone, desk] = [client(), client(manager.token)];
  const email = 'anna@example.com';
  await anyone(200, 'GET /health');

  const invitation = shaped('invitation', await desk(201, 'POST /invitations', { email }));
  await anyone(204, 'POST /auth/code', { email });
  const code = await world.latestCode(email);
  await anyone(400, 'POST /auth/verify', { email, code: 'wrong' });
  await anyone(422, 'POST /auth/verify', { email, code, invitationCode: null });
  const { token, user } = await anyone(200, 'POST /auth/verify', {
    email,
    code,
    invitationCode: invitation.code,
  });
  const owner = client(token);
  expect(shaped('user', user).practiceIds).toEqual([practiceId]);
  await owner(200, 'PATCH /me', { pushToken: 'abc' });
  expect((await owner(200, 'GET /me')).pushToken).toBe('abc');

  await desk(200, `PATCH /practices/${practiceId}`, { reasons: ['Lameness'] });
  const practice = shaped('practice', await owner(200, `GET /practices/${practiceId}`));
  expect(practice).not.toHaveProperty('checkinSecret');
  const pet = shaped('pet', await owner(201, 'POST /pets', { name: 'Bruno', species: 'dog' }));
  await owner(200, `PATCH /pets/${pet.id}`, { breed: 'Boxer' });
  expect((await desk(200, 'GET /pets?q=bruno')).items).toMatchObject([{ breed: 'Boxer' }]);

  const size = { durationMin: 20, capacity: 1 };
  const slot = await desk(201, 'POST /slots', { start: '2027-01-11T09:30+01:00', ...size });
  await desk(201, 'POST /slot-templates', { weekday: 5, from: '09:00', to: '09:20', ...size });
  const { items: slots } = await owner(200, 'GET /slots?from=2027-01-11&to=2027-01-15');
  expect(slots).toMatchObject([shaped('slot', slot), { start: '2027-01-15T08:00:00.000Z' }]);

  const booking = { petId: pet.id, reason: 'Lameness' };
  const booked = await owner(201, 'POST /appointments', { ...booking, slotId: slot.id });
  const visit = `/appointments/${shaped('appointment', booked).id}`;
  const cat = await owner(201, 'POST /pets', { name: 'Mia', species: 'cat' });
  expect(
    await owner(409, 'POST /appointments', { ...booking, petId: cat.id, slotId: slot.id }),
  ).toMatchObject({ code: 'slot_taken', message: 'Slot just taken' });
  await owner(204, `DELETE /pets/${cat.id}`);

  await desk(200, `PATCH /practices/${practiceId}`, { autoAccept: false });
  const request = async () =>
    (await owner(201, 'POST /appointments', { ...booking, slotId: slots[1].id })).id;
  await desk(200, `POST /appointments/${await request()}/decline`, {});
  const { id, state } = await desk(200, `POST /appointments/${await request()}/confirm`, {});
  expect(state).toBe('confirmed');
  await owner(200, `POST /appointments/${id}/cancel`, {});

  const { checkinSecret } = await desk(200, `GET /practices/${practiceId}/checkin-secret`);
  const hmac = createHmac('sha256', checkinSecret).update('2027-01-11').digest('hex');
  const arrival = { payload: `${practiceId}:${hmac}`, waitLocation: 'car' };
  expect((await owner(409, `POST ${visit}/checkin`, arrival)).code).toBe('documents_pending');
  for (const document of (await owner(200, `GET ${visit}`)).documents) {
    const answers = document.type === 'history_form' ? HISTORY_ANSWERS : undefined;
    const path = `/documents/${shaped('document', document).id}`;
    await owner(200, `POST ${path}/submit`, { answers, signature: signatureOf(20) });
    expect((await desk(200, `POST ${path}/accept`, {})).state).toBe('accepted');
  }
  expect(await owner(200, `POST ${visit}/checkin`, arrival)).toMatchObject({
    state: 'checked_in',
    queuePos: 1,
  });

  const live = await openLive(world.url, token);
  await desk(200, `POST ${visit}/call`, { room: '2' });
  await live.waitFor({ type: 'called', appointmentId: booked.id, room: '2' });
  expect((await desk(200, `POST ${visit}/complete`, {})).state).toBe('completed');

  const second = client((await world.practice()).manager.token);
  const invitationCode = (await second(201, 'POST /invitations', { email })).code;
  shaped('link', await owner(201, 'POST /me/links', { invitationCode }));
  await owner(204, 'POST /auth/sign-out');
  await owner(401, 'GET /me');
  live.close();
});

test('an outside client keeps a file, a plan and bills', async () => {
  const practice = await world.practice();
  const anna = await practice.owner();
  const [desk, owner] = [client(practice.manager.token), client(anna.token)];
  const pet = `/pets/${(await owner(201, 'POST /pets', { name: 'Bruno', species: 'dog' })).id}`;

  const dose = { vaccine: 'Rabies', batch: 'B1', givenAt: '2026-01-31', vetName: 'Dr. Roth' };
  await desk(201, `POST ${pet}/vaccinations`, { ...dose, validUntil: '2027-01-31' });
  const { entries, history, verifyUrl } = await owner(200, `GET ${pet}/certificate`);
  expect([shaped('vaccination', entries[0]).status, history]).toEqual(['due_soon', []]);
  expect(new URL(verifyUrl).pathname).toMatch(/^\/verify\//);

  const task = { kind: 'home_task', title: 'Drops', dueAt: '2027-01-11T08:00:00Z', repeatDays: 7 };
  const item = shaped('planItem', await desk(201, `POST ${pet}/plan-items`, task));
  await owner(200, `POST /plan-items/${item.id}/done`, {});
  expect((await owner(200, `GET ${pet}/plan-items`)).items).toMatchObject([
    { state: 'open', dueAt: '2027-01-18T08:00:00.000Z' },
    { state: 'done' },
  ]);

  const { url } = (await upload(practice.manager, await picture().jpeg().toBuffer())).body;
  const xray = { type: 'xray', title: 'Hip', date: '2027-01-11', fileUrl: url };
  shaped('record', await desk(201, `POST ${pet}/records`, xray));
  const drug = { name: 'Meloxicam', dose: '2 mg', frequency: 'daily', startDate: '2027-01-11' };
  shaped('medication', await desk(201, `POST ${pet}/medications`, drug));
  const article = { title: 'Ticks', category: 'Parasites', body: 'Look.', species: ['dog'] };
  shaped('article', await desk(201, 'POST /articles', article));

  const lines = [{ text: 'Consultation', qty: 2, unitCents: 1000, vatPct: '19' }];
  const bill = await desk(201, 'POST /invoices', { ownerId: anna.id, lines, dueAt: '2027-01-25' });
  await owner(404, `GET /invoices/${bill.id}`);
  await desk(200, `POST /invoices/${bill.id}/send`);
  const [listed] = (await owner(200, 'GET /invoices')).items;
  expect(shaped('invoice', listed)).toMatchObject({ state: 'open', totalCents: 2380 });
  const session = await owner(200, `POST /invoices/${bill.id}/pay`, { method: 'klarna' });
  expect(session.url).toMatch(/^http/);
  expect((await owner(200, `GET /invoices/${bill.id}`)).state).toBe('pending');
});
