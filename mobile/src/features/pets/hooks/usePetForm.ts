import { idSchema } from '@vetpractice/contract/api';
import {
  createPet,
  FUTURE_BIRTH,
  isBornBy,
  type Pet,
  petFieldsSchema,
  type Sex,
  type Species,
  updatePet,
} from '@vetpractice/contract/pets';
import type { Practice } from '@vetpractice/contract/practice';
import { dateAt } from '@vetpractice/contract/time';
import { useState } from 'react';

import { type SchemaForm, useSchemaForm } from '@/components/form';
import { useWrite } from '@/hooks';
import { deviceOffsets, now } from '@/utils/clock';

import { changedFields } from '../services/changedFields';

export type PetValues = Pick<
  Pet,
  'name' | 'breed' | 'neutered' | 'birthDate' | 'microchip' | 'passportNumber' | 'photoUrl'
> & { species: Species | null; sex: Sex; practiceId: string | null };

const BLANK: PetValues = {
  name: '',
  species: null,
  breed: null,
  sex: 'unknown',
  neutered: false,
  birthDate: null,
  microchip: null,
  passportNumber: null,
  photoUrl: null,
  practiceId: null,
};

export interface PetFormOptions {
  /** Left out for a new pet. */
  pet?: Pet & { identityLocked?: boolean };
  /** Those that the pet may belong to. */
  practices: Practice[];
  /** Whose pet staff are adding. */
  clientId?: string;
  onSaved: (pet: Pet) => void;
}

export function usePetForm({
  pet,
  practices,
  clientId,
  onSaved,
}: PetFormOptions): SchemaForm<PetValues> {
  const create = useWrite(createPet);
  const update = useWrite(updatePet);
  const [opened] = useState(pet);
  const onlyPractice = practices.length === 1 ? practices[0] : undefined;
  const blank = { ...BLANK, practiceId: onlyPractice?.id ?? null };
  const today = dateAt(now(), onlyPractice?.offsets ?? deviceOffsets(now()));

  return useSchemaForm({
    schema: petFieldsSchema.extend({
      practiceId: idSchema,
      birthDate: petFieldsSchema.shape.birthDate.refine(
        (birthDate) => isBornBy(today, { birthDate }),
        FUTURE_BIRTH,
      ),
    }),
    defaultValues: opened ?? blank,
    submit: (fields) =>
      opened
        ? update.run({ params: { id: opened.id }, body: changedFields(opened, fields) })
        : create.run({ body: { ...fields, clientId } }),
    onSaved,
  });
}
