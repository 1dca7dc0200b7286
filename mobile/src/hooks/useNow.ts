import type { Instant } from '@vetpractice/contract/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { now } from '@/utils/clock';

/** The time, renewed every `everyMs` and on each return to the foreground. */
export function useNow(everyMs = 15_000): Instant {
  const [instant, setInstant] = useState(now);
  useEffect(() => {
    const tick = (): void => setInstant(now());
    const timer = setInterval(tick, everyMs);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [everyMs]);
  return instant;
}
