import { ERASE_AFTER_DAYS } from '@vetpractice/contract/auth';
import { addMs, DAY_MS } from '@vetpractice/contract/time';
import { eq } from 'drizzle-orm';

import { transact, type CallerContext } from '../../platform/context';
import { publishAccessChange } from '../../platform/live/publish';
import { sendMail } from '../../platform/mail/mail';
import { enqueue } from '../../platform/outbox/jobs';
import { cancelFutureAppointments } from '../booking/cancelFuture';
import { requireOtherManager } from '../practice/managers';
import { eraseAccount } from './eraseAccount';
import { lockCaller } from './lockCaller';
import { DELETION_MAIL } from './mails';
import { sessions, users } from './tables';

export function deleteAccount(outer: CallerContext): Promise<void> {
  return transact(outer, async (context) => {
    const { db, clock, caller } = context;
    const { userId, clientIds } = caller;
    const { email, language } = await lockCaller(context);
    for (const practiceId of caller.staffPracticeIds.toSorted()) {
      await requireOtherManager(context, practiceId, userId);
    }

    const eraseAt = addMs(clock.now(), ERASE_AFTER_DAYS * DAY_MS);
    await db.update(users).set({ eraseAt, pushToken: null }).where(eq(users.id, userId));
    await db.delete(sessions).where(eq(sessions.userId, userId));
    await cancelFutureAppointments(context, { clientIds }, userId);
    await enqueue(context, eraseAccount, { userId }, eraseAt);
    await sendMail(context, { to: email, ...DELETION_MAIL[language]({ days: ERASE_AFTER_DAYS }) });
    await publishAccessChange(context, [`user:${userId}`]);
  });
}
