import type { BrowserContextOptions } from '@playwright/test';
import type { User } from '@vetpractice/contract/auth';

export const PHONE = { viewport: { width: 402, height: 874 } };
export const DESK = { viewport: { width: 1280, height: 800 } };

/** What the app has stored in a browser after a sign-in. */
export function signedInState(
  origin: string,
  { token, user }: { token: string; user: User },
): BrowserContextOptions['storageState'] {
  const mode = user.role === 'owner' ? 'owner' : 'staff';
  const localStorage = [
    { name: 'secret/token', value: token },
    { name: 'session', value: JSON.stringify({ user, mode, staffPracticeId: null }) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
