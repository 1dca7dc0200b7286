import type { EndpointInput, Page } from '@vetpractice/contract/api';
import { fileUrlOf } from '@vetpractice/contract/files';
import {
  RECORD_SUMMARY_LENGTH,
  type listRecords,
  type MedicalRecord,
  type RecordEntry,
} from '@vetpractice/contract/records';
import { and, eq, isNull, sql } from 'drizzle-orm';

import { isStaffOf } from '../../platform/caller';
import type { CallerContext } from '../../platform/context';
import { keyset } from '../../platform/database/paging';
import { firstOrNotFound, notFound } from '../../platform/refusal';
import { users } from '../auth/tables';
import { files } from '../files/tables';
import { findPet } from '../pets/findPet';
import { medicalRecords as records } from './tables';

const entryColumns = {
  id: records.id,
  petId: records.petId,
  type: records.type,
  title: records.title,
  date: records.date,
  fileUrl: sql<string | null>`${fileUrlOf('')} || ${records.fileId}`,
  mime: files.mime,
  summary: sql<string | null>`left(${records.text}, ${RECORD_SUMMARY_LENGTH})
    || case when length(${records.text}) > ${RECORD_SUMMARY_LENGTH} then '…' else '' end`,
};

export async function pageOfRecords(
  context: CallerContext,
  { params, query }: EndpointInput<typeof listRecords>,
): Promise<Page<RecordEntry>> {
  const pet = await findPet(context, params.id);
  const paging = keyset(query, 'desc', [records.date, records.createdAt, records.id]);
  const rows = await context.db
    .select({ ...entryColumns, createdAt: records.createdAt })
    .from(records)
    .leftJoin(files, eq(files.id, records.fileId))
    .where(
      and(
        eq(records.petId, pet.id),
        isNull(records.withdrawnAt),
        query.type && eq(records.type, query.type),
        paging.after,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, (row) => [row.date, row.createdAt, row.id]);
}

export async function findRecord(context: CallerContext, id: string): Promise<MedicalRecord> {
  const rows = await context.db
    .select({
      ...entryColumns,
      text: records.text,
      createdBy: records.createdBy,
      createdByName: users.name,
      withdrawnAt: records.withdrawnAt,
    })
    .from(records)
    .leftJoin(files, eq(files.id, records.fileId))
    .leftJoin(users, eq(users.id, records.createdBy))
    .where(eq(records.id, id));
  const record = firstOrNotFound(rows, 'Record');
  const { name, practiceId } = await findPet(context, record.petId, 'Record');
  if (record.withdrawnAt && !isStaffOf(context.caller, practiceId)) throw notFound('Record');
  return { ...record, petName: name, practiceId };
}
