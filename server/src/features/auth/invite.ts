import { randomInt } from 'node:crypto';

import type { EndpointInput } from '@vetpractice/contract/api';
import {
  INVITATION_ALPHABET,
  INVITATION_LENGTH,
  type createInvitation,
  type Invitation,
} from '@vetpractice/contract/auth';
import { addMs, DAY_MS } from '@vetpractice/contract/time';

import { practiceFor } from '../../platform/caller';
import { transact, type CallerContext, type Context } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { publishChange } from '../../platform/live/publish';
import { sendMail } from '../../platform/mail/mail';
import { conflict } from '../../platform/refusal';
import { readPractice } from '../practice/readPractice';
import { findClient } from './clients';
import { INVITATION_MAIL } from './mails';
import { invitations } from './tables';

const INVITATION_LIFE_MS = 14 * DAY_MS;

function invitationCode(): string {
  const pick = (): string => INVITATION_ALPHABET.charAt(randomInt(INVITATION_ALPHABET.length));
  return Array.from({ length: INVITATION_LENGTH }, pick).join('');
}

export function toInvitation(
  { settings }: Context,
  row: typeof invitations.$inferSelect,
): Invitation {
  return { ...row, link: `${settings.publicUrl}/invite/${row.code}` };
}

export async function invite(
  context: CallerContext,
  input: EndpointInput<typeof createInvitation>['body'],
): Promise<Invitation> {
  const { email, role } = input;
  const forStaff = role !== 'owner';
  const practiceId = practiceFor(
    context.caller,
    forStaff || input.manager ? 'manager' : 'staff',
    input.practiceId,
  );
  const client = input.clientId ? await findClient(context, practiceId, input.clientId) : null;
  if (client?.userId) throw conflict('client_has_account', 'This client already has an account');
  const practice = await readPractice(context, practiceId);
  const now = context.clock.now();
  const values = {
    code: invitationCode(),
    practiceId,
    email,
    role,
    manager: forStaff && input.manager,
    clientId: client?.id,
    expiresAt: input.expiresAt ?? addMs(now, INVITATION_LIFE_MS),
    createdBy: context.caller.userId,
    createdAt: now,
  };
  return transact(context, async (tx) => {
    const invitation = toInvitation(
      tx,
      onlyRow(await tx.db.insert(invitations).values(values).returning()),
    );
    const wording = INVITATION_MAIL[practice.language]({ ...invitation, practice: practice.name });
    await sendMail(tx, { to: email, senderName: practice.name, ...wording });
    await publishChange(tx, [`staff:${practiceId}`], 'invitation');
    return invitation;
  });
}
