import type { PracticeLink } from '@vetpractice/contract/auth';
import { router } from 'expo-router';
import type { Href } from 'expo-router';

import { chooseStaffPractice, setMode, useSession } from '@/services/session';
import type { Mode } from '@/services/session';

export const START_PAGES = { owner: '/', staff: '/staff/today' } as const satisfies Record<
  Mode,
  Href
>;

/** Remembers where a link pointed while the user signs in. */
export function holdTarget(href: string): void {
  useSession.setState(({ leftByChoice }) => ({
    heldTarget: leftByChoice ? null : href,
    leftByChoice: false,
  }));
}

/** Where to go after signing in. */
export function takeTarget(mode: Mode): Href {
  const { heldTarget } = useSession.getState();
  useSession.setState({ heldTarget: null });
  return (heldTarget as Href | null) ?? START_PAGES[mode];
}

/** Opens a mode's first page, with no history behind it. */
export function enterMode(mode: Mode): void {
  if (router.canDismiss()) router.dismissAll();
  setMode(mode);
  router.replace(START_PAGES[mode]);
}

export function enterPractice(link: PracticeLink): void {
  if (link.role !== 'owner') chooseStaffPractice(link.practiceId);
  enterMode(link.role === 'owner' ? 'owner' : 'staff');
}
