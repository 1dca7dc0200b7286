import type { DocumentRequest } from '@vetpractice/contract/documents';
import { and, eq, ne } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import { transact, type CallerContext } from '../../platform/context';
import { announceDocument } from './announceDocument';
import { callerName } from './callerName';
import { findDocument } from './findDocument';
import { documents } from './tables';
import { readDocument } from './visitDocuments';

/** A pending document is accepted as signed on paper. Accepting twice keeps the first record. */
export function acceptDocument(outer: CallerContext, id: string): Promise<DocumentRequest> {
  return transact(outer, async (context) => {
    const { db, caller, clock } = context;
    const found = await findDocument(context, id);
    practiceFor(caller, 'staff', found.practiceId);
    await db
      .update(documents)
      .set({
        state: 'accepted',
        acceptedAt: clock.now(),
        acceptedBy: callerName(caller),
      })
      .where(and(eq(documents.id, id), ne(documents.state, 'accepted')));
    await announceDocument(context, id, found);
    return readDocument(context, id);
  });
}
