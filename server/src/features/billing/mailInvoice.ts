import type { Invoice } from '@vetpractice/contract/billing';

import type { Context } from '../../platform/context';
import { sendMail } from '../../platform/mail/mail';
import { mailboxOf } from '../auth/clients';
import { readPractice } from '../practice/readPractice';
import { dateText, moneyText, WORDING } from './wording';

/** Announces a bill or a cancellation, if the client has an e-mail address. */
export async function mailInvoice(context: Context, invoice: Invoice): Promise<void> {
  const mailbox = await mailboxOf(context, invoice.clientId);
  if (!mailbox) return;
  const { to, language, senderName } = mailbox;
  const { bankDetails } = await readPractice(context, invoice.practiceId);
  const words = WORDING[language];
  const number = invoice.number ?? '';
  const undone = invoice.counterpart?.number;
  const hasAccount = invoice.ownerId !== invoice.clientId;

  const subject = undone ? words.cancelled(undone) : words.newBill(number, senderName);
  const paragraphs = [
    subject,
    undone
      ? words.nothingDue(number)
      : words.amountDue(moneyText(invoice.totalCents, language), dateText(invoice.dueAt, language)),
    hasAccount && `${words.inApp}\n${context.settings.publicUrl}/invoice/${invoice.id}`,
    !undone && bankDetails && `${words.transfer(number)}\n${bankDetails}`,
  ];
  await sendMail(context, {
    to,
    senderName,
    subject,
    text: paragraphs.filter(Boolean).join('\n\n'),
  });
}
