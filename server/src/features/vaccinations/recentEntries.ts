import { vaccineSetKey, type RecentEntries } from '@vetpractice/contract/vaccinations';
import { and, desc, eq, isNull } from 'drizzle-orm';

import type { CallerContext } from '../../platform/context';
import { findPatient } from '../pets/findPet';
import { pets } from '../pets/tables';
import { vaccinations } from './tables';

const ROWS_LOOKED_AT = 500;

export async function recentEntries(context: CallerContext, petId: string): Promise<RecentEntries> {
  const { db, caller } = context;
  const pet = await findPatient(context, petId);
  const rows = await db
    .select({ dose: vaccinations, species: pets.species })
    .from(vaccinations)
    .innerJoin(pets, eq(pets.id, vaccinations.petId))
    .where(and(eq(vaccinations.practiceId, pet.practiceId), isNull(vaccinations.voidedAt)))
    .orderBy(desc(vaccinations.createdAt))
    .limit(ROWS_LOOKED_AT);

  const injections = new Map<string, RecentEntries['vials'][number]>();
  for (const { dose, species } of rows) {
    if (species !== pet.species) continue;
    const { injectionId, product, batch, vaccine } = dose;
    const vaccines = [...(injections.get(injectionId)?.vaccines ?? []), vaccine];
    injections.set(injectionId, { vaccines, product, batch });
  }
  const vials = [...injections.values()];
  const keys = vials.map(({ vaccines }) => vaccineSetKey(vaccines));
  return {
    vetName: rows.find(({ dose }) => dose.createdBy === caller.userId)?.dose.vetName ?? null,
    vials: vials.filter(({ vaccines }, index) => keys.indexOf(vaccineSetKey(vaccines)) === index),
  };
}
