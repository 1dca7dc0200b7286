import type { PracticeLink, User } from '@vetpractice/contract/auth';
import { create } from 'zustand';

export type Mode = 'owner' | 'staff';

export interface Session {
  /** False until the stored sign-in has been read. */
  known: boolean;
  token: string | null;
  user: User | null;
  mode: Mode;
  /** The practice that staff of several have chosen. */
  staffPracticeId: string | null;
  /** After a sign-out, as against a 401, the next user is not led back to the same page. */
  leftByChoice: boolean;
  /** Where a link pointed, while the user signs in. */
  heldTarget: string | null;
}

export const NO_SESSION: Omit<Session, 'known'> = {
  token: null,
  user: null,
  mode: 'owner',
  staffPracticeId: null,
  leftByChoice: false,
  heldTarget: null,
};

export const useSession = create<Session>(() => ({ known: false, ...NO_SESSION }));

export function staffLinks(user: User): PracticeLink[] {
  return user.links.filter((link) => link.role !== 'owner');
}

/** The practices where the user is a client, which staff can be too. */
export function ownerLinks(user: User): PracticeLink[] {
  return user.links.filter((link) => link.role === 'owner' || link.clientId !== null);
}

export function canUseMode(user: User, mode: Mode): boolean {
  const isStaff = staffLinks(user).length > 0;
  return mode === 'staff' ? isStaff : !isStaff || ownerLinks(user).length > 0;
}

/** The practices a user works at, and the client records that are theirs. */
function reachOf(user: User): string[] {
  return [
    ...staffLinks(user).map((link) => link.practiceId),
    ...user.links.flatMap((link) => link.clientId ?? []),
  ];
}

/** Removed from a team, or detached from a client: what was read then is no longer theirs. */
export function hasLostAccess(before: User, after: User): boolean {
  const reach = reachOf(after);
  return reachOf(before).some((id) => !reach.includes(id));
}

export function currentStaffLink({ user, staffPracticeId }: Session): PracticeLink | undefined {
  const links = user ? staffLinks(user) : [];
  return links.find((link) => link.practiceId === staffPracticeId) ?? links[0];
}

export function setMode(mode: Mode): void {
  if (useSession.getState().mode !== mode) useSession.setState({ mode });
}

export function chooseStaffPractice(staffPracticeId: string): void {
  useSession.setState({ staffPracticeId });
}

/** Takes in a newer copy of the signed-in user, whose roles may have changed. */
export function updateSessionUser(user: User): void {
  const current = useSession.getState();
  if (current.user?.id !== user.id) return;
  const otherMode = current.mode === 'staff' ? 'owner' : 'staff';
  useSession.setState({ user, mode: canUseMode(user, current.mode) ? current.mode : otherMode });
}
