import { z } from 'zod';

import { because, blankAsNull, optionalText, requiredText, withoutSeparators } from '../api';
import { fileUrlSchema } from '../files';
import { dateSchema, type CalendarDate } from '../time';
import { sexSchema, speciesSchema, type Pet } from './pet';

export const petNameSchema = requiredText(40);

/** Text, not a number: its leading zeros count. */
export const microchipSchema = z
  .string()
  .max(100, { abort: true })
  .normalize('NFKC')
  .overwrite(withoutSeparators)
  .refine(
    (digits) => /^\d{15}$/.test(digits),
    because('invalid_microchip', 'A microchip number has 15 digits'),
  );

export const petFieldsSchema = z.object({
  name: petNameSchema,
  species: speciesSchema,
  breed: optionalText(60),
  sex: sexSchema.optional(),
  neutered: z.boolean().optional(),
  birthDate: blankAsNull(dateSchema).optional(),
  microchip: blankAsNull(microchipSchema).optional(),
  passportNumber: optionalText(40),
  photoUrl: fileUrlSchema.nullish(),
});
export type PetFields = z.output<typeof petFieldsSchema>;

export const FUTURE_BIRTH = because('birth_date_in_future', 'The birth date is in the future');

export function isBornBy(today: CalendarDate, { birthDate }: Partial<PetFields>): boolean {
  return !birthDate || birthDate <= today;
}

/** What a certificate vouches for. Once the pet is vaccinated, only staff change these. */
const IDENTITY = ['species', 'birthDate', 'microchip'] as const;

export function changesIdentity(pet: Pet, changes: Partial<PetFields>): boolean {
  return IDENTITY.some((field) => changes[field] !== undefined && changes[field] !== pet[field]);
}
