import type { Instant } from '@vetpractice/contract/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { now, useClockCorrection } from '@/utils/clock';

/** The time, renewed every `everyMs` and on each return to the foreground. */
export function useNow(everyMs = 15_000): Instant {
  const [instant, setInstant] = useState(now);
  useEffect(() => {
    const tick = (): void => setInstant(now());
    const timer = setInterval(tick, everyMs);
    const appState = AppState.addEventListener('change', tick);
    const stopCorrections = useClockCorrection.subscribe(tick);
    return () => {
      stopCorrections();
      clearInterval(timer);
      appState.remove();
    };
  }, [everyMs]);
  return instant;
}
