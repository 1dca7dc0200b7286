import type { PracticeLink } from '@vetpractice/contract/auth';

import { transact, type CallerContext } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { acceptInvitation, findUsableInvitation } from './acceptInvitation';
import { lockCaller } from './lockCaller';
import { readUser } from './readUser';

export function joinPractice(outer: CallerContext, invitationCode: string): Promise<PracticeLink> {
  return transact(outer, async (context) => {
    const user = await lockCaller(context);
    const invitation = await findUsableInvitation(context, user.email, invitationCode);
    await acceptInvitation(context, invitation, user);
    const { links } = await readUser(context, user.id);
    return onlyRow(links.filter((link) => link.practiceId === invitation.practiceId));
  });
}
