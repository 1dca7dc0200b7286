import type { Context } from '../../platform/context';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';

/** An appointment shows which of its documents are pending, so it changes with them. */
export async function announceDocument(
  context: Context,
  id: string,
  visit: { appointmentId: string; clientId: string; practiceId: string },
): Promise<void> {
  await publishChange(context, ownerAndStaff(visit), 'document', id);
  await publishChange(context, ownerAndStaff(visit), 'appointment', visit.appointmentId);
}
