import { fileIdOf } from '@vetpractice/contract/files';
import type { MedicalRecord } from '@vetpractice/contract/records';
import { eq } from 'drizzle-orm';

import { transact, type CallerContext } from '../../platform/context';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';
import { hideFileFromOwner } from '../files/attach';
import { findPatient } from '../pets/findPet';
import { findRecord } from './readRecords';
import { medicalRecords } from './tables';

/** The owner loses the record and its file at once. The practice keeps both. */
export function takeOutRecord(outer: CallerContext, id: string): Promise<MedicalRecord> {
  return transact(outer, async (context) => {
    const record = await findRecord(context, id);
    const pet = await findPatient(context, record.petId);
    if (record.withdrawnAt) return record;

    const withdrawal = { withdrawnAt: context.clock.now(), withdrawnBy: context.caller.userId };
    await context.db.update(medicalRecords).set(withdrawal).where(eq(medicalRecords.id, id));
    if (record.fileUrl) await hideFileFromOwner(context, fileIdOf(record.fileUrl));
    await publishChange(context, ownerAndStaff(pet), 'record', id);
    return { ...record, ...withdrawal };
  });
}
