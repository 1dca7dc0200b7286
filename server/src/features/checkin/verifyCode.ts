import { createHmac, timingSafeEqual } from 'node:crypto';

import { type Arrival, dayCodeOf } from '@vetpractice/contract/checkin';
import type { Practice } from '@vetpractice/contract/practice';
import { dateAt, type Instant, MINUTE_MS } from '@vetpractice/contract/time';
import { inArray } from 'drizzle-orm';

import type { CallerContext } from '../../platform/context';
import { countTry, type RateLimit, takeBackTry } from '../../platform/limits/rateLimit';
import { conflict, InvalidField } from '../../platform/refusal';
import { digestOf } from '../../platform/secrets';
import { zoneOffsets } from '../../platform/zones';
import { toPractice } from '../practice/readPractice';
import { practices } from '../practice/tables';

const WRONG_CODES: RateLimit = {
  name: 'checkin_codes',
  max: 10,
  windowMs: 10 * MINUTE_MS,
  message: 'Too many wrong codes. Please ask at reception',
};

function sameText(a: string, b: string): boolean {
  return timingSafeEqual(Buffer.from(digestOf(a)), Buffer.from(digestOf(b)));
}

function isTodaysCode(row: typeof practices.$inferSelect, sent: Arrival, now: Instant): boolean {
  const today = dateAt(now, zoneOffsets(row.timezone));
  const mac = createHmac('sha256', row.checkinSecret).update(today).digest();
  const { payload, digits } = dayCodeOf(row.id, mac);
  return sent.payload ? sameText(sent.payload, payload) : sameText(sent.code ?? '', digits);
}

export function hasCode({ payload, code }: Arrival): boolean {
  return payload !== undefined || code !== undefined;
}

/**
 * The one of `practiceIds` whose code for today was sent. Call it outside any transaction, whose
 * rollback would uncount a wrong try.
 */
export async function verifyCode(
  context: CallerContext,
  practiceIds: string[],
  arrival: Arrival,
): Promise<Practice> {
  const { db, clock, caller } = context;
  if (!hasCode(arrival)) {
    throw new InvalidField('code', 'code_incomplete', 'Send the payload or the 6 digits');
  }
  await countTry(context, WRONG_CODES, caller.userId);
  const candidates = await db.select().from(practices).where(inArray(practices.id, practiceIds));
  const match = candidates.find((row) => isTodaysCode(row, arrival, clock.now()));
  if (!match) throw conflict('invalid_code', 'Invalid code');
  await takeBackTry(context, WRONG_CODES, caller.userId);
  return toPractice(match);
}
