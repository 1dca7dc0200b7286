import { type Href, router } from 'expo-router';
import { useEffect, useState } from 'react';

import { onSignOut, setMode, useSession } from '../session';
import { notifier } from './notifier';

/**
 * For the root layout. It opens a tapped notification's target, which it holds until a user is
 * signed in, and at sign-out removes what that user was told or was going to be told.
 */
export function useNotificationTaps(): void {
  const [tap, setTap] = useState<{ target: string }>();
  const signedIn = useSession((session) => session.user !== null);
  const mode = useSession((session) => session.mode);

  useEffect(() => notifier.onTap((target) => setTap({ target })), []);
  useEffect(() => onSignOut(notifier.clear), []);

  useEffect(() => {
    if (!tap || !signedIn) return;
    // Every notification is for an owner, whose pages exist only in that mode.
    if (mode !== 'owner') return setMode('owner');
    router.navigate(tap.target as Href);
    setTap(undefined);
  }, [tap, signedIn, mode]);
}
