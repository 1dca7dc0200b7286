import { type Href, router } from 'expo-router';
import { useEffect, useState } from 'react';

import { canUseMode, onAccessEnd, setMode, useSession } from '../session';
import { notifier } from './notifier';

onAccessEnd(notifier.clear);

/** For the root layout. It opens a tapped notification's target, once an owner is signed in. */
export function useNotificationTaps(): void {
  const [tap, setTap] = useState<{ target: string }>();
  const isOwner = useSession(({ user }) => user !== null && canUseMode(user, 'owner'));
  const mode = useSession((session) => session.mode);

  useEffect(() => notifier.onTap((target) => setTap({ target })), []);

  useEffect(() => {
    if (!tap || !isOwner) return;
    // Every notification is for an owner, whose pages exist only in that mode.
    if (mode !== 'owner') return setMode('owner');
    router.navigate(tap.target as Href);
    setTap(undefined);
  }, [tap, isOwner, mode]);
}
