import { router } from 'expo-router';
import { useEffect } from 'react';

import { secrets } from '@/services/secrets';
import { useSession } from '@/services/session';

const KEY = 'displayToken';

export const displayToken = {
  read: (): Promise<string | null> => secrets.read(KEY),
  keep: (token: string): Promise<void> => secrets.write(KEY, token),
  forget: (): Promise<void> => secrets.remove(KEY),
};

/** For the root layout: a display that restarts shows the code again, not Welcome. */
export function useDisplayResume(): void {
  useEffect(() => {
    if (useSession.getState().user) return;
    void displayToken.read().then((token) => token && router.replace('/display'));
  }, []);
}
