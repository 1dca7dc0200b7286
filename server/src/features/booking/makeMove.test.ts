import {
  cancelAppointment,
  confirmAppointment,
  declineAppointment,
  getAppointment,
  listAppointmentMoves,
  listAppointments,
  listRequests,
  listSlots,
  moveAppointment,
} from '@vetpractice/contract/booking';
import { beforeEach, expect, test } from 'vitest';

import { bookVisit, IN_TWO_DAYS, publishSlot } from '../../../test/fixtures/booking';
import { openLive } from '../../../test/liveClient';
import { openWorld } from '../../../test/localWorld';
import { cancelFutureAppointments } from './cancelFuture';

const world = await openWorld();
beforeEach(() => world.setNow('2027-01-11T08:00:00.000Z'));

const NEXT_WEEK = '2027-01-18T13:00:00.000Z';
const outcome = ({ status, body }) => `${status} ${body.code ?? body.state}`;

async function booked({ autoAccept = true } = {}) {
  const practice = await world.practice();
  await world.sql('update practices set auto_accept = $2 where id = $1', [practice.id, autoAccept]);
  const owner = await practice.owner();
  const visit = await bookVisit(practice, owner);
  return {
    practice,
    owner,
    visit,
    desk: practice.manager,
    plain: { params: visit, body: {} },
    freeStarts: async () =>
      (await owner.call(listSlots, { query: {} })).items.map((slot) => slot.start),
    mailAbout: async (news: string) =>
      (await world.mails(owner.email)).find(({ subject }) =>
        subject.startsWith(`Appointment ${news}`),
      ),
  };
}

test('a request holds its place until staff confirm it, which the owner hears', async () => {
  const { owner, visit, desk, plain, freeStarts, mailAbout } = await booked({ autoAccept: false });
  expect(visit.state).toBe('requested');
  expect(await freeStarts()).toEqual([]);
  expect((await desk.call(listRequests, { query: {} })).items).toMatchObject([{ id: visit.id }]);
  expect(outcome(await owner.attempt(confirmAppointment, plain))).toBe('403 forbidden');

  const phone = await openLive(world.url, owner.token);
  expect(outcome(await desk.attempt(confirmAppointment, plain))).toBe('200 confirmed');
  await phone.waitFor({ subject: 'appointment', id: visit.id });
  phone.close();
  expect((await mailAbout('confirmed'))?.text).toContain(`/appointment/${visit.id}`);
  expect(outcome(await desk.attempt(declineAppointment, plain))).toBe('409 invalid_move');
  expect((await desk.call(listRequests, { query: {} })).items).toEqual([]);
});

test('a decline frees the place once, removes the documents and gives the reason', async () => {
  const { owner, visit, desk, freeStarts, mailAbout } = await booked({ autoAccept: false });
  const decline = () =>
    desk.attempt(declineAppointment, { params: visit, body: { reason: 'We treat no horses' } });
  const replies = await Promise.all([decline(), decline(), decline()]);
  expect(replies.map(outcome).sort()).toEqual([
    '200 declined',
    '409 invalid_move',
    '409 invalid_move',
  ]);
  expect(await freeStarts()).toEqual([IN_TWO_DAYS]);
  expect(await owner.call(getAppointment, { params: visit })).toMatchObject({
    stateReason: 'We treat no horses',
    documents: [],
  });
  expect((await mailAbout('declined'))?.text).toContain('Reason: We treat no horses');
});

test('an owner cancels or moves until the limit, and staff always', async () => {
  const { practice, owner, visit, desk, plain, mailAbout } = await booked();
  const move = {
    params: visit,
    body: { slotId: (await publishSlot(practice, { start: NEXT_WEEK })).id },
  };
  const second = await bookVisit(practice, owner);

  await world.setNow('2027-01-12T09:00:00.000Z');
  expect(outcome(await owner.attempt(cancelAppointment, { params: second, body: {} }))).toBe(
    '200 cancelled',
  );
  await world.setNow('2027-01-12T09:00:00.001Z');
  expect(outcome(await owner.attempt(cancelAppointment, plain))).toBe('409 cancel_too_late');
  expect(outcome(await owner.attempt(moveAppointment, move))).toBe('409 cancel_too_late');
  expect(outcome(await desk.attempt(cancelAppointment, plain))).toBe('200 cancelled');
  expect(await mailAbout('cancelled')).toBeDefined();

  const listed = async (when) =>
    (await owner.call(listAppointments, { query: { when } })).items.length;
  expect([await listed('upcoming'), await listed('past')]).toEqual([0, 2]);
});

test('a move takes the new place and frees the old with its documents kept, or does nothing', async () => {
  const { practice, owner, visit, desk, freeStarts, mailAbout } = await booked();
  const moveTo = (slotId) => owner.attempt(moveAppointment, { params: visit, body: { slotId } });
  const others = await bookVisit(practice, await practice.owner());
  const ownOther = await bookVisit(practice, owner, { petId: visit.petId });
  expect(outcome(await moveTo(others.slotId))).toBe('409 slot_taken');
  expect(outcome(await moveTo(ownOther.slotId))).toBe('422 already_booked');
  expect(outcome(await moveTo((await publishSlot(await world.practice())).id))).toBe(
    '404 not_found',
  );
  expect(await owner.call(getAppointment, { params: visit })).toEqual(visit);

  const slot = await publishSlot(practice, { start: NEXT_WEEK, durationMin: 30 });
  expect(outcome(await moveTo(slot.id))).toBe('200 confirmed');
  expect(outcome(await moveTo(slot.id))).toBe('200 confirmed');
  expect(await owner.call(getAppointment, { params: visit })).toEqual({
    ...visit,
    slotId: slot.id,
    start: NEXT_WEEK,
    durationMin: 30,
  });
  expect(await freeStarts()).toEqual([IN_TWO_DAYS]);
  expect((await mailAbout('moved'))?.subject).toMatch(/18 January 2027.* 14:00$/);
  const { items } = await desk.call(listAppointmentMoves, { params: visit, query: {} });
  expect(items.map(({ move, start }) => [move, start])).toEqual([
    ['reschedule', NEXT_WEEK],
    ['book', IN_TWO_DAYS],
  ]);
});

test('to another owner or practice an appointment does not exist', async () => {
  const { practice, visit, plain } = await booked();
  for (const stranger of [await practice.owner(), (await world.practice()).manager]) {
    expect(outcome(await stranger.attempt(getAppointment, { params: visit }))).toBe(
      '404 not_found',
    );
    expect(outcome(await stranger.attempt(cancelAppointment, plain))).toBe('404 not_found');
    expect((await stranger.call(listAppointments, { query: {} })).items).toEqual([]);
  }
});

test("cancelling a pet's future visits leaves its past ones and other pets alone", async () => {
  const { practice, owner, visit } = await booked();
  const future = await bookVisit(practice, owner, { petId: visit.petId, start: NEXT_WEEK });
  await bookVisit(practice, owner, { petName: 'Mia', start: NEXT_WEEK });
  await world.setNow('2027-01-18T12:00:00.000Z');
  await cancelFutureAppointments(world.context, { petId: visit.petId }, null);
  const { items } = await owner.call(listAppointments, { query: {} });
  expect(items.filter(({ state }) => state === 'cancelled')).toMatchObject([{ id: future.id }]);
});
