import { FUTURE_BIRTH, isBornBy, type PetFields } from '@vetpractice/contract/pets';
import { dateAt } from '@vetpractice/contract/time';

import type { Context } from '../../platform/context';
import { InvalidField } from '../../platform/refusal';
import { readPractice } from '../practice/readPractice';

export async function checkBirthDate(
  context: Context,
  practiceId: string,
  fields: Partial<PetFields>,
): Promise<void> {
  if (!fields.birthDate) return;
  const { offsets } = await readPractice(context, practiceId);
  if (!isBornBy(dateAt(context.clock.now(), offsets), fields)) {
    throw new InvalidField('birthDate', FUTURE_BIRTH.params.code, FUTURE_BIRTH.error);
  }
}
