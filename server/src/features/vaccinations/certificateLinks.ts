import { eq, inArray } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { randomSecret } from '../../platform/secrets';
import { pets } from '../pets/tables';
import { certificateLinks } from './tables';

export const VERIFY_PATH = '/verify';

// 128 bits: past guessing, and short enough for a QR that a phone reads from paper.
function newToken(): string {
  return randomSecret().slice(0, 32);
}

export function verifyUrlOf({ settings }: Context, token: string): string {
  return `${settings.publicUrl}${VERIFY_PATH}/${token}`;
}

/** Gives each pet a token, or returns the one that another request gave it meanwhile. */
export async function issueTokens({ db }: Context, petIds: string[]): Promise<Map<string, string>> {
  if (petIds.length === 0) return new Map();
  await db
    .insert(certificateLinks)
    .values(petIds.map((petId) => ({ petId, token: newToken() })))
    .onConflictDoNothing();
  const rows = await db
    .select()
    .from(certificateLinks)
    .where(inArray(certificateLinks.petId, petIds));
  return new Map(rows.map(({ petId, token }) => [petId, token]));
}

export async function endLinkOfPet({ db }: Context, petId: string): Promise<void> {
  await db.delete(certificateLinks).where(eq(certificateLinks.petId, petId));
}

/** Ends the public pages of these clients' pets, when an account is erased or detached. */
export async function endLinksOfClients({ db }: Context, clientIds: string[]): Promise<void> {
  const theirPets = db.select({ id: pets.id }).from(pets).where(inArray(pets.clientId, clientIds));
  await db.delete(certificateLinks).where(inArray(certificateLinks.petId, theirPets));
}
