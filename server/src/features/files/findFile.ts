import { and, eq, getTableColumns, isNull, ne, not, or } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { firstOrNotFound } from '../../platform/refusal';
import { clients, practiceLinks } from '../auth/tables';
import { pets } from '../pets/tables';
import { files, type FileRow } from './tables';

/** A file that this user may read. It goes by the user's id, since a signed link has no caller. */
export async function findFile({ db }: Context, userId: string, id: string): Promise<FileRow> {
  const isUploader = and(isNull(files.petId), eq(files.uploaderId, userId));
  const isOwner = and(eq(clients.userId, userId), isNull(pets.deletedAt), not(files.staffOnly));
  const isStaff = ne(practiceLinks.role, 'owner');
  const rows = await db
    .select(getTableColumns(files))
    .from(files)
    .leftJoin(pets, eq(pets.id, files.petId))
    .leftJoin(clients, eq(clients.id, pets.clientId))
    .leftJoin(
      practiceLinks,
      and(eq(practiceLinks.userId, userId), eq(practiceLinks.practiceId, pets.practiceId)),
    )
    .where(and(eq(files.id, id), or(isUploader, isOwner, isStaff)));
  return firstOrNotFound(rows, 'File');
}
