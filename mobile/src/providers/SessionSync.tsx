import { getMe } from '@vetpractice/contract/auth';
import { useEffect } from 'react';
import type { ReactNode } from 'react';

import { useLiveConnection, useRead } from '@/hooks';
import { endSession, updateSessionUser, useSession } from '@/services/session';

function SignedInSync({ token }: { token: string }): null {
  const { data: user } = useRead(getMe, {}, { persist: false });
  useEffect(() => user && updateSessionUser(user), [user]);
  useLiveConnection(token, () => void endSession());
  return null;
}

/** While someone is signed in, holds the live channel and keeps their account and roles current. */
export function SessionSync(): ReactNode {
  const token = useSession((session) => session.token);
  return token && <SignedInSync key={token} token={token} />;
}
