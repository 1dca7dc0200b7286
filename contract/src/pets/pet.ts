import { z } from 'zod';

export const SPECIES = ['dog', 'cat', 'horse', 'small_animal', 'bird', 'reptile', 'other'] as const;
export const speciesSchema = z.enum(SPECIES);
export type Species = z.infer<typeof speciesSchema>;

export const sexSchema = z.enum(['m', 'f', 'unknown']);
export type Sex = z.infer<typeof sexSchema>;

export const petSchema = z.object({
  id: z.string(),
  /** The owner's user id or, while they have no account, their `clientId`. */
  ownerId: z.string(),
  clientId: z.string(),
  ownerName: z.string(),
  practiceId: z.string(),
  name: z.string(),
  species: speciesSchema,
  breed: z.string().nullable(),
  sex: sexSchema,
  neutered: z.boolean(),
  birthDate: z.string().nullable(),
  microchip: z.string().nullable(),
  passportNumber: z.string().nullable(),
  photoUrl: z.string().nullable(),
  deceasedOn: z.string().nullable(),
  deletedAt: z.string().nullable(),
});
export type Pet = z.infer<typeof petSchema>;
