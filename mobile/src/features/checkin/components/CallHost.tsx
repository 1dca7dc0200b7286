import { type ReactElement, useEffect } from 'react';

import { useWatched, watchVisits } from '../services/visitWatch';
import { CalledView } from './call/CalledView';

/** Mounted once for a pet owner: a call takes over whichever screen is open. */
export function CallHost(): ReactElement | null {
  useEffect(watchVisits, []);
  const { calls, takenBack } = useWatched();
  if (calls.length + takenBack.length === 0) return null;
  return <CalledView calls={calls} takenBack={takenBack} />;
}
