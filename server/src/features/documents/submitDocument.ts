import { isDeepStrictEqual } from 'node:util';

import {
  answersTo,
  type Answers,
  type DocumentRequest,
  type FormField,
  type Strokes,
} from '@vetpractice/contract/documents';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { transact, type CallerContext } from '../../platform/context';
import { conflict, forbidden } from '../../platform/refusal';
import { announceDocument } from './announceDocument';
import { callerName } from './callerName';
import { findDocument } from './findDocument';
import { documents } from './tables';
import { readDocument } from './visitDocuments';

interface Submission {
  answers?: Record<string, unknown> | null;
  signature: Strokes;
}

/** Faulty answers are reported like any other fault in a request's body. */
function checkAnswers(fields: FormField[], given: Submission['answers']): Answers {
  const { data, error } = z
    .object({ answers: answersTo(fields) })
    .safeParse({ answers: given ?? {} });
  if (error) throw Object.assign(error, { validationContext: 'body' });
  return data.answers;
}

export function submitDocument(
  outer: CallerContext,
  id: string,
  { signature, ...submission }: Submission,
): Promise<DocumentRequest> {
  return transact(outer, async (context) => {
    const { db, caller, clock } = context;
    const found = await findDocument(context, id);
    if (!caller.clientIds.includes(found.clientId)) {
      throw forbidden('Only the owner may sign a document');
    }
    const answers = checkAnswers(found.fields, submission.answers);
    const [signed] = await db
      .update(documents)
      .set({
        state: 'submitted',
        answers,
        signature,
        submittedAt: clock.now(),
        signedBy: callerName(caller),
      })
      .where(and(eq(documents.id, id), eq(documents.state, 'pending')))
      .returning({ id: documents.id });

    const document = await readDocument(context, id);
    if (signed) {
      await announceDocument(context, id, found);
      return document;
    }
    // The very same submission again is a retry after a lost reply.
    const stored = await findDocument(context, id);
    if (isDeepStrictEqual([stored.signature, document.answers], [signature, answers])) {
      return document;
    }
    throw conflict('already_signed', 'This document has already been signed');
  });
}
