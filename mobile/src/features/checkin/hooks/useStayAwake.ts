import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

import { useInForeground } from './useInForeground';

/** A browser drops the lock whenever the tab is hidden, so it is taken anew on each return. */
export function useStayAwake(wanted = true): void {
  const tag = useId();
  const awake = useInForeground() && wanted;
  useEffect(() => {
    if (!awake) return;
    // A device that saves battery may refuse.
    const taken = activateKeepAwakeAsync(tag);
    void Promise.allSettled([taken]);
    return () => void Promise.allSettled([taken.then(() => deactivateKeepAwake(tag))]);
  }, [awake, tag]);
}
