import type { Certificate } from '@vetpractice/contract/vaccinations';

import { transact, type CallerContext } from '../../platform/context';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';
import { findPet } from '../pets/findPet';
import { endLinkOfPet } from './certificateLinks';
import { readCertificate } from './readCertificates';

/** Staff may too, for a client who has no account. */
export function replaceLink(outer: CallerContext, petId: string): Promise<Certificate> {
  return transact(outer, async (context) => {
    const pet = await findPet(context, petId);
    await endLinkOfPet(context, petId);
    await publishChange(context, ownerAndStaff(pet), 'vaccination', petId);
    return readCertificate(context, petId);
  });
}
