import type { EndpointInput } from '@vetpractice/contract/api';
import { invoiceTotalCents, type createInvoice } from '@vetpractice/contract/billing';
import { eq } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import { transact, type CallerContext } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { conflict, InvalidField } from '../../platform/refusal';
import { findClient } from '../auth/clients';
import { findPatient } from '../pets/findPet';
import { todayAt } from '../practice/readPractice';
import { changeInvoice, publishInvoice } from './changeInvoice';
import { findInvoiceAsStaff, lockInvoice } from './findInvoice';
import { invoices, type InvoiceRow } from './tables';

type Draft = EndpointInput<typeof createInvoice>['body'];
type DraftColumns = Pick<
  InvoiceRow,
  'clientId' | 'petId' | 'lines' | 'totalCents' | 'serviceOn' | 'dueAt'
>;

async function draftColumns(
  context: CallerContext,
  practiceId: string,
  { ownerId, petId = null, lines, serviceOn, dueAt }: Draft,
): Promise<DraftColumns> {
  const { id: clientId } = await findClient(context, practiceId, ownerId);
  if (petId && (await findPatient(context, petId)).clientId !== clientId) {
    throw new InvalidField('petId', 'pet_of_other_client', 'This pet belongs to another client');
  }
  serviceOn ??= await todayAt(context, practiceId);
  return { clientId, petId, lines, totalCents: invoiceTotalCents(lines), serviceOn, dueAt };
}

async function lockDraft(context: CallerContext, id: string): Promise<InvoiceRow> {
  await findInvoiceAsStaff(context, id);
  const invoice = await lockInvoice(context, id);
  if (invoice.state !== 'draft') {
    throw conflict('invoice_sent', 'A sent bill can only be undone by cancelling it');
  }
  return invoice;
}

/** Gives the new draft's id. */
export async function createDraft(context: CallerContext, draft: Draft): Promise<string> {
  const practiceId = practiceFor(context.caller, 'staff', draft.practiceId);
  const columns = await draftColumns(context, practiceId, draft);
  const invoice = onlyRow(
    await context.db
      .insert(invoices)
      .values({ ...columns, practiceId, state: 'draft', listedAt: context.clock.now() })
      .returning(),
  );
  await publishInvoice(context, invoice);
  return invoice.id;
}

export function rewriteDraft(outer: CallerContext, id: string, draft: Draft): Promise<void> {
  return transact(outer, async (context) => {
    const invoice = await lockDraft(context, id);
    await changeInvoice(context, invoice, await draftColumns(context, invoice.practiceId, draft));
  });
}

export function discardDraft(outer: CallerContext, id: string): Promise<void> {
  return transact(outer, async (context) => {
    const invoice = await lockDraft(context, id);
    await context.db.delete(invoices).where(eq(invoices.id, id));
    await publishInvoice(context, invoice);
  });
}
