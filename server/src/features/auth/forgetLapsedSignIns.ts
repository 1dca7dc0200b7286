import { addMs, DAY_MS } from '@vetpractice/contract/time';
import { lt } from 'drizzle-orm';

import type { Job } from '../../platform/outbox/jobs';
import { OWNER_IDLE_MS } from './sessions';
import { sessions, signInCodes } from './tables';

export const forgetLapsedSignIns: Job = {
  kind: 'forget_lapsed_sign_ins',
  everyMs: DAY_MS,
  async run({ db, clock }) {
    const now = clock.now();
    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
    await db.delete(sessions).where(lt(sessions.lastUsedAt, addMs(now, -OWNER_IDLE_MS)));
  },
};
