import type { EndpointInput } from '@vetpractice/contract/api';
import type { Appointment } from '@vetpractice/contract/booking';
import type * as api from '@vetpractice/contract/checkin';
import type { Pet } from '@vetpractice/contract/pets';
import { and, eq } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import { type CallerContext, transact } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { conflict } from '../../platform/refusal';
import { followMoves, publishQueueChange } from '../booking/makeMove';
import { inProgress } from '../booking/queue';
import { findAppointment } from '../booking/readAppointments';
import { appointments } from '../booking/tables';
import { createPet } from '../pets/createPet';
import { lockPatient } from '../pets/lockPet';
import { createClient } from '../pets/saveClient';
import { readPractice } from '../practice/readPractice';

/** What the visit adds to the wait of those behind it. */
const WALK_IN_MINUTES = 15;

const WORDS = {
  en: { walkIn: 'Walk-in', emergency: 'Emergency', ownerOf: 'Owner of' },
  de: { walkIn: 'Ohne Termin', emergency: 'Notfall', ownerOf: 'Halter von' },
};

async function joinQueue(
  context: CallerContext,
  { id: petId, clientId, practiceId }: Pet,
  { reason, emergency, waitLocation }: api.WalkInDetails,
): Promise<Appointment> {
  const now = context.clock.now();
  const words = WORDS[(await readPractice(context, practiceId)).language];
  const row = onlyRow(
    await context.db
      .insert(appointments)
      .values({
        practiceId,
        clientId,
        petId,
        emergency,
        waitLocation,
        reason: reason ?? (emergency ? words.emergency : words.walkIn),
        state: 'checked_in',
        durationMin: WALK_IN_MINUTES,
        start: now,
        checkedInAt: now,
        stateChangedAt: now,
        createdAt: now,
      })
      .returning(),
  );
  await followMoves(context, [row], 'check_in', context.caller.userId);
  await publishQueueChange(context, practiceId);
  return findAppointment(context, row.id);
}

/** The pet and its owner get records, which the desk can fill in later. */
export function addWalkIn(
  outer: CallerContext,
  body: EndpointInput<typeof api.addWalkIn>['body'],
): Promise<Appointment> {
  const practiceId = practiceFor(outer.caller, 'staff', body.practiceId);
  const { name, species, ownerName, ownerPhone } = body;
  return transact(outer, async (context) => {
    const { language } = await readPractice(context, practiceId);
    const client = await createClient(context, {
      practiceId,
      name: ownerName ?? `${WORDS[language].ownerOf} ${name}`,
      phone: ownerPhone,
    });
    const pet = await createPet(context, { practiceId, clientId: client.id, name, species });
    return joinQueue(context, pet, body);
  });
}

export function addPatientWalkIn(
  outer: CallerContext,
  petId: string,
  details: api.WalkInDetails,
): Promise<Appointment> {
  return transact(outer, async (context) => {
    const { db, clock } = context;
    // Two desks adding the same pet take turns.
    const pet = await lockPatient(context, petId);
    if (pet.deceasedOn || pet.deletedAt) {
      throw conflict('not_a_patient', 'This pet has died or was removed by its owner');
    }
    const here = and(eq(appointments.petId, petId), inProgress(clock.now()));
    if ((await db.$count(appointments, here)) > 0) {
      throw conflict('already_waiting', 'This pet is checked in already');
    }
    return joinQueue(context, pet, details);
  });
}
