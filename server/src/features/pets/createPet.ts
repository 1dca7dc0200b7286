import type { EndpointInput } from '@vetpractice/contract/api';
import type { createPet as endpoint, Pet } from '@vetpractice/contract/pets';

import { isStaffOf, practiceFor } from '../../platform/caller';
import { transact, type CallerContext } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';
import { InvalidField, notFound } from '../../platform/refusal';
import { findClient } from '../auth/clients';
import { attachPetPhoto, preparePetPhoto } from '../files/petPhoto';
import { checkBirthDate } from './checkBirthDate';
import { findPet } from './findPet';
import { pets } from './tables';

type Body = EndpointInput<typeof endpoint>['body'];

async function keeperOf(
  context: CallerContext,
  body: Body,
): Promise<{ clientId: string; practiceId: string }> {
  const { caller } = context;
  const named = body.clientId ?? body.ownerId;
  if (named && named !== caller.userId && !caller.clientIds.includes(named)) {
    const worksThere = caller.staffPracticeIds.some((id) => id === (body.practiceId ?? id));
    if (!worksThere) throw notFound('Owner');
    const practiceId = practiceFor(caller, 'staff', body.practiceId);
    return { practiceId, clientId: (await findClient(context, practiceId, named)).id };
  }
  const own = caller.links.find((link) => link.clientId === named);
  if (own && body.practiceId && own.practiceId !== body.practiceId) throw notFound('Owner');
  const practiceId = practiceFor(caller, 'linked', own?.practiceId ?? body.practiceId);
  const clientId = caller.links.find((link) => link.practiceId === practiceId)?.clientId;
  if (clientId) return { practiceId, clientId };
  if (!isStaffOf(caller, practiceId)) throw notFound('Owner');
  throw new InvalidField('clientId', 'owner_required', 'Say whose pet it is');
}

export async function createPet(outer: CallerContext, body: Body): Promise<Pet> {
  const { ownerId, ...fields } = body;
  const keeper = await keeperOf(outer, body);
  await checkBirthDate(outer, keeper.practiceId, fields);
  const photoUrl = await preparePetPhoto(outer, body.photoUrl);
  return transact(outer, async (context) => {
    const { id } = onlyRow(
      await context.db
        .insert(pets)
        .values({ ...fields, ...keeper, photoUrl, createdAt: context.clock.now() })
        .returning({ id: pets.id }),
    );
    await attachPetPhoto(context, id, photoUrl);
    await publishChange(context, ownerAndStaff(keeper), 'pet', id);
    return findPet(context, id);
  });
}
