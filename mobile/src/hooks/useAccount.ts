import type { PracticeLink, User } from '@vetpractice/contract/auth';
import type { Practice } from '@vetpractice/contract/practice';
import { useMemo } from 'react';

import { currentStaffLink, ownerLinks, useSession } from '@/services/session';
import type { Mode } from '@/services/session';

/** For screens behind a sign-in guard. */
export function useUser(): User {
  const user = useSession((session) => session.user);
  if (!user) throw new Error('useUser needs a signed-in user');
  return user;
}

export function useMode(): Mode {
  return useSession((session) => session.mode);
}

/** One of the user's practices. It comes with the sign-in, so it needs no request. */
export function usePractice(id: string | undefined): Practice | undefined {
  return useSession(({ user }) => user?.links.find((link) => link.practiceId === id)?.practice);
}

/** The practices where the user is a client. */
export function useOwnerPractices(): Practice[] {
  const user = useUser();
  return useMemo(() => ownerLinks(user).map((link) => link.practice), [user]);
}

/** For staff screens: the role at the practice being worked in. */
export function useStaffLink(): PracticeLink {
  const link = useSession(currentStaffLink);
  if (!link) throw new Error('useStaffLink needs a member of staff');
  return link;
}

/** For staff screens, which send its id as `practiceId`. */
export function useStaffPractice(): Practice {
  return useStaffLink().practice;
}
