import type { PracticeLink } from '@vetpractice/contract/auth';
import { router } from 'expo-router';
import type { Href } from 'expo-router';

import { chooseStaffPractice, setMode } from '@/services/session';
import type { Mode } from '@/services/session';

export const START_PAGES = { owner: '/', staff: '/staff/today' } as const satisfies Record<
  Mode,
  Href
>;

let heldTarget: Href | undefined;

/** Remembers where a link pointed while the user signs in. */
export function holdTarget(href: string): void {
  heldTarget = href as Href;
}

/** Where to go after signing in. */
export function takeTarget(mode: Mode): Href {
  const target = heldTarget ?? START_PAGES[mode];
  heldTarget = undefined;
  return target;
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
