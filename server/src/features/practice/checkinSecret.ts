import { eq } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { publishChange } from '../../platform/live/publish';
import { randomSecret } from '../../platform/secrets';
import { practices } from './tables';

/** Checks no access. */
export async function replaceCheckinSecret(context: Context, id: string): Promise<void> {
  await context.db
    .update(practices)
    .set({ checkinSecret: randomSecret() })
    .where(eq(practices.id, id));
  await publishChange(context, [`staff:${id}`, `display:${id}`], 'practice');
}
