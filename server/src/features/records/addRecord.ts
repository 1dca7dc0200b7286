import type { EndpointInput } from '@vetpractice/contract/api';
import { fileIdOf } from '@vetpractice/contract/files';
import {
  isRecordDateAllowed,
  type createRecord,
  type MedicalRecord,
} from '@vetpractice/contract/records';
import { and, eq, isNull } from 'drizzle-orm';

import { transact, type CallerContext } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';
import { InvalidField } from '../../platform/refusal';
import { attachFile } from '../files/attach';
import { findPatient } from '../pets/findPet';
import { todayAt } from '../practice/readPractice';
import { findRecord } from './readRecords';
import { medicalRecords as records } from './tables';

export function addRecord(
  outer: CallerContext,
  { params, body: { fileUrl, ...fields } }: EndpointInput<typeof createRecord>,
): Promise<MedicalRecord> {
  return transact(outer, async (context) => {
    const { db, clock, caller } = context;
    const pet = await findPatient(context, params.id);
    if (!isRecordDateAllowed(fields.date, await todayAt(context, pet.practiceId))) {
      throw new InvalidField('date', 'record_in_future', 'The date is in the future');
    }

    // A retry after a lost reply finds the record that its file already has.
    const [earlier] = fileUrl
      ? await db
          .select({ id: records.id })
          .from(records)
          .where(
            and(
              eq(records.fileId, fileIdOf(fileUrl)),
              eq(records.petId, pet.id),
              eq(records.title, fields.title),
              isNull(records.withdrawnAt),
            ),
          )
      : [];
    if (earlier) return findRecord(context, earlier.id);

    const fileId = fileUrl ? await attachFile(context, pet.id, fileUrl, 'fileUrl') : null;
    const { id } = onlyRow(
      await db
        .insert(records)
        .values({
          ...fields,
          petId: pet.id,
          fileId,
          createdBy: caller.userId,
          createdAt: clock.now(),
        })
        .returning({ id: records.id }),
    );
    await publishChange(context, ownerAndStaff(pet), 'record', id);
    return findRecord(context, id);
  });
}
