import { useEffect } from 'react';

import { requireOnline, useOnline } from '@/hooks';

/** Signing in is disabled while this is false; the toast says why. */
export function useSignInOnline(): boolean {
  const online = useOnline();
  useEffect(() => {
    if (!online) requireOnline();
  }, [online]);
  return online;
}
