import { APPOINTMENT_STATES, getAppointment } from '@vetpractice/contract/booking';
import {
  addPatientWalkIn,
  addWalkIn,
  callIn,
  callReceipt,
  checkIn,
  listBoard,
  queueOf,
  sendReceipt,
  undoCall,
} from '@vetpractice/contract/checkin';
import { addMs, MINUTE_MS } from '@vetpractice/contract/time';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { dayCode, readyVisit, waitingVisit } from '../../../test/fixtures/checkin';
import { openLive } from '../../../test/liveClient';
import { openWorld } from '../../../test/localWorld';
import { openRemoteWorld } from '../../../test/remoteWorld';
import { TEST_POSTGRES } from '../../../test/testDatabase';

const START = '2027-01-11T08:00:00.000Z';
const world = await openWorld();
let practice, owner, desk;

beforeEach(async () => {
  await world.setNow(START);
  practice = await world.practice();
  owner = await practice.owner();
  desk = practice.manager;
});

async function pass(ms: number) {
  await world.setNow(addMs(await world.now(), ms));
  await world.runJobs();
}

const callMails = async () =>
  (await world.mails(owner.email))
    .map(({ subject }) => subject)
    .filter((text) => text.includes('come in'));

const LEADS_TO = {
  checkin: { confirmed: 'checked_in', checked_in: 'checked_in', called: 'called' },
  call: { checked_in: 'called', called: 'called' },
  'undo-call': { called: 'checked_in' },
  complete: { called: 'completed' },
  'no-show': { confirmed: 'no_show' },
  reopen: { completed: 'called', no_show: 'confirmed' },
};

test.each(Object.entries(LEADS_TO))('%s, from every state', async (move, leadsTo) => {
  const { id } = await waitingVisit(practice, owner);
  const path = `/appointments/${id}/${move}`;
  for (const state of APPOINTMENT_STATES) {
    await world.sql('update appointments set state = $1 where id = $2', [state, id]);
    expect((await owner.send('POST', path, { room: '2' })).status).toBe(
      move === 'checkin' ? 400 : 403,
    );
    const { status, body } = await desk.send('POST', path, { room: '2' });
    expect([state, status === 200 ? body.state : status]).toEqual([state, leadsTo[state] ?? 409]);
  }
});

test('an early owner in the car is called on all their devices, and others hear nothing of it', async () => {
  const { id } = await readyVisit(practice, owner, { start: '2027-01-11T09:00:00.000Z' });
  const behind = await practice.owner();
  await waitingVisit(practice, behind, { start: '2027-01-11T09:20:00.000Z' });
  await pass(5 * MINUTE_MS);
  const { payload } = await dayCode(practice);
  await owner.call(checkIn, { params: { id }, body: { payload, waitLocation: 'car' } });
  const sockets = await Promise.all(
    [owner, owner, behind].map(({ token }) => openLive(world.url, token)),
  );

  await desk.call(callIn, { params: { id }, body: { room: ' 2 ' } });
  for (const socket of sockets.slice(0, 2)) {
    await socket.waitFor({ type: 'called', appointmentId: id, room: '2' });
  }
  await sockets[2].waitFor({ type: 'changed', subject: 'appointment' });
  expect(JSON.stringify(sockets[2].events)).not.toContain(id);
  sockets.forEach((socket) => socket.close());

  await pass(180 * MINUTE_MS);
  expect(await desk.call(getAppointment, { params: { id } })).toMatchObject({
    state: 'called',
    room: '2',
    waitLocation: 'car',
  });
});

test('two desks calling at once make one call', async () => {
  const { id } = await waitingVisit(practice, owner);
  const replies = await Promise.all(
    ['1', '2'].map((room) =>
      desk.attempt(callIn, { params: { id }, body: { room, callsSeen: 0 } }),
    ),
  );
  expect(replies.map(({ body }) => body.code ?? body.callCount).sort()).toEqual([
    1,
    'already_called',
  ]);
});

