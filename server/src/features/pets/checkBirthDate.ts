import { FUTURE_BIRTH, isBornBy, type PetFields } from '@vetpractice/contract/pets';

import type { Context } from '../../platform/context';
import { InvalidField } from '../../platform/refusal';
import { todayAt } from '../practice/readPractice';

export async function checkBirthDate(
  context: Context,
  practiceId: string,
  fields: Partial<PetFields>,
): Promise<void> {
  if (!fields.birthDate) return;
  if (!isBornBy(await todayAt(context, practiceId), fields)) {
    throw new InvalidField('birthDate', FUTURE_BIRTH.params.code, FUTURE_BIRTH.error);
  }
}
