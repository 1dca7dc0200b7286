import { useEffect } from 'react';

import { loadFileLock, useFileLock } from '../services/fileLock';

/** True while the treatment file must not be shown, also until the setting is known. */
export function useFileLocked(): boolean {
  useEffect(() => void loadFileLock(), []);
  return useFileLock(({ enabled, unlocked }) => enabled !== false && !unlocked);
}
