import { isOneOf, PLANNED_STATES } from '@vetpractice/contract/booking';
import type { DocumentRequest } from '@vetpractice/contract/documents';
import { and, eq } from 'drizzle-orm';

import { practiceFor, visibleTo } from '../../platform/caller';
import { transact, type CallerContext } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { conflict, firstOrNotFound, notFound } from '../../platform/refusal';
import { appointments } from '../booking/tables';
import { announceDocument } from './announceDocument';
import { documents } from './tables';
import { findTemplate } from './templates';
import { readDocument } from './visitDocuments';

/** For a document that the visit's reason did not send, or whose text has changed since. */
export function sendDocument(
  outer: CallerContext,
  appointmentId: string,
  templateId: string,
): Promise<DocumentRequest> {
  return transact(outer, async (context) => {
    const { db, caller } = context;
    const visits = await db
      .select()
      .from(appointments)
      .where(and(eq(appointments.id, appointmentId), visibleTo(caller, appointments)))
      .for('update');
    const visit = firstOrNotFound(visits, 'Appointment');
    practiceFor(caller, 'staff', visit.practiceId);
    const { practiceId, wordingId, position } = await findTemplate(context, templateId);
    if (practiceId !== visit.practiceId) throw notFound('Template');
    if (!isOneOf(visit.state, PLANNED_STATES)) {
      throw conflict('visit_not_planned', 'Documents are sent only before a visit');
    }
    const sameText = and(
      eq(documents.appointmentId, appointmentId),
      eq(documents.wordingId, wordingId),
    );
    if ((await db.$count(documents, sameText)) > 0) {
      throw conflict('document_already_sent', 'This appointment already has that document');
    }
    const { id } = onlyRow(
      await db.insert(documents).values({ appointmentId, wordingId, position }).returning(),
    );
    await announceDocument(context, id, { ...visit, appointmentId });
    return readDocument(context, id);
  });
}
