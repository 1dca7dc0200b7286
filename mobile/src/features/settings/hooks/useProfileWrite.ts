import type { EndpointRequest } from '@vetpractice/contract/api';
import { updateMe } from '@vetpractice/contract/auth';
import type { User } from '@vetpractice/contract/auth';

import { useWrite } from '@/hooks';
import type { WriteResult } from '@/hooks';
import { updateSessionUser } from '@/services/session';

type Changes = EndpointRequest<typeof updateMe>['body'];

/** Saves changes to the profile, and shows them at once. */
export function useProfileWrite(): (changes: Changes) => Promise<WriteResult<User>> {
  const write = useWrite(updateMe);
  return async (body) => {
    const result = await write.run({ body });
    if (result.ok) updateSessionUser(result.reply);
    return result;
  };
}
