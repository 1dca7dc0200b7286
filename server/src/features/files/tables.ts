import type { FileType } from '@vetpractice/contract/files';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../../platform/database/columns';
import { users } from '../auth/tables';
import { pets } from '../pets/tables';

export const files = pgTable(
  'files',
  {
    id: primaryId(),
    uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The pet whose photo or record it is. Without one it is the uploader's alone, for a day. */
    petId: uuid().references(() => pets.id),
    /** Its record was withdrawn. */
    staffOnly: boolean().notNull().default(false),
    mime: text().$type<FileType>().notNull(),
    size: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.petId, table.createdAt), index().on(table.uploaderId)],
);

export type FileRow = typeof files.$inferSelect;
