import type { InvoiceDetail } from '@vetpractice/contract/billing';
import { desc, eq } from 'drizzle-orm';

import { isStaffOf } from '../../platform/caller';
import type { CallerContext } from '../../platform/context';
import { readPractice } from '../practice/readPractice';
import { findInvoice } from './findInvoice';
import { offeredMethods, readAccounts } from './providers/accounts';
import { paymentAttempts } from './tables';

export async function readInvoice(context: CallerContext, id: string): Promise<InvoiceDetail> {
  const invoice = await findInvoice(context, id);
  const { bankDetails } = await readPractice(context, invoice.practiceId);
  const attempts = await context.db
    .select()
    .from(paymentAttempts)
    .where(eq(paymentAttempts.invoiceId, id))
    .orderBy(desc(paymentAttempts.createdAt));
  const forStaff = isStaffOf(context.caller, invoice.practiceId);
  return {
    ...invoice,
    bankDetails,
    methods: offeredMethods(context, await readAccounts(context, invoice.practiceId)),
    capturing: attempts.some((attempt) => attempt.state === 'capturing'),
    attempts: forStaff ? attempts : [],
  };
}
