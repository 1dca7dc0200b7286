import { useIsFocused } from '@react-navigation/native';
import { Redirect, router, useNavigation, usePathname, useUnstableGlobalHref } from 'expo-router';
import { useEffect } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';

import { useStableCallback } from '@/hooks';
import { canUseMode, setMode, useSession } from '@/services/session';
import type { Mode } from '@/services/session';

import { holdTarget, START_PAGES, takeTarget } from '../services/landing';

/** Runs `step` when this group of routes is the one in front. */
function WhenInFront({ step }: { step: () => void }): null {
  const inFront = useIsFocused();
  const run = useStableCallback(step);
  useEffect(() => (inFront ? run() : undefined), [inFront, run]);
  return null;
}

function ToWelcome(): ReactNode {
  const navigation = useNavigation();
  const href = useUnstableGlobalHref();
  const leave = (): void => {
    holdTarget(href);
    // No page of the last user stays in the history.
    if (navigation.getState()?.index) router.dismissAll();
    router.replace('/welcome');
  };
  return <WhenInFront step={leave} />;
}

/** Admits a user who may use `mode`. A link into the other mode's pages switches to it. */
export function SignedInOnly({ mode, children }: PropsWithChildren<{ mode?: Mode }>): ReactNode {
  const user = useSession((session) => session.user);
  const currentMode = useSession((session) => session.mode);
  const atStart = usePathname() === '/';

  if (!user) return <ToWelcome />;
  if (!mode) return children;
  if (!canUseMode(user, mode) || (mode !== currentMode && atStart)) {
    return <Redirect href={START_PAGES[currentMode]} />;
  }
  return (
    <>
      <WhenInFront step={() => setMode(mode)} />
      {children}
    </>
  );
}

export function SignedOutOnly({ children }: PropsWithChildren): ReactNode {
  const mode = useSession((session) => session.user && session.mode);
  return mode ? <WhenInFront step={() => router.replace(takeTarget(mode))} /> : children;
}
