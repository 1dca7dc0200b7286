import type { EndpointInput } from '@vetpractice/contract/api';
import type { Practice, updatePractice } from '@vetpractice/contract/practice';
import { eq } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import { transact, type CallerContext } from '../../platform/context';
import { hasChanges } from '../../platform/database/results';
import { publishChange } from '../../platform/live/publish';
import { InvalidField } from '../../platform/refusal';
import { knownZone } from '../../platform/zones';
import { publishSlots } from '../booking/publishSlots';
import { readPractice } from './readPractice';
import { practices } from './tables';

function zoneNamed(typed: string): string {
  const zone = knownZone(typed.replace(/\s*\/\s*/g, '/').replace(/\s+/g, '_'));
  if (zone) return zone;
  throw new InvalidField('timezone', 'unknown_zone', 'Enter a time zone such as Europe/Berlin');
}

export async function changeSettings(
  outer: CallerContext,
  { params, body }: EndpointInput<typeof updatePractice>,
): Promise<Practice> {
  const id = practiceFor(outer.caller, 'manager', params.id);
  const changes = { ...body, timezone: body.timezone && zoneNamed(body.timezone) };
  return transact(outer, async (context) => {
    const before = await readPractice(context, id);
    if (!hasChanges(changes)) return before;
    await context.db.update(practices).set(changes).where(eq(practices.id, id));
    const after = await readPractice(context, id);
    if (after.timezone !== before.timezone || after.bookingDays !== before.bookingDays) {
      await publishSlots(context, id);
    }
    await publishChange(context, [`practice:${id}`, `display:${id}`], 'practice');
    return after;
  });
}