test('a receipt belongs to one call, and only a call that stands unanswered is mailed', async () => {
  const params = { id: (await waitingVisit(practice, owner)).id };
  const call = (room) => desk.call(callIn, { params, body: { room } });
  const report = (receipt, callCount) =>
    owner.call(sendReceipt, { params, body: { receipt, callCount } });
  const receipt = async () =>
    callReceipt(await desk.call(getAppointment, { params }), await world.now());

  await call('1');
  await desk.call(undoCall, { params, body: {} });
  await call('2');
  await report('on_my_way', 1);
  await pass(19_999);
  expect([await receipt(), await callMails()]).toEqual(['sent', []]);
  await pass(1);
  expect([await receipt(), await callMails()]).toEqual([
    'not_reached',
    ['Bruno: Please come in, room 2'],
  ]);
  await report('seen', 2);
  expect(await receipt()).toBe('seen');

  await call('3');
  expect(await receipt()).toBe('sent');
  const forged = await desk.attempt(sendReceipt, {
    params,
    body: { receipt: 'seen', callCount: 3 },
  });
  expect(forged.status).toBe(403);
  await report('on_my_way', 3);
  await pass(20_000);
  expect([await receipt(), (await callMails()).length]).toEqual(['on_my_way', 1]);
});

test('a walk-in needs a name and a species, and an emergency goes first', async () => {
  await waitingVisit(practice, owner, { start: '2027-01-11T08:01:00.000Z' });
  await pass(5 * MINUTE_MS);
  const walkIn = await desk.call(addWalkIn, { body: { name: 'Rex', species: 'dog' } });
  expect(walkIn).toMatchObject({
    queuePos: 2,
    slotId: null,
    pendingDocuments: [],
    ownerHasApp: false,
  });
  const urgent = await desk.call(addWalkIn, {
    body: { name: 'Mimi', species: 'cat', emergency: true },
  });
  expect(urgent.queuePos).toBe(1);
  const twice = await desk.attempt(addPatientWalkIn, { params: { id: walkIn.petId }, body: {} });
  expect(twice.body.code).toBe('already_waiting');
});

test('after any moves, positions read 1 to n in the order that the board works out', async () => {
  const ids: string[] = [];
  for (const minute of [10, 10, 20, 30, 40, 50]) {
    ids.push((await readyVisit(practice, owner, { start: addMs(START, minute * MINUTE_MS) })).id);
  }
  const moves = fc.constantFrom(
    'checkin',
    'checkin',
    'checkin',
    'call',
    'undo-call',
    'cancel',
    'waiting',
  );
  const steps = fc.array(fc.tuple(moves, fc.constantFrom(...ids), fc.nat(4)), {
    minLength: 25,
    maxLength: 25,
  });
  const property = fc.asyncProperty(steps, async (taken) => {
    await world.setNow(START);
    // Without a slot, the same visits can be cancelled in run after run.
    await world.sql(
      `update appointments set state = 'confirmed', slot_id = null, emergency = false where practice_id = $1`,
      [practice.id],
    );
    for (const [move, id, minutes] of taken) {
      await world.setNow(addMs(await world.now(), minutes * MINUTE_MS));
      const method = move === 'waiting' ? 'PATCH' : 'POST';
      const reply = await desk.send(method, `/appointments/${id}/${move}`, {
        room: '1',
        emergency: true,
      });
      expect([200, 409]).toContain(reply.status);
      const { items } = await desk.call(listBoard, { query: {} });
      const queue = queueOf(items, await world.now());
      expect(queue.map(({ queuePos }) => queuePos)).toEqual(queue.map((_, index) => index + 1));
      expect(items.filter(({ queuePos }) => queuePos !== null)).toHaveLength(queue.length);
    }
  });
  await fc.assert(property, { seed: 20270111, numRuns: 5 });
});

test.runIf(TEST_POSTGRES)(
  'a call on one process reaches an owner connected to another',
  async () => {
    const { id } = await waitingVisit(practice, owner);
    const { databaseUrl, dataDir } = world.settings;
    const second = await openRemoteWorld({ settings: { databaseUrl, dataDir } });
    try {
      const live = await openLive(second.url, owner.token);
      await desk.call(callIn, { params: { id }, body: { room: '2' } });
      expect(await live.waitFor({ type: 'called' })).toMatchObject({
        appointmentId: id,
        room: '2',
      });
      live.close();
    } finally {
      await second.close();
    }
  },
);
