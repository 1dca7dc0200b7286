import { signOut as endToken } from '@vetpractice/contract/auth';

import { callApi } from './api';
import { endSession, useSession } from './session';

/** Works offline too; the server's copy of the token then runs out unused. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  if (!token) return;
  await Promise.allSettled([endSession(true), callApi(endToken, {}, { token })]);
}
