import { z } from 'zod';

import { emptyBody, endpoint, idParams } from '../api';
import { petSchema } from '../pets';
import { practiceSchema } from '../practice';
import { vaccinationSchema } from './vaccination';

/** Most urgent first. */
export const VACCINATION_STATUSES = ['expired', 'due_soon', 'valid'] as const;
export type VaccinationStatus = (typeof VACCINATION_STATUSES)[number];

export const certificateEntrySchema = vaccinationSchema.extend({
  status: z.enum(VACCINATION_STATUSES),
  /** For rabies: the day before which this dose does not count for travel. */
  travelFrom: z.string().nullable(),
});
export type CertificateEntry = z.infer<typeof certificateEntrySchema>;

/** It holds nothing of the owner, since it is also what the public page shows. */
export const certificateSchema = z.object({
  pet: petSchema.pick({
    id: true,
    name: true,
    species: true,
    breed: true,
    sex: true,
    neutered: true,
    birthDate: true,
    microchip: true,
    passportNumber: true,
    deceasedOn: true,
  }),
  practice: practiceSchema.pick({ id: true, name: true, address: true, phone: true }),
  /** The day at the practice for which each `status` holds. */
  asOf: z.string(),
  /** The dose that counts for each vaccine, the most urgent first. */
  entries: z.array(certificateEntrySchema),
  /** Earlier doses, the latest first. */
  history: z.array(vaccinationSchema),
  /** Empty for everyone but the practice's staff. */
  voided: z.array(vaccinationSchema),
  verifyUrl: z.string(),
});
export type Certificate = z.infer<typeof certificateSchema>;

export const getCertificate = endpoint({
  method: 'GET',
  path: '/pets/:id/certificate',
  summary: "Read a pet's vaccination certificate",
  access: 'user',
  params: idParams,
  response: certificateSchema,
  subjects: ['vaccination', 'pet', 'practice'],
});

export const replaceVerifyUrl = endpoint({
  method: 'POST',
  path: '/pets/:id/certificate/replace-link',
  summary: "Give the certificate's public page a new address, which ends the old one",
  access: 'user',
  params: idParams,
  body: emptyBody,
  response: certificateSchema,
  subjects: ['vaccination'],
});
