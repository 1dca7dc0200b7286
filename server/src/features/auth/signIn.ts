import type { EndpointInput, EndpointReply } from '@vetpractice/contract/api';
import type { verifyCode } from '@vetpractice/contract/auth';
import { and, eq, gt } from 'drizzle-orm';

import { transact, type Context } from '../../platform/context';
import { countTry, triesSoFar } from '../../platform/limits/rateLimit';
import { InvalidField } from '../../platform/refusal';
import { digestOf } from '../../platform/secrets';
import { acceptInvitation, findUsableInvitation } from './acceptInvitation';
import { createUser } from './createUser';
import { readUser } from './readUser';
import { openSession } from './sessions';
import { GUESSES_A_CODE, GUESSES_A_DAY, WRONG_CODES } from './signInLimits';
import { signInCodes, users } from './tables';

type SignIn = EndpointInput<typeof verifyCode>['body'];

async function useUpCode(context: Context, { email, code }: SignIn): Promise<boolean> {
  const { db, clock } = context;
  const forAddress = eq(signInCodes.email, email);
  const [sent] = await db
    .select()
    .from(signInCodes)
    .where(and(forAddress, gt(signInCodes.expiresAt, clock.now())))
    .for('update');
  if (!sent) return false;
  const right = sent.codeHash === digestOf(code);
  if (!right && sent.long) return false;
  if (!right) await countTry(context, WRONG_CODES, email);
  const wrongTries = sent.wrongTries + 1;
  const spent =
    right ||
    wrongTries >= GUESSES_A_CODE ||
    (await triesSoFar(context, WRONG_CODES, email)) >= GUESSES_A_DAY;
  if (spent) await db.delete(signInCodes).where(forAddress);
  else await db.update(signInCodes).set({ wrongTries }).where(forAddress);
  return right;
}

async function admit(context: Context, input: SignIn): Promise<string> {
  // Signing in undoes a deletion.
  const [known] = await context.db
    .update(users)
    .set({ eraseAt: null })
    .where(eq(users.email, input.email))
    .returning();
  if (known && !input.invitationCode) return known.id;
  const invitation = await findUsableInvitation(context, input.email, input.invitationCode ?? '');
  const user = known ?? (await createUser(context, input));
  await acceptInvitation(context, invitation, user);
  return user.id;
}

export async function signIn(
  context: Context,
  input: SignIn,
): Promise<EndpointReply<typeof verifyCode>> {
  // A wrong code commits, so that it counts. A wrong invitation rolls back, so the code stays usable.
  const signedIn = await transact(context, async (tx) => {
    if (!(await useUpCode(tx, input))) return null;
    const userId = await admit(tx, input);
    const { token } = await openSession(tx, { userId });
    return { token, user: await readUser(tx, userId) };
  });
  if (!signedIn) throw new InvalidField('code', 'wrong_code', 'That code is wrong or has expired');
  return signedIn;
}
