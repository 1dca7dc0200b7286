import { and, eq, isNull } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { vaccinations } from './tables';

/** Whether the certificate vouches for the pet's identity. A voided dose vouches for nothing. */
export async function isVaccinated({ db }: Context, petId: string): Promise<boolean> {
  const standing = and(eq(vaccinations.petId, petId), isNull(vaccinations.voidedAt));
  return (await db.$count(vaccinations, standing)) > 0;
}
