import AsyncStorage from '@react-native-async-storage/async-storage';
import { userSchema } from '@vetpractice/contract/auth';
import type { User } from '@vetpractice/contract/auth';
import { z } from 'zod';

import { i18n } from '@/locales';

import { secrets } from '../secrets';
import { canUseMode, hasLostAccess, NO_SESSION, useSession } from './store';
import { wipeUserStorage } from './userStorage';

const TOKEN_KEY = 'token';
const SESSION_KEY = 'session';

const storedSessionSchema = z.object({
  user: userSchema,
  mode: z.enum(['owner', 'staff']),
  staffPracticeId: z.string().nullable(),
});

type CleanUp = (userId: string) => unknown;
const atSignOut = new Set<CleanUp>([wipeUserStorage]);
const atLostAccess = new Set<CleanUp>();

/** Runs `cleanUp` at sign-out and after a 401, for whatever a feature keeps outside `userStorage`. */
export function onSignOut(cleanUp: CleanUp): void {
  atSignOut.add(cleanUp);
}

/** As `onSignOut`, and also when the user is removed from a team or detached from a client. */
export function onAccessEnd(cleanUp: CleanUp): void {
  atSignOut.add(cleanUp);
  atLostAccess.add(cleanUp);
}

/** One step's failure must not leave the other data behind. */
async function runAll(steps: Iterable<CleanUp>, userId: string): Promise<void> {
  await Promise.allSettled([...steps].map(async (step) => step(userId)));
}

useSession.subscribe(({ user }, { user: before }) => {
  if (user && user.id === before?.id && hasLostAccess(before, user)) {
    void runAll(atLostAccess, user.id);
  }
});

useSession.subscribe(({ user, mode, staffPracticeId }) => {
  if (!user) return;
  if (i18n.language !== user.language) void i18n.changeLanguage(user.language);
  void AsyncStorage.setItem(SESSION_KEY, JSON.stringify({ user, mode, staffPracticeId }));
});

/** Needs no connection: the user is stored beside the token. */
export async function restoreSession(): Promise<void> {
  if (useSession.getState().known) return;
  const [token, json] = await Promise.all([
    // Android refuses a value whose key it has lost, which leaves signing in again.
    secrets.read(TOKEN_KEY).catch(() => null),
    AsyncStorage.getItem(SESSION_KEY),
  ]);
  const stored = storedSessionSchema.safeParse(JSON.parse(json ?? 'null')).data;
  useSession.setState({ known: true, ...(token && stored ? { token, ...stored } : NO_SESSION) });
}

/** A user whose token the device has lost was never signed out, so their data is still here. */
async function forgetPreviousUser(next: User): Promise<void> {
  const stored: unknown = JSON.parse((await AsyncStorage.getItem(SESSION_KEY)) ?? 'null');
  const id = (stored as { user: User } | null)?.user.id;
  if (id && id !== next.id) await runAll(atSignOut, id);
}

export async function startSession(token: string, user: User): Promise<void> {
  await forgetPreviousUser(user);
  await secrets.write(TOKEN_KEY, token);
  const mode = canUseMode(user, 'staff') ? 'staff' : 'owner';
  useSession.setState({ known: true, token, user, mode, leftByChoice: false });
}

/** Forgets the user on this device. `signOut` also tells the server. */
export async function endSession(leftByChoice = false): Promise<void> {
  const { user, token } = useSession.getState();
  if (!user) return;
  useSession.setState({ ...NO_SESSION, leftByChoice });

  const forgetSignIn = async (): Promise<void> => {
    // Another browser tab may have signed in anew.
    if ((await secrets.read(TOKEN_KEY)) !== token) return;
    await Promise.all([secrets.remove(TOKEN_KEY), AsyncStorage.removeItem(SESSION_KEY)]);
  };
  await runAll([forgetSignIn, ...atSignOut], user.id);
}
