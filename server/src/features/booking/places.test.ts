import {
  bookAppointment,
  cancelAppointment,
  clearClosure,
  createClosure,
  createSlotTemplate,
  declineAppointment,
  deleteClosure,
  listSlots,
  moveAppointment,
  replaceSlotTemplate,
} from '@vetpractice/contract/booking';
import { createPet } from '@vetpractice/contract/pets';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { publishSlot, usualReason } from '../../../test/fixtures/booking';
import { httpClient } from '../../../test/httpClient';
import { openWorld } from '../../../test/localWorld';
import { openRemoteWorld } from '../../../test/remoteWorld';
import { TEST_POSTGRES } from '../../../test/testDatabase';

const world = await openWorld();

function places(practiceId: string) {
  return world.sql(
    `select capacity, booked, (
       select count(*)::int from appointments
       where slot_id = slots.id and state not in ('declined', 'cancelled')) as held
     from slots where practice_id = $1 order by capacity`,
    [practiceId],
  );
}

const anAction = fc.record({
  kind: fc.constantFrom(
    'book',
    'book',
    'book',
    'move',
    'move',
    'cancel',
    'decline',
    'close',
    'hours',
  ),
  one: fc.nat(50),
  other: fc.nat(50),
});

test('whatever happens, at once or in turn, booked counts the appointments that hold a place', async () => {
  const seen = new Set<string>();
  const rounds = fc.array(fc.array(anAction, { minLength: 1, maxLength: 4 }), {
    minLength: 12,
    maxLength: 16,
  });
  const property = fc.asyncProperty(rounds, async (batches) => {
    const practice = await world.practice();
    const [desk, owner] = [practice.manager, await practice.owner()];
    await world.sql('update practices set auto_accept = false, booking_days = 6 where id = $1', [
      practice.id,
    ]);
    const hours = { weekday: 3, from: '09:00', to: '10:20', durationMin: 20, capacity: 2 };
    const template = await desk.call(createSlotTemplate, { body: hours });
    await publishSlot(practice, { start: '2027-01-14T09:00:00Z' });
    const pets = await Promise.all(
      ['Bruno', 'Mia', 'Luna', 'Rex'].map((name) =>
        owner.call(createPet, { body: { name, species: 'dog' } }),
      ),
    );
    const slots = [];
    const visits = [];

    async function perform({ kind, one, other }) {
      const slotId = slots[other % slots.length].id;
      const params = visits[one % visits.length];
      if (kind === 'book' || !params) {
        const body = { petId: pets[one % pets.length].id, slotId, reason: usualReason(practice) };
        const reply = await owner.attempt(bookAppointment, { body });
        if (reply.status === 201) visits.push(reply.body);
        return reply;
      }
      if (kind === 'move') return owner.attempt(moveAppointment, { params, body: { slotId } });
      if (kind === 'cancel') return owner.attempt(cancelAppointment, { params, body: {} });
      if (kind === 'decline') return desk.attempt(declineAppointment, { params, body: {} });
      if (kind === 'hours') {
        const body = { ...hours, durationMin: [20, 30][one % 2], capacity: 1 + (other % 3) };
        return desk.attempt(replaceSlotTemplate, { params: template, body });
      }
      const range = { from: '2027-01-13', to: '2027-01-13', toTime: '09:40' };
      const closure = await desk.call(createClosure, { body: range });
      await desk.call(clearClosure, {
        params: closure,
        body: { action: one % 2 ? 'move' : 'cancel' },
      });
      return desk.attempt(deleteClosure, { params: closure });
    }

    for (const batch of batches) {
      // Slots that have gone since stay in the choice, as on a screen that is out of date.
      slots.push(...(await owner.call(listSlots, { query: {} })).items);
      const replies = await Promise.all(batch.map(perform));
      replies.forEach(({ status }, index) => {
        expect(status).toBeLessThan(500);
        if (status < 300) seen.add(batch[index].kind);
      });
      for (const { capacity, booked, held } of await places(practice.id)) {
        expect(booked).toBe(held);
        expect(booked).toBeLessThanOrEqual(capacity);
      }
    }
  });
  await fc.assert(property, { seed: 20270111, numRuns: 8, endOnFailure: true });
  expect(seen.size).toBe(6);
}, 240_000);

test.runIf(TEST_POSTGRES)(
  '500 bookings at once through two server processes fill capacities 1 and 3 exactly',
  async () => {
    const { databaseUrl, dataDir } = world.settings;
    const second = await openRemoteWorld({ settings: { databaseUrl, dataDir } });
    onTestFinished(() => second.close());
    const practice = await world.practice();
    const owner = await practice.owner();
    const slots = [await publishSlot(practice), await publishSlot(practice, { capacity: 3 })];
    const pets = await world.sql(
      `insert into pets (practice_id, client_id, name, species, created_at)
       select $1, $2, 'Pet ' || n, 'dog', now() from generate_series(1, 500) n returning id`,
      [practice.id, owner.clientId],
    );
    const servers = [owner, httpClient(second.url, owner.token)];

    const replies = await Promise.all(
      pets.map((pet, index) =>
        servers[index % 2].attempt(bookAppointment, {
          body: {
            petId: pet.id,
            slotId: slots[(index >> 1) % 2].id,
            reason: usualReason(practice),
          },
        }),
      ),
    );

    expect(replies.filter(({ status }) => status === 201)).toHaveLength(4);
    expect(replies.filter(({ body }) => body.code === 'slot_taken')).toHaveLength(496);
    expect(await places(practice.id)).toEqual([
      { capacity: 1, booked: 1, held: 1 },
      { capacity: 3, booked: 3, held: 3 },
    ]);
    const documents = await world.sql(
      `select count(*)::int from documents join appointments on appointments.id = appointment_id
       where practice_id = $1 group by appointment_id`,
      [practice.id],
    );
    expect(documents).toEqual(Array(4).fill({ count: 4 }));
  },
  240_000,
);
