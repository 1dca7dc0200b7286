import type { Appointment } from '@vetpractice/contract/booking';
import { queueCutoff } from '@vetpractice/contract/checkin';
import { and, eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { visibleTo } from '../../platform/caller';
import type { CallerContext, Context } from '../../platform/context';
import { firstOrNotFound } from '../../platform/refusal';
import { ownerIdColumn } from '../auth/clients';
import { clients } from '../auth/tables';
import { documents } from '../documents/tables';
import { pets } from '../pets/tables';
import { queueColumns } from './queue';
import { appointments } from './tables';

/** For a query that joins `pets` and `clients`. */
export const partyColumns = {
  petName: pets.name,
  species: pets.species,
  petPhotoUrl: pets.photoUrl,
  ownerId: ownerIdColumn,
  ownerName: clients.name,
  ownerPhone: clients.phone,
  ownerHasApp: sql<boolean>`${clients.userId} is not null`,
};

/** A column with the documents in `source` that an appointment still has to sign. */
export function pendingTitles(
  source: SQLWrapper,
  appointmentId: SQLWrapper,
): SQL<Appointment['pendingDocuments']> {
  return sql`(
    select coalesce(json_agg(json_build_object('id', d.id, 'title', w.title) order by d.position), '[]')
    from ${source} d join document_wordings w on w.id = d.wording_id
    where d.appointment_id = ${appointmentId} and d.state = 'pending')`;
}

interface Selection {
  /** Over `appointments`, `pets` and `clients`. */
  where: SQL | undefined;
  order?: SQL[];
  limit: number;
}

/** The one read that makes API appointments, in one query. It checks no access. */
export function readAppointments(
  { db, clock }: Context,
  { where, order = [sql`${appointments.start}, ${appointments.id}`], limit }: Selection,
): Promise<Appointment[]> {
  return db
    .select({
      ...getTableColumns(appointments),
      ...partyColumns,
      ...queueColumns(queueCutoff(clock.now())),
      pendingDocuments: pendingTitles(documents, appointments.id),
    })
    .from(appointments)
    .innerJoin(pets, eq(pets.id, appointments.petId))
    .innerJoin(clients, eq(clients.id, appointments.clientId))
    .where(where)
    .orderBy(...order)
    .limit(limit);
}

/** An appointment that the caller may see. */
export async function findAppointment(context: CallerContext, id: string): Promise<Appointment> {
  const where = and(eq(appointments.id, id), visibleTo(context.caller, appointments));
  return firstOrNotFound(await readAppointments(context, { where, limit: 1 }), 'Appointment');
}
