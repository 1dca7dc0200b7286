import { z } from 'zod';

import { because, endpoint, idParams, listOf, optionalText, requiredText } from '../api';
import { dateSchema } from '../time';
import { vaccineKey } from './catalogue';

export const vaccinationSchema = z.object({
  id: z.string(),
  petId: z.string(),
  /** Shared by the rows of a combination, which are voided and replaced together. */
  injectionId: z.string(),
  /** What the dose protects against. */
  vaccine: z.string(),
  product: z.string().nullable(),
  batch: z.string(),
  givenAt: z.string(),
  /** The last valid day. */
  validUntil: z.string(),
  vetName: z.string(),
  voidedAt: z.string().nullable(),
  voidReason: z.string().nullable(),
});
export type Vaccination = z.infer<typeof vaccinationSchema>;

export const MAX_DISEASES = 12;

const protection = { vaccine: requiredText(80), validUntil: dateSchema };
const vial = {
  product: optionalText(100),
  batch: requiredText(60),
  givenAt: dateSchema,
  vetName: requiredText(100),
};

const ENDS_BEFORE_GIVEN = because('valid_before_given', 'This is before the day it was given');
const NAMED_TWICE = because('vaccine_twice', 'This vaccine is already in the list');

const doseInputSchema = z
  .object({ ...protection, ...vial })
  .refine((dose) => dose.givenAt <= dose.validUntil, {
    ...ENDS_BEFORE_GIVEN,
    path: ['validUntil'],
  });

/** One injection, against one disease or several. */
export const injectionInputSchema = z
  .object({ ...vial, diseases: z.array(z.object(protection)).min(1).max(MAX_DISEASES) })
  .superRefine(({ givenAt, diseases }, context) => {
    const keys = diseases.map(({ vaccine }) => vaccineKey(vaccine));
    diseases.forEach(({ vaccine, validUntil }, index) => {
      const refuse = (field: string, { error, params }: typeof NAMED_TWICE): void =>
        context.addIssue({
          code: 'custom',
          message: error,
          params,
          path: ['diseases', index, field],
        });
      if (validUntil < givenAt) refuse('validUntil', ENDS_BEFORE_GIVEN);
      if (keys.indexOf(vaccineKey(vaccine)) < index) refuse('vaccine', NAMED_TWICE);
    });
  });
export type InjectionInput = z.output<typeof injectionInputSchema>;

export const voidInputSchema = z.object({ reason: requiredText(300) });
export const replacementInputSchema = injectionInputSchema.safeExtend(voidInputSchema.shape);

export const addVaccination = endpoint({
  method: 'POST',
  path: '/pets/:id/vaccinations',
  summary: 'Record a dose against one disease',
  access: 'staff',
  params: idParams,
  body: doseInputSchema,
  response: vaccinationSchema,
  creates: true,
  subjects: ['vaccination'],
});

export const addInjection = endpoint({
  method: 'POST',
  path: '/pets/:id/injections',
  summary: 'Record a combination, which makes one vaccination for each disease',
  access: 'staff',
  params: idParams,
  body: injectionInputSchema,
  response: listOf(vaccinationSchema),
  creates: true,
  subjects: ['vaccination'],
});

export const voidVaccination = endpoint({
  method: 'POST',
  path: '/vaccinations/:id/void',
  summary: 'Void a mistaken dose, with the rest of its combination',
  access: 'staff',
  params: idParams,
  body: voidInputSchema,
  response: listOf(vaccinationSchema),
  subjects: ['vaccination'],
});

export const replaceVaccination = endpoint({
  method: 'POST',
  path: '/vaccinations/:id/replace',
  summary: 'Void a mistaken dose or combination and record the right one, both or neither',
  access: 'staff',
  params: idParams,
  body: replacementInputSchema,
  response: listOf(vaccinationSchema),
  creates: true,
  subjects: ['vaccination'],
});

export const recentEntriesSchema = z.object({
  /** The vet whom this member of staff named last. */
  vetName: z.string().nullable(),
  /** The vial last used for each set of diseases in this species, the latest first. */
  vials: z.array(
    z.object({ vaccines: z.array(z.string()), product: z.string().nullable(), batch: z.string() }),
  ),
});
export type RecentEntries = z.infer<typeof recentEntriesSchema>;

export const getRecentEntries = endpoint({
  method: 'GET',
  path: '/pets/:id/vaccinations/recent-entries',
  summary: "Read the batches and the vet's name to suggest for this pet's next dose",
  access: 'staff',
  params: idParams,
  response: recentEntriesSchema,
  subjects: ['vaccination'],
});
