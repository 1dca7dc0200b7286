import {
  drawSignature,
  type DocumentDetail,
  type DocumentState,
  type FormField,
  type Strokes,
} from '@vetpractice/contract/documents';
import { and, eq } from 'drizzle-orm';

import { visibleTo } from '../../platform/caller';
import type { CallerContext } from '../../platform/context';
import { firstOrNotFound } from '../../platform/refusal';
import { appointments } from '../booking/tables';
import { pets } from '../pets/tables';
import { documents, documentWordings } from './tables';
import { readDocument } from './visitDocuments';

export interface FoundDocument {
  appointmentId: string;
  practiceId: string;
  clientId: string;
  petName: string;
  state: DocumentState;
  fields: FormField[];
  signature: Strokes | null;
}

/** A document of the caller's own, or of a practice where they work. */
export async function findDocument(
  { db, caller }: CallerContext,
  id: string,
): Promise<FoundDocument> {
  const rows = await db
    .select({
      appointmentId: appointments.id,
      practiceId: appointments.practiceId,
      clientId: appointments.clientId,
      petName: pets.name,
      state: documents.state,
      fields: documentWordings.fields,
      signature: documents.signature,
    })
    .from(documents)
    .innerJoin(documentWordings, eq(documentWordings.id, documents.wordingId))
    .innerJoin(appointments, eq(appointments.id, documents.appointmentId))
    .innerJoin(pets, eq(pets.id, appointments.petId))
    .where(and(eq(documents.id, id), visibleTo(caller, appointments)));
  return firstOrNotFound(rows, 'Document');
}

export async function readDocumentDetail(
  context: CallerContext,
  id: string,
): Promise<DocumentDetail> {
  const { signature, ...found } = await findDocument(context, id);
  const document = await readDocument(context, id);
  return { ...found, ...document, signature: signature && drawSignature(signature) };
}
