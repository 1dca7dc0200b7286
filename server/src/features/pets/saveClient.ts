import type { EndpointInput } from '@vetpractice/contract/api';
import type * as api from '@vetpractice/contract/pets';
import { eq } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import { transact, type CallerContext } from '../../platform/context';
import { hasChanges, onlyRow } from '../../platform/database/results';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';
import { conflict } from '../../platform/refusal';
import { clients } from '../auth/tables';
import { readClient } from './readClients';

export function createClient(
  outer: CallerContext,
  body: EndpointInput<typeof api.createClient>['body'],
): Promise<api.Client> {
  const practiceId = practiceFor(outer.caller, 'staff', body.practiceId);
  return transact(outer, async (context) => {
    const { id } = onlyRow(
      await context.db
        .insert(clients)
        .values({ ...body, practiceId, createdAt: context.clock.now() })
        .returning({ id: clients.id }),
    );
    await publishChange(context, [`staff:${practiceId}`], 'client', id);
    return readClient(context, id);
  });
}

export function updateClient(
  outer: CallerContext,
  id: string,
  changes: EndpointInput<typeof api.updateClient>['body'],
): Promise<api.Client> {
  return transact(outer, async (context) => {
    const client = await readClient(context, id);
    if (!hasChanges(changes)) return client;
    if (client.userId && changes.email !== undefined && changes.email !== client.email) {
      throw conflict('email_is_sign_in', 'The client signs in with this e-mail address');
    }
    await context.db.update(clients).set(changes).where(eq(clients.id, id));
    await publishChange(context, ownerAndStaff({ ...client, clientId: id }), 'client', id);
    return readClient(context, id);
  });
}
